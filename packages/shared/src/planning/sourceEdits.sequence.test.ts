import { describe, expect, it } from "vitest";

import { listDatedAmounts } from "@test/budgetQueries";
import { buildBill, buildBudgetData, buildIncomeSource, buildRoster, TODAY } from "@test/builders";
import {
  moveOccurrence,
  saveEdits,
  settleOccurrence,
  type SourceEdit,
} from "@test/planning/sourceActions";

import { listPayCycles } from "../forecast";

const PAUSE = { active: false };
const RESUME = { active: true };
const RENAME = { name: "Renamed" };

describe("a business-day rule that changes on the Saturday that a bill is due", () => {
  const saturday = "2027-01-16";
  const bill = buildBill({ nextDue: "2027-01-09", businessDayAdjustment: "next" });
  const budgetData = saveEdits(buildBudgetData({ bills: [bill] }), saturday, [
    { businessDayAdjustment: "previous" },
  ]);

  it("removes the payment during a pause", () => {
    const pausedData = saveEdits(budgetData, saturday, [PAUSE]);

    expect(listDatedAmounts(pausedData, "2027-01-22", saturday)).toEqual([["2027-01-11", -30_000]]);
  });

  it("keeps the payment through a pause and a resume", () => {
    const resumedData = saveEdits(budgetData, saturday, [PAUSE, RESUME]);

    expect(listDatedAmounts(resumedData, "2027-01-22", saturday)).toEqual([
      ["2027-01-11", -30_000],
      ["2027-01-18", -30_000],
      ["2027-01-22", -30_000],
    ]);
  });

  it("does not restore the payment when the pause outlasts it", () => {
    const pausedData = saveEdits(budgetData, saturday, [PAUSE]);

    const resumedData = saveEdits(pausedData, "2027-01-19", [RESUME]);

    expect(listDatedAmounts(resumedData, "2027-01-22", "2027-01-19")).toEqual([
      ["2027-01-11", -30_000],
      ["2027-01-22", -30_000],
    ]);
  });

  it("keeps the price of the postponed payment through a rename", () => {
    const firstBill = buildBill({ nextDue: saturday });
    const editedData = saveEdits(buildBudgetData({ bills: [firstBill] }), saturday, [
      { businessDayAdjustment: "previous" },
      { amount: 90_000 },
      { businessDayAdjustment: "next" },
    ]);
    const postponedData = moveOccurrence(editedData, saturday, "rent_2027-01-16", "2027-01-20");

    const renamedData = saveEdits(postponedData, saturday, [RENAME]);

    expect(listDatedAmounts(renamedData, "2027-01-25", saturday)).toEqual([
      ["2027-01-20", -30_000],
      ["2027-01-25", -90_000],
    ]);
  });
});

describe("an occurrence that is moved into the past before an edit, and back after it", () => {
  function buildReopenedData(edits: SourceEdit[]) {
    const budgetData = buildBudgetData({ bills: [buildBill()] });
    const movedData = moveOccurrence(budgetData, TODAY, "rent_2027-01-14", "2027-01-08");
    const editedData = saveEdits(movedData, TODAY, edits);
    return moveOccurrence(editedData, TODAY, "rent_2027-01-14", "2027-01-13");
  }

  it("stays due when its paused, rescheduled bill is renamed", () => {
    const budgetData = buildReopenedData([PAUSE, { nextDue: "2027-01-19" }]);

    const renamedData = saveEdits(budgetData, TODAY, [RENAME]);

    expect(listDatedAmounts(renamedData, "2027-01-31")).toEqual([["2027-01-13", -30_000]]);
  });

  it("takes a later price", () => {
    const budgetData = buildReopenedData([{ amount: 35_000 }]);

    const repricedData = saveEdits(budgetData, TODAY, [{ amount: 40_000 }]);

    expect(listDatedAmounts(repricedData, "2027-01-20")).toEqual([["2027-01-13", -40_000]]);
  });

  it("counts once after a later change of due date", () => {
    const budgetData = buildReopenedData([RENAME]);

    const rescheduledData = saveEdits(budgetData, TODAY, [{ nextDue: "2027-01-15" }]);

    expect(listDatedAmounts(rescheduledData, "2027-01-20")).toEqual([["2027-01-13", -30_000]]);
  });
});

describe("a bill that keeps this month's payment through a change of day", () => {
  it("counts that payment once after a new due date", () => {
    const bill = buildBill({ frequency: "monthly", nextDue: "2026-12-14" });
    const budgetData = saveEdits(buildBudgetData({ bills: [bill] }), TODAY, [{ dayOfMonth: 8 }]);

    const rescheduledData = saveEdits(budgetData, TODAY, [{ nextDue: "2027-01-15" }]);

    expect(listDatedAmounts(rescheduledData, "2027-01-31")).toEqual([
      ["2026-12-14", -30_000],
      ["2027-01-15", -30_000],
    ]);
  });
});

describe("a roster whose new first payday is before a received pay", () => {
  it("gains no pay cycle from a rename", () => {
    const roster = buildRoster({ anchorDate: "2027-01-17", businessDayAdjustment: "previous" });
    const budgetData = saveEdits(buildBudgetData({ incomeSources: [roster] }), "2027-01-16", [
      { anchorDate: "2027-01-16" },
      { businessDayAdjustment: "next" },
    ]);
    const today = "2027-01-17";

    const renamedData = saveEdits(budgetData, today, [RENAME]);

    expect(listPayCycles(renamedData, { today, startDate: today, endDate: today })).toEqual([
      { startDate: "2027-01-15", endDate: "2027-01-31" },
    ]);
  });
});

describe("an income before its first pay", () => {
  it("keeps its current pay cycle through a pause and a resume", () => {
    const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource()] });

    const resumedData = saveEdits(budgetData, TODAY, [PAUSE, RESUME]);

    expect(listPayCycles(resumedData, { today: TODAY, startDate: TODAY, endDate: TODAY })).toEqual([
      { startDate: "2027-01-08", endDate: "2027-01-14" },
    ]);
  });
});

describe("a first pay that is received more than one interval early", () => {
  it("keeps its extrapolated pay cycles through a rename", () => {
    const wages = buildIncomeSource({ frequency: "fortnightly", anchorDate: "2027-01-29" });
    const budgetData = buildBudgetData({ incomeSources: [wages] });
    const receivedData = settleOccurrence(budgetData, TODAY, "wages_2027-01-29");

    const renamedData = saveEdits(receivedData, TODAY, [RENAME]);

    expect(
      listPayCycles(renamedData, { today: TODAY, startDate: TODAY, endDate: "2027-01-28" }),
    ).toEqual([
      { startDate: "2027-01-01", endDate: "2027-01-14" },
      { startDate: "2027-01-15", endDate: "2027-01-28" },
    ]);
  });
});
