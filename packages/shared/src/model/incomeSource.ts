import { z } from "zod";

import { LIMITS } from "./limits";
import {
  centsSchema,
  idSchema,
  isoDateSchema,
  nameSchema,
  noteSchema,
  type WithId,
} from "./primitives";
import { businessDayAdjustmentSchema, dayOfMonthSchema } from "./schedule";

export const incomeFrequencySchema = z.enum([
  "weekly",
  "fortnightly",
  "fourWeekly",
  "twiceMonthly",
  "monthly",
  "roster",
  "once",
]);
export type IncomeFrequency = z.infer<typeof incomeFrequencySchema>;

export const rosterPayFrequencySchema = z.enum([
  "perRoster",
  "weekly",
  "fortnightly",
  "fourWeekly",
  "monthly",
]);
export type RosterPayFrequency = z.infer<typeof rosterPayFrequencySchema>;

const dayCountSchema = z
  .int("Enter a whole number of days.")
  .min(0, "Enter 0 days or more.")
  .max(365, "Enter 365 days or fewer.");

export const rosterBlockSchema = z.object({
  onDays: dayCountSchema.min(1, "Enter at least 1 day on."),
  offDays: dayCountSchema,
  ratePerShift: centsSchema,
});
export type RosterBlock = z.infer<typeof rosterBlockSchema>;

export const incomeSourceSchema = z.object({
  name: nameSchema,
  /** Take-home pay per occurrence. A roster ignores it and uses its shift rates. */
  amount: centsSchema.default(0),
  frequency: incomeFrequencySchema,
  /** The first pay date. It is never advanced. */
  anchorDate: isoDateSchema,
  active: z.boolean().default(true),
  /** The last unadjusted pay date, inclusive. For a roster, the last shift. */
  endDate: isoDateSchema.nullable().default(null),
  /** Null selects the day of `anchorDate`. */
  dayOfMonth: dayOfMonthSchema.nullable().default(null),
  secondDayOfMonth: dayOfMonthSchema.nullable().default(null),
  businessDayAdjustment: businessDayAdjustmentSchema.default("none"),
  rosterOnDays: rosterBlockSchema.shape.onDays.nullable().default(null),
  rosterOffDays: rosterBlockSchema.shape.offDays.nullable().default(null),
  ratePerShift: centsSchema.nullable().default(null),
  extraRosterBlocks: z
    .array(rosterBlockSchema)
    .max(LIMITS.maxRosterBlockCount - 1)
    .default([]),
  /** The first day on. Null selects `anchorDate`. */
  rosterStartDate: isoDateSchema.nullable().default(null),
  /** The day on which the job began: no shift falls before it. Null sets no limit. */
  firstShiftDate: isoDateSchema.nullable().default(null),
  payFrequency: rosterPayFrequencySchema.default("perRoster"),
  /** Days from the last shift that a pay covers to its pay date. */
  payLagDays: dayCountSchema.default(1),
});
export type IncomeSource = WithId<z.infer<typeof incomeSourceSchema>>;

/** Its id is `getOccurrenceId(incomeSourceId, payDate)`. Reset writes the defaults. */
export const payOverrideSchema = z.object({
  incomeSourceId: idSchema,
  /** The unadjusted date of the occurrence. */
  payDate: isoDateSchema,
  /** The expected amount when the override was saved. */
  expected: centsSchema.default(0),
  override: centsSchema.nullable().default(null),
  note: noteSchema.nullable().default(null),
  actualDate: isoDateSchema.nullable().default(null),
  isReceived: z.boolean().default(false),
});
export type PayOverride = WithId<z.infer<typeof payOverrideSchema>>;
