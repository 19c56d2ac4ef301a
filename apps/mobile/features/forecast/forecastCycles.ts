import {
  addDays,
  findPrimaryIncomeSource,
  groupBy,
  isDateInRange,
  listDates,
  listPays,
  summarizePayCycles,
  type BudgetData,
  type Cents,
  type IncomeEvent,
  type IsoDate,
  type PeriodSummary,
} from "@paytide/shared";

import type { BadgeProps } from "@/components/ui";

/** Finds a pay that was moved out of the first or last cycle. */
const MOVED_PAY_MARGIN_DAYS = 31;

export interface ForecastCycle extends PeriodSummary {
  /** The pay that the row's Override button opens: the primary source's, or else the first. */
  mainPay: IncomeEvent | null;
  hasOverriddenPay: boolean;
}

export function listForecastCycles(
  budgetData: BudgetData,
  { today, endDate }: { today: IsoDate; endDate: IsoDate },
): ForecastCycle[] {
  const summaries = summarizePayCycles(budgetData, { today, startDate: today, endDate });
  const primarySourceId = findPrimaryIncomeSource(budgetData, { today })?.id;
  const pays = listPays(budgetData, {
    today,
    startDate: addDays(summaries[0]?.startDate ?? today, -MOVED_PAY_MARGIN_DAYS),
    endDate: addDays(summaries.at(-1)?.endDate ?? endDate, MOVED_PAY_MARGIN_DAYS),
  });
  const paysByScheduledDate = groupBy(pays, (pay) => pay.scheduledDate);
  const paysByDate = groupBy(pays, (pay) => pay.date);

  return summaries.map((summary) => {
    // A moved pay can be opened from the cycle that it left, as well as the one that it is in.
    const dates = listDates(summary);
    const cyclePays = [
      ...dates.flatMap((date) => paysByScheduledDate.get(date) ?? []),
      ...dates.flatMap((date) => paysByDate.get(date) ?? []),
    ];
    return {
      ...summary,
      mainPay: cyclePays.find((pay) => pay.sourceId === primarySourceId) ?? cyclePays[0] ?? null,
      hasOverriddenPay: cyclePays.some(isAmountOrDateChanged),
    };
  });
}

export function getCycleBadge(
  cycle: PeriodSummary,
  { today, lowestDate, bufferAmount }: { today: IsoDate; lowestDate: IsoDate; bufferAmount: Cents },
): BadgeProps | undefined {
  if (isDateInRange(today, cycle)) {
    return { label: "Now", tone: "accent" };
  }
  if (isDateInRange(lowestDate, cycle)) {
    return { label: "Lowest", tone: "amber" };
  }
  if (cycle.closingBalance < 0) {
    return { label: "Overdrawn", tone: "red" };
  }
  return cycle.closingBalance < bufferAmount ? { label: "Under buffer", tone: "amber" } : undefined;
}

function isAmountOrDateChanged(pay: IncomeEvent): boolean {
  return pay.isOverridden && (pay.amount !== pay.expectedAmount || pay.date !== pay.scheduledDate);
}
