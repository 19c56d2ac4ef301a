import { describe, expect, it } from "vitest";

import { buildBill, buildBudgetData, buildIncomeSource, buildRoster, TODAY } from "@test/builders";

import { buildBillOverview, buildIncomeOverview } from "./overviews";

describe("buildBillOverview", () => {
  it("counts the share of a bill each time that it is due before payday", () => {
    const budgetData = buildBudgetData({
      bills: [buildBill({ shared: true, myShare: 50 })],
      incomeSources: [buildIncomeSource({ anchorDate: "2027-01-28" })],
    });

    expect(buildBillOverview(budgetData, TODAY)).toMatchObject({ dueCount: 2, dueAmount: 30_000 });
  });

  it("leaves paused, ended and one-off bills out of the averages", () => {
    const bills = [
      buildBill(),
      buildBill({ id: "paused", active: false }),
      buildBill({ id: "ended", nextDue: "2026-11-05", endDate: "2026-12-31" }),
      buildBill({ id: "once", frequency: "once" }),
    ];

    const overview = buildBillOverview(buildBudgetData({ bills }), TODAY);

    expect(overview).toMatchObject({ weeklyAmount: 30_000, annualAmount: 1_560_000 });
  });
});

describe("buildIncomeOverview", () => {
  it("adds up the pays that share the next payday", () => {
    const incomeSources = [
      buildRoster(),
      buildIncomeSource({ id: "bar", anchorDate: "2027-01-21" }),
    ];

    const overview = buildIncomeOverview(buildBudgetData({ incomeSources }), TODAY);

    expect(overview).toMatchObject({ nextPayday: "2027-01-21", nextPayAmount: 990_000 });
  });
});
