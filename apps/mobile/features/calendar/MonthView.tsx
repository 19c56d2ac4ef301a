import type { IsoDate } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText, Column, Icon, Row } from "@/components/ui";
import { MIN_TOUCH_SIZE, spacing } from "@/theme";

import { DAY_MARKERS } from "./dayMarkers";
import { DayTile } from "./DayTile";
import { DAYS_PER_WEEK, splitIntoWeeks, type MonthDay } from "./monthDays";
import { MonthStepper, type MonthStepperProps } from "./MonthStepper";

const WEEKDAY_INITIALS = ["M", "T", "W", "T", "F", "S", "S"];

interface MonthViewProps extends MonthStepperProps {
  days: readonly MonthDay[];
  selectedDate?: IsoDate | null;
  onPressDay: (day: MonthDay) => void;
}

/** One month of days, with its stepper and a legend of the markers that it shows. */
export function MonthView({
  days,
  selectedDate,
  onPressDay,
  ...stepperProps
}: MonthViewProps): ReactElement {
  return (
    <Column gap="xs">
      <MonthStepper {...stepperProps} />
      <View style={styles.grid}>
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
                {day && (
                  <DayTile day={day} isSelected={day.date === selectedDate} onPress={onPressDay} />
                )}
              </View>
            ))}
          </View>
        ))}
      </View>
      <Row aria-hidden gap="md" justify="center" style={styles.legend}>
        {DAY_MARKERS.filter(({ isOnDay }) => days.some(isOnDay)).map(({ label, icon, color }) => (
          <Row key={label} gap="xs">
            <Icon name={icon} color={color} size={9} />
            <AppText variant="caption" color="muted">
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into the screen's margins to keep its touch targets.
  grid: { width: "101%", minWidth: DAYS_PER_WEEK * MIN_TOUCH_SIZE, alignSelf: "center" },
  week: { flexDirection: "row" },
  slot: { flex: 1 },
  legend: { flexWrap: "wrap", rowGap: 0, marginTop: spacing.xs },
});
