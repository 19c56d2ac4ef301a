import { adjustToBusinessDay, toDayNumber, type DayRange } from "../calendar";
import type { Cents } from "../model";
import { buildBillEvent, getBillShareAmount } from "./billEvents";
import { expandSchedule } from "./expandSchedule";
import type { Ledger } from "./ledger";
import type { BillEvent, CashflowEvent } from "./types";

/** Returns the signed total of `events` for each day of `range`. Index 0 is `range.startDay`. */
export function sumEventsByDay(events: readonly CashflowEvent[], range: DayRange): Cents[] {
  const totals = new Array<Cents>(range.endDay - range.startDay + 1).fill(0);
  for (const { date, amount } of events) {
    const index = toDayNumber(date) - range.startDay;
    const total = totals[index];
    if (total !== undefined) {
      totals[index] = total + amount;
    }
  }
  return totals;
}

/** `sumEventsByDay` for every bill, without building an event for a regular occurrence. */
export function sumBillsByDay(ledger: Ledger, range: DayRange): Cents[] {
  const { startDay } = range;
  const regularBills: { days: number[]; shareAmount: Cents }[] = [];
  const irregularBills: BillEvent[] = [];
  for (const source of ledger.billSources.values()) {
    for (const period of source.periods) {
      const { adjustment } = period.schedule;
      const { regularDays, irregularDays } = expandSchedule(source, period, range);
      const days =
        adjustment === "none"
          ? regularDays
          : regularDays.map((day) => adjustToBusinessDay(day, adjustment));
      regularBills.push({ days, shareAmount: getBillShareAmount(period.terms) });
      for (const day of irregularDays) {
        irregularBills.push(buildBillEvent(ledger, source, period, day));
      }
    }
  }

  const totals = sumEventsByDay(irregularBills, range);
  for (const { days, shareAmount } of regularBills) {
    // The hottest loop of a forecast. Without a JIT compiler, an index is faster than an iterator.
    for (let index = 0, count = days.length; index < count; index++) {
      const dayIndex = (days[index] ?? startDay) - startDay;
      totals[dayIndex] = (totals[dayIndex] ?? 0) - shareAmount;
    }
  }
  return totals;
}
