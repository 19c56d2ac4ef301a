import { getMonthStartDay, toMonthNumber } from "./dayNumbers";

const MIN_MONTH_DAY_COUNT = 28;

interface DailyRecurrence {
  unit: "day";
  interval: number;
  anchorDay: number;
}

interface MonthlyRecurrence {
  unit: "month";
  interval: number;
  anchorMonth: number;
  /** Distinct and ascending. */
  daysOfMonth: number[];
}

/** A pattern of day numbers that repeats without limit in both directions from its anchor. */
export type Recurrence = DailyRecurrence | MonthlyRecurrence;

/** Lists the days of `recurrence` from `startDay` to `endDay` inclusive, in ascending order. */
export function listRecurrenceDays(
  recurrence: Recurrence,
  startDay: number,
  endDay: number,
): number[] {
  if (endDay < startDay) {
    return [];
  }
  return recurrence.unit === "day"
    ? listDailyDays(recurrence, startDay, endDay)
    : listMonthlyDays(recurrence, startDay, endDay);
}

/** Returns an upper bound on the number of days between consecutive days of `recurrence`. */
export function getMaxIntervalDays({ unit, interval }: Recurrence): number {
  return unit === "day" ? interval : interval * 31;
}

/** Returns the first day of `recurrence` on or after `day`. */
export function getNextRecurrenceDay(recurrence: Recurrence, day: number): number {
  return recurrence.unit === "day"
    ? alignToInterval(day, recurrence.anchorDay, recurrence.interval)
    : Math.min(...listRecurrenceDays(recurrence, day, day + getMaxIntervalDays(recurrence)));
}

/** Returns the last day of `recurrence` before `day`. */
export function getPreviousRecurrenceDay(recurrence: Recurrence, day: number): number {
  return Math.max(...listRecurrenceDays(recurrence, day - getMaxIntervalDays(recurrence), day - 1));
}

function listDailyDays(recurrence: DailyRecurrence, startDay: number, endDay: number): number[] {
  const { anchorDay, interval } = recurrence;
  const days: number[] = [];
  for (let day = alignToInterval(startDay, anchorDay, interval); day <= endDay; day += interval) {
    days.push(day);
  }
  return days;
}

function listMonthlyDays(
  { anchorMonth, interval, daysOfMonth }: MonthlyRecurrence,
  startDay: number,
  endDay: number,
): number[] {
  const days: number[] = [];
  const startMonth = alignToInterval(toMonthNumber(startDay), anchorMonth, interval);
  const endMonth = toMonthNumber(endDay);
  // Each entry leaves room for the later ones, so the 30th and the 31st stay distinct in February.
  let remainingCount = daysOfMonth.length;
  for (const dayOfMonth of daysOfMonth) {
    const canOverflow = dayOfMonth >= MIN_MONTH_DAY_COUNT;
    for (let month = startMonth; month <= endMonth; month += interval) {
      let day = getMonthStartDay(month) + dayOfMonth - 1;
      if (canOverflow) {
        day = Math.min(day, getMonthStartDay(month + 1) - remainingCount);
      }
      if (day >= startDay && day <= endDay) {
        days.push(day);
      }
    }
    remainingCount--;
  }
  return daysOfMonth.length > 1 ? days.sort((first, second) => first - second) : days;
}

/** Rounds `value` up to a whole number of intervals from `anchor`. */
function alignToInterval(value: number, anchor: number, interval: number): number {
  return anchor + Math.ceil((value - anchor) / interval) * interval;
}
