import { z } from "zod";

import { idSchema, isoDateSchema, percentSchema, type WithId } from "./primitives";

export const leavePeriodSchema = z.object({
  start: isoDateSchema,
  end: isoDateSchema,
  kind: z.enum(["paid", "unpaid", "partial"]),
  /** Applies only when `kind` is "partial". */
  paidPct: percentSchema.default(0),
  /** Null applies the leave to every income source. */
  incomeSourceIds: z.array(idSchema).max(100).nullable().default(null),
});
export type LeavePeriod = WithId<z.infer<typeof leavePeriodSchema>>;
