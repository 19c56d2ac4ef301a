import type { DateRange, IsoDate } from "../model";
import { DAY_MS } from "./durations";

const AVERAGE_MONTH_DAYS = 365.2425 / 12;
const EPOCH_YEAR = 1970;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;

/** "00" to "31". */
const TWO_DIGIT_TEXTS = Array.from({ length: 32 }, (_, value) => String(value).padStart(2, "0"));

/** Calendar tables indexed by month number, filled on demand. */
const monthStartDays: number[] = [];
const monthPrefixes: string[] = [];

/** A range of day numbers, inclusive at both ends. */
export interface DayRange {
  startDay: number;
  endDay: number;
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function toDayNumber(date: IsoDate): number {
  // Math.floor yields a small integer, which indexes an array faster than a boxed quotient.
  return Math.floor(Date.parse(date) / DAY_MS);
}

export function fromDayNumber(dayNumber: number): IsoDate {
  const monthNumber = toMonthNumber(dayNumber);
  const dayOfMonth = dayNumber - getMonthStartDay(monthNumber) + 1;
  return getMonthPrefix(monthNumber) + TWO_DIGIT_TEXTS[dayOfMonth];
}

/** Throws a `RangeError` when a date is invalid or `endDate` is before `startDate`. */
export function toDayRange({ startDate, endDate }: DateRange): DayRange {
  const startDay = toDayNumber(startDate);
  const endDay = toDayNumber(endDate);
  if (Number.isNaN(startDay) || Number.isNaN(endDay)) {
    throw new RangeError(`startDate ${startDate} and endDate ${endDate} must be YYYY-MM-DD dates`);
  }
  if (endDay < startDay) {
    throw new RangeError(`endDate ${endDate} is before startDate ${startDate}`);
  }
  return { startDay, endDay };
}

export function fromDayRange({ startDay, endDay }: DayRange): DateRange {
  return { startDate: fromDayNumber(startDay), endDate: fromDayNumber(endDay) };
}

export function isDayInRange(day: number, { startDay, endDay }: DayRange): boolean {
  return day >= startDay && day <= endDay;
}

/** Returns the number of months from January 1970 to the month of `dayNumber`. */
export function toMonthNumber(dayNumber: number): number {
  const nearestMonth = Math.round(dayNumber / AVERAGE_MONTH_DAYS);
  return dayNumber < getMonthStartDay(nearestMonth) ? nearestMonth - 1 : nearestMonth;
}

export function getMonthStartDay(monthNumber: number): number {
  return (monthStartDays[monthNumber] ??= Math.floor(Date.UTC(EPOCH_YEAR, monthNumber) / DAY_MS));
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(dayNumber: number): number {
  return (((dayNumber + EPOCH_WEEKDAY_INDEX) % 7) + 7) % 7;
}

/** Looks each month up once, which is several times as fast as `fromDayNumber` for each day. */
export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  const endDay = toDayNumber(endDate);
  let day = toDayNumber(startDate);
  for (let monthNumber = toMonthNumber(day); day <= endDay; monthNumber++) {
    const monthStartDay = getMonthStartDay(monthNumber);
    const lastDay = Math.min(endDay, getMonthStartDay(monthNumber + 1) - 1);
    const monthPrefix = getMonthPrefix(monthNumber);
    for (; day <= lastDay; day++) {
      dates.push(monthPrefix + TWO_DIGIT_TEXTS[day - monthStartDay + 1]);
    }
  }
  return dates;
}

/** Returns "2027-01-" for January 2027. */
function getMonthPrefix(monthNumber: number): string {
  return (monthPrefixes[monthNumber] ??= formatMonthPrefix(monthNumber));
}

function formatMonthPrefix(monthNumber: number): string {
  const date = new Date(Date.UTC(EPOCH_YEAR, monthNumber));
  return `${date.getUTCFullYear()}-${TWO_DIGIT_TEXTS[date.getUTCMonth() + 1]}-`;
}
