import moment from "moment";

import type { DateRange, IsoDate } from "../model";
import { fromDayNumber, getMonthStartDay, toDayNumber, toMonthNumber } from "./dayNumbers";

const ISO_DATE_FORMAT = "YYYY-MM-DD";

/** Creating a formatter costs far more than using one. */
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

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

/** Counts both `startDate` and `endDate`. */
export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function getEarlierDate(first: IsoDate, second: IsoDate): IsoDate {
  return first < second ? first : second;
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

export function isDateInRange(date: IsoDate, range: DateRange): boolean {
  return date >= range.startDate && date <= range.endDate;
}

export function toDayOfMonth(date: IsoDate): number {
  return Number(date.slice(8));
}

/** Returns the calendar month that contains `date`. */
export function getMonthRange(date: IsoDate): DateRange {
  const monthNumber = toMonthNumber(toDayNumber(date));
  return {
    startDate: fromDayNumber(getMonthStartDay(monthNumber)),
    endDate: fromDayNumber(getMonthStartDay(monthNumber + 1) - 1),
  };
}

/** A sort comparator for ascending date order. */
export function compareDates(first: IsoDate, second: IsoDate): number {
  if (first === second) {
    return 0;
  }
  return first < second ? -1 : 1;
}

/** Returns the calendar date of `instant` in the IANA zone `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): IsoDate {
  // Hermes has reported faults in formatToParts on iOS, so the numeric text is parsed instead.
  const text = getDateFormatter(timeZone).format(instant);
  return moment.utc(text, "MM/DD/YYYY").format(ISO_DATE_FORMAT);
}

function getDateFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}
