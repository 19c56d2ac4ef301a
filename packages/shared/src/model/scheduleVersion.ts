import { z } from "zod";

import { idSchema, isoDateSchema, type WithId } from "./primitives";

/** The terms that a bill or income source had up to and including `endDate`. */
export const scheduleVersionSchema = z.object({
  sourceId: idSchema,
  endDate: isoDateSchema,
  /** A whole record, or only the fields that differ from the terms that follow. */
  fields: z.record(z.string(), z.json()),
  /** Orders versions that share an `endDate`. */
  sequence: z.int().min(0).default(0),
  /** Unadjusted dates after `endDate` that keep these terms, such as a bill that was paid early. */
  retainedDates: z.array(isoDateSchema).max(1_000).default([]),
  /** Unadjusted dates up to `endDate` that take the later terms, such as a postponed bill. */
  releasedDates: z.array(isoDateSchema).max(1_000).default([]),
  /** The last day whose roster shift has these terms. Null selects `endDate`. */
  lastShiftDate: isoDateSchema.nullable().default(null),
});
export type ScheduleVersion = WithId<z.infer<typeof scheduleVersionSchema>>;
