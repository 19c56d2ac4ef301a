import { describe, expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildSetAside,
  TODAY,
} from "@test/builders";

import { computeSafeToSpend, listSetAsideStates } from "../forecast";
import { applyRecordChanges, type BudgetData } from "../model";
import { planSetAsideRestart, planSetAsideSave, planSetAsideTransfer } from "./setAsideEdits";
import { listDueTransfers, listSettledSetAsides } from "./setAsidePrompts";

const REGO = buildBill({ id: "rego", amount: 86_000, frequency: "yearly" });
const REGO_SET_ASIDE = buildSetAside({
  id: "rego-fund",
  billId: "rego",
  dueDate: "2027-01-14",
  target: 80_000,
  saved: 80_000,
  savedInAccountAmount: 30_000,
});

describe("planSetAsideSave", () => {
  it("sends only the fields that changed", () => {
    const budgetData = buildBudgetData({ setAsides: [buildSetAside()] });

    const changes = planSetAsideSave(budgetData, {
      setAsideId: "holiday",
      fields: { name: "Bali", target: 60_000 },
    });

    expect(changes).toEqual([
      { recordType: "setAside", recordId: "holiday", fields: { name: "Bali" } },
    ]);
  });

  it("removes a link that only the bill holds", () => {
    const budgetData = buildBudgetData({
      bills: [{ ...REGO, setAsideId: "rego-fund" }],
      setAsides: [{ ...REGO_SET_ASIDE, billId: null }],
    });

    const changes = planSetAsideSave(budgetData, {
      setAsideId: "rego-fund",
      fields: { billId: null },
    });

    const states = listSetAsideStates(applyRecordChanges(budgetData, changes), { today: TODAY });
    expect(states).toMatchObject([{ bill: null }]);
  });
});

describe("planSetAsideRestart", () => {
  function restartSetAsides(status: "paid" | "skipped") {
    const budgetData = buildBudgetData({
      bills: [REGO],
      billOverrides: [buildBillOverride({ billId: "rego", status, actualDate: TODAY })],
      setAsides: [REGO_SET_ASIDE],
    });
    const changes = listSettledSetAsides(budgetData, { today: TODAY }).flatMap((settled) =>
      settled.nextBill ? planSetAsideRestart(settled, settled.nextBill) : [],
    );
    return applyRecordChanges(budgetData, changes).setAsides;
  }

  it("starts from $0 towards the next occurrence of a paid bill", () => {
    expect(restartSetAsides("paid")).toMatchObject([
      { dueDate: "2028-01-14", target: 86_000, saved: 0, savedInAccountAmount: 0 },
    ]);
  });

  it("carries the money over from a skipped bill", () => {
    expect(restartSetAsides("skipped")).toMatchObject([
      { dueDate: "2028-01-14", saved: 80_000, savedInAccountAmount: 30_000 },
    ]);
  });
});

describe("planSetAsideTransfer", () => {
  function getFigures(budgetData: BudgetData) {
    const { amount, accountBalance } = computeSafeToSpend(budgetData, {
      today: TODAY,
      bufferAmount: 0,
    });
    return { amount, accountBalance };
  }

  it("raises the balance by the money kept elsewhere, but not safe-to-spend", () => {
    const budgetData = buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot()],
      incomeSources: [buildIncomeSource()],
      bills: [REGO],
      setAsides: [REGO_SET_ASIDE],
    });

    const changes = listDueTransfers(budgetData, { today: TODAY }).flatMap((state) =>
      planSetAsideTransfer(state, { transactionId: "transfer", today: TODAY }),
    );

    expect(getFigures(budgetData)).toEqual({ amount: 64_000, accountBalance: 100_000 });
    expect(getFigures(applyRecordChanges(budgetData, changes))).toEqual({
      amount: 64_000,
      accountBalance: 150_000,
    });
  });
});
