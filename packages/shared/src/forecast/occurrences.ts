import { fromDayRange, isDateInRange, toDayNumber, type DayRange } from "../calendar";
import { parseOccurrenceId } from "../model";
import { buildBillEvent } from "./billEvents";
import { expandSchedule, findPeriod } from "./expandSchedule";
import { buildIncomeEvent } from "./incomeEvents";
import type { BillSource, Ledger, PaySource, Source } from "./ledger";
import type { BillEvent, IncomeEvent, Occurrence } from "./types";

/** Returns the bill occurrences dated in `range`, unsorted, skipped and replaced ones included. */
export function collectBills(
  ledger: Ledger,
  range: DayRange,
  sources: Iterable<BillSource> = ledger.billSources.values(),
): BillEvent[] {
  return collectOccurrences(ledger, range, sources, buildBillEvent);
}

/** Returns the pays dated in `range`, unsorted. */
export function collectPays(
  ledger: Ledger,
  range: DayRange,
  sources: Iterable<PaySource> = ledger.paySources.values(),
): IncomeEvent[] {
  return collectOccurrences(ledger, range, sources, buildIncomeEvent);
}

/** Returns null when no schedule has an occurrence with the id `occurrenceId`. */
export function resolveOccurrence(ledger: Ledger, occurrenceId: string): Occurrence | null {
  const { sourceId, unadjustedDate } = parseOccurrenceId(occurrenceId);
  const billSource = ledger.billSources.get(sourceId);
  if (billSource) {
    const day = toDayNumber(unadjustedDate);
    const period = findPeriod(billSource.periods, day);
    return period ? buildBillEvent(ledger, billSource, period, day) : null;
  }
  const paySource = ledger.paySources.get(sourceId);
  if (paySource) {
    const day = toDayNumber(unadjustedDate);
    const period = findPeriod(paySource.periods, day);
    return period ? buildIncomeEvent(ledger, paySource, period, day) : null;
  }
  return null;
}

/** Splits `range` into consecutive ranges that double in length, for a search that stops early. */
export function splitSearchRange(range: DayRange): DayRange[] {
  const ranges: DayRange[] = [];
  let startDay = range.startDay;
  for (let dayCount = 16; startDay <= range.endDay; dayCount *= 2) {
    ranges.push({ startDay, endDay: Math.min(startDay + dayCount - 1, range.endDay) });
    startDay += dayCount;
  }
  return ranges;
}

function collectOccurrences<SourceType extends Source, Event extends Occurrence>(
  ledger: Ledger,
  range: DayRange,
  sources: Iterable<SourceType>,
  buildEvent: (
    ledger: Ledger,
    source: SourceType,
    period: SourceType["periods"][number],
    day: number,
  ) => Event,
): Event[] {
  const dateRange = fromDayRange(range);
  const events: Event[] = [];
  for (const source of sources) {
    for (const period of source.periods) {
      const { regularDays, irregularDays } = expandSchedule(source, period, range);
      for (const day of regularDays.concat(irregularDays)) {
        events.push(buildEvent(ledger, source, period, day));
      }
    }
  }
  return events.filter((event) => isDateInRange(event.date, dateRange));
}
