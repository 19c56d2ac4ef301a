import { formatDate } from "../calendar";
import type { TimelineEntry } from "../forecast";
import type { Cents, DateRange } from "../model";
import { formatCount } from "../text";
import type { ReportCycle, ReportSummary } from "./types";

export const EVENT_TYPE_LABELS: Record<TimelineEntry["event"]["eventType"], string> = {
  income: "Income",
  bill: "Bill",
  transaction: "Spending",
  balanceUpdate: "Update",
};

/** Returns the file name without its extension. */
export function getReportBaseName({ startDate, endDate }: DateRange): string {
  return `Paytide ${startDate} to ${endDate}`;
}

/** Returns "3 pay cycles", "25 pay cycles and 2 part cycles" or "1 part cycle". */
export function formatCycleCount(cycles: readonly ReportCycle[]): string {
  const partialCount = cycles.filter((cycle) => cycle.isPartial).length;
  const wholeCount = cycles.length - partialCount;
  return [
    wholeCount > 0 && formatCount(wholeCount, "pay cycle"),
    partialCount > 0 && formatCount(partialCount, "part cycle"),
  ]
    .filter(Boolean)
    .join(" and ");
}

/** Returns a warning when some of the report's balances do not follow from an entered one. */
export function getEstimateNotice({ startDate, firstBalanceDate }: ReportSummary): string | null {
  if (firstBalanceDate === null) {
    return "No account balance has been recorded yet, so these balances count from zero.";
  }
  if (startDate >= firstBalanceDate) {
    return null;
  }
  const dateText = formatDate(firstBalanceDate, "dayMonthYear");
  return `This range starts before the first recorded balance, on ${dateText}. Earlier figures are estimates and may be incomplete.`;
}

/** Returns a warning when the range has future days, whose everyday spending is not yet known. */
export function getForecastNotice({ endDate, today }: ReportSummary): string | null {
  if (endDate <= today) {
    return null;
  }
  const dateText = formatDate(today, "dayMonthYear");
  return `Figures after ${dateText} are a forecast of pay, bills and planned expenses. They leave out everyday spending.`;
}

/** An unspent amount is only "left" until the range ends, since the cap covers its future days too. */
export function getCapStatus(
  remainingAmount: Cents,
  { isClosingForecast }: ReportSummary,
): "over" | "left" | "under" {
  if (remainingAmount < 0) {
    return "over";
  }
  return isClosingForecast ? "left" : "under";
}

/** Returns what a reader needs to know about `event` beyond its name, or "". */
export function getEventRemark(event: TimelineEntry["event"]): string {
  switch (event.eventType) {
    case "income":
      return event.status === "late" ? "Late, not received" : "";
    case "bill":
      if (event.status === "overdue") {
        return `Overdue since ${formatDate(event.dueDate, "dayMonthYear")}`;
      }
      return event.isShared ? `${event.sharePercent}% share` : "";
    case "transaction":
      if (event.amount > 0) {
        return "Refund or transfer in";
      }
      return event.transaction.billOccurrenceId === null ? "" : "Pays a bill";
    case "balanceUpdate":
      return "";
  }
}
