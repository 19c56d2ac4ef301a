import { describe, expect, it } from "vitest";

import { listDatedAmounts } from "@test/budgetQueries";
import {
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildSetAside,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { applyRecordChanges, type Bill, type BudgetData } from "../model";
import { listOrphanedOverrides, planSourceDeletion, planSourceSave, type SourceSaveInput } from ".";

const today = TODAY;
type SaveOptions = Partial<Pick<SourceSaveInput, "today" | "scope" | "orphanedOverrideAction">>;

function saveRent(data: BudgetData, fields: Partial<Bill>, options: SaveOptions = {}) {
  return applyRecordChanges(
    data,
    planSourceSave(data, { recordType: "bill", sourceId: "rent", fields, today, ...options }),
  );
}

function deleteRent(data: BudgetData, options: SaveOptions = {}) {
  return applyRecordChanges(
    data,
    planSourceDeletion(data, { recordType: "bill", sourceId: "rent", today, ...options }),
  );
}

describe("a bill with past occurrences", () => {
  const budgetData = buildBudgetData({ bills: [buildBill({ nextDue: "2027-01-07" })] });

  it("takes a new amount from today", () => {
    expect(listDatedAmounts(saveRent(budgetData, { amount: 35_000 }), "2027-01-14")).toEqual([
      ["2027-01-07", -30_000],
      ["2027-01-14", -35_000],
    ]);
  });

  it("takes a correction in its earlier terms too", () => {
    const correctedData = saveRent(
      saveRent(budgetData, { amount: 35_000 }),
      { amount: 32_000 },
      { scope: "correctPast" },
    );

    expect(listDatedAmounts(correctedData, "2027-01-14")).toEqual([
      ["2027-01-07", -32_000],
      ["2027-01-14", -32_000],
    ]);
  });

  it("plans nothing when no field differs", () => {
    expect(
      planSourceSave(budgetData, {
        recordType: "bill",
        sourceId: "rent",
        fields: { amount: 30_000 },
        today,
      }),
    ).toEqual([]);
  });

  it("has no occurrences between a pause and a resume", () => {
    const resumedData = saveRent(
      saveRent(budgetData, { active: false }),
      { active: true },
      { today: "2027-01-25" },
    );

    expect(listDatedAmounts(resumedData, "2027-01-28")).toEqual([
      ["2027-01-07", -30_000],
      ["2027-01-28", -30_000],
    ]);
  });

  it("keeps an early payment and drops a postponed one when deleted", () => {
    const billOverrides = [
      buildBillOverride({ status: "paid", actualDate: "2027-01-09" }),
      buildBillOverride({ dueDate: "2027-01-07", actualDate: "2027-01-20" }),
    ];

    expect(listDatedAmounts(deleteRent({ ...budgetData, billOverrides }), "2027-12-31")).toEqual([
      ["2027-01-09", -30_000],
    ]);
  });

  it("leaves nothing when deleted with its past", () => {
    expect(
      listDatedAmounts(
        deleteRent(saveRent(budgetData, { amount: 1 }), { scope: "correctPast" }),
        "2027-12-31",
      ),
    ).toEqual([]);
  });
});

describe("an occurrence of earlier terms that is postponed", () => {
  const budgetData = buildBudgetData({ bills: [buildBill({ nextDue: "2027-01-07" })] });
  const billOverrides = [buildBillOverride({ dueDate: "2027-01-07", actualDate: "2027-01-12" })];

  it("keeps its price through a later edit", () => {
    const postponedData = { ...saveRent(budgetData, { amount: 35_000 }), billOverrides };

    const renamedData = saveRent(postponedData, { name: "Board" });

    expect(listDatedAmounts(renamedData, "2027-01-13")).toEqual([["2027-01-12", -30_000]]);
  });

  it("stays due through a pause and a resume", () => {
    const postponedData = { ...saveRent(budgetData, { nextDue: "2027-01-15" }), billOverrides };

    const resumedData = saveRent(saveRent(postponedData, { active: false }), { active: true });

    expect(listDatedAmounts(resumedData, "2027-01-13")).toEqual([["2027-01-12", -30_000]]);
  });
});

describe("records that refer to a removed date", () => {
  const budgetData = buildBudgetData({
    bills: [buildBill()],
    billOverrides: [buildBillOverride({ amount: 45_000 })],
    setAsides: [buildSetAside({ billId: "rent", dueDate: "2027-01-21" })],
  });
  const fields = { nextDue: "2027-01-15" };

  it("lists an orphaned override with its nearest new date", () => {
    expect(
      listOrphanedOverrides(budgetData, { recordType: "bill", sourceId: "rent", fields, today }),
    ).toMatchObject([{ occurrence: { date: "2027-01-14" }, replacement: { date: "2027-01-15" } }]);
  });

  it.each([
    ["move", -45_000],
    ["drop", -30_000],
  ] as const)("can %s the override", (orphanedOverrideAction, amount) => {
    expect(
      listDatedAmounts(saveRent(budgetData, fields, { orphanedOverrideAction }), "2027-01-15"),
    ).toEqual([["2027-01-15", amount]]);
  });

  it("moves a linked set-aside with its bill", () => {
    expect(saveRent(budgetData, fields).setAsides).toMatchObject([
      { billId: "rent", dueDate: "2027-01-22" },
    ]);
  });

  it("keeps a set-aside open when its bill is deleted", () => {
    expect(deleteRent(budgetData).setAsides).toMatchObject([{ billId: null, isClosed: false }]);
  });

  it("keeps a receipt linked when its bill's date is corrected", () => {
    const data = buildBudgetData({
      bills: [buildBill()],
      transactions: [buildTransaction({ amount: 30_000, billOccurrenceId: "rent_2027-01-14" })],
    });

    expect(
      listDatedAmounts(saveRent(data, fields, { scope: "correctPast" }), "2027-01-20"),
    ).toEqual([["2027-01-11", -30_000]]);
  });
});
