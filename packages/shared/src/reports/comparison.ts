import { summarizePeriod, type PeriodSummary, type RangeQuery } from "../forecast";
import type { BudgetData, Cents } from "../model";
import { getPreviousRange } from "./ranges";

export function getOutgoingAmount({ bills, spending }: PeriodSummary): Cents {
  return bills + spending;
}

/** Returns money in less money out. Balance updates are neither. */
export function getNetAmount(summary: PeriodSummary): Cents {
  return summary.income - getOutgoingAmount(summary);
}

export function hasCashflow({ income, bills, spending }: PeriodSummary): boolean {
  return income !== 0 || bills !== 0 || spending !== 0;
}

/** Returns null when no money moved in the previous range, which leaves nothing to compare. */
export function summarizePreviousRange(
  budgetData: BudgetData,
  query: RangeQuery,
): PeriodSummary | null {
  const range = getPreviousRange(budgetData, query);
  const summary = summarizePeriod(budgetData, { today: query.today, ...range });
  return hasCashflow(summary) ? summary : null;
}
