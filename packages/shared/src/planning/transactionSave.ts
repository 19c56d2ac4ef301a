import { addDays, countDaysBetween } from "../calendar";
import { listBillOccurrences, type BillEvent } from "../forecast";
import { isBillCounted } from "../forecast/billEvents";
import {
  buildDeleteChange,
  DEFAULT_CATEGORY,
  type BudgetData,
  type IsoDate,
  type RecordChange,
  type RecordFields,
  type Transaction,
} from "../model";
import { pickChangedFields } from "./changedFields";
import { planRemainderCreation, planRemainderUpdate } from "./remainders";

type TransactionFields = RecordFields<"transaction">;
type Expense = Pick<TransactionFields, "date" | "amount" | "vendor" | "category">;

const NEARBY_DAY_COUNT = 7;
const SIMILAR_AMOUNT_TOLERANCE = 0.1;
const STOP_WORDS = ["the", "and", "pty", "ltd", "bill", "payment", "australia"];
/** Reached by a shared word, by the exact amount, or by a similar amount in the same category. */
const MIN_SCORE = 2;

export interface TransactionSaveInput {
  transactionId: string;
  /** Set `billOccurrenceId` to link the transaction to a bill. */
  fields: Partial<TransactionFields> & Pick<TransactionFields, "date" | "amount">;
  /** A new id, given when the user says that the rest of the linked bill is still due. */
  remainderBillId?: string;
  today: IsoDate;
}

/** Adds or edits a transaction. A remainder that is still due becomes a one-off bill. */
export function planTransactionSave(
  budgetData: BudgetData,
  { transactionId, fields, remainderBillId, today }: TransactionSaveInput,
): RecordChange[] {
  const oldPayment = budgetData.transactions.find(({ id }) => id === transactionId);
  const payment = {
    ...fields,
    remainderBillId: remainderBillId ?? oldPayment?.remainderBillId ?? null,
  };
  const newPayment = { ...oldPayment, ...payment };
  return [
    {
      recordType: "transaction",
      recordId: transactionId,
      fields: oldPayment ? pickChangedFields(oldPayment, payment) : payment,
    },
    ...(oldPayment ? planRemainderUpdate(budgetData, { oldPayment, newPayment, today }) : []),
    ...planRemainderCreation(budgetData, { payment, remainderBillId, today }),
  ];
}

/** Deletes a transaction and its unpaid remainder, since the whole linked bill counts again. */
export function planTransactionDeletion(
  budgetData: BudgetData,
  { transaction, today }: { transaction: Transaction; today: IsoDate },
): RecordChange[] {
  return [
    buildDeleteChange("transaction", transaction.id),
    ...planRemainderUpdate(budgetData, { oldPayment: transaction, newPayment: null, today }),
  ];
}

/** Returns the nearby bill occurrence that `expense` most likely pays. */
export function findResemblingBill(
  budgetData: BudgetData,
  { expense, today }: { expense: Expense; today: IsoDate },
): BillEvent | null {
  if (expense.amount <= 0) {
    return null;
  }
  const startDate = addDays(expense.date, -NEARBY_DAY_COUNT);
  const endDate = addDays(expense.date, NEARBY_DAY_COUNT);
  // An overdue bill is listed under today, however long ago it was due.
  const overdueBills = listBillOccurrences(budgetData, {
    today,
    startDate: today,
    endDate: today,
  }).filter((bill) => bill.status === "overdue" && bill.dueDate <= endDate);
  const [match] = [
    ...listBillOccurrences(budgetData, { today, startDate, endDate }),
    ...overdueBills,
  ]
    .filter(isBillCounted)
    .map((bill) => ({
      bill,
      score: scoreResemblance(expense, bill),
      dayCount: Math.abs(countDaysBetween(bill.dueDate, expense.date)),
    }))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort((first, second) => second.score - first.score || first.dayCount - second.dayCount);
  return match?.bill ?? null;
}

function scoreResemblance(expense: Expense, bill: BillEvent): number {
  const amountGap = Math.min(
    Math.abs(expense.amount - bill.shareAmount),
    Math.abs(expense.amount - bill.fullAmount),
  );
  const billWords = listWords(bill.name);
  const signals = [
    { weight: 2, isPresent: listWords(expense.vendor).some((word) => billWords.includes(word)) },
    { weight: 1, isPresent: amountGap === 0 },
    { weight: 1, isPresent: amountGap <= bill.shareAmount * SIMILAR_AMOUNT_TOLERANCE },
    {
      weight: 1,
      isPresent: expense.category === bill.category && bill.category !== DEFAULT_CATEGORY,
    },
  ];
  return signals.reduce((score, { weight, isPresent }) => score + (isPresent ? weight : 0), 0);
}

function listWords(text: string): string[] {
  const words = text.toLowerCase().match(/[a-z0-9]{3,}/g) ?? [];
  return words.filter((word) => !STOP_WORDS.includes(word));
}
