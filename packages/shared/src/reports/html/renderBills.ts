import { renderSection, renderTable, type HtmlContent } from "../../documents";
import type { Report } from "../types";
import { buildSumColumn } from "./buildSumColumn";
import type { Formatters } from "./formatters";

export function renderBills({ billTotals }: Report, { formatAmount }: Formatters): HtmlContent {
  const title = "Bills";
  if (billTotals.length === 0) {
    return renderSection({ title, description: "No bills fall in this range." }, null);
  }
  const description =
    "Only this budget's share leaves the account. A bill that was paid by a logged expense counts under spending.";
  return renderSection(
    { title, description },
    renderTable(billTotals, [
      { heading: "Bill", widthPercent: 31, renderCell: (bill) => bill.name, total: "Total" },
      { heading: "Category", widthPercent: 18, renderCell: (bill) => bill.category },
      {
        heading: "Payments",
        widthPercent: 10,
        isNumeric: true,
        renderCell: (bill) => bill.paymentCount,
      },
      buildSumColumn("Whole bill", billTotals, (bill) => bill.fullAmount, formatAmount),
      {
        heading: "Share",
        widthPercent: 9,
        isNumeric: true,
        renderCell: (bill) => `${bill.sharePercent}%`,
      },
      buildSumColumn("This budget", billTotals, (bill) => bill.shareAmount, formatAmount),
    ]),
  );
}
