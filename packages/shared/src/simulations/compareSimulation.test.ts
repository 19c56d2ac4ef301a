import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "@test/builders";
import { buildEdit, buildPurchase, buildStop } from "@test/simulationBuilders";

import { compareSimulation } from "./compareSimulation";

const wages = buildIncomeSource();
const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [wages],
  bills: [buildBill()],
});
const query = { today: TODAY, endDate: "2027-02-08", bufferAmount: 50_000 };

it("adds up a raise over the range", () => {
  const changes = [buildEdit(wages, { amount: 85_000 })];

  const { endDifference } = compareSimulation(budgetData, { changes }, query);

  expect(endDifference).toBe(20_000);
});

it("finds the first day under the buffer in each forecast", () => {
  const { real, simulated } = compareSimulation(budgetData, { changes: [buildStop(wages)] }, query);

  expect(real.firstDayBelowBuffer).toBeNull();
  expect(simulated.firstDayBelowBuffer).toEqual({ date: "2027-01-21", balance: 40_000 });
});

it("gives no back pay for a raise whose date has passed", () => {
  const changes = [buildEdit(wages, { amount: 85_000 })];

  const { endDifference } = compareSimulation(
    budgetData,
    { changes },
    { ...query, today: "2027-02-01" },
  );

  expect(endDifference).toBe(5_000);
});

it("counts today's purchase although a balance was entered today", () => {
  const { simulated } = compareSimulation(budgetData, { changes: [buildPurchase(500_000)] }, query);

  expect(simulated.days[0]).toEqual({ date: TODAY, balance: -400_000 });
});
