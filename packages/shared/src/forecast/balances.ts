import { addMonths, getEarlierDate } from "../calendar";
import type { BudgetData, Cents, IsoDate } from "../model";
import { computeDailyFigures } from "./dailyFigures";
import { buildLedger } from "./ledger";
import type { BalancePoint, RangeQuery } from "./types";

const HORIZON_MONTH_COUNT = 60;

export interface Forecast {
  /** One entry for each day, starting today. */
  days: BalancePoint[];
  minBalancePoint: BalancePoint;
}

/** Returns the last date that a forecast made on `today` can reach. */
export function getHorizonDate(today: IsoDate): IsoDate {
  return addMonths(today, HORIZON_MONTH_COUNT);
}

/** An `endDate` past the five-year horizon is clamped to it. */
export function computeForecast(
  budgetData: BudgetData,
  { today, endDate }: { today: IsoDate; endDate: IsoDate },
): Forecast {
  const horizonDate = getHorizonDate(today);
  const days = listDailyBalances(budgetData, {
    today,
    startDate: today,
    endDate: getEarlierDate(endDate, horizonDate),
  });
  return { days, minBalancePoint: getMinBalancePoint(days) };
}

/** Lists the closing balance of each day in a past or future range. */
export function listDailyBalances(budgetData: BudgetData, query: RangeQuery): BalancePoint[] {
  return computeDailyFigures(buildLedger(budgetData, query.today), query).days;
}

/** Returns the earliest of the lowest entries of `days`, which must not be empty. */
export function getMinBalancePoint(days: readonly BalancePoint[]): BalancePoint {
  return days.reduce((lowest, day) => (day.balance < lowest.balance ? day : lowest));
}

export function findFirstDayBelowBuffer(
  days: readonly BalancePoint[],
  bufferAmount: Cents,
): BalancePoint | null {
  return days.find((day) => day.balance < bufferAmount) ?? null;
}
