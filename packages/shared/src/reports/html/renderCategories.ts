import { html, renderSection, renderTable, type HtmlContent } from "../../documents";
import { formatInteger } from "../../money";
import { getCapStatus } from "../reportText";
import type { Report, ReportCategory } from "../types";
import { buildSumColumn } from "./buildSumColumn";
import { EMPTY_CELL, type Formatters } from "./formatters";

export function renderCategories(report: Report, formatters: Formatters): HtmlContent {
  const { categories } = report;
  const { formatAmount } = formatters;
  const title = "Spending by category";
  if (categories.length === 0) {
    return renderSection({ title, description: "No spending was logged in this range." }, null);
  }
  const description =
    "Logged expenses less refunds. Caps are set per pay cycle and added up here, with a part cycle counted by its days.";
  return renderSection(
    { title, description },
    renderTable(categories, [
      { heading: "Category", widthPercent: 31, renderCell: (row) => row.category, total: "Total" },
      {
        heading: "Entries",
        widthPercent: 10,
        isNumeric: true,
        renderCell: (row) => formatInteger(row.transactionCount),
      },
      buildSumColumn("Spent", categories, (row) => row.spentAmount, formatAmount),
      {
        heading: "Cap",
        isNumeric: true,
        renderCell: ({ rangeCap }) => (rangeCap ? formatAmount(rangeCap.amount) : EMPTY_CELL),
      },
      {
        heading: "Against cap",
        isNumeric: true,
        renderCell: (row) => renderCapResult(row, report, formatters),
      },
    ]),
  );
}

function renderCapResult(
  { rangeCap }: ReportCategory,
  report: Report,
  { formatAmount }: Formatters,
): HtmlContent {
  if (rangeCap === null) {
    return EMPTY_CELL;
  }
  const status = getCapStatus(rangeCap.remainingAmount, report);
  const text = `${formatAmount(Math.abs(rangeCap.remainingAmount))} ${status}`;
  return status === "over" ? html`<b>${text}</b>` : text;
}
