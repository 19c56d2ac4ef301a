import { addDays, fromDayRange, listDates, toDayNumber, toDayRange } from "../calendar";
import type { Cents, DateRange } from "../model";
import { sumCents } from "../money";
import { sumBillsByDay, sumEventsByDay } from "./dailyTotals";
import { groupBy } from "./groupBy";
import type { Ledger } from "./ledger";
import { collectPays, findLedgerOccurrence } from "./occurrences";
import { isEventIncluded, selectBaseBalance, type RecordedBalance } from "./recordedBalances";
import { getSummaryType } from "./summaryType";
import { collectTransactions } from "./transactionEvents";
import type { BalancePoint, TransactionEvent } from "./types";

/** Each array has an entry for every day of a range. The totals are signed. */
export interface DailyFigures {
  /** The balance at the end of the day before the range. */
  openingBalance: Cents;
  days: BalancePoint[];
  incomeTotals: Cents[];
  billTotals: Cents[];
  transactionTotals: Cents[];
}

export function computeDailyFigures(ledger: Ledger, dateRange: DateRange): DailyFigures {
  const { startDay, endDay } = toDayRange(dateRange);
  const baseBalance = selectBaseBalance(ledger.recordedBalances, addDays(dateRange.startDate, -1));
  const baseDay = toDayNumber(baseBalance.date);
  const range = { startDay: Math.min(startDay - 1, baseDay), endDay: Math.max(endDay, baseDay) };

  const transactions = collectTransactions(ledger, fromDayRange(range));
  const transactionsByDate = groupBy(transactions, (event) => event.date);
  const incomeTotals = sumEventsByDay(collectPays(ledger, range), range);
  const transactionsByType = groupBy(transactions, getSummaryType);
  const billTotals = sumBillsByDay(ledger, transactionsByType.get("bill") ?? [], range);
  const transactionTotals = sumEventsByDay(transactionsByType.get("transaction") ?? [], range);

  let balance = 0;
  let baseOffset = 0;
  const days = listDates(fromDayRange(range)).map((date, index) => {
    const recordedBalance = ledger.recordedBalancesByDay.get(range.startDay + index);
    if (recordedBalance) {
      const dayOpeningBalance = getDayOpeningBalance(
        ledger,
        recordedBalance,
        transactionsByDate.get(date) ?? [],
      );
      if (recordedBalance === baseBalance) {
        baseOffset = dayOpeningBalance - balance;
      }
      balance = dayOpeningBalance;
    }
    balance +=
      (incomeTotals[index] ?? 0) + (billTotals[index] ?? 0) + (transactionTotals[index] ?? 0);
    return { date, balance };
  });
  // Days before the first recorded balance were summed from 0: the offset makes them lead to it.
  for (const day of days.slice(0, baseDay - range.startDay)) {
    day.balance += baseOffset;
  }

  const startIndex = startDay - range.startDay;
  const endIndex = endDay - range.startDay + 1;
  return {
    openingBalance: days[startIndex - 1]?.balance ?? 0,
    days: days.slice(startIndex, endIndex),
    incomeTotals: incomeTotals.slice(startIndex, endIndex),
    billTotals: billTotals.slice(startIndex, endIndex),
    transactionTotals: transactionTotals.slice(startIndex, endIndex),
  };
}

/** Returns `recordedBalance` without the events of its own date that it includes. */
function getDayOpeningBalance(
  ledger: Ledger,
  recordedBalance: RecordedBalance,
  transactions: readonly TransactionEvent[],
): Cents {
  const occurrences = [...new Set(recordedBalance.includedEventIds)].flatMap(
    (eventId) => findLedgerOccurrence(ledger, eventId) ?? [],
  );
  const includedEvents = [...occurrences, ...transactions].filter((event) =>
    isEventIncluded(recordedBalance, event),
  );
  return recordedBalance.balance - sumCents(includedEvents, (event) => event.amount);
}
