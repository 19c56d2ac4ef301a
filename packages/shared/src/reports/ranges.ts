import {
  addDays,
  addMonths,
  countRangeDays,
  getMonthRange,
  toDayNumber,
  toMonthNumber,
} from "../calendar";
import { getPayCycle, listPayCycles, type RangeQuery } from "../forecast";
import type { BudgetData, DateRange, IsoDate } from "../model";

export type ReportPreset =
  "thisCycle" | "lastThreeCycles" | "quarter" | "thisFinancialYear" | "lastFinancialYear";

const JULY = 7;
const INITIAL_DAYS_PER_CYCLE = 14;

export function getPresetRange(
  budgetData: BudgetData,
  { today, preset }: { today: IsoDate; preset: ReportPreset },
): DateRange {
  switch (preset) {
    case "thisCycle":
      return getPayCycle(budgetData, { today, date: today });
    case "lastThreeCycles":
      return getCyclesUpTo(budgetData, { today, date: today, cycleCount: 3 });
    case "quarter":
      return getFinancialPeriod(today, 3);
    case "thisFinancialYear":
      return getFinancialPeriod(today, 12);
    case "lastFinancialYear":
      return getFinancialPeriod(addMonths(today, -12), 12);
  }
}

/** Returns the range just before `query`, of as many whole cycles, else whole months, else days. */
export function getPreviousRange(budgetData: BudgetData, query: RangeQuery): DateRange {
  const { today, startDate, endDate } = query;
  const previousEndDate = addDays(startDate, -1);
  const cycles = listPayCycles(budgetData, query);
  if (cycles[0]?.startDate === startDate && cycles.at(-1)?.endDate === endDate) {
    return getCyclesUpTo(budgetData, { today, date: previousEndDate, cycleCount: cycles.length });
  }
  if (
    getMonthRange(startDate).startDate === startDate &&
    getMonthRange(endDate).endDate === endDate
  ) {
    const monthCount =
      toMonthNumber(toDayNumber(endDate)) - toMonthNumber(toDayNumber(startDate)) + 1;
    return { startDate: addMonths(startDate, -monthCount), endDate: previousEndDate };
  }
  return { startDate: addDays(startDate, -countRangeDays(query)), endDate: previousEndDate };
}

/** Returns the period of `monthCount` months that contains `date`, counting periods from 1 July. */
function getFinancialPeriod(date: IsoDate, monthCount: 3 | 12): DateRange {
  const elapsedMonthCount = (Number(date.slice(5, 7)) - JULY + 12) % monthCount;
  const startDate = addMonths(getMonthRange(date).startDate, -elapsedMonthCount);
  return { startDate, endDate: addDays(addMonths(startDate, monthCount), -1) };
}

/** Returns `cycleCount` whole cycles, the last of which contains `date`. */
function getCyclesUpTo(
  budgetData: BudgetData,
  { today, date, cycleCount }: { today: IsoDate; date: IsoDate; cycleCount: number },
): DateRange {
  for (let dayCount = cycleCount * INITIAL_DAYS_PER_CYCLE; ; dayCount *= 2) {
    const startDate = addDays(date, -dayCount);
    const cycles = listPayCycles(budgetData, { today, startDate, endDate: date });
    const firstCycle = cycles.at(-cycleCount);
    const lastCycle = cycles.at(-1);
    if (firstCycle && lastCycle) {
      return { startDate: firstCycle.startDate, endDate: lastCycle.endDate };
    }
  }
}
