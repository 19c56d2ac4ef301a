import {
  adjustToBusinessDay,
  countDaysBetween,
  countRangeDays,
  fromDayRange,
  listRecurrenceDays,
  toDayRange,
  toUnadjustedRange,
  type DayRange,
  type Recurrence,
} from "../calendar";
import type { BudgetData, DateRange, IsoDate } from "../model";
import { findCyclePeriod, listCyclePeriods, type CyclePeriod } from "./cyclePeriods";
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
  const boundaryDays = listEnclosingBoundaries(listCyclePeriods(budgetData), range);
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
    dayCount: countRangeDays(cycle),
    elapsedDayCount: countDaysBetween(cycle.startDate, today),
  };
}

/** Lists cycle start days from one on or before `range` to one after it. */
function listEnclosingBoundaries(
  periods: readonly CyclePeriod[],
  { startDay, endDay }: DayRange,
): number[] {
  for (let margin = INITIAL_MARGIN_DAYS; ; margin *= 2) {
    const days = listBoundaries(periods, { startDay: startDay - margin, endDay: endDay + margin });
    if (days.some((day) => day <= startDay) && days.some((day) => day > endDay)) {
      return days;
    }
  }
}

function listBoundaries(periods: readonly CyclePeriod[], range: DayRange): number[] {
  const payDays = periods.flatMap((period) =>
    listPayDays(period, range).filter(
      (day) => findCyclePeriod(periods, day)?.sourceId === period.sourceId,
    ),
  );
  const monthStartDays = listRecurrenceDays(MONTH_STARTS, range.startDay, range.endDay).filter(
    (day) => !findCyclePeriod(periods, day),
  );
  return [...new Set([...payDays, ...monthStartDays])].sort((first, second) => first - second);
}

/** Lists adjusted pay days, extrapolated ones included. */
function listPayDays(period: CyclePeriod, range: DayRange): number[] {
  const { recurrence, adjustment, firstDay } = period.schedule;
  const { startDay, endDay } = toUnadjustedRange(
    { startDay: Math.max(range.startDay, period.startDay), endDay: range.endDay },
    adjustment,
  );
  return listRecurrenceDays(
    recurrence,
    period.isExtrapolated ? startDay : Math.max(startDay, firstDay),
    endDay,
  )
    .filter((day) => isCycleStart(period, day))
    .map((day) => adjustToBusinessDay(day, adjustment));
}

/** A cycle that began under these terms keeps its start, even if later terms take over its pay. */
function isCycleStart(period: CyclePeriod, unadjustedDay: number): boolean {
  const hasBegun = adjustToBusinessDay(unadjustedDay, period.schedule.adjustment) <= period.endDay;
  const assignedIndex = period.reassignedDays.get(unadjustedDay);
  if (assignedIndex === undefined) {
    return unadjustedDay >= period.startDay && (hasBegun || unadjustedDay <= period.endDay);
  }
  return hasBegun ? assignedIndex >= period.versionIndex : assignedIndex === period.versionIndex;
}
