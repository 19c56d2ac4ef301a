import { buildBillOverview } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import { buildBill, buildBudgetData, buildIncomeSource, TODAY } from "@test/builders";

import { groupBills } from "./billGroups";

const budgetData = buildBudgetData({
  incomeSources: [buildIncomeSource()],
  bills: [
    buildBill({ id: "gym", name: "Gym", active: false }),
    buildBill({ id: "loan", name: "Loan", nextDue: "2026-11-05", endDate: "2026-12-31" }),
    buildBill({ id: "cafe", name: "Zoë's café tab", nextDue: "2027-01-15" }),
    buildBill({ category: "Housing" }),
    buildBill({ id: "fine", name: "Fine", frequency: "once", nextDue: "2027-01-05" }),
  ],
});

function listGroups(searchText: string) {
  return groupBills(buildBillOverview(budgetData, TODAY), searchText).map(({ heading, items }) => [
    heading?.title,
    ...items.map(({ bill }) => bill.name),
  ]);
}

describe("groupBills", () => {
  it("groups bills by when they are next due", () => {
    expect(listGroups("")).toEqual([
      ["Overdue", "Fine"],
      ["Before payday", "Rent"],
      ["Later", "Zoë's café tab"],
      ["Paused", "Gym"],
      ["Ended", "Loan"],
    ]);
  });

  it("searches without regard to case, accents, apostrophes or word order", () => {
    expect(listGroups(" CAFE zoe’s")).toEqual([["Later", "Zoë's café tab"]]);
  });

  it("searches categories", () => {
    expect(listGroups("housing")).toEqual([["Before payday", "Rent"]]);
  });
});
