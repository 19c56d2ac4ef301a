import {
  adjustToBusinessDay,
  countDaysBetween,
  fromDayRange,
  listRecurrenceDays,
  toDayRange,
  toUnadjustedRange,
  type DayRange,
  type Recurrence,
} from "../calendar";
import type { BudgetData, DateRange, IsoDate } from "../model";
import { listCycleSources, type CycleSource } from "./cycleSources";
import { listUnadjustedDays } from "./termsPeriods";
import type { RangeQuery } from "./types";

export interface CurrentPayCycle extends DateRange {
  dayCount: number;
  /** The days of the cycle before today: 0 on payday. */
  elapsedDayCount: number;
}

const MONTH_STARTS: Recurrence = { unit: "month", interval: 1, anchorMonth: 0, daysOfMonth: [1] };
const INITIAL_MARGIN_DAYS = 40;

/** Lists the whole pay cycles that overlap the range, in date order. */
export function listPayCycles(budgetData: BudgetData, query: RangeQuery): DateRange[] {
  const range = toDayRange(query);
  const boundaryDays = listEnclosingBoundaries(listCycleSources(budgetData), range);
  return boundaryDays.flatMap((startDay, index) => {
    const endDay = (boundaryDays[index + 1] ?? Infinity) - 1;
    return startDay <= range.endDay && endDay >= range.startDay
      ? [fromDayRange({ startDay, endDay })]
      : [];
  });
}

/** Returns the pay cycle that contains `date`. */
export function getPayCycle(
  budgetData: BudgetData,
  { today, date }: { today: IsoDate; date: IsoDate },
): DateRange {
  const [cycle] = listPayCycles(budgetData, { today, startDate: date, endDate: date });
  if (!cycle) {
    throw new RangeError(`No pay cycle contains date ${date}`);
  }
  return cycle;
}

export function getCurrentPayCycle(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): CurrentPayCycle {
  const cycle = getPayCycle(budgetData, { today, date: today });
  return {
    ...cycle,
    dayCount: countDaysBetween(cycle.startDate, cycle.endDate) + 1,
    elapsedDayCount: countDaysBetween(cycle.startDate, today),
  };
}

/** Lists cycle start days from one on or before `range` to one after it. */
function listEnclosingBoundaries(
  sources: readonly CycleSource[],
  { startDay, endDay }: DayRange,
): number[] {
  for (let margin = INITIAL_MARGIN_DAYS; ; margin *= 2) {
    const days = listBoundaries(sources, { startDay: startDay - margin, endDay: endDay + margin });
    if (days.some((day) => day <= startDay) && days.some((day) => day > endDay)) {
      return days;
    }
  }
}

function listBoundaries(sources: readonly CycleSource[], range: DayRange): number[] {
  const days: number[] = [];
  let startDay = range.startDay;
  for (const source of sources) {
    const endDay = Math.min(range.endDay, source.endDay);
    if (startDay <= endDay) {
      days.push(...listSourceBoundaries(source, { startDay, endDay }));
      startDay = endDay + 1;
    }
  }
  days.push(...listRecurrenceDays(MONTH_STARTS, startDay, range.endDay));
  return [...new Set(days)].sort((first, second) => first - second);
}

/** Lists adjusted pay days, extrapolated before the first pay and through a pause. */
function listSourceBoundaries({ periods }: CycleSource, range: DayRange): number[] {
  return periods.flatMap((period, index) => {
    const { adjustment, firstDay } = period.schedule;
    const extrapolatedPeriod = {
      ...period,
      startDay: index === 0 ? -Infinity : period.startDay,
      schedule: {
        ...period.schedule,
        firstDay: index === 0 ? -Infinity : firstDay,
        lastDay: Infinity,
      },
    };
    return listUnadjustedDays(extrapolatedPeriod, toUnadjustedRange(range, adjustment)).map((day) =>
      adjustToBusinessDay(day, adjustment),
    );
  });
}
