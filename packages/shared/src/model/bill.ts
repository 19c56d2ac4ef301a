import { z } from "zod";

import { DEFAULT_CATEGORY } from "./category";
import {
  centsSchema,
  idSchema,
  isoDateSchema,
  nameSchema,
  percentSchema,
  type WithId,
} from "./primitives";
import { businessDayAdjustmentSchema, dayOfMonthSchema } from "./schedule";

export const billFrequencySchema = z.enum([
  "once",
  "weekly",
  "fortnightly",
  "fourWeekly",
  "monthly",
  "quarterly",
  "halfYearly",
  "yearly",
]);
export type BillFrequency = z.infer<typeof billFrequencySchema>;

export const billSchema = z.object({
  name: nameSchema,
  /** The whole bill, before `myShare`. */
  amount: centsSchema,
  frequency: billFrequencySchema,
  /** The first due date. It is never advanced. */
  nextDue: isoDateSchema,
  /** The last unadjusted due date, inclusive. */
  endDate: isoDateSchema.nullable().default(null),
  /** False while the bill is paused. */
  active: z.boolean().default(true),
  /** Shared with people outside the budget, such as housemates. */
  shared: z.boolean().default(false),
  /** The percentage that leaves this account when `shared`. */
  myShare: percentSchema.default(100),
  setAsideId: idSchema.nullable().default(null),
  category: nameSchema.default(DEFAULT_CATEGORY),
  /** Null selects the day of `nextDue`. */
  dayOfMonth: dayOfMonthSchema.nullable().default(null),
  businessDayAdjustment: businessDayAdjustmentSchema.default("none"),
});
export type Bill = WithId<z.infer<typeof billSchema>>;

/** Its id is `getOccurrenceId(billId, dueDate)`. Reset writes the defaults. */
export const billOverrideSchema = z.object({
  billId: idSchema,
  /** The unadjusted date of the occurrence. */
  dueDate: isoDateSchema,
  status: z.enum(["due", "paid", "skipped"]).default("due"),
  /** The whole bill, before `myShare`. */
  amount: centsSchema.nullable().default(null),
  actualDate: isoDateSchema.nullable().default(null),
});
export type BillOverride = WithId<z.infer<typeof billOverrideSchema>>;
