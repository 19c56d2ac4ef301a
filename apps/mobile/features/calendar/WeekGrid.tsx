import type { IsoDate } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { AppText } from "@/components/ui";

import { splitIntoWeeks } from "./calendarWeeks";

const WEEKDAY_INITIALS = ["M", "T", "W", "T", "F", "S", "S"];

interface WeekGridProps<Day> extends Pick<ViewProps, "aria-hidden" | "style"> {
  /** Consecutive days. */
  days: readonly Day[];
  renderDay: (day: Day) => ReactElement;
}

/** Lays `days` out in weeks from Monday, under the initials of the weekdays. */
export function WeekGrid<Day extends { date: IsoDate }>({
  days,
  renderDay,
  ...viewProps
}: WeekGridProps<Day>): ReactElement {
  return (
    <View {...viewProps}>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <AppText key={index} variant="caption" color="muted" align="center" style={styles.slot}>
            {initial}
          </AppText>
        ))}
      </View>
      {splitIntoWeeks(days).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((day, weekdayIndex) => (
            <View key={weekdayIndex} style={styles.slot}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: "row" },
  slot: { flex: 1 },
});
