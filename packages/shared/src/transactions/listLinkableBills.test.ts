import { expect, it } from "vitest";

import { buildBill, buildBudgetData, buildTransaction, TODAY } from "@test/builders";

import type { Transaction } from "../model";
import { listLinkableBills } from "./listLinkableBills";

function listOccurrenceIds(paymentDate: string, transactions: Transaction[] = []) {
  const bills = [buildBill(), buildBill({ id: "power", frequency: "once", nextDue: "2027-02-05" })];
  const budgetData = buildBudgetData({ bills, transactions });
  return listLinkableBills(budgetData, { today: TODAY, paymentDate }).map(({ id }) => id);
}

it("lists the previous and the next occurrence of each bill", () => {
  expect(listOccurrenceIds("2027-01-16")).toEqual([
    "rent_2027-01-14",
    "rent_2027-01-21",
    "power_2027-02-05",
  ]);
});

it("skips an occurrence that a transaction already pays", () => {
  const payment = buildTransaction({ billOccurrenceId: "rent_2027-01-14" });

  expect(listOccurrenceIds(TODAY, [payment])).toEqual(["rent_2027-01-21", "power_2027-02-05"]);
});
