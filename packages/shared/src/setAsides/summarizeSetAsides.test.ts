import { describe, expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildSetAside,
  TODAY,
} from "@test/builders";

import type { Bill, SetAside } from "../model";
import { summarizeSetAsides } from "./summarizeSetAsides";

/** $1,000 today and $800 each Friday, less a $100 buffer, leave $3,300 on 1 February. */
function buildSummary(setAsides: SetAside[], bills: Bill[] = []) {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot()],
    incomeSources: [buildIncomeSource()],
    setAsides,
    bills,
  });
  return summarizeSetAsides(budgetData, { today: TODAY, bufferAmount: 10_000 });
}

describe("summarizeSetAsides", () => {
  it.each([
    ["funded", { saved: 60_000 }],
    ["overdue", { dueDate: "2027-01-10" }],
    ["dueSoon", { dueDate: "2027-01-21" }],
    ["onTrack", { dueDate: "2027-01-22" }],
    ["onTrack", { dueDate: "2027-02-01", target: 330_000 }],
    ["behind", { dueDate: "2027-02-01", target: 330_001 }],
    ["onTrack", { dueDate: "2040-01-01" }],
  ])("reports %s for %j", (expectedStatus, fields) => {
    const { openSetAsides } = buildSummary([buildSetAside(fields)]);

    expect(openSetAsides).toMatchObject([{ fundingStatus: expectedStatus }]);
  });

  it("funds set-asides in due date order", () => {
    const { openSetAsides } = buildSummary([
      buildSetAside({ id: "later", target: 200_000, dueDate: "2027-02-01" }),
      buildSetAside({ id: "earlier", target: 150_000, dueDate: "2027-01-25" }),
    ]);

    expect(openSetAsides).toMatchObject([
      { setAside: { id: "earlier" }, unaffordableAmount: 0 },
      { setAside: { id: "later" }, unaffordableAmount: 20_000 },
    ]);
  });

  it("does not fund a set-aside from the money held for a later one", () => {
    const { openSetAsides } = buildSummary([
      buildSetAside({ target: 330_000, dueDate: "2027-02-01" }),
      buildSetAside({
        id: "later",
        saved: 5_000,
        savedInAccountAmount: 5_000,
        dueDate: "2027-06-01",
      }),
    ]);

    expect(openSetAsides[0]?.unaffordableAmount).toBe(5_000);
  });

  it("counts money kept in another account towards the target", () => {
    const setAside = buildSetAside({ target: 400_000, saved: 70_000, dueDate: "2027-02-01" });

    expect(buildSummary([setAside]).openSetAsides[0]?.fundingStatus).toBe("onTrack");
  });

  it("counts a linked bill and its set-aside once", () => {
    const bill = buildBill({
      id: "rego",
      amount: 330_000,
      frequency: "yearly",
      nextDue: "2027-02-01",
    });
    const setAside = buildSetAside({ target: 330_000, billId: "rego", dueDate: "2027-02-01" });

    expect(buildSummary([setAside], [bill]).openSetAsides[0]?.fundingStatus).toBe("onTrack");
  });

  it("leaves closed set-asides out of the totals", () => {
    const summary = buildSummary([
      buildSetAside({ saved: 20_000, dueDate: "2027-01-22" }),
      buildSetAside({ id: "closed", saved: 5_000, isClosed: true }),
    ]);

    expect(summary).toMatchObject({ savedAmount: 20_000, nextPayAmount: 20_000 });
  });

  it("takes nothing from the next pay for a set-aside due before it", () => {
    expect(buildSummary([buildSetAside({ dueDate: "2027-01-13" })]).nextPayAmount).toBe(0);
  });
});
