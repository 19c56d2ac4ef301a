import { toDayNumber, toUnadjustedRange, type DayRange } from "../calendar";
import type { Source } from "./ledger";
import type { SourceTerms } from "./schedules";
import { listUnadjustedDays, type TermsPeriod } from "./termsPeriods";

/** The unadjusted days of the occurrences that one period contributes to a range. */
interface Expansion {
  /** These follow their terms exactly, and their adjusted days are all in the range. */
  regularDays: number[];
  /** Overridden, replaced or one-off. The caller resolves each one and checks its date. */
  irregularDays: number[];
}

/** The one expansion behind both the event lists and the day-indexed totals. */
export function expandSchedule(source: Source, period: TermsPeriod, range: DayRange): Expansion {
  const { overrides, linkedTransactions } = source;
  const { firstDay, adjustment } = period.schedule;
  if (period.terms.frequency === "once") {
    return { regularDays: [], irregularDays: hasOccurrence(period, firstDay) ? [firstDay] : [] };
  }

  const regularDays = listUnadjustedDays(period, toUnadjustedRange(range, adjustment));
  if (overrides.size === 0 && linkedTransactions.size === 0) {
    return { regularDays, irregularDays: [] };
  }

  const irregularDays = new Set<number>();
  for (const day of [...overrides.keys(), ...linkedTransactions.keys()]) {
    const index = regularDays.indexOf(day);
    if (index >= 0) {
      regularDays.splice(index, 1);
      irregularDays.add(day);
    }
  }
  overrides.forEach(({ actualDate }, day) => {
    if (actualDate && isDayInRange(toDayNumber(actualDate), range) && hasOccurrence(period, day)) {
      irregularDays.add(day);
    }
  });
  return { regularDays, irregularDays: [...irregularDays] };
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

function isDayInRange(day: number, range: DayRange): boolean {
  return day >= range.startDay && day <= range.endDay;
}
