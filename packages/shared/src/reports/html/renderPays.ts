import { countRangeDays, formatDateRange } from "../../calendar";
import { html, renderSection, renderTable, type HtmlContent } from "../../documents";
import { groupBy, type IncomeEvent } from "../../forecast";
import type { Cents, LeavePeriod } from "../../model";
import { sumCents } from "../../money";
import { formatCount } from "../../text";
import { getFigureBasis } from "../figureBasis";
import { getEventRemark } from "../reportText";
import type { Report } from "../types";
import { buildSumColumn } from "./buildSumColumn";
import { BASIS_MARKUP, renderWithRemark, type Formatters } from "./formatters";

export function renderPays(report: Report, formatters: Formatters): HtmlContent {
  const hasPays = report.pays.length > 0;
  const description = hasPays
    ? "Expected pay follows the pay schedule. Unless a pay is recorded, Actual is the amount planned for it."
    : "No pay falls in this range.";
  const paysBySource = [...groupBy(report.pays, (pay) => pay.name)];
  return renderSection({ title: "Expected and actual pay", description }, [
    paysBySource.length > 1 && [
      renderSourceTable(paysBySource, formatters),
      html`<h3>Each pay</h3>`,
    ],
    hasPays && renderPayTable(report, formatters),
    report.leavePeriods.length > 0 && [html`<h3>Leave</h3>`, renderLeaveTable(report.leavePeriods)],
  ]);
}

function renderSourceTable(
  paysBySource: readonly [name: string, pays: IncomeEvent[]][],
  { formatAmount }: Formatters,
): HtmlContent {
  const rows = paysBySource.map(([name, pays]) => ({
    name,
    payCount: pays.length,
    expectedAmount: sumCents(pays, (pay) => pay.baseAmount),
    actualAmount: sumCents(pays, (pay) => pay.amount),
  }));
  return renderTable(rows, [
    { heading: "Source", widthPercent: 45, renderCell: (row) => row.name, total: "Total" },
    { heading: "Pays", isNumeric: true, renderCell: (row) => row.payCount },
    buildSumColumn("Expected", rows, (row) => row.expectedAmount, formatAmount),
    buildSumColumn("Actual", rows, (row) => row.actualAmount, formatAmount),
  ]);
}

function renderPayTable(
  { pays, today }: Report,
  { formatAmount, formatChange, formatDay }: Formatters,
): HtmlContent {
  return renderTable(pays, [
    { heading: "Date", widthPercent: 12, renderCell: (pay) => formatDay(pay.date), total: "Total" },
    {
      heading: "Source",
      widthPercent: 23,
      renderCell: renderSource,
      total: formatCount(pays.length, "pay"),
    },
    {
      heading: "Basis",
      widthPercent: 10,
      renderCell: (pay) => BASIS_MARKUP[getFigureBasis(pay, today)],
    },
    buildSumColumn("Expected", pays, (pay) => pay.baseAmount, formatAmount),
    buildSumColumn("Change", pays, getPayChange, formatChange),
    buildSumColumn("Leave", pays, (pay) => -pay.leaveReduction, formatChange),
    buildSumColumn("Actual", pays, (pay) => pay.amount, formatAmount),
  ]);
}

/** Returns the part of the difference from the scheduled pay that leave does not explain. */
function getPayChange({ amount, baseAmount, leaveReduction }: IncomeEvent): Cents {
  return amount + leaveReduction - baseAmount;
}

function renderSource(pay: IncomeEvent): HtmlContent {
  const remark = pay.roster ? formatCount(pay.roster.shiftCount, "shift") : getEventRemark(pay);
  return [
    renderWithRemark(pay.name, remark),
    pay.note !== null && html`<span class="note">“${pay.note}”</span>`,
  ];
}

function renderLeaveTable(leavePeriods: readonly LeavePeriod[]): HtmlContent {
  const rows = leavePeriods.map(({ start, end, kind, paidPct }) => ({
    range: { startDate: start, endDate: end },
    label: { paid: "Paid", unpaid: "Unpaid", partial: `Part pay, ${paidPct}%` }[kind],
  }));
  return renderTable(rows, [
    { heading: "Dates", widthPercent: 35, renderCell: ({ range }) => formatDateRange(range) },
    { heading: "Type", renderCell: ({ label }) => label },
    { heading: "Calendar days", isNumeric: true, renderCell: ({ range }) => countRangeDays(range) },
  ]);
}
