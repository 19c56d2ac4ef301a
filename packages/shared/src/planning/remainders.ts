import { findBillEvent, isBillUnpaid, type BillEvent } from "../forecast";
import {
  getOccurrenceId,
  LIMITS,
  type Bill,
  type BudgetData,
  type Cents,
  type IsoDate,
  type RecordChange,
  type Transaction,
} from "../model";
import { planSourceDeletion, planSourceSave } from "./sourceEdits";

type Payment = Pick<Transaction, "amount"> & Partial<Pick<Transaction, "billOccurrenceId">>;

/** Returns how much of this account's share of `bill` a payment of `paidAmount` leaves unpaid. */
export function getBillRemainder(bill: BillEvent, paidAmount: Cents): Cents {
  return Math.max(0, bill.shareAmount - paidAmount);
}

/** Adds a one-off bill for what `payment` leaves unpaid of its linked bill. */
export function planRemainderCreation(
  budgetData: BudgetData,
  {
    payment,
    remainderBillId,
    today,
  }: { payment: Payment; remainderBillId?: string; today: IsoDate },
): RecordChange[] {
  if (!remainderBillId || !payment.billOccurrenceId) {
    return [];
  }
  const bill = findBillEvent(budgetData, { today, occurrenceId: payment.billOccurrenceId });
  if (!bill || getBillRemainder(bill, payment.amount) === 0) {
    return [];
  }
  return [
    {
      recordType: "bill",
      recordId: remainderBillId,
      fields: {
        name: `Rest of ${bill.name}`.slice(0, LIMITS.maxNameLength),
        amount: getBillRemainder(bill, payment.amount),
        frequency: "once",
        nextDue: bill.dueDate,
        category: bill.category,
      },
    },
  ];
}

/** Keeps the unpaid remainder of `oldPayment` in step with `newPayment`, which is null for a deletion. */
export function planRemainderUpdate(
  budgetData: BudgetData,
  {
    oldPayment,
    newPayment,
    today,
  }: { oldPayment: Transaction; newPayment: Payment | null; today: IsoDate },
): RecordChange[] {
  const remainder = budgetData.bills.find(({ id }) => id === oldPayment.remainderBillId);
  if (!remainder || !isUnpaidOneOff(budgetData, remainder, today)) {
    return [];
  }
  const amount =
    newPayment?.billOccurrenceId === oldPayment.billOccurrenceId
      ? remainder.amount + oldPayment.amount - newPayment.amount
      : 0;
  const source = {
    recordType: "bill",
    sourceId: remainder.id,
    scope: "correctPast",
    today,
  } as const;
  return amount > 0
    ? planSourceSave(budgetData, { ...source, fields: { amount } })
    : planSourceDeletion(budgetData, source);
}

function isUnpaidOneOff(budgetData: BudgetData, bill: Bill, today: IsoDate): boolean {
  const occurrenceId = getOccurrenceId(bill.id, bill.nextDue);
  const occurrence = findBillEvent(budgetData, { today, occurrenceId });
  return bill.frequency === "once" && occurrence !== null && isBillUnpaid(occurrence);
}
