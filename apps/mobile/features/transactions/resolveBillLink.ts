import {
  findBillEvent,
  getBillRemainder,
  type BillEvent,
  type BudgetData,
  type IsoDate,
} from "@paytide/shared";

import {
  confirmPaidAmount,
  confirmPaymentDate,
  confirmRemainder,
  offerLink,
  type LinkContext,
} from "./billLinkDialogs";
import type { TransactionFields } from "./entryForm";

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
  const linkedFields = await confirmLink(enteredFields, savedFields, context);
  if (!linkedFields) {
    return null;
  }
  const bill = findLinkedBill(context.budgetData, context.today, linkedFields.billOccurrenceId);
  if (!bill) {
    return { fields: linkedFields, isRemainderDue: false };
  }

  const isNewLink = savedFields?.billOccurrenceId !== bill.id;
  const amount =
    isNewLink && isSharedInvoice(linkedFields, bill)
      ? await confirmPaidAmount(bill, linkedFields.amount, context)
      : linkedFields.amount;
  if (amount === null) {
    return null;
  }

  const fields = { ...linkedFields, amount };
  if (!isPartPayment(fields, bill) || isPartPayment(savedFields, bill)) {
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
  return occurrenceId ? findBillEvent(budgetData, { today, occurrenceId }) : null;
}

async function confirmLink(
  fields: TransactionFields,
  savedFields: TransactionFields | undefined,
  context: LinkContext,
): Promise<TransactionFields | null> {
  const selectedBill = findLinkedBill(context.budgetData, context.today, fields.billOccurrenceId);
  if (selectedBill && selectedBill.id !== savedFields?.billOccurrenceId) {
    return confirmPaymentDate(fields, selectedBill, context);
  }
  return canOfferLink(fields, savedFields) ? offerLink(fields, context) : fields;
}

/** An edit repeats the offer only when it changes the payment, and never right after an unlink. */
function canOfferLink(fields: TransactionFields, savedFields?: TransactionFields): boolean {
  const isPaymentChanged =
    fields.amount !== savedFields?.amount ||
    fields.date !== savedFields.date ||
    fields.vendor !== savedFields.vendor;
  return isPaymentChanged && !fields.billOccurrenceId && !savedFields?.billOccurrenceId;
}

/** The invoice of a shared bill shows the whole amount, of which this account may pay only a share. */
function isSharedInvoice({ source, amount }: TransactionFields, bill: BillEvent): boolean {
  return source === "scan" && bill.shareAmount < bill.fullAmount && amount > bill.shareAmount;
}

function isPartPayment(fields: TransactionFields | undefined, bill: BillEvent): boolean {
  return fields?.billOccurrenceId === bill.id && getBillRemainder(bill, fields.amount) > 0;
}
