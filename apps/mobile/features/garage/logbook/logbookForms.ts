import {
  findLogbookViolation,
  getLogbookEndDate,
  isoDateSchema,
  type Logbook,
  type LogbookPeriod,
  type Trip,
} from "@paytide/shared";
import { z } from "zod";

import { addViolationIssue, allowEmptyText, odometerTextSchema } from "../fieldSchemas";

const optionalOdometerTextSchema = allowEmptyText(odometerTextSchema);

const periodSchema = z.object({
  startDate: isoDateSchema,
  startOdo: odometerTextSchema,
  endOdo: optionalOdometerTextSchema,
});

/** `status` is the one that the logbook has after the save. */
export function createPeriodFormSchema(
  status: Logbook["status"],
  trips: readonly Trip[],
): z.ZodType<LogbookPeriod, z.input<typeof periodSchema>> {
  return periodSchema.transform((values, context) => {
    const fields = { ...values, endDate: getLogbookEndDate(values.startDate), status };
    addViolationIssue(context, findLogbookViolation(fields, trips));
    return fields;
  });
}

export const yearReadingsFormSchema = z
  .object({ openingOdo: optionalOdometerTextSchema, closingOdo: optionalOdometerTextSchema })
  .refine(({ openingOdo, closingOdo }) => closingOdo === null || closingOdo >= (openingOdo ?? 0), {
    path: ["closingOdo"],
    message: "The closing reading can't be below the opening one.",
    when: ({ issues }) => issues.length === 0,
  });
