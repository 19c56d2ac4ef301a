import { describe, expect, it } from "vitest";

import { getBalance, getBillEvent } from "@test/budgetQueries";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { applyRecordChanges, type BudgetData } from "../model";
import { findResemblingBill, planBalanceUpdate, planBillOverride, planTransactionSave } from ".";

const today = TODAY;
const billOccurrenceId = "power_2027-01-14";
const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot({ date: "2027-01-10", balance: 200_000 })],
  bills: [
    buildBill({
      id: "power",
      name: "AGL electricity",
      amount: 90_000,
      frequency: "quarterly",
      category: "Utilities",
    }),
  ],
});

function saveReceipt(data: BudgetData, fields: { date: string; amount: number }) {
  return applyRecordChanges(
    data,
    planTransactionSave(data, {
      transactionId: "receipt",
      fields: { ...fields, billOccurrenceId },
      today,
    }),
  );
}

describe("planTransactionSave", () => {
  it("counts a bill and its linked receipt once", () => {
    expect(getBalance(saveReceipt(budgetData, { date: today, amount: 90_000 }), "2027-01-31")).toBe(
      110_000,
    );
  });

  it.each(["2027-01-10", "2027-01-11", "2027-01-12"])(
    "keeps a balance that includes the bill when its receipt is dated %s",
    (date) => {
      const bill = getBillEvent(budgetData, billOccurrenceId);
      const paidData = applyRecordChanges(
        budgetData,
        planBillOverride(budgetData, { bill, status: "paid", today }),
      );
      const update = {
        balance: 110_000,
        selectedEventIds: [],
        today,
        snapshotId: "update",
        createdAt: "2027-01-11T01:00:00Z",
      };
      const updatedData = applyRecordChanges(paidData, planBalanceUpdate(paidData, update));

      const linkedData = saveReceipt(updatedData, { date, amount: 90_000 });

      expect(getBalance(linkedData, "2027-01-31")).toBe(110_000);
    },
  );

  it.each(["2027-01-12", "2027-01-13"])(
    "keeps a balance entered the day after the bill was marked paid when its receipt is dated %s",
    (date) => {
      const updatedData = {
        ...budgetData,
        billOverrides: [buildBillOverride({ billId: "power", status: "paid", actualDate: today })],
        balanceSnapshots: [buildBalanceSnapshot({ date: "2027-01-12", balance: 110_000 })],
      };

      const linkedData = saveReceipt(updatedData, { date, amount: 90_000 });

      expect(getBalance(linkedData, "2027-01-31")).toBe(110_000);
    },
  );

  it("counts a late payment of a bill that was only assumed paid before the balance", () => {
    const balanceSnapshots = [buildBalanceSnapshot({ date: "2027-01-15", balance: 200_000 })];

    const linkedData = saveReceipt(
      { ...budgetData, balanceSnapshots },
      { date: "2027-01-16", amount: 90_000 },
    );

    expect(getBalance(linkedData, "2027-01-31")).toBe(110_000);
  });
});

describe("findResemblingBill", () => {
  it.each([
    { amount: 90_000 },
    { vendor: "AGL Energy Pty Ltd", amount: 40_000 },
    { category: "Utilities", amount: 93_000 },
  ])("matches an expense with %j", (fields) => {
    expect(findResemblingBill(budgetData, { expense: buildTransaction(fields), today })?.id).toBe(
      billOccurrenceId,
    );
  });

  it.each([
    { amount: 89_000 },
    { amount: 90_000, date: "2027-02-01" },
    { vendor: "AGL", amount: -90_000 },
  ])("does not match an expense with %j", (fields) => {
    expect(findResemblingBill(budgetData, { expense: buildTransaction(fields), today })).toBeNull();
  });
});
