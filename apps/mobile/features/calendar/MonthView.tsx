import { formatDate, getMonthRange, type IsoDate } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, Column, Icon, Row } from "@/components/ui";
import { useToday } from "@/store";
import { MIN_TOUCH_SIZE, spacing } from "@/theme";

import { DAYS_PER_WEEK } from "./calendarWeeks";
import { DAY_MARKERS } from "./dayMarkers";
import { DayTile } from "./DayTile";
import type { MonthDay } from "./monthDays";
import { PeriodStepper } from "./PeriodStepper";
import { WeekGrid } from "./WeekGrid";

export interface MonthSelectionProps {
  /** Any date in the month to show. */
  monthDate: IsoDate;
  onChangeMonth: (monthDate: IsoDate) => void;
}

interface MonthViewProps extends MonthSelectionProps {
  days: readonly MonthDay[];
  selectedDate?: IsoDate | null;
  onPressDay: (day: MonthDay) => void;
}

/** One month of days, with its stepper and a legend of the markers that it shows. */
export function MonthView({
  days,
  monthDate,
  selectedDate,
  onChangeMonth,
  onPressDay,
}: MonthViewProps): ReactElement {
  const today = useToday();
  return (
    <Column gap="xs">
      <PeriodStepper
        period={getMonthRange(monthDate)}
        periodName="month"
        title={formatDate(monthDate, "longMonthYear")}
        showTodayButton={monthDate !== today}
        onChangeDate={onChangeMonth}
      />
      <WeekGrid
        days={days}
        renderDay={(day) => (
          <DayTile day={day} isSelected={day.date === selectedDate} onPress={onPressDay} />
        )}
        style={styles.grid}
      />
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
  legend: { flexWrap: "wrap", rowGap: 0, marginTop: spacing.xs },
});
