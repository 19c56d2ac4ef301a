import moment from "moment";

import type { IsoDate } from "../model";

const MILLISECONDS_PER_DAY = 86_400_000;
const ISO_DATE_FORMAT = "YYYY-MM-DD";

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: IsoDate): number {
  return Date.parse(date) / MILLISECONDS_PER_DAY;
}

export function fromDayNumber(dayNumber: number): IsoDate {
  return new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromDayNumber(toDayNumber(date) + dayCount);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return moment.utc(date).add(monthCount, "months").format(ISO_DATE_FORMAT);
}

/** Returns `endDate` minus `startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

/** Returns the calendar date of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): IsoDate {
  // Hermes has reported faults in formatToParts on iOS, so the numeric text is parsed instead.
  const text = new Intl.DateTimeFormat("en-US", {
    timeZone,
    year: "numeric",
    month: "2-digit",
    day: "2-digit",
  }).format(instant);
  return moment.utc(text, "MM/DD/YYYY").format(ISO_DATE_FORMAT);
}
