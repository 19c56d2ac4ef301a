import { listNextPays } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY as today,
} from "@test/builders";

import { compareLowestBalances, getPreviewEndDate, previewPayOverride } from "./overridePreview";

const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [buildIncomeSource()],
  bills: [buildBill()],
});
const [pay] = listNextPays(budgetData, { today });

function previewInput(amount: string, date = "2027-01-15") {
  const input = { amount, date, isReceived: false };
  return previewPayOverride(budgetData, { pay, input, today, endDate: "2027-01-16" });
}

describe("previewPayOverride", () => {
  it("changes the balance from the pay date on", () => {
    const { days } = previewInput("1,200");

    expect(days.map((day) => day.balance)).toEqual([
      100_000, 100_000, 100_000, 70_000, 190_000, 190_000,
    ]);
  });

  it.each(["", "12.345", "-5", "999999999"])("keeps the saved pay for the text %j", (text) => {
    expect(previewInput(text).pay.amount).toBe(80_000);
  });
});

describe("compareLowestBalances", () => {
  it("ignores a low before the pay", () => {
    const lowest = compareLowestBalances(previewInput("800"), previewInput("1200"));

    expect([lowest.before.balance, lowest.after.balance]).toEqual([150_000, 190_000]);
  });

  it("includes the days that a postponed pay leaves uncovered", () => {
    const lowest = compareLowestBalances(previewInput("800"), previewInput("800", "2027-01-16"));

    expect(lowest.after).toEqual({ date: "2027-01-15", balance: 70_000 });
  });
});

describe("getPreviewEndDate", () => {
  it.each([
    ["2026-11-06", "2027-02-08"],
    ["2027-06-04", "2027-06-18"],
  ])("previews a pay on %s until %s", (payDate, expectedDate) => {
    expect(getPreviewEndDate([payDate], today)).toBe(expectedDate);
  });
});
