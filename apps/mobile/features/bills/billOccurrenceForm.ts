import {
  billOverrideSchema,
  formatCentsForInput,
  isoDateSchema,
  planBillOverride,
  type BillEvent,
  type BudgetData,
  type IsoDate,
  type RecordChange,
} from "@paytide/shared";
import { z } from "zod";

import { amountTextSchema } from "@/components/forms/formSchemas";

export const billOccurrenceFormSchema = z.object({
  status: billOverrideSchema.shape.status.unwrap(),
  amount: amountTextSchema,
  paidDate: isoDateSchema,
  dueDate: isoDateSchema,
});
export type BillOccurrenceFormValues = z.input<typeof billOccurrenceFormSchema>;
export type BillOccurrenceEdit = z.output<typeof billOccurrenceFormSchema>;

/** An unpaid bill opens ready to be marked paid today, the most common action. */
export function buildBillOccurrenceFormValues(
  bill: BillEvent,
  today: IsoDate,
  initialStatus?: BillOccurrenceEdit["status"],
): BillOccurrenceFormValues {
  const isPaid = bill.status === "paid" || bill.status === "assumedPaid";
  return {
    status: initialStatus ?? (bill.status === "skipped" ? "skipped" : "paid"),
    amount: formatCentsForInput(bill.fullAmount),
    paidDate: isPaid ? bill.dueDate : today,
    dueDate: bill.status === "paid" ? bill.scheduledDate : bill.dueDate,
  };
}

export function planBillOccurrenceEdit(
  budgetData: BudgetData,
  { bill, edit, today }: { bill: BillEvent; edit: BillOccurrenceEdit; today: IsoDate },
): RecordChange[] {
  return planBillOverride(budgetData, {
    bill,
    today,
    status: edit.status,
    fullAmount: edit.amount,
    date: edit.status === "paid" ? edit.paidDate : edit.dueDate,
  });
}

export function getSubmitText(
  bill: BillEvent,
  status: BillOccurrenceEdit["status"],
): { label: string; successMessage: string } {
  if (status === "due" || status === bill.status) {
    return { label: "Save", successMessage: `${bill.name} updated` };
  }
  return status === "paid"
    ? { label: "Mark paid", successMessage: `${bill.name} marked paid` }
    : { label: "Skip this one", successMessage: `${bill.name} skipped` };
}
