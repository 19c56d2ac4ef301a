import moment from "moment";

import type { DateRange, IsoDate } from "../model";
import { countDaysBetween, toDayOfMonth } from "./dates";

const MAX_DAYS_WITHOUT_START_YEAR = 62;

const DATE_FORMATS = {
  /** Thu 21 Jan */
  weekdayDayMonth: "ddd D MMM",
  /** Thu 21 Jan 2027 */
  weekdayDayMonthYear: "ddd D MMM YYYY",
  /** Thursday 21 Jan */
  longWeekdayDayMonth: "dddd D MMM",
  /** 21 Jan */
  dayMonth: "D MMM",
  /** 21 Jan 2027 */
  dayMonthYear: "D MMM YYYY",
  /** Jan 2027 */
  monthYear: "MMM YYYY",
  /** January 2027 */
  longMonthYear: "MMMM YYYY",
  /** January */
  longMonth: "MMMM",
  /** Thursday */
  longWeekday: "dddd",
} as const;

export type DateFormat = keyof typeof DATE_FORMATS;

export function formatDate(date: IsoDate, format: DateFormat = "weekdayDayMonth"): string {
  return moment.utc(Date.parse(date)).format(DATE_FORMATS[format]);
}

/** Returns "Thu 21 Jan", with the year when it differs from the year of `today`. */
export function formatDateFromToday(date: IsoDate, today: IsoDate): string {
  return formatDate(date, isSameYear(date, today) ? "weekdayDayMonth" : "weekdayDayMonthYear");
}

/** Returns "Today", "Yesterday" or "Thu 21 Jan". */
export function formatDayHeading(date: IsoDate, today: IsoDate): string {
  return ["Today", "Yesterday"][countDaysBetween(date, today)] ?? formatDateFromToday(date, today);
}

/**
 * Returns "7 – 20 Jan 2027", "21 Jan – 3 Feb 2027" or "24 Dec 2026 – 6 Jan 2027". Given `today`, the
 * end omits the year of `today`, and a short range over New Year reads "31 Dec – 13 Jan".
 */
export function formatDateRange({ startDate, endDate }: DateRange, today?: IsoDate): string {
  const isShortRange =
    today !== undefined && countDaysBetween(startDate, endDate) <= MAX_DAYS_WITHOUT_START_YEAR;
  if (!isSameYear(startDate, endDate) && !isShortRange) {
    return `${formatDate(startDate, "dayMonthYear")} – ${formatDate(endDate, "dayMonthYear")}`;
  }
  const isCurrentYear = today !== undefined && isSameYear(endDate, today);
  const endText = formatDate(endDate, isCurrentYear ? "dayMonth" : "dayMonthYear");
  if (startDate === endDate) {
    return endText;
  }
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const startText = isSameMonth ? toDayOfMonth(startDate) : formatDate(startDate, "dayMonth");
  return `${startText} – ${endText}`;
}

function isSameYear(first: IsoDate, second: IsoDate): boolean {
  return first.slice(0, 4) === second.slice(0, 4);
}
