import { formatDate } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Badge,
  Card,
  Column,
  MoneyText,
  Row,
  SpacedRow,
  useFormatAmount,
  type BadgeProps,
} from "@/components/ui";
import { useToday, useUserSettings } from "@/store";

import { getBalanceWarning } from "./dayMarkers";
import { describeLeaveKind } from "./describeLeaveKind";
import type { MonthDay } from "./monthDays";

export function SelectedDayCard({ day }: { day: MonthDay }): ReactElement {
  const today = useToday();
  const { bufferAmount } = useUserSettings();
  const formatAmount = useFormatAmount();
  const warning = getBalanceWarning(day.balance, bufferAmount);
  const balanceLabel = day.date < today ? "Balance at day's end" : "Forecast for day's end";
  const badges: BadgeProps[] = [
    ...(warning ? [warning] : []),
    ...day.shifts
      .filter(({ leavePaidPercent }) => leavePaidPercent === null)
      .map(({ ratePerShift }) => ({ label: `On shift · ${formatAmount(ratePerShift)}` })),
    ...day.leavePeriods.map((leave) => ({
      label: describeLeaveKind(leave),
      tone: "amber" as const,
    })),
  ];

  return (
    <Card testID="calendar-day">
      <SpacedRow accessible aria-live="polite">
        <Column>
          <AppText variant="heading">{formatDate(day.date, "longWeekdayDayMonth")}</AppText>
          <AppText variant="caption" color="muted">
            {day.balance === null ? "No balance for this day" : balanceLabel}
          </AppText>
        </Column>
        {day.balance !== null && (
          <MoneyText variant="subtitle" amount={day.balance} color={warning?.tone} />
        )}
      </SpacedRow>
      {badges.length > 0 && (
        <Row style={styles.badges}>
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </Row>
      )}
      {day.holidayName !== null && (
        <AppText variant="caption" color="secondary">
          {`${day.holidayName}: pays and direct debits may move.`}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexWrap: "wrap" },
});
