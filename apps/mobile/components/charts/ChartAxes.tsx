import {
  addDays,
  countDaysBetween,
  formatCompactCents,
  formatDate,
  type BalanceChartGeometry,
  type DateRange,
  type IsoDate,
} from "@paytide/shared";
import { use, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing, textVariants } from "@/theme";

import { AppText, Column, CurrencySymbolContext, Row } from "../ui";

interface AmountAxisProps {
  ticks: BalanceChartGeometry["ticks"];
  height: number;
}

export function AmountAxis({ ticks, height }: AmountAxisProps): ReactElement {
  const currencySymbol = use(CurrencySymbolContext);
  return (
    <Column aria-hidden style={[styles.amountAxis, { height: height + LABEL_HEIGHT }]}>
      {ticks.map((tick) => (
        <AppText key={tick} variant="small" color="muted">
          {formatCompactCents(tick, { currencySymbol })}
        </AppText>
      ))}
    </Column>
  );
}

const MAX_DAYS_WITH_DAY_LABELS = 200;

export function DateAxis({
  startDate,
  endDate,
  today,
}: DateRange & { today: IsoDate }): ReactElement {
  const dayCount = countDaysBetween(startDate, endDate);
  const format = dayCount > MAX_DAYS_WITH_DAY_LABELS ? "monthYear" : "dayMonth";
  const dates = new Set([startDate, addDays(startDate, Math.round(dayCount / 2)), endDate]);
  return (
    <Row aria-hidden justify="space-between" style={styles.dateAxis}>
      {[...dates].map((date) => (
        <AppText key={date} variant="small" color="muted">
          {date === today ? "Today" : formatDate(date, format)}
        </AppText>
      ))}
    </Row>
  );
}

const LABEL_HEIGHT = textVariants.small.lineHeight;

const styles = StyleSheet.create({
  amountAxis: {
    minWidth: 28,
    flexDirection: "column-reverse",
    justifyContent: "space-between",
    marginTop: -LABEL_HEIGHT / 2,
  },
  dateAxis: { marginTop: spacing.sm },
});
