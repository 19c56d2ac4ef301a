import { addDays, isDateInRange, listDates, toDayNumber } from "../calendar";
import type { DateRange, Transaction } from "../model";
import { negateCents } from "../money";
import { isInRecordedBalance, type Ledger } from "./ledger";
import { findLedgerBill } from "./occurrences";
import type { BillEvent, TransactionEvent } from "./types";

/** Returns the transactions that count in `range`, unsorted. */
export function collectTransactions(ledger: Ledger, range: DateRange): TransactionEvent[] {
  const { startDate, endDate } = range;
  // A linked transaction can count before its own date, but never after it.
  return ledger.budgetData.transactions
    .filter(({ date }) => date >= startDate)
    .filter(({ date, billOccurrenceId }) => date <= endDate || billOccurrenceId !== null)
    .map((transaction) => buildTransactionEvent(ledger, transaction))
    .filter(({ date }) => isDateInRange(date, range));
}

function buildTransactionEvent(ledger: Ledger, transaction: Transaction): TransactionEvent {
  const { id, date, vendor, category, amount, billOccurrenceId } = transaction;
  const bill = billOccurrenceId === null ? null : findLedgerBill(ledger, billOccurrenceId);
  const isAlreadyPaid = bill !== null && isPaidInBalance(ledger, bill, transaction);
  return {
    eventType: "transaction",
    id,
    date: isAlreadyPaid ? bill.date : date,
    name: vendor || category,
    amount: negateCents(amount),
    category,
    transaction,
  };
}

/** Returns whether an entered balance reflects `bill`, although its `transaction` has a later date. */
function isPaidInBalance(ledger: Ledger, bill: BillEvent, transaction: Transaction): boolean {
  if (bill.date >= transaction.date) {
    return false;
  }
  if (isInRecordedBalance(ledger, bill.id, bill.date)) {
    return true;
  }
  const exceptions = ledger.billSources.get(bill.sourceId)?.exceptions;
  const isMarkedPaid =
    exceptions?.get(toDayNumber(bill.unadjustedDate))?.override?.status === "paid";
  return (
    isMarkedPaid &&
    listDates({ startDate: addDays(bill.date, 1), endDate: transaction.date }).some((date) => {
      const balance = ledger.recordedBalancesByDay.get(toDayNumber(date));
      return balance?.snapshotId && !balance.includedEventIds.includes(transaction.id);
    })
  );
}
