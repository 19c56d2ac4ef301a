import { buildBudgetData, buildIncomeSource, TODAY } from "@test/builders";
import { expect, it } from "vitest";

import {
  getInitialSelection,
  getSelectedRange,
  listCyclesOfYear,
  setRangeEnd,
  setRangeStart,
} from "./rangeSelection";

const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };
const MARCH = { startDate: "2027-03-01", endDate: "2027-03-31" };

it("extends the range to a later last cycle", () => {
  expect(setRangeEnd(JANUARY, MARCH)).toEqual({ startDate: "2027-01-01", endDate: "2027-03-31" });
});

it("moves the end when the first cycle is after it", () => {
  expect(setRangeStart(JANUARY, MARCH)).toEqual(MARCH);
});

it("moves the start when the last cycle is before it", () => {
  expect(setRangeEnd(MARCH, JANUARY)).toEqual(JANUARY);
});

it("offers no cycle that starts after the forecast horizon", () => {
  const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource()] });

  const cycles = listCyclesOfYear(budgetData, TODAY, 2032);

  expect(cycles.map((cycle) => cycle.startDate)).toEqual(["2032-01-02", "2032-01-09"]);
});

it("clamps custom dates to the supported dates", () => {
  const range = { startDate: "1999-01-01", endDate: "2040-01-01" };

  const selectedRange = getSelectedRange(buildBudgetData(), TODAY, { mode: "customDates", range });

  expect(selectedRange).toEqual({ startDate: "2000-01-01", endDate: "2032-01-11" });
});

it.each([
  ["2027-01-11", "thisCycle"],
  ["2026-11-01", "lastThreeCycles"],
])("starts a budget created on %s with %s", (balanceDate, mode) => {
  expect(getInitialSelection(buildBudgetData({ budget: { balanceDate } }), TODAY)).toEqual({
    mode,
  });
});
