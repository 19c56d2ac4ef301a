import { z } from "zod";

import { DEFAULT_CATEGORY } from "./category";
import {
  idSchema,
  isoDateSchema,
  nameSchema,
  shortTextSchema,
  signedCentsSchema,
  type WithId,
} from "./primitives";

export const transactionSchema = z.object({
  date: isoDateSchema,
  /** May be empty, in which case lists display `category`. */
  vendor: shortTextSchema.default(""),
  /** Positive for an expense; negative for a refund or a transfer in. */
  amount: signedCentsSchema,
  category: nameSchema.default(DEFAULT_CATEGORY),
  /** A `MediaStore` path, never a device file URI. */
  receiptPath: z.string().max(500).nullable().default(null),
  source: z.enum(["manual", "scan"]).default("manual"),
  /** The bill occurrence that this transaction replaces. */
  billOccurrenceId: idSchema.nullable().default(null),
  /** The one-off bill for the part of that occurrence that this transaction left unpaid. */
  remainderBillId: idSchema.nullable().default(null),
});
export type Transaction = WithId<z.infer<typeof transactionSchema>>;
