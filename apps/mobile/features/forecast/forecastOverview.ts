import {
  addMonths,
  computeForecast,
  computeSafeToSpend,
  countDaysBetween,
  getLaterDate,
  getMinBalancePoint,
  type BalancePoint,
  type BudgetData,
  type Forecast,
  type IsoDate,
} from "@paytide/shared";

export interface KeyBalance extends BalancePoint {
  label: string;
}

export interface ForecastOverview extends Forecast {
  /** Null when no recurring pay is scheduled. */
  nextPayday: IsoDate | null;
  keyBalances: KeyBalance[];
}

export function hasForecastInput(budgetData: BudgetData): boolean {
  const { balanceSnapshots, incomeSources, bills, transactions } = budgetData;
  return (
    budgetData.budget.startingBalance !== 0 ||
    [balanceSnapshots, incomeSources, bills, transactions].some((records) => records.length > 0)
  );
}

export function buildForecastOverview(
  budgetData: BudgetData,
  { today, endDate }: { today: IsoDate; endDate: IsoDate },
): ForecastOverview {
  const nextPayday = findNextPayday(budgetData, today);
  const monthAheadDate = addMonths(today, 1);
  const keyDates = [
    ...(nextPayday ? [{ label: "Next payday", date: nextPayday }] : []),
    { label: "In a month", date: monthAheadDate },
    endDate > monthAheadDate
      ? { label: "End of chart", date: endDate }
      : { label: "In 3 months", date: addMonths(today, 3) },
  ];
  // A key date can be after `endDate`.
  const lastDate = keyDates.map(({ date }) => date).reduce(getLaterDate, endDate);
  const allDays = computeForecast(budgetData, { today, endDate: lastDate }).days;
  const days = allDays.slice(0, countDaysBetween(today, endDate) + 1);

  const keyBalances = keyDates.flatMap(({ label, date }) => {
    const day = allDays[countDaysBetween(today, date)];
    return day ? [{ label, ...day }] : [];
  });
  return { days, minBalancePoint: getMinBalancePoint(days), nextPayday, keyBalances };
}

function findNextPayday(budgetData: BudgetData, today: IsoDate): IsoDate | null {
  const { nextPayday, isPaydayAssumed } = computeSafeToSpend(budgetData, {
    today,
    bufferAmount: 0,
  });
  return isPaydayAssumed ? null : nextPayday;
}
