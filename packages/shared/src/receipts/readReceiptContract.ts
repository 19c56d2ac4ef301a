import { z } from "zod";

import type { CallableContract } from "../api";
import { idSchema, isoDateSchema, nameSchema, signedCentsSchema } from "../model";

/** A field that could not be read is null. A negative `total` is a refund. */
export const receiptFieldsSchema = z.object({
  vendor: nameSchema.nullable(),
  date: isoDateSchema.nullable(),
  total: signedCentsSchema.nullable(),
});
export type ReceiptFields = z.infer<typeof receiptFieldsSchema>;

export const readReceiptContract = {
  name: "readReceipt",
  // The handler checks the size and content of `imageBase64`, so that its refusal names the cause.
  requestSchema: z.object({ budgetId: idSchema, imageBase64: z.string() }),
  responseSchema: receiptFieldsSchema,
} as const satisfies CallableContract;
