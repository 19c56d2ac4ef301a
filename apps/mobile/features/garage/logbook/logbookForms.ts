import {
  findLogbookViolation,
  findPeriodReadingViolation,
  findYearReadingViolation,
  getLogbookEndDate,
  isoDateSchema,
  type Logbook,
  type LogbookPeriod,
  type RecordedReading,
  type Trip,
  type YearReadings,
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
  readings: readonly RecordedReading[],
): z.ZodType<LogbookPeriod, z.input<typeof periodSchema>> {
  return periodSchema.transform((values, context) => {
    const fields = { ...values, endDate: getLogbookEndDate(values.startDate), status };
    const violation =
      findLogbookViolation(fields, trips) ?? findPeriodReadingViolation(fields, readings);
    addViolationIssue(context, violation);
    return fields;
  });
}

const yearSchema = z.object({
  openingOdo: optionalOdometerTextSchema,
  closingOdo: optionalOdometerTextSchema,
});

export function createYearFormSchema(
  incomeYear: number,
  readings: readonly RecordedReading[],
): z.ZodType<YearReadings, z.input<typeof yearSchema>> {
  return yearSchema.transform((values, context) => {
    addViolationIssue(context, findYearReadingViolation({ ...values, incomeYear }, readings));
    return values;
  });
}
