import { formatDateFromToday, formatDateRange, type IncomeEvent } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Column,
  IconButton,
  ItemRow,
  MoneyText,
  Row,
  useFormatAmount,
  type BadgeProps,
} from "@/components/ui";
import { useToday } from "@/store";
import { spacing } from "@/theme";

import type { ForecastCycle } from "./forecastCycles";

interface ForecastCycleRowProps {
  cycle: ForecastCycle;
  badge: BadgeProps | undefined;
  onOverride: (pay: IncomeEvent) => void;
}

export function ForecastCycleRow({
  cycle,
  badge,
  onOverride,
}: ForecastCycleRowProps): ReactElement {
  const today = useToday();
  const formatAmount = useFormatAmount();
  const { mainPay, closingBalance } = cycle;
  const [incomeText, billsText] = [cycle.income, cycle.bills].map((amount) =>
    formatAmount(Math.round(amount / 100) * 100, { hideZeroCents: true }),
  );

  return (
    <Row gap="xs" style={styles.row}>
      <Column fill>
        <ItemRow
          title={formatDateRange(cycle, today)}
          badge={badge}
          caption={
            cycle.hasOverriddenPay
              ? `Pay changed to ${incomeText}\nBills ${billsText}`
              : `Pay ${incomeText} · bills\u00A0${billsText}`
          }
          trailing={
            <Column align="flex-end">
              <MoneyText amount={closingBalance} color={closingBalance < 0 ? "red" : "text"} />
              <AppText variant="caption" color="muted">
                at end
              </AppText>
            </Column>
          }
          onPress={() =>
            router.navigate({ pathname: "/pay-cycle", params: { date: cycle.startDate } })
          }
        />
      </Column>
      {mainPay ? (
        <IconButton
          icon="pencil"
          label={`Override pay on ${formatDateFromToday(mainPay.date, today)}`}
          onPress={() => onOverride(mainPay)}
        />
      ) : (
        <IconButton icon="plus" label="Add income" onPress={() => router.navigate("/income/new")} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The button's touch area is wider than its circle.
  row: { marginRight: -spacing.sm },
});
