import {
  addDays,
  formatCount,
  getPayCycle,
  isDateInRange,
  sumEverydaySpending,
  type GroupedTransactions,
  type TransactionCycle,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { AppText, Column, StatCard, StatRow, useFormatAmount } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { formatSpending } from "./listSections";

interface SpendingTotalsProps {
  results: GroupedTransactions;
  isFiltered: boolean;
}

export function SpendingTotals({ results, isFiltered }: SpendingTotalsProps): ReactElement {
  const today = useToday();
  const formatAmount = useFormatAmount();
  const { startDate } = getPayCycle(useBudgetData(), { today, date: today });
  const [currentCycle, previousCycle] = [today, addDays(startDate, -1)].map((date) =>
    results.cycles.find((cycle) => isDateInRange(date, cycle)),
  );

  if (isFiltered) {
    return (
      <StatRow>
        <StatCard
          label={formatCount(results.transactionCount, "match", "matches")}
          value={formatSpending(results.spentAmount, formatAmount)}
        />
        <StatCard
          label="This cycle"
          value={formatSpending(currentCycle?.spentAmount ?? 0, formatAmount)}
        />
      </StatRow>
    );
  }

  function formatEverydaySpending(cycle?: TransactionCycle): string {
    return formatSpending(cycle ? sumEverydaySpending(cycle) : 0, formatAmount);
  }

  const hasExclusions = [currentCycle, previousCycle].some(
    (cycle) => cycle && sumEverydaySpending(cycle) !== cycle.spentAmount,
  );
  return (
    <Column gap="sm">
      <StatRow>
        <StatCard label="Spent this cycle" value={formatEverydaySpending(currentCycle)} />
        <StatCard label="Spent last cycle" value={formatEverydaySpending(previousCycle)} />
      </StatRow>
      {hasExclusions && (
        <AppText variant="caption" color="muted">
          Not counting bill payments or transfers.
        </AppText>
      )}
    </Column>
  );
}
