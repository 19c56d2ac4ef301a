import { formatCents, summarizePeriod, type BudgetData } from "@paytide/shared";
import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY as today,
} from "@test/builders";

import { listCycleNotices } from "./cycleNotices";

const WEEK = { startDate: "2027-01-11", endDate: "2027-01-17" };
const rentOnly = { balanceSnapshots: [buildBalanceSnapshot()], bills: [buildBill()] };

function listNoticeTexts(budgetData: BudgetData, bufferAmount: number, cycle = WEEK) {
  const summary = summarizePeriod(budgetData, { ...cycle, today });
  const notices = listCycleNotices(budgetData, {
    summary,
    today,
    bufferAmount,
    formatAmount: formatCents,
  });
  return notices.map(({ title, message }) => `${title}: ${message}`);
}

it("points out a cycle that ends under the buffer", () => {
  expect(listNoticeTexts(buildBudgetData(rentOnly), 75_000)).toEqual([
    "Ends under your buffer: $700.00 on Sun 17 Jan, $50.00 short of your $750.00 buffer.",
  ]);
});

it("has no notice for a cycle that ends exactly on the buffer", () => {
  expect(listNoticeTexts(buildBudgetData(rentOnly), 70_000)).toEqual([]);
});

it("points out an overdraft that is repaid within the cycle", () => {
  const budgetData = buildBudgetData({
    bills: [buildBill()],
    incomeSources: [buildIncomeSource()],
  });

  expect(listNoticeTexts(budgetData, 0)).toEqual(["Dips below zero: −$300.00 on Thu 14 Jan."]);
});

it("points out a month with a third fortnightly pay", () => {
  const incomeSources = [buildIncomeSource({ frequency: "fortnightly", anchorDate: "2027-01-01" })];

  expect(listNoticeTexts(buildBudgetData({ incomeSources }), 0)).toEqual([
    "January has an extra pay: Wages: 1, 15 and 29 January.",
  ]);
});

it("calls the balances before the first entered one estimates", () => {
  const cycle = { startDate: "2026-12-01", endDate: "2026-12-31" };

  expect(listNoticeTexts(buildBudgetData(rentOnly), 0, cycle)).toEqual([
    "Before your first balance: These balances are estimates, worked back from Mon 11 Jan.",
  ]);
});
