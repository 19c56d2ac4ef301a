import {
  DEFAULT_CATEGORY,
  findOccurrence,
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

interface LinkContext {
  budgetData: BudgetData;
  today: IsoDate;
  formatAmount: AmountFormatter;
  /** Resolves to null when the user cancels. */
  requestChoice: <Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
}

interface BillLink {
  fields: TransactionFields;
  isRemainderDue: boolean;
}

/**
 * Offers to link an expense to the bill that it resembles, and asks about any unpaid remainder.
 * `savedFields` is the transaction before an edit. Resolves to null when the user cancels.
 */
export async function resolveBillLink(
  enteredFields: TransactionFields,
  savedFields: TransactionFields | undefined,
  context: LinkContext,
): Promise<BillLink | null> {
  const fields = canOfferLink(enteredFields, savedFields)
    ? await offerLink(enteredFields, context)
    : enteredFields;
  if (!fields) {
    return null;
  }

  const bill = findLinkedBill(context.budgetData, context.today, fields.billOccurrenceId);
  if (!bill || !isPartPayment(fields, bill) || isPartPayment(savedFields, bill)) {
    return { fields, isRemainderDue: false };
  }
  const isRemainderDue = await confirmRemainder(bill, fields.amount, context);
  return isRemainderDue === null ? null : { fields, isRemainderDue };
}

export function findLinkedBill(
  budgetData: BudgetData,
  today: IsoDate,
  occurrenceId: string | null,
): BillEvent | null {
  const occurrence = occurrenceId ? findOccurrence(budgetData, { today, occurrenceId }) : null;
  return occurrence?.eventType === "bill" ? occurrence : null;
}

/** An edit repeats the offer only when it changes the payment, and never right after an unlink. */
function canOfferLink(fields: TransactionFields, savedFields?: TransactionFields): boolean {
  const isPaymentChanged =
    fields.amount !== savedFields?.amount ||
    fields.date !== savedFields.date ||
    fields.vendor !== savedFields.vendor;
  return isPaymentChanged && !fields.billOccurrenceId && !savedFields?.billOccurrenceId;
}

function isPartPayment(fields: TransactionFields | undefined, bill: BillEvent): boolean {
  return fields?.billOccurrenceId === bill.id && getBillRemainder(bill, fields.amount) > 0;
}

function formatPaymentChoice(date: IsoDate, today: IsoDate): string {
  if (date === today) {
    return "Yes, paid today";
  }
  return `Yes, ${date < today ? "paid" : "paying"} ${formatDateFromToday(date, today)}`;
}

async function offerLink(
  fields: TransactionFields,
  { budgetData, today, formatAmount, requestChoice }: LinkContext,
): Promise<TransactionFields | null> {
  // A scanned invoice carries the date of its issue, which is seldom the date of its payment.
  const isScan = fields.source === "scan";
  const bill =
    findResemblingBill(budgetData, { expense: fields, today }) ??
    (isScan
      ? findResemblingBill(budgetData, { expense: { ...fields, date: today }, today })
      : null);
  if (!bill) {
    return fields;
  }
  const paymentDates = isScan ? [fields.date, today, bill.date] : [fields.date];
  const category = fields.category === DEFAULT_CATEGORY ? bill.category : fields.category;
  const dueText = `${bill.dueDate < today ? "was" : "is"} due ${formatDateFromToday(bill.dueDate, today)}`;
  return requestChoice<TransactionFields>({
    title: "Does this pay a bill?",
    message: `${bill.name} (${formatAmount(bill.shareAmount)}) ${dueText}. If this is that payment, Paytide counts it once.`,
    choices: [
      ...[...new Set(paymentDates)].map((date) => ({
        label: formatPaymentChoice(date, today),
        value: { ...fields, date, category, billOccurrenceId: bill.id },
      })),
      { label: "No, it's separate", value: fields, variant: "secondary" },
    ],
  });
}

function confirmRemainder(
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
