import { z } from "zod";

import { idSchema, isoDateSchema, type WithId } from "./primitives";

/** The terms that a bill or income source had up to and including `endDate`. */
export const scheduleVersionSchema = z.object({
  sourceId: idSchema,
  endDate: isoDateSchema,
  fields: z.record(z.string(), z.json()),
});
export type ScheduleVersion = WithId<z.infer<typeof scheduleVersionSchema>>;
