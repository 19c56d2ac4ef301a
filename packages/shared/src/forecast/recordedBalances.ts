import { compareDates } from "../calendar";
import type { BudgetData, Cents, IsoDate } from "../model";
import type { CashflowEvent } from "./types";

export interface RecordedBalance {
  /** Null for the budget's starting balance, which the user did not enter. */
  snapshotId: string | null;
  date: IsoDate;
  balance: Cents;
  includedEventIds: string[];
}

/** In date order, with at most one entry for a date. */
export type RecordedBalances = [RecordedBalance, ...RecordedBalance[]];

/** Lists each day's last snapshot, preceded by the starting balance if that is earlier. */
export function listRecordedBalances({ budget, balanceSnapshots }: BudgetData): RecordedBalances {
  const startingBalance: RecordedBalance = {
    snapshotId: null,
    date: budget.balanceDate,
    balance: budget.startingBalance,
    includedEventIds: [],
  };
  const snapshots = [...balanceSnapshots]
    .sort(
      (first, second) =>
        compareDates(first.date, second.date) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
    .filter((snapshot, index, sorted) => snapshot.date !== sorted[index + 1]?.date)
    .map(({ id, date, balance, includedEventIds }) => ({
      snapshotId: id,
      date,
      balance,
      includedEventIds,
    }));
  const [firstSnapshot, ...laterSnapshots] = snapshots;
  return firstSnapshot && firstSnapshot.date <= startingBalance.date
    ? [firstSnapshot, ...laterSnapshots]
    : [startingBalance, ...snapshots];
}

/** Balances before the date of this one are estimates, worked backwards from it. */
export function getFirstBalance(budgetData: BudgetData): RecordedBalance {
  return listRecordedBalances(budgetData)[0];
}

/** Returns the recorded balance from which the balance of `today` is computed. */
export function getLatestBalance(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): RecordedBalance {
  return selectBaseBalance(listRecordedBalances(budgetData), today);
}

/** Returns the latest balance on or before `date`, or the first one when all are later. */
export function selectBaseBalance(balances: RecordedBalances, date: IsoDate): RecordedBalance {
  return balances.filter((balance) => balance.date <= date).pop() ?? balances[0];
}

/** Returns whether `event` is on the date of `recordedBalance` and already reflected in it. */
export function isEventIncluded(recordedBalance: RecordedBalance, event: CashflowEvent): boolean {
  const occurrenceId = event.eventType === "transaction" && event.transaction.billOccurrenceId;
  const { date, includedEventIds } = recordedBalance;
  return (
    event.date === date &&
    (includedEventIds.includes(event.id) ||
      (typeof occurrenceId === "string" && includedEventIds.includes(occurrenceId)))
  );
}
