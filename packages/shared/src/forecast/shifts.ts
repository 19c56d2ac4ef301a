import { compareDates, fromDayNumber, toDayRange, type DayRange } from "../calendar";
import type { BudgetData, Cents, DateRange, IsoDate } from "../model";
import { findPaidPercent } from "./leave";
import { listPatternShifts, type PatternShift } from "./rosterPattern";
import { indexPaySources, type PaySource } from "./sources";

export interface Shift {
  date: IsoDate;
  sourceId: string;
  ratePerShift: Cents;
  /** 0 for the roster's first block, then one for each of `extraRosterBlocks`. */
  blockIndex: number;
  /** Null when the shift is not inside leave. */
  leavePaidPercent: number | null;
}

/** Lists the shifts of every roster in date order. */
export function listShifts(budgetData: BudgetData, range: DateRange): Shift[] {
  return [...indexPaySources(budgetData).values()]
    .flatMap(({ id, periods, leaveRanges }) =>
      listSourceShifts(periods, toDayRange(range)).map(({ day, ratePerShift, blockIndex }) => ({
        date: fromDayNumber(day),
        sourceId: id,
        ratePerShift,
        blockIndex,
        leavePaidPercent: findPaidPercent(leaveRanges, day),
      })),
    )
    .sort((first, second) => compareDates(first.date, second.date));
}

/** A shift has the pattern and rate in force on the day it is worked, whichever pay covers it. */
export function listSourceShifts(periods: PaySource["periods"], range: DayRange): PatternShift[] {
  let shifts: PatternShift[] = [];
  let startDay = range.startDay;
  for (const { terms, lastShiftDay } of periods) {
    if (terms.frequency !== "roster") {
      continue;
    }
    const endDay = Math.min(range.endDay, lastShiftDay);
    if (terms.active && startDay <= endDay) {
      shifts = shifts.concat(listPatternShifts(terms, startDay, endDay));
    }
    startDay = Math.max(startDay, lastShiftDay + 1);
  }
  return shifts;
}
