import { buildIncomeOverview } from "@paytide/shared";
import { expect, it } from "vitest";

import { buildBudgetData, buildIncomeSource, buildPayOverride } from "@test/builders";

import { groupIncomeSources } from "./incomeGroups";

it("lists received invoices with their payments, latest first", () => {
  const budgetData = buildBudgetData({
    incomeSources: ["a", "b"].map((id) => buildIncomeSource({ id, frequency: "once" })),
    payOverrides: [
      { incomeSourceId: "a", override: 440_000, actualDate: "2027-01-20" },
      { incomeSourceId: "b", override: 330_000, actualDate: "2027-02-15" },
    ].map((fields) => buildPayOverride({ ...fields, isReceived: true })),
  });

  const groups = groupIncomeSources(buildIncomeOverview(budgetData, "2027-03-01").items);

  expect(groups.find(({ key }) => key === "Received")?.items).toMatchObject([
    { receivedPay: { date: "2027-02-15", amount: 330_000 } },
    { receivedPay: { date: "2027-01-20", amount: 440_000 } },
  ]);
});
