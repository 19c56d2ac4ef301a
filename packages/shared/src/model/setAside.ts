import { z } from "zod";

import { centsSchema, idSchema, isoDateSchema, nameSchema, type WithId } from "./primitives";

export const setAsideSchema = z.object({
  name: nameSchema,
  target: centsSchema,
  saved: centsSchema.default(0),
  /** For a linked set-aside, the unadjusted date of the bill occurrence. */
  dueDate: isoDateSchema,
  billId: idSchema.nullable().default(null),
  /** The part of `saved` that is still in this account. */
  savedInAccountAmount: centsSchema.default(0),
  isClosed: z.boolean().default(false),
});
export type SetAside = WithId<z.infer<typeof setAsideSchema>>;

/**
 * Enforces `savedInAccountAmount` <= `saved` <= `target` on read, because a per-field merge of two
 * valid edits can violate it.
 */
export function clampSetAside(setAside: SetAside): SetAside {
  const saved = Math.min(setAside.saved, setAside.target);
  const savedInAccountAmount = Math.min(setAside.savedInAccountAmount, saved);
  return { ...setAside, saved, savedInAccountAmount };
}
