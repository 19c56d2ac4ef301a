import {
  findTripViolation,
  getTripEndDate,
  isoDateSchema,
  noteSchema,
  type IsoDate,
  type Logbook,
  type Trip,
} from "@paytide/shared";
import { z } from "zod";

import { addViolationIssue, odometerTextSchema } from "../fieldSchemas";

const fieldsSchema = z.object({
  date: isoDateSchema,
  endDate: isoDateSchema.nullable(),
  startOdo: odometerTextSchema,
  endOdo: odometerTextSchema,
  purpose: noteSchema,
  business: z.boolean(),
});
export type TripFormValues = z.input<typeof fieldsSchema>;
export type TripFormFields = z.output<typeof fieldsSchema>;

export interface TripFormContext {
  logbook: Logbook;
  /** The logbook's trips in odometer order. */
  trips: readonly Trip[];
  /** The trip to edit. Without it, the form adds one. */
  trip?: Trip;
}

export function createTripFormSchema({
  logbook,
  trips,
  trip,
}: TripFormContext): z.ZodType<TripFormFields, TripFormValues> {
  return fieldsSchema.transform((fields, context) => {
    const draftTrip = { ...fields, id: trip?.id ?? "", logbookId: logbook.id };
    addViolationIssue(context, findTripViolation(draftTrip, logbook, trips));
    return fields;
  });
}

/** Returns the last logged reading up to and including `date`. */
export function suggestStartOdo({ logbook, trips }: TripFormContext, date: IsoDate): number {
  return trips.filter((trip) => getTripEndDate(trip) <= date).at(-1)?.endOdo ?? logbook.startOdo;
}

export function getTripFormValues(context: TripFormContext, defaultDate: IsoDate): TripFormValues {
  if (context.trip) {
    const { date, endDate, startOdo, endOdo, purpose, business } = context.trip;
    return { date, endDate, startOdo: String(startOdo), endOdo: String(endOdo), purpose, business };
  }
  const startOdo = String(suggestStartOdo(context, defaultDate));
  return { date: defaultDate, endDate: null, startOdo, endOdo: "", purpose: "", business: true };
}
