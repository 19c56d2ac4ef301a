import { isDayInRange, toUnadjustedRange, type DayRange } from "../calendar";
import type { SourceTerms } from "./schedules";
import type { Source } from "./sources";
import { listUnadjustedDays, type TermsPeriod } from "./termsPeriods";

/** The occurrences that one period contributes to a range, in unadjusted days. */
interface Expansion {
  /** Each day of the period's recurrence in these follows the terms and is adjusted into the range. */
  regularRanges: DayRange[];
  /** Exceptions and one-offs. The caller resolves each one and checks its date. */
  irregularDays: readonly number[];
}

const NO_DAYS: readonly number[] = [];

/** The one expansion behind both the event lists and the day-indexed totals. */
export function expandSchedule(source: Source, period: TermsPeriod, range: DayRange): Expansion {
  const { firstDay, lastDay, adjustment } = period.schedule;
  if (period.terms.frequency === "once") {
    return { regularRanges: [], irregularDays: hasOccurrence(period, firstDay) ? [firstDay] : [] };
  }

  const unadjustedRange = toUnadjustedRange(range, adjustment);
  const periodRange = {
    startDay: Math.max(unadjustedRange.startDay, period.startDay, firstDay),
    endDay: Math.min(unadjustedRange.endDay, period.endDay, lastDay),
  };
  if (source.exceptions.size === 0) {
    return { regularRanges: [periodRange], irregularDays: NO_DAYS };
  }
  const exceptionDays = listExceptionDays(source, range, unadjustedRange);
  return {
    regularRanges: excludeDays(periodRange, exceptionDays),
    irregularDays: exceptionDays.filter((day) => hasOccurrence(period, day)),
  };
}

/** Returns the period that schedules an occurrence on `unadjustedDay`. */
export function findPeriod<Terms extends SourceTerms>(
  periods: readonly TermsPeriod<Terms>[],
  unadjustedDay: number,
): TermsPeriod<Terms> | undefined {
  return periods.find((period) => hasOccurrence(period, unadjustedDay));
}

function hasOccurrence(period: TermsPeriod, unadjustedDay: number): boolean {
  return listUnadjustedDays(period, { startDay: unadjustedDay, endDay: unadjustedDay }).length > 0;
}

/** Lists, in ascending order, the exceptions that are scheduled in `range` or moved into it. */
function listExceptionDays(source: Source, range: DayRange, unadjustedRange: DayRange): number[] {
  const days: number[] = [];
  source.exceptions.forEach(({ actualDay }, day) => {
    const isMovedIntoRange = actualDay !== undefined && isDayInRange(actualDay, range);
    if (isMovedIntoRange || isDayInRange(day, unadjustedRange)) {
      days.push(day);
    }
  });
  return days.sort((first, second) => first - second);
}

/** Splits `range` around the ascending `days`. A resulting range can be empty. */
function excludeDays({ startDay, endDay }: DayRange, days: readonly number[]): DayRange[] {
  const ranges: DayRange[] = [];
  let nextDay = startDay;
  for (const day of days) {
    if (day >= startDay && day <= endDay) {
      ranges.push({ startDay: nextDay, endDay: day - 1 });
      nextDay = day + 1;
    }
  }
  ranges.push({ startDay: nextDay, endDay });
  return ranges;
}
