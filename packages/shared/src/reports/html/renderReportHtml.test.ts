import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildPayOverride,
  buildSetAside,
  buildTransaction,
  TODAY,
} from "@test/builders";
import { printPdf } from "@test/printPdf";
import { beforeAll, describe, expect, it } from "vitest";

import { buildReport } from "../buildReport";
import { renderReportHtml } from "./renderReportHtml";

const query = { today: TODAY, startDate: "2027-01-08", endDate: "2027-01-24" };
const budgetData = buildBudgetData({
  budget: { name: "Tom & Jo's" },
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [buildIncomeSource()],
  payOverrides: [buildPayOverride({ override: 120_000, note: "<b>Overtime</b>" })],
  leavePeriods: [
    buildLeavePeriod({ start: "2027-01-20", end: "2027-01-22", kind: "partial", paidPct: 25 }),
  ],
  bills: [buildBill({ name: "<img src=x>", shared: true, myShare: 50 })],
  transactions: [buildTransaction({ vendor: "Café Zoë" })],
  categoryCaps: [{ id: "cap", category: "Groceries", amount: 700 }],
  setAsides: [buildSetAside({ saved: 20_000 })],
});

/** The spaces that a PDF reader infers between glyphs depend on the installed fonts. */
function removeSpaces(text: string) {
  return text.replace(/\s/g, "");
}

describe("the PDF that Chromium prints", () => {
  let pdfText: string;

  beforeAll(async () => {
    const report = buildReport(budgetData, { ...query, authorEmail: "jo@example.com" });
    const { pageTexts } = await printPdf(renderReportHtml(report));
    pdfText = removeSpaces(pageTexts.join(""));
  });

  it.each([
    ["the budget's name and the range", "Tom & Jo's 8 – 24 Jan 2027"],
    ["its author", "Made by jo@example.com"],
    ["the date made", "Date made 11 Jan 2027"],
    ["the estimate notice", "starts before the first recorded balance, on 11 Jan 2027"],
    ["the forecast notice", "They leave out everyday spending"],
    ["the headline figures", "Opening balance $1,000.00 Money in $1,400.00 Money out $350.00"],
    ["the closing balance", "Closing balance (forecast) $2,050.00"],
    ["each total by its basis", "Bills – – −$300.00 −$300.00 Spending −$50.00 – – −$50.00"],
    ["the lowest point", "Lowest end-of-day balance: $800.00 on 14 Jan 2027"],
    ["a labelled part cycle", "22 – 24 Jan 2027 · forecast Part cycle, 3 of 7 days"],
    ["an override with its note", "“<b>Overtime</b>” Forecast $800.00 +$400.00 – $1,200.00"],
    ["a pay reduced by leave", "22 Jan 2027 Wages Forecast $800.00 – −$600.00 $200.00"],
    ["the leave", "20 – 22 Jan 2027 Part pay, 25% 3"],
    ["a bill with its share, and markup as text", "<img src=x> Other 2 $600.00 50% $300.00"],
    ["a category against its cap", "Groceries 1 $50.00 $17.00 $33.00 over"],
    ["a set-aside", "Holiday 21 Jan 2027 $600.00 $200.00 $400.00"],
    [
      "an expense with its accents",
      "11 Jan 2027 Café Zoë Groceries Spending Recorded −$50.00 $950.00",
    ],
    ["the notice", "general budgeting information only, not financial advice"],
  ])("has %s", (_description, expectedText) => {
    expect(pdfText).toContain(removeSpaces(expectedText));
  });
});

it("adds balance updates to the headline figures, so that they reconcile", () => {
  const balanceSnapshots = [
    buildBalanceSnapshot({ id: "earlier", date: "2027-01-07", balance: 101_840 }),
    buildBalanceSnapshot(),
  ];

  const html = renderReportHtml(buildReport(buildBudgetData({ balanceSnapshots }), query));

  expect(html).toContain("Balance updates<b>−$18.40</b>");
});

it("totals each of several income sources", () => {
  const incomeSources = [
    buildIncomeSource(),
    buildIncomeSource({ id: "tutoring", name: "Tutoring", amount: 12_345 }),
  ];

  const html = renderReportHtml(buildReport(buildBudgetData({ incomeSources }), query));

  expect(html.replace(/(<[^>]+>)+/g, " ")).toContain("Tutoring 2 $246.90 $246.90");
});

it.each(["vendor", "category"])("escapes a transaction's %s in the timeline", (field) => {
  const transactions = [buildTransaction({ [field]: "<img src=x>" })];
  const report = buildReport(buildBudgetData({ transactions }), {
    ...query,
    sections: ["timeline"],
  });

  expect(renderReportHtml(report)).toContain("<td>&lt;img src=x&gt;</td>");
});

it("leaves out the sections that were not chosen", () => {
  const html = renderReportHtml(buildReport(budgetData, { ...query, sections: ["bills"] }));

  expect(html.match(/(?<=<h2>)[^<]+/g)).toEqual(["Summary", "Bills"]);
});

it("uses the chosen currency symbol in the summary", () => {
  const html = renderReportHtml(buildReport(budgetData, { ...query, currencySymbol: "A$" }));

  expect(html).toContain("A$2,050.00");
});
