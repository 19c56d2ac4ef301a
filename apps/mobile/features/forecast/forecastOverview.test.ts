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

it("states the balance at the next payday, in a month and at the end of the range", () => {
  const budgetData = buildBudgetData({
    balanceSnapshots,
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
  });

  const { keyBalances } = buildForecastOverview(budgetData, query);

  expect(keyBalances).toEqual([
    { label: "Next payday", date: "2027-01-15", balance: 150_000 },
    { label: "In a month", date: "2027-02-11", balance: 270_000 },
    { label: "End of range", date: "2027-02-08", balance: 300_000 },
  ]);
});

it("states no payday without recurring pay", () => {
  const { keyBalances } = buildForecastOverview(buildBudgetData({ balanceSnapshots }), query);

  expect(keyBalances.map(({ label }) => label)).toEqual(["In a month", "End of range"]);
});

it("ignores a low after the end of the range", () => {
  const bills = [buildBill({ nextDue: "2027-02-09" })];

  const { minBalancePoint } = buildForecastOverview(
    buildBudgetData({ balanceSnapshots, bills }),
    query,
  );

  expect(minBalancePoint).toEqual({ date: "2027-01-11", balance: 100_000 });
});
