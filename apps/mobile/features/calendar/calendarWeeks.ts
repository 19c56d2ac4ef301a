import { getWeekdayIndex, toDayNumber, type IsoDate } from "@paytide/shared";

export const DAYS_PER_WEEK = 7;

/** Splits consecutive `days` into weeks from Monday. A slot outside `days` is undefined. */
export function splitIntoWeeks<Day extends { date: IsoDate }>(
  days: readonly Day[],
): (Day | undefined)[][] {
  const offset = days[0] ? getWeekdayIndex(toDayNumber(days[0].date)) : 0;
  const weekCount = Math.ceil((offset + days.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_day, weekdayIndex) => days[weekIndex * DAYS_PER_WEEK + weekdayIndex - offset],
    ),
  );
}
