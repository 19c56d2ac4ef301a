import { describe, expect, it } from "vitest";

import { buildBill, buildBudgetData } from "@test/builders";

import { applyRecordChanges, buildDeleteChange } from ".";

describe("applyRecordChanges", () => {
  const budgetData = buildBudgetData({ bills: [buildBill()] });

  it("merges fields into a copy of the record", () => {
    const changedData = applyRecordChanges(budgetData, [
      { recordType: "bill", recordId: "rent", fields: { amount: 35_000 } },
    ]);

    expect(changedData.bills).toMatchObject([{ name: "Rent", amount: 35_000 }]);
    expect(budgetData.bills).toMatchObject([{ amount: 30_000 }]);
  });

  it("applies several changes to one record in order", () => {
    const changedData = applyRecordChanges(budgetData, [
      { recordType: "bill", recordId: "rent", fields: { name: "Board", amount: 35_000 } },
      { recordType: "bill", recordId: "rent", fields: { amount: 40_000 } },
    ]);

    expect(changedData.bills).toMatchObject([{ name: "Board", amount: 40_000 }]);
  });

  it("removes a deleted record", () => {
    expect(applyRecordChanges(budgetData, [buildDeleteChange("bill", "rent")]).bills).toEqual([]);
  });
});
