import { isDayInRange, MAX_ADJUSTMENT_DAYS, toUnadjustedRange, type DayRange } from "../calendar";
import type { SourceTerms } from "./schedules";
import type { Source } from "./sources";
import { hasOccurrence, type TermsPeriod } from "./termsPeriods";

/** The occurrences that one period contributes to a range, in unadjusted days. */
interface Expansion {
  /** Each day of the period's recurrence in these follows the terms and is adjusted into the range. */
  regularRanges: DayRange[];
  /** Exceptions and one-offs. The caller resolves each one and checks its date. */
  irregularDays: readonly number[];
}

const NO_DAYS: readonly number[] = [];

/**
 * The one expansion behind both the event lists and the day-indexed totals. `exceptionDays` is the
 * result of `listExceptionDays`, which all periods of a source share.
 */
export function expandSchedule(
  period: TermsPeriod,
  range: DayRange,
  exceptionDays: readonly number[],
): Expansion {
  const { firstDay, lastDay, adjustment } = period.schedule;
  if (period.terms.frequency === "once") {
    return { regularRanges: [], irregularDays: hasOccurrence(period, firstDay) ? [firstDay] : [] };
  }

  const unadjustedRange = toUnadjustedRange(range, adjustment);
  const periodRange = {
    startDay: Math.max(unadjustedRange.startDay, period.startDay, firstDay),
    endDay: Math.min(unadjustedRange.endDay, period.endDay, lastDay),
  };
  if (exceptionDays.length === 0) {
    return { regularRanges: [periodRange], irregularDays: NO_DAYS };
  }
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

/** Lists, in ascending order, the exceptions that a move or any adjustment can put in `range`. */
export function listExceptionDays(source: Source, range: DayRange): readonly number[] {
  if (source.exceptions.size === 0) {
    return NO_DAYS;
  }
  const unadjustedRange = {
    startDay: range.startDay - MAX_ADJUSTMENT_DAYS,
    endDay: range.endDay + MAX_ADJUSTMENT_DAYS,
  };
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
