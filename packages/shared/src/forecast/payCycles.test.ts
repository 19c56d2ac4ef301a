import { describe, expect, it } from "vitest";

import { buildBudgetData, buildIncomeSource, buildPayOverride, TODAY } from "@test/builders";

import { type BudgetData } from "../model";
import { getCurrentPayCycle, listExtraPayMonths, listPayCycles } from ".";

const wages = buildIncomeSource({ frequency: "fortnightly" });

function listStartDates(budgetData: BudgetData, endDate = "2027-02-01") {
  return listPayCycles(budgetData, { today: TODAY, startDate: TODAY, endDate }).map(
    ({ startDate }) => startDate,
  );
}

describe("listPayCycles", () => {
  it("extrapolates the cycle before the first pay", () => {
    const cycles = listPayCycles(buildBudgetData({ incomeSources: [wages] }), {
      today: TODAY,
      startDate: TODAY,
      endDate: "2027-01-15",
    });

    expect(cycles).toEqual([
      { startDate: "2027-01-01", endDate: "2027-01-14" },
      { startDate: "2027-01-15", endDate: "2027-01-28" },
    ]);
  });

  it("ignores a pay that is moved and set to $0", () => {
    const budgetData = buildBudgetData({
      incomeSources: [wages],
      payOverrides: [buildPayOverride({ override: 0, actualDate: "2027-01-18" })],
    });

    expect(listStartDates(budgetData)).toEqual(["2027-01-01", "2027-01-15", "2027-01-29"]);
  });

  it("follows the adjusted dates of the chosen primary source", () => {
    const salary = buildIncomeSource({
      id: "salary",
      frequency: "monthly",
      anchorDate: "2027-01-26",
      businessDayAdjustment: "previous",
    });
    const budgetData = buildBudgetData({
      budget: { primaryIncomeSourceId: "salary" },
      incomeSources: [wages, salary],
    });

    expect(listStartDates(budgetData)).toEqual(["2026-12-24", "2027-01-25"]);
  });

  it("uses calendar months without active recurring income", () => {
    const incomeSources = [
      { ...wages, active: false },
      buildIncomeSource({ id: "invoice", frequency: "once" }),
    ];

    expect(listStartDates(buildBudgetData({ incomeSources }))).toEqual([
      "2027-01-01",
      "2027-02-01",
    ]);
  });

  it("follows the next job after the primary one ends", () => {
    const newJob = buildIncomeSource({
      id: "salary",
      frequency: "monthly",
      anchorDate: "2027-02-10",
    });
    const budgetData = buildBudgetData({
      incomeSources: [{ ...wages, endDate: "2027-01-15" }, newJob],
    });

    expect(listStartDates(budgetData, "2027-03-10")).toEqual([
      "2027-01-01",
      "2027-01-15",
      "2027-01-29",
      "2027-02-10",
      "2027-03-10",
    ]);
  });
});

describe("getCurrentPayCycle", () => {
  it("counts the days elapsed before today", () => {
    expect(
      getCurrentPayCycle(buildBudgetData({ incomeSources: [wages] }), { today: TODAY }),
    ).toMatchObject({ dayCount: 14, elapsedDayCount: 10 });
  });
});

describe("listExtraPayMonths", () => {
  it("finds the months with three fortnightly pays", () => {
    const months = listExtraPayMonths(buildBudgetData({ incomeSources: [wages] }), {
      today: TODAY,
      startDate: TODAY,
      endDate: "2027-12-01",
    });

    expect(months.map(({ startDate }) => startDate)).toEqual(["2027-07-01", "2027-12-01"]);
  });
});
