import {
  formatDate,
  formatDateFromToday,
  getFirstBalance,
  isDateInRange,
  listExtraPayMonths,
  toDayOfMonth,
  type BudgetData,
  type Cents,
  type IsoDate,
  type PeriodSummary,
} from "@paytide/shared";

import type { AmountFormatter, IconName } from "@/components/ui";
import type { Tone } from "@/theme";

interface CycleNotice {
  title: string;
  message: string;
  tone: Tone;
  icon: IconName;
}

interface NoticeOptions {
  summary: PeriodSummary;
  today: IsoDate;
  bufferAmount: Cents;
  formatAmount: AmountFormatter;
}

export function listCycleNotices(budgetData: BudgetData, options: NoticeOptions): CycleNotice[] {
  return [
    buildLowBalanceNotice(options),
    ...listExtraPayNotices(budgetData, options),
    buildEstimateNotice(budgetData, options),
  ].filter((notice) => notice !== null);
}

function buildLowBalanceNotice(options: NoticeOptions): CycleNotice | null {
  const { summary, today, bufferAmount, formatAmount } = options;
  const { closingBalance, minBalancePoint } = summary;
  const endsLow = closingBalance < bufferAmount;
  const hasUpcomingLow = minBalancePoint.balance < bufferAmount && minBalancePoint.date >= today;
  if (!endsLow && !hasUpcomingLow) {
    return null;
  }

  const { date, balance } = endsLow
    ? { date: summary.endDate, balance: closingBalance }
    : minBalancePoint;
  const bufferText = `, ${formatAmount(bufferAmount - balance)} short of your ${formatAmount(bufferAmount)} buffer`;
  return {
    title: `${endsLow ? "Ends" : "Dips"} ${balance < 0 ? "below zero" : "under your buffer"}`,
    message: `${formatAmount(balance)} on ${formatDateFromToday(date, today)}${bufferAmount > 0 ? bufferText : ""}.`,
    tone: balance < 0 ? "red" : "amber",
    icon: "exclamation-triangle",
  };
}

function listExtraPayNotices(
  budgetData: BudgetData,
  { summary, today }: NoticeOptions,
): CycleNotice[] {
  return listExtraPayMonths(budgetData, { ...summary, today })
    .filter(({ payDates }) => payDates.some((date) => isDateInRange(date, summary)))
    .map(({ startDate, name, payDates }) => ({
      title: `${formatDate(startDate, "longMonth")} has an extra pay`,
      message: `${name}: ${formatDaysOfMonth(payDates)} ${formatDate(startDate, "longMonth")}.`,
      tone: "green",
      icon: "gift",
    }));
}

function buildEstimateNotice(
  budgetData: BudgetData,
  { summary, today }: NoticeOptions,
): CycleNotice | null {
  const firstDate = getFirstBalance(budgetData).date;
  if (summary.endDate >= firstDate) {
    return null;
  }
  return {
    title: "Before your first balance",
    message: `These balances are estimates, worked back from ${formatDateFromToday(firstDate, today)}.`,
    tone: "neutral",
    icon: "info-circle",
  };
}

/** Returns "3, 17 and 31" for two or more dates. */
function formatDaysOfMonth(dates: readonly IsoDate[]): string {
  const days = dates.map(toDayOfMonth);
  return `${days.slice(0, -1).join(", ")} and ${days.at(-1)}`;
}
