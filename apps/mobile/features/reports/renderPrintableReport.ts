import {
  buildReport,
  formatInteger,
  renderReportHtml,
  type BudgetData,
  type ReportOptions,
} from "@paytide/shared";

import { ExportLimitError } from "./ExportLimitError";

/** About 750 pages. The web view that prints holds the whole document in memory. */
const MAX_TIMELINE_ROW_COUNT = 30_000;

export function renderPrintableReport(budgetData: BudgetData, options: ReportOptions): string {
  const report = buildReport(budgetData, options);
  const rowCount = report.timeline.length;
  if (report.sections.includes("timeline") && rowCount > MAX_TIMELINE_ROW_COUNT) {
    throw new ExportLimitError(
      `${formatInteger(rowCount)} items are too many for one PDF. Choose a shorter range, turn off the itemised timeline or export a CSV.`,
    );
  }
  return renderReportHtml(report);
}
