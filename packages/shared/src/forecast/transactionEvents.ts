import { isDateInRange } from "../calendar";
import type { DateRange, Transaction } from "../model";
import { negateCents } from "../money";
import { isInRecordedBalance, type Ledger } from "./ledger";
import { resolveOccurrence } from "./occurrences";
import type { TransactionEvent } from "./types";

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
  const bill = billOccurrenceId === null ? null : resolveOccurrence(ledger, billOccurrenceId);
  // A receipt can be dated after the balance that already reflects its bill.
  const isAlreadyPaid = bill && bill.date < date && isInRecordedBalance(ledger, bill.id, bill.date);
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
