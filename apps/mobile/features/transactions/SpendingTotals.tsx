import {
  addDays,
  formatCount,
  getPayCycle,
  isDateInRange,
  type GroupedTransactions,
  type IsoDate,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { Row, StatCard, useFormatAmount } from "@/components/ui";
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

  function formatCycleTotal(date: IsoDate): string {
    const cycle = results.cycles.find((range) => isDateInRange(date, range));
    return formatSpending(cycle?.spentAmount ?? 0, formatAmount);
  }

  return (
    <Row align="stretch">
      <StatCard label="This pay cycle" value={formatCycleTotal(today)} />
      {isFiltered ? (
        <StatCard
          label={formatCount(results.transactionCount, "match", "matches")}
          value={formatSpending(results.spentAmount, formatAmount)}
        />
      ) : (
        <StatCard label="Last pay cycle" value={formatCycleTotal(addDays(startDate, -1))} />
      )}
    </Row>
  );
}
