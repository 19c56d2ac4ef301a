import {
  formatCentsForInput,
  getVendorCategory,
  isoDateSchema,
  nameSchema,
  pickChangedFields,
  shortTextSchema,
  transactionSchema,
  type IsoDate,
  type RecordFields,
  type VendorIndex,
} from "@paytide/shared";
import type { UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { signedAmountTextSchema } from "@/components/forms/formSchemas";

export type TransactionFields = RecordFields<"transaction">;

/** What a form starts from: a saved transaction, what a scan read, or just a date. */
export type TransactionDraft = Partial<Omit<TransactionFields, "date">> & { date: IsoDate | null };

export const entryFormSchema = transactionSchema.extend({
  vendor: shortTextSchema,
  amount: signedAmountTextSchema.refine((amount) => amount !== 0, "Enter an amount above $0."),
  isRefund: z.boolean(),
  date: z.string().nullable().pipe(isoDateSchema),
  /** Null until the user chooses one, which leaves it to follow the vendor. */
  category: nameSchema.nullable(),
});

type EntryInput = z.input<typeof entryFormSchema>;
type EntryOutput = z.output<typeof entryFormSchema>;
export type EntryForm = UseFormReturn<EntryInput, unknown, EntryOutput>;

export function buildEntryInput(draft: TransactionDraft): EntryInput {
  return {
    amount: draft.amount ? formatCentsForInput(Math.abs(draft.amount)) : "",
    isRefund: (draft.amount ?? 0) < 0,
    vendor: draft.vendor ?? "",
    date: draft.date,
    category: draft.category ?? null,
    receiptPath: draft.receiptPath ?? null,
    source: draft.source ?? "manual",
    billOccurrenceId: draft.billOccurrenceId ?? null,
  };
}

/** A pasted minus sign means a refund too. A refund cannot pay a bill, so it loses its link. */
export function toTransactionFields(
  { isRefund, ...values }: EntryOutput,
  vendors: VendorIndex,
): TransactionFields {
  const amount = isRefund ? -Math.abs(values.amount) : values.amount;
  return {
    ...values,
    amount,
    category: values.category ?? getVendorCategory(vendors, values.vendor),
    billOccurrenceId: amount < 0 ? null : values.billOccurrenceId,
  };
}

/** Keeps what another phone changed while the form was open, in the fields that this user left alone. */
export function applyEditedFields(
  currentFields: TransactionFields,
  initialFields: TransactionFields,
  submittedFields: TransactionFields,
): TransactionFields {
  return { ...currentFields, ...pickChangedFields(initialFields, submittedFields) };
}
