import {
  formatDateFromToday,
  formatDateRange,
  roundToDollars,
  type IncomeEvent,
} from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import {
  AppText,
  Badge,
  IconButton,
  MoneyText,
  Row,
  SpacedRow,
  Touchable,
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

/** Its two lines wrap separately: beside the button, `ItemRow`'s columns would be too narrow. */
export function ForecastCycleRow({
  cycle,
  badge,
  onOverride,
}: ForecastCycleRowProps): ReactElement {
  const today = useToday();
  const formatAmount = useFormatAmount();
  const { mainPay, closingBalance } = cycle;
  const [incomeText, billsText] = [cycle.income, cycle.bills].map((amount) =>
    formatAmount(roundToDollars(amount), { hideZeroCents: true }),
  );

  function openCycle(): void {
    router.navigate({ pathname: "/pay-cycle", params: { date: cycle.startDate } });
  }

  return (
    <Row gap="xs" style={styles.row}>
      <Touchable onPress={openCycle} style={styles.summary}>
        <SpacedRow>
          <SpacedRow style={styles.title}>
            <AppText variant="bodyStrong">{formatDateRange(cycle, today)}</AppText>
            {badge && <Badge {...badge} />}
          </SpacedRow>
          <MoneyText
            amount={closingBalance}
            color={closingBalance < 0 ? "red" : "text"}
            style={styles.balance}
          />
        </SpacedRow>
        <Row justify="space-between" align="flex-start">
          <AppText variant="caption" color="muted" style={styles.totals}>
            Pay {incomeText}
            {cycle.hasOverriddenPay && (
              <AppText variant="captionStrong" color="accent">
                {" changed"}
              </AppText>
            )}
            {` · bills\u00A0${billsText}`}
          </AppText>
          <AppText variant="caption" color="muted">
            at end
          </AppText>
        </Row>
      </Touchable>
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
  summary: { flex: 1, paddingVertical: spacing.md },
  title: { flexShrink: 1 },
  balance: { marginLeft: "auto" },
  totals: { flex: 1 },
});
