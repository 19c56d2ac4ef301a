import {
  adjustToBusinessDay,
  getNextRecurrenceDay,
  listRecurrenceDays,
  toDayNumber,
  type DayRange,
} from "../calendar";
import type { Cents } from "../model";
import { buildBillEvent, getBillShareAmount } from "./billEvents";
import { expandSchedule, listExceptionDays } from "./expandSchedule";
import type { Ledger } from "./ledger";
import type { Schedule } from "./schedules";
import type { CashflowEvent } from "./types";

/** Returns the signed total of `events` for each day of `range`. Index 0 is `range.startDay`. */
export function sumEventsByDay(events: readonly CashflowEvent[], range: DayRange): Cents[] {
  const totals = createTotals(range);
  events.forEach((event) => addEvent(totals, range.startDay, event));
  return totals;
}

/** Sums `linkedTransactions` and every bill, without building an event for a regular occurrence. */
export function sumBillsByDay(
  ledger: Ledger,
  linkedTransactions: readonly CashflowEvent[],
  range: DayRange,
): Cents[] {
  const totals = sumEventsByDay(linkedTransactions, range);
  ledger.billSources.forEach((source) => {
    const exceptionDays = listExceptionDays(source, range);
    source.periods.forEach((period) => {
      const { regularRanges, irregularDays } = expandSchedule(period, range, exceptionDays);
      const shareAmount = getBillShareAmount(period.terms);
      regularRanges.forEach((regularRange) =>
        subtractRegularBills(totals, range.startDay, period.schedule, regularRange, shareAmount),
      );
      irregularDays.forEach((day) =>
        addEvent(totals, range.startDay, buildBillEvent(ledger, source, period, day)),
      );
    });
  });
  return totals;
}

function createTotals({ startDay, endDay }: DayRange): Cents[] {
  return new Array<Cents>(endDay - startDay + 1).fill(0);
}

/** `originDay` is the day of index 0. An event outside `totals` is ignored. */
function addEvent(totals: Cents[], originDay: number, { date, amount }: CashflowEvent): void {
  const index = toDayNumber(date) - originDay;
  const total = totals[index];
  if (total !== undefined) {
    totals[index] = total + amount;
  }
}

function subtractRegularBills(
  totals: Cents[],
  originDay: number,
  { recurrence, adjustment }: Schedule,
  { startDay, endDay }: DayRange,
  shareAmount: Cents,
): void {
  if (recurrence.unit === "day" && adjustment === "none") {
    // Most occurrences of a forecast are evenly spaced, and need no list of their days.
    const { interval } = recurrence;
    const firstIndex = getNextRecurrenceDay(recurrence, startDay) - originDay;
    const lastIndex = endDay - originDay;
    for (let index = firstIndex; index <= lastIndex; index += interval) {
      totals[index] = (totals[index] ?? 0) - shareAmount;
    }
    return;
  }
  listRecurrenceDays(recurrence, startDay, endDay).forEach((day) => {
    const index = adjustToBusinessDay(day, adjustment) - originDay;
    totals[index] = (totals[index] ?? 0) - shareAmount;
  });
}
