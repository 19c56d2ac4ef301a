import { describe, expect, it } from "vitest";

import { getBalance, getBillEvent, listDatedAmounts } from "@test/budgetQueries";
import {
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { listBillOccurrences } from ".";

describe("bill occurrences", () => {
  it("counts this account's share, rounded half up", () => {
    const budgetData = buildBudgetData({
      bills: [buildBill({ amount: 10_001, shared: true, myShare: 50 })],
    });

    expect(getBillEvent(budgetData, "rent_2027-01-14")).toMatchObject({
      amount: -5_001,
      fullAmount: 10_001,
    });
  });

  it("ignores myShare on a bill that is not shared", () => {
    expect(getBalance(buildBudgetData({ bills: [buildBill({ myShare: 50 })] }), "2027-01-14")).toBe(
      -30_000,
    );
  });

  it.each([
    ["weekly", "2027-01-14", "due", "2027-01-14"],
    ["weekly", "2027-01-15", "assumedPaid", "2027-01-14"],
    ["once", "2027-03-01", "overdue", "2027-03-01"],
  ] as const)("a %s bill seen on %s is %s and counts on %s", (frequency, today, status, date) => {
    const budgetData = buildBudgetData({ bills: [buildBill({ frequency })] });

    expect(getBillEvent(budgetData, "rent_2027-01-14", today)).toMatchObject({ status, date });
  });

  it("never carries a paid one-off forward", () => {
    const budgetData = buildBudgetData({
      bills: [buildBill({ frequency: "once" })],
      billOverrides: [buildBillOverride({ status: "paid" })],
    });

    expect(listDatedAmounts(budgetData, "2027-12-31", "2027-03-01")).toEqual([
      ["2027-01-14", -30_000],
    ]);
  });

  it("ignores an override that matches no date", () => {
    const budgetData = buildBudgetData({
      bills: [buildBill()],
      billOverrides: [buildBillOverride({ dueDate: "2027-01-15", actualDate: "2027-01-12" })],
    });

    expect(listDatedAmounts(budgetData, "2027-01-20")).toEqual([["2027-01-14", -30_000]]);
  });

  it("lists skipped and replaced occurrences with no amount", () => {
    const budgetData = buildBudgetData({
      bills: [buildBill()],
      billOverrides: [buildBillOverride({ status: "skipped" })],
      transactions: [buildTransaction({ billOccurrenceId: "rent_2027-01-21" })],
    });

    const bills = listBillOccurrences(budgetData, {
      today: TODAY,
      startDate: TODAY,
      endDate: "2027-01-21",
    });

    expect(bills).toMatchObject([
      { status: "skipped", amount: 0 },
      { status: "replaced", amount: 0 },
    ]);
  });
});
