import { countRangeDays, getEarlierDate, getLaterDate } from "../calendar";
import {
  getFirstBalance,
  getHorizonDate,
  listCategorySpending,
  listPayCycles,
  summarizePeriods,
  type CategorySpending,
  type PeriodSummary,
  type RangeQuery,
} from "../forecast";
import type { BudgetData, IsoDate } from "../model";
import { applyRatio, sumCents } from "../money";
import type { ReportCategory, ReportCycle, ReportSummary } from "./types";

/**
 * Returns the totals of a report without listing its events. An `endDate` past the forecast horizon
 * is clamped to it.
 */
export function summarizeReport(budgetData: BudgetData, requestedQuery: RangeQuery): ReportSummary {
  const query = clampToHorizon(requestedQuery);
  const { total, cycles } = summarizeRangeAndCycles(budgetData, query);
  return {
    ...total,
    today: query.today,
    firstBalanceDate: findFirstBalanceDate(budgetData),
    isClosingForecast: query.endDate >= query.today,
    cycles,
    categories: listCategorySpending(budgetData, query).map((spending) =>
      scaleCap(spending, cycles),
    ),
  };
}

function clampToHorizon({ today, startDate, endDate }: RangeQuery): RangeQuery {
  const horizonDate = getHorizonDate(today);
  if (endDate < startDate) {
    throw new RangeError(`endDate ${endDate} is before startDate ${startDate}`);
  }
  if (startDate > horizonDate) {
    throw new RangeError(`startDate ${startDate} is after the forecast horizon ${horizonDate}`);
  }
  return { today, startDate, endDate: getEarlierDate(endDate, horizonDate) };
}

function summarizeRangeAndCycles(
  budgetData: BudgetData,
  query: RangeQuery,
): { total: PeriodSummary; cycles: ReportCycle[] } {
  const wholeCycles = listPayCycles(budgetData, query);
  const periods = wholeCycles.map(({ startDate, endDate }) => ({
    startDate: getLaterDate(startDate, query.startDate),
    endDate: getEarlierDate(endDate, query.endDate),
  }));
  const [total, ...summaries] = summarizePeriods(budgetData, {
    today: query.today,
    periods: [query, ...periods],
  });
  if (!total) {
    throw new RangeError(`No summary for the range from startDate ${query.startDate}`);
  }
  const cycles = summaries.map((summary, index) => {
    const dayCount = countRangeDays(summary);
    const wholeCycleDayCount = countRangeDays(wholeCycles[index] ?? summary);
    return { ...summary, dayCount, wholeCycleDayCount, isPartial: dayCount < wholeCycleDayCount };
  });
  return { total, cycles };
}

/** The $0 with which a budget is created is not a balance that the user entered. */
function findFirstBalanceDate(budgetData: BudgetData): IsoDate | null {
  const firstBalance = getFirstBalance(budgetData);
  if (firstBalance.balance !== 0) {
    return firstBalance.date;
  }
  return budgetData.balanceSnapshots.map(({ date }) => date).sort()[0] ?? null;
}

function scaleCap(
  { cap, ...spending }: CategorySpending,
  cycles: readonly ReportCycle[],
): ReportCategory {
  if (cap === null) {
    return { ...spending, rangeCap: null };
  }
  const amount = sumCents(cycles, (cycle) =>
    applyRatio(cap.amount, cycle.dayCount, cycle.wholeCycleDayCount),
  );
  return { ...spending, rangeCap: { amount, remainingAmount: amount - spending.spentAmount } };
}
