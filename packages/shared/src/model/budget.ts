import { z } from "zod";

import {
  idSchema,
  instantSchema,
  isoDateSchema,
  nameSchema,
  signedCentsSchema,
  timeZoneSchema,
  type WithId,
} from "./primitives";

/** The fields that members edit. `ownerId`, `memberIds` and `ownerTier` are server-written. */
export const budgetSchema = z.object({
  name: nameSchema.default("My budget"),
  /** With `balanceDate`, counts only until the first balance snapshot. */
  startingBalance: signedCentsSchema.default(0),
  balanceDate: isoDateSchema,
  timezone: timeZoneSchema.default("Australia/Sydney"),
  /** The source whose pay dates define pay cycles. Null selects the first active recurring one. */
  primaryIncomeSourceId: idSchema.nullable().default(null),
});

export const balanceSnapshotSchema = z.object({
  date: isoDateSchema,
  balance: signedCentsSchema,
  /** Events on `date` that `balance` already reflects. */
  includedEventIds: z.array(idSchema).max(5_000).default([]),
  createdAt: instantSchema,
});
export type BalanceSnapshot = WithId<z.infer<typeof balanceSnapshotSchema>>;
