import { countDaysBetween, countRangeDays } from "../calendar";
import type { BudgetData, Cents, DateRange, IsoDate } from "../model";
import { negateCents } from "../money";
import { getMinBalancePoint } from "./balances";
import { computeDailyFigures, type DailyFigures } from "./dailyFigures";
import { buildLedger } from "./ledger";
import { listPayCycles } from "./payCycles";
import type { BalancePoint, RangeQuery } from "./types";

/** openingBalance + income − bills − spending + balanceUpdates = closingBalance. */
export interface PeriodSummary extends DateRange {
  openingBalance: Cents;
  income: Cents;
  bills: Cents;
  /** Transactions less refunds. One that pays a bill is in `bills` instead. */
  spending: Cents;
  /** Signed. */
  balanceUpdates: Cents;
  closingBalance: Cents;
  minBalancePoint: BalancePoint;
}

export function summarizePeriod(budgetData: BudgetData, query: RangeQuery): PeriodSummary {
  return buildSummary(computeDailyFigures(buildLedger(budgetData, query.today), query), 0, query);
}

/** Summarizes each whole pay cycle that overlaps the range. */
export function summarizePayCycles(budgetData: BudgetData, query: RangeQuery): PeriodSummary[] {
  return summarizePeriods(budgetData, {
    today: query.today,
    periods: listPayCycles(budgetData, query),
  });
}

/** Summarizes several ranges for the cost of one. */
export function summarizePeriods(
  budgetData: BudgetData,
  { today, periods }: { today: IsoDate; periods: readonly DateRange[] },
): PeriodSummary[] {
  const startDate = periods.map((period) => period.startDate).sort()[0];
  const endDate = periods.map((period) => period.endDate).sort()[periods.length - 1];
  if (!startDate || !endDate) {
    return [];
  }
  const figures = computeDailyFigures(buildLedger(budgetData, today), { startDate, endDate });
  return periods.map((period) =>
    buildSummary(figures, countDaysBetween(startDate, period.startDate), period),
  );
}

function buildSummary(
  figures: DailyFigures,
  startIndex: number,
  { startDate, endDate }: DateRange,
): PeriodSummary {
  const endIndex = startIndex + countRangeDays({ startDate, endDate });

  function sumTotals(totals: readonly Cents[]): Cents {
    return totals.slice(startIndex, endIndex).reduce((sum, total) => sum + total, 0);
  }

  const openingBalance = figures.days[startIndex - 1]?.balance ?? figures.openingBalance;
  const closingBalance = figures.days[endIndex - 1]?.balance ?? openingBalance;
  const income = sumTotals(figures.incomeTotals);
  const bills = negateCents(sumTotals(figures.billTotals));
  const spending = negateCents(sumTotals(figures.transactionTotals));
  return {
    startDate,
    endDate,
    openingBalance,
    income,
    bills,
    spending,
    balanceUpdates: closingBalance - (openingBalance + income - bills - spending),
    closingBalance,
    minBalancePoint: getMinBalancePoint(figures.days.slice(startIndex, endIndex)),
  };
}
