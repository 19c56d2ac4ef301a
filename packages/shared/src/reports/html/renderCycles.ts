import { formatDateRange } from "../../calendar";
import { html, renderSection, renderTable, type HtmlContent } from "../../documents";
import type { IsoDate } from "../../model";
import type { Report, ReportCycle } from "../types";
import { buildSumColumn } from "./buildSumColumn";
import { renderWithRemark, type Formatters } from "./formatters";

export function renderCycles(
  report: Report,
  { formatAmount, formatChange }: Formatters,
): HtmlContent {
  const { cycles, today } = report;
  const table = renderTable(cycles, [
    {
      heading: "Pay cycle",
      widthPercent: 26,
      renderCell: (cycle) => renderCycleName(cycle, today),
      total: "Whole range",
    },
    {
      heading: "Opening",
      isNumeric: true,
      renderCell: (cycle) => formatAmount(cycle.openingBalance),
      total: formatAmount(report.openingBalance),
    },
    buildSumColumn("Income", cycles, (cycle) => cycle.income, formatChange),
    buildSumColumn("Bills", cycles, (cycle) => -cycle.bills, formatChange),
    buildSumColumn("Spending", cycles, (cycle) => -cycle.spending, formatChange),
    buildSumColumn("Updates", cycles, (cycle) => cycle.balanceUpdates, formatChange),
    {
      heading: "Closing",
      isNumeric: true,
      renderCell: (cycle) => formatAmount(cycle.closingBalance),
      total: formatAmount(report.closingBalance),
    },
  ]);
  return renderSection({ title: "Pay cycles" }, html`<div class="compact">${table}</div>`);
}

export function renderCycleName(cycle: ReportCycle, today: IsoDate): HtmlContent {
  const { startDate, endDate, isPartial, dayCount, wholeCycleDayCount } = cycle;
  const openRemark = startDate > today ? "forecast" : "current";
  return [
    renderWithRemark(formatDateRange(cycle), endDate < today ? "" : openRemark),
    isPartial &&
      html`<span class="note">Part cycle, ${dayCount} of ${wholeCycleDayCount} days</span>`,
  ];
}
