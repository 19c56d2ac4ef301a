import { buildBudgetData, buildIncomeSource, TODAY } from "@test/builders";
import { expect, it } from "vitest";

import { summarizePreviousRange } from "./comparison";
import { getPresetRange, getPreviousRange } from "./ranges";

const budgetData = buildBudgetData({
  incomeSources: [buildIncomeSource({ frequency: "fortnightly" })],
});

it.each([
  ["thisCycle", "2027-01-11", "2027-01-01", "2027-01-14"],
  ["lastThreeCycles", "2027-01-11", "2026-12-04", "2027-01-14"],
  ["quarter", "2027-03-31", "2027-01-01", "2027-03-31"],
  ["quarter", "2027-10-01", "2027-10-01", "2027-12-31"],
  ["thisFinancialYear", "2027-06-30", "2026-07-01", "2027-06-30"],
  ["thisFinancialYear", "2027-07-01", "2027-07-01", "2028-06-30"],
  ["lastFinancialYear", "2028-02-29", "2026-07-01", "2027-06-30"],
] as const)("resolves %s on %s as %s to %s", (preset, today, startDate, endDate) => {
  expect(getPresetRange(budgetData, { today, preset })).toEqual({ startDate, endDate });
});

it("resolves lastThreeCycles as calendar months without an income", () => {
  const range = getPresetRange(buildBudgetData({}), { today: TODAY, preset: "lastThreeCycles" });

  expect(range).toEqual({ startDate: "2026-11-01", endDate: "2027-01-31" });
});

it.each([
  ["cycles", "2027-01-15", "2027-02-11", { startDate: "2026-12-18", endDate: "2027-01-14" }],
  ["months", "2027-07-01", "2028-06-30", { startDate: "2026-07-01", endDate: "2027-06-30" }],
  ["days", "2027-01-10", "2027-01-12", { startDate: "2027-01-07", endDate: "2027-01-09" }],
])("compares whole %s with as many before them", (_unit, startDate, endDate, expected) => {
  expect(getPreviousRange(budgetData, { today: TODAY, startDate, endDate })).toEqual(expected);
});

it("has no comparison when no money moved in the previous range", () => {
  const query = { today: TODAY, startDate: "2027-01-15", endDate: "2027-01-28" };

  expect(summarizePreviousRange(budgetData, query)).toBeNull();
});
