import { compareSimulation, formatCents } from "@paytide/shared";
import { expect, it } from "vitest";

import { buildBalanceSnapshot, buildBudgetData, TODAY } from "@test/builders";
import { buildPurchase } from "@test/simulationBuilders";

import { buildVerdict } from "./verdict";

/** The balance is $1,000 and the buffer $300. */
function buildPurchaseVerdict(amount: number) {
  const budgetData = buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()] });
  const query = { today: TODAY, endDate: "2027-12-31", bufferAmount: 30_000 };
  const changes = [buildPurchase(amount, "2027-02-01")];
  return buildVerdict(compareSimulation(budgetData, { changes }, query), {
    ...query,
    formatAmount: formatCents,
  });
}

it.each([
  [70_000, "green", "You'd stay above your buffer"],
  [100_000, "amber", "You'd dip under your buffer on Mon 1 Feb"],
  [100_001, "red", "You'd run out of money on Mon 1 Feb"],
])("rates a purchase of %i cents as %s", (amount, tone, title) => {
  expect(buildPurchaseVerdict(amount)).toMatchObject({ tone, title });
});

it("names the lowest balance and its day", () => {
  expect(buildPurchaseVerdict(25_000).message).toBe(
    "Your lowest balance would be $750.00 on Mon 1 Feb.",
  );
});

it("describes a negative lowest balance as an overdraft", () => {
  expect(buildPurchaseVerdict(125_000).message).toBe(
    "At worst you'd be $250.00 overdrawn on Mon 1 Feb.",
  );
});
