import {
  formatDateRange,
  type Cents,
  type IsoDate,
  type Transaction,
  type TransactionCycle,
  type TransactionDay,
} from "@paytide/shared";

import type { AmountFormatter, ListGroup } from "@/components/ui";

export interface TransactionEntry {
  transaction: Transaction;
  /** Set on a day's first transaction, whose row shows the day's date and total. */
  day: TransactionDay | null;
}

/** Spending has no sign. Money that came back has a plus sign. */
export function formatSpending(spentAmount: Cents, formatAmount: AmountFormatter): string {
  return formatAmount(Math.abs(spentAmount), { showPlusSign: spentAmount < 0 });
}

export function buildListSections(
  cycles: readonly TransactionCycle[],
  today: IsoDate,
  formatAmount: AmountFormatter,
): ListGroup<TransactionEntry>[] {
  return cycles.map((cycle) => ({
    key: cycle.startDate,
    heading: {
      title: formatDateRange(cycle, today),
      detail: formatSpending(cycle.spentAmount, formatAmount),
    },
    items: cycle.days.flatMap((day) =>
      day.transactions.map((transaction, index) => ({
        transaction,
        day: index === 0 ? day : null,
      })),
    ),
  }));
}
