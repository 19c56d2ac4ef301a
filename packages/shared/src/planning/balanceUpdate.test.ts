import { describe, expect, it } from "vitest";

import { getBalance } from "@test/budgetQueries";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildTransaction,
} from "@test/builders";

import { applyRecordChanges } from "../model";
import { computeBalanceDifference, listBalanceChecklist, planBalanceUpdate } from ".";

const today = "2027-01-14";
const update = {
  today,
  snapshotId: "update",
  createdAt: "2027-01-14T01:00:00Z",
  selectedEventIds: [],
};
const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [buildIncomeSource()],
  bills: [buildBill()],
  transactions: [buildTransaction({ date: today })],
});

describe("listBalanceChecklist", () => {
  it("offers overdue, today's and upcoming items, and preselects only today's pay", () => {
    const incomeSources = [
      buildIncomeSource(),
      buildIncomeSource({ id: "cafe", anchorDate: today }),
      buildIncomeSource({ id: "invoice", frequency: "once", anchorDate: "2027-01-05" }),
    ];

    const items = listBalanceChecklist({ ...budgetData, incomeSources }, { today });

    expect(
      items.map(({ event, group, isPreselected }) => [event.sourceId, group, isPreselected]),
    ).toEqual([
      ["invoice", "overdue", false],
      ["cafe", "today", true],
      ["rent", "today", false],
      ["wages", "upcoming", false],
    ]);
  });
});

describe("planBalanceUpdate", () => {
  it("includes today's expenses and leaves an unselected bill to come", () => {
    const changes = planBalanceUpdate(budgetData, { ...update, balance: 90_000 });

    expect(getBalance(applyRecordChanges(budgetData, changes), today, today)).toBe(60_000);
  });

  it("does not count a selected bill or early pay again", () => {
    const changes = planBalanceUpdate(budgetData, {
      ...update,
      balance: 140_000,
      selectedEventIds: ["rent_2027-01-14", "wages_2027-01-15"],
    });

    expect(getBalance(applyRecordChanges(budgetData, changes), "2027-01-16", today)).toBe(140_000);
  });

  it("supersedes a snapshot from a device whose clock is ahead", () => {
    const data = buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot({ date: today, createdAt: "2027-01-14T09:00:00Z" })],
    });

    const changes = planBalanceUpdate(data, { ...update, balance: -500 });

    expect(getBalance(applyRecordChanges(data, changes), today, today)).toBe(-500);
  });
});

describe("computeBalanceDifference", () => {
  it.each([
    [[], { expectedBalance: 95_000, difference: -32_000 }],
    [["rent_2027-01-14"], { expectedBalance: 65_000, difference: -2_000 }],
  ])("allows for the selection %j", (selectedEventIds, expected) => {
    expect(
      computeBalanceDifference(budgetData, { today, balance: 63_000, selectedEventIds }),
    ).toEqual(expected);
  });
});
