import { describe, expect, it } from "vitest";

import { buildBudgetData, buildIncomeSource, buildLeavePeriod, TODAY } from "@test/builders";

import { computeContribution } from "./contributions";

const GOAL = { today: TODAY, amount: 100_000, dueDate: "2027-01-29" };

describe("computeContribution", () => {
  it("divides the amount among the paydays up to the due date, rounding up", () => {
    const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource()] });

    expect(computeContribution(budgetData, GOAL)).toEqual({ payCount: 3, amountPerPay: 33_334 });
  });

  it("counts two pays on one date as one payday", () => {
    const incomeSources = [buildIncomeSource(), buildIncomeSource({ id: "second-job" })];

    expect(computeContribution(buildBudgetData({ incomeSources }), GOAL).payCount).toBe(3);
  });

  it("skips a pay that unpaid leave reduces to $0", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildIncomeSource()],
      leavePeriods: [buildLeavePeriod()],
    });

    expect(computeContribution(budgetData, GOAL)).toEqual({ payCount: 2, amountPerPay: 50_000 });
  });

  it("does not rely on a one-off invoice", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildIncomeSource({ frequency: "once" })],
    });

    expect(computeContribution(budgetData, GOAL).payCount).toBe(0);
  });

  it("returns the whole amount when the due date has passed", () => {
    const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource()] });

    const contribution = computeContribution(budgetData, { ...GOAL, dueDate: "2027-01-04" });

    expect(contribution).toEqual({ payCount: 0, amountPerPay: 100_000 });
  });
});
