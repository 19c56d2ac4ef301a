import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY as today,
} from "@test/builders";

import { buildForecastOverview } from "./forecastOverview";

const query = { today, endDate: "2027-02-08" };
const balanceSnapshots = [buildBalanceSnapshot()];

it("states the balance at the next payday, in a month and in 3 months", () => {
  const budgetData = buildBudgetData({
    balanceSnapshots,
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
  });

  const { keyBalances } = buildForecastOverview(budgetData, query);

  expect(keyBalances).toEqual([
    { label: "Next payday", date: "2027-01-15", balance: 150_000 },
    { label: "In a month", date: "2027-02-11", balance: 270_000 },
    { label: "In 3 months", date: "2027-04-11", balance: 750_000 },
  ]);
});

it("states the balance at the end of a range that is longer than a month", () => {
  const budgetData = buildBudgetData({ balanceSnapshots, incomeSources: [buildIncomeSource()] });

  const { keyBalances } = buildForecastOverview(budgetData, { today, endDate: "2028-01-11" });

  expect(keyBalances.at(-1)).toEqual({
    label: "End of chart",
    date: "2028-01-11",
    balance: 4_260_000,
  });
});

it("states no payday without recurring pay", () => {
  const { keyBalances } = buildForecastOverview(buildBudgetData({ balanceSnapshots }), query);

  expect(keyBalances.map(({ label }) => label)).toEqual(["In a month", "In 3 months"]);
});

it("ignores a low after the end of the range", () => {
  const bills = [buildBill({ nextDue: "2027-02-09" })];

  const { minBalancePoint } = buildForecastOverview(
    buildBudgetData({ balanceSnapshots, bills }),
    query,
  );

  expect(minBalancePoint).toEqual({ date: "2027-01-11", balance: 100_000 });
});
