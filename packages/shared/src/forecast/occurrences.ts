import { isDayInRange, listRecurrenceDays, toDayNumber, type DayRange } from "../calendar";
import { parseOccurrenceId } from "../model";
import { buildBillEvent } from "./billEvents";
import { expandSchedule, findPeriod, listExceptionDays } from "./expandSchedule";
import { buildIncomeEvent } from "./incomeEvents";
import type { Ledger } from "./ledger";
import type { BillSource, PaySource, Source } from "./sources";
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
export function findLedgerOccurrence(ledger: Ledger, occurrenceId: string): Occurrence | null {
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

/** Returns null when no bill has an occurrence with the id `occurrenceId`. */
export function findLedgerBill(ledger: Ledger, occurrenceId: string): BillEvent | null {
  const occurrence = findLedgerOccurrence(ledger, occurrenceId);
  return occurrence?.eventType === "bill" ? occurrence : null;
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
  const events: Event[] = [];
  for (const source of sources) {
    const exceptionDays = listExceptionDays(source, range);
    source.periods.forEach((period) => {
      const { regularRanges, irregularDays } = expandSchedule(period, range, exceptionDays);
      regularRanges.forEach(({ startDay, endDay }) => {
        const days = listRecurrenceDays(period.schedule.recurrence, startDay, endDay);
        days.forEach((day) => events.push(buildEvent(ledger, source, period, day)));
      });
      irregularDays.forEach((day) => {
        const event = buildEvent(ledger, source, period, day);
        if (isDayInRange(toDayNumber(event.date), range)) {
          events.push(event);
        }
      });
    });
  }
  return events;
}
