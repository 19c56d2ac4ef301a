import { compareDates, isDateInRange } from "../calendar";
import {
  listDailyBalances,
  listSetAsideStates,
  listTimelineEntries,
  type BillEvent,
} from "../forecast";
import { REPORT_SECTIONS, type BudgetData } from "../model";
import { summarizeReport } from "./summarizeReport";
import type { Report, ReportBill, ReportOptions } from "./types";

export function buildReport(budgetData: BudgetData, options: ReportOptions): Report {
  const { today, sections = REPORT_SECTIONS, currencySymbol = "$" } = options;
  const summary = summarizeReport(budgetData, options);
  const timeline = listTimelineEntries(budgetData, summary);
  const events = timeline.map((entry) => entry.event);
  return {
    ...summary,
    sections,
    currencySymbol,
    budgetName: budgetData.budget.name,
    days: listDailyBalances(budgetData, summary),
    pays: events.filter((event) => event.eventType === "income"),
    leavePeriods: budgetData.leavePeriods
      .filter(({ start, end }) => start <= summary.endDate && end >= summary.startDate)
      .sort((first, second) => compareDates(first.start, second.start)),
    billTotals: sumBills(events.filter((event) => event.eventType === "bill")),
    setAsides: listSetAsideStates(budgetData, { today })
      .filter(({ status, dueDate }) => status === "open" || isDateInRange(dueDate, summary))
      .sort((first, second) => compareDates(first.dueDate, second.dueDate)),
    timeline,
  };
}

/** Returns the largest first. A bill whose share changed has a total for each share. */
function sumBills(events: readonly BillEvent[]): ReportBill[] {
  const totals = new Map<string, ReportBill>();
  for (const { sourceId, name, category, sharePercent, fullAmount, shareAmount } of events) {
    const key = `${sourceId} ${sharePercent}`;
    const total = totals.get(key);
    if (total) {
      total.paymentCount++;
      total.fullAmount += fullAmount;
      total.shareAmount += shareAmount;
    } else {
      totals.set(key, { name, category, sharePercent, fullAmount, shareAmount, paymentCount: 1 });
    }
  }
  return [...totals.values()].sort((first, second) => second.shareAmount - first.shareAmount);
}
