import { z } from "zod";

import { LIMITS } from "./limits";

/** An integer number of Australian cents. */
export type Cents = number;

/** A `YYYY-MM-DD` date in the budget's time zone. String order equals date order. */
export type IsoDate = string;

/** A range of dates, inclusive at both ends. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

export type WithId<Fields> = Fields & { id: string };

// Forms display the messages in this file, so they are written for the app's users.
export const AMOUNT_TOO_LARGE_MESSAGE = "The most Paytide can hold is $99,999,999.99.";

export const signedCentsSchema = z
  .int("Enter an amount in dollars and cents.")
  .min(-LIMITS.maxAmount, AMOUNT_TOO_LARGE_MESSAGE)
  .max(LIMITS.maxAmount, AMOUNT_TOO_LARGE_MESSAGE);

export const centsSchema = signedCentsSchema.min(0, "Enter an amount without a minus sign.");

export const percentSchema = z
  .int("Enter a whole percentage, such as 50.")
  .min(0, "Enter a percentage from 0 to 100.")
  .max(100, "Enter a percentage from 0 to 100.");

export const isoDateSchema = z.iso
  .date("Choose a date.")
  .refine(
    (date) => date >= LIMITS.minDate && date <= LIMITS.maxDate,
    "Choose a date from 2000 to 2099.",
  );

export const instantSchema = z.iso.datetime({ offset: true });

export const shortTextSchema = z
  .string()
  .trim()
  .max(LIMITS.maxNameLength, "Keep this to 100 characters or fewer.");

export const nameSchema = shortTextSchema.min(1, "Enter a name.");

export const noteSchema = z
  .string()
  .trim()
  .max(LIMITS.maxNoteLength, "Keep this to 2,000 characters or fewer.");

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, "That e-mail address is too long.")
  .pipe(z.email("Enter an e-mail address, such as sam@example.com."));

/** Valid as a Firestore document id and as one segment of a storage key. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w.-]{0,199}$/);

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, "Choose a time zone.");

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}
