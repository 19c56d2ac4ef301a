import { compareDates, isDateInRange, listDates } from "../calendar";
import {
  listSetAsideStates,
  listTimelineEntries,
  type BalancePoint,
  type TimelineEntry,
} from "../forecast";
import { REPORT_SECTIONS, type BudgetData } from "../model";
import { sumBills } from "./sumBills";
import { summarizeReport } from "./summarizeReport";
import type { Report, ReportOptions, ReportSummary } from "./types";

export function buildReport(budgetData: BudgetData, options: ReportOptions): Report {
  const { today, sections = REPORT_SECTIONS, currencySymbol = "$", authorEmail = null } = options;
  const summary = summarizeReport(budgetData, options);
  const timeline = listTimelineEntries(budgetData, summary);
  const events = timeline.map((entry) => entry.event);
  return {
    ...summary,
    sections,
    currencySymbol,
    authorEmail,
    budgetName: budgetData.budget.name,
    days: selectClosingBalances(summary, timeline),
    pays: events.filter((event) => event.eventType === "income"),
    leavePeriods: budgetData.leavePeriods
      .filter(({ start, end }) => start <= summary.endDate && end >= summary.startDate)
      .sort((first, second) => compareDates(first.start, second.start)),
    billTotals: sumBills(budgetData, events, today),
    setAsides: listSetAsideStates(budgetData, { today })
      .filter(({ status, dueDate }) => status === "open" || isDateInRange(dueDate, summary))
      .sort((first, second) => compareDates(first.dueDate, second.dueDate)),
    timeline,
  };
}

/** Returns each day's last running balance, which a day without entries carries forward. */
function selectClosingBalances(
  summary: ReportSummary,
  timeline: readonly TimelineEntry[],
): BalancePoint[] {
  const balancesByDate = new Map(timeline.map(({ event, balance }) => [event.date, balance]));
  let balance = summary.openingBalance;
  return listDates(summary).map((date) => {
    balance = balancesByDate.get(date) ?? balance;
    return { date, balance };
  });
}
