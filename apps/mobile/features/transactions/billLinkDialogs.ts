import {
  applyPercent,
  DEFAULT_CATEGORY,
  findResemblingBill,
  formatDateFromToday,
  getBillRemainder,
  type BillEvent,
  type BudgetData,
  type Cents,
  type IsoDate,
} from "@paytide/shared";

import type { AmountFormatter, ChoiceRequest } from "@/components/ui";

import type { TransactionFields } from "./entryForm";

export interface LinkContext {
  budgetData: BudgetData;
  today: IsoDate;
  formatAmount: AmountFormatter;
  /** Resolves to null when the user cancels. */
  requestChoice: <Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
}

/** A scanned invoice carries the date of its issue, which is seldom the date of its payment. */
function listPaymentDates(fields: TransactionFields, bill: BillEvent, today: IsoDate): IsoDate[] {
  return fields.source === "scan" ? [...new Set([fields.date, today, bill.date])] : [fields.date];
}

function formatPaymentChoice(date: IsoDate, today: IsoDate): string {
  if (date === today) {
    return "Yes, paid today";
  }
  return `Yes, ${date < today ? "paid" : "paying"} ${formatDateFromToday(date, today)}`;
}

export async function offerLink(
  fields: TransactionFields,
  { budgetData, today, formatAmount, requestChoice }: LinkContext,
): Promise<TransactionFields | null> {
  const isScan = fields.source === "scan";
  const bill =
    findResemblingBill(budgetData, { expense: fields, today }) ??
    (isScan
      ? findResemblingBill(budgetData, { expense: { ...fields, date: today }, today })
      : null);
  if (!bill) {
    return fields;
  }
  const category = fields.category === DEFAULT_CATEGORY ? bill.category : fields.category;
  const dueText = `${bill.dueDate < today ? "was" : "is"} due ${formatDateFromToday(bill.dueDate, today)}`;
  return requestChoice<TransactionFields>({
    title: "Does this pay a bill?",
    message: `${bill.name} (${formatAmount(bill.shareAmount)}) ${dueText}. If this is that payment, Paytide counts it once.`,
    choices: [
      ...listPaymentDates(fields, bill, today).map((date) => ({
        label: formatPaymentChoice(date, today),
        value: { ...fields, date, category, billOccurrenceId: bill.id },
      })),
      { label: "No, it's separate", value: fields, variant: "secondary" },
    ],
  });
}

export async function confirmPaymentDate(
  fields: TransactionFields,
  bill: BillEvent,
  { today, requestChoice }: LinkContext,
): Promise<TransactionFields | null> {
  const dates = listPaymentDates(fields, bill, today);
  if (dates.length === 1) {
    return fields;
  }
  return requestChoice<TransactionFields>({
    title: "When does the money go out?",
    message: `${bill.name} is due ${formatDateFromToday(bill.dueDate, today)}. An invoice is often dated before it's paid.`,
    choices: dates.map((date) => ({
      label: date === today ? "Today" : formatDateFromToday(date, today),
      value: { ...fields, date },
      variant: "secondary",
    })),
  });
}

export function confirmPaidAmount(
  bill: BillEvent,
  invoiceAmount: Cents,
  { formatAmount, requestChoice }: LinkContext,
): Promise<Cents | null> {
  const shareAmount = applyPercent(invoiceAmount, bill.sharePercent);
  return requestChoice({
    title: "How much leaves your account?",
    message: `${bill.name} is shared, and your share is ${bill.sharePercent}%.`,
    choices: [
      { label: `My share, ${formatAmount(shareAmount)}`, value: shareAmount },
      { label: `All ${formatAmount(invoiceAmount)}`, value: invoiceAmount, variant: "secondary" },
    ],
  });
}

export function confirmRemainder(
  bill: BillEvent,
  paidAmount: Cents,
  { formatAmount, requestChoice }: LinkContext,
): Promise<boolean | null> {
  return requestChoice({
    title: `Is the other ${formatAmount(getBillRemainder(bill, paidAmount))} still due?`,
    message: `You paid ${formatAmount(paidAmount)} of ${formatAmount(bill.shareAmount)} for ${bill.name}.`,
    choices: [
      { label: "Yes, keep it as a bill", value: true, variant: "secondary" },
      { label: "No, it's fully paid", value: false, variant: "secondary" },
    ],
  });
}
