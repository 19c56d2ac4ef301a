import { describe, expect, it } from "vitest";

import { getIncomeEvent, listDatedAmounts } from "@test/budgetQueries";
import {
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildRoster,
  buildSetAside,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { findPrimaryIncomeSource, getCurrentPayCycle } from "../forecast";
import { applyRecordChanges, type Bill, type BudgetData, type IncomeSource } from "../model";
import { listOrphanedOverrides, planSourceDeletion, planSourceSave, type SourceSaveInput } from ".";

const today = TODAY;
type SaveOptions = Partial<Pick<SourceSaveInput, "today" | "scope" | "orphanedOverrideAction">>;

function saveRent(data: BudgetData, fields: Partial<Bill>, options: SaveOptions = {}) {
  return applyRecordChanges(
    data,
    planSourceSave(data, { recordType: "bill", sourceId: "rent", fields, today, ...options }),
  );
}

function saveWages(data: BudgetData, fields: Partial<IncomeSource>, options: SaveOptions = {}) {
  return applyRecordChanges(
    data,
    planSourceSave(data, {
      recordType: "incomeSource",
      sourceId: "wages",
      fields,
      today,
      ...options,
    }),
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

describe("a change of payday", () => {
  it.each([
    [
      "does not pay twice in the month",
      "2026-12-08",
      14,
      ["2026-12-08", "2027-01-08", "2027-02-14"],
    ],
    ["does not lose the month's pay", "2026-12-14", 8, ["2026-12-14", "2027-01-14", "2027-02-08"]],
  ])("%s", (_, anchorDate, dayOfMonth, expected) => {
    const budgetData = buildBudgetData({
      incomeSources: [buildIncomeSource({ frequency: "monthly", anchorDate })],
    });

    const changedData = saveWages(budgetData, { dayOfMonth });

    expect(listDatedAmounts(changedData, "2027-02-28").map(([date]) => date)).toEqual(expected);
  });

  it("stretches the current cycle to the new payday", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildIncomeSource({ anchorDate: "2027-01-08" })],
    });

    const changedData = saveWages(budgetData, { anchorDate: "2027-01-19" });

    expect(getCurrentPayCycle(changedData, { today })).toMatchObject({
      startDate: "2027-01-08",
      endDate: "2027-01-18",
    });
  });
});

describe("a roster", () => {
  const budgetData = buildBudgetData({ incomeSources: [buildRoster()] });
  const options = { today: "2027-01-28" };

  it("pays shifts already worked at the old rate", () => {
    const changedData = saveWages(budgetData, { ratePerShift: 70_000 }, options);

    expect(getIncomeEvent(changedData, "wages_2027-02-04").roster?.shiftsByRate).toEqual([
      { ratePerShift: 65_000, shiftCount: 3 },
      { ratePerShift: 70_000, shiftCount: 4 },
    ]);
  });

  it("pays shifts already worked after a pause", () => {
    expect(
      listDatedAmounts(saveWages(budgetData, { active: false }, options), "2027-12-31"),
    ).toEqual([
      ["2027-01-21", 910_000],
      ["2027-02-04", 195_000],
    ]);
  });

  it("is unchanged by a pause and a resume on one day", () => {
    const resumedData = saveWages(
      saveWages(budgetData, { active: false }, options),
      { active: true },
      options,
    );

    expect(listDatedAmounts(resumedData, "2027-06-30")).toEqual(
      listDatedAmounts(budgetData, "2027-06-30"),
    );
  });
});

describe("the primary income source", () => {
  it.each([
    ["weekly", "wages"],
    ["once", null],
  ] as const)("after adding a first %s source is %s", (frequency, expected) => {
    expect(
      saveWages(buildBudgetData(), buildIncomeSource({ frequency })).budget.primaryIncomeSourceId,
    ).toBe(expected);
  });

  it("passes to another source during a pause", () => {
    const budgetData = buildBudgetData({
      incomeSources: [
        buildIncomeSource({ anchorDate: "2027-01-01" }),
        buildIncomeSource({ id: "cafe" }),
      ],
    });

    expect(findPrimaryIncomeSource(saveWages(budgetData, { active: false }), { today })?.id).toBe(
      "cafe",
    );
  });
});
