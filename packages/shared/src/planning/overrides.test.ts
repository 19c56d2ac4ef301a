import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { amountArbitrary, budgetDataArbitrary, createDateArbitrary } from "@test/arbitraries";
import { getBalance, getBillEvent, getIncomeEvent, listDatedAmounts } from "@test/budgetQueries";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  TODAY,
} from "@test/builders";

import {
  computeSafeToSpend,
  isBillUnpaid,
  listBillOccurrences,
  listDailyBalances,
  listPays,
} from "../forecast";
import { applyRecordChanges, type BudgetData } from "../model";
import {
  planBillOverride,
  planOverrideReset,
  planPayOverride,
  type BillOverrideInput,
  type PayOverrideInput,
} from ".";

const today = TODAY;
const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [buildIncomeSource()],
  bills: [buildBill()],
});

function overridePay(data: BudgetData, input: Partial<PayOverrideInput>) {
  return applyRecordChanges(
    data,
    planPayOverride(data, { pay: getIncomeEvent(data, "wages_2027-01-15"), today, ...input }),
  );
}

function overrideBill(data: BudgetData, input: Partial<BillOverrideInput>) {
  return applyRecordChanges(
    data,
    planBillOverride(data, { bill: getBillEvent(data, "rent_2027-01-14"), today, ...input }),
  );
}

describe("planPayOverride", () => {
  it("raises payday's balance by the difference", () => {
    expect(getBalance(overridePay(budgetData, { amount: 120_000 }), "2027-01-15")).toBe(190_000);
  });

  it("writes only the key and the changed field", () => {
    const overriddenData = overridePay(budgetData, { amount: 120_000 });
    const pay = getIncomeEvent(overriddenData, "wages_2027-01-15");

    const [change] = planPayOverride(overriddenData, { pay, today, note: " Overtime " });

    expect(change.fields).toEqual({
      incomeSourceId: "wages",
      payDate: "2027-01-15",
      note: "Overtime",
    });
  });

  it("moves a pay received early to today", () => {
    expect(getBalance(overridePay(budgetData, { isReceived: true }), today)).toBe(180_000);
  });

  it("keeps the leave-scaled amount of an override that is marked received", () => {
    const leavePeriods = [buildLeavePeriod({ kind: "partial", paidPct: 50 })];
    const overriddenData = overridePay({ ...budgetData, leavePeriods }, { amount: 120_000 });

    expect(getBalance(overridePay(overriddenData, { isReceived: true }), today)).toBe(160_000);
  });

  it("counts a second override after a reset", () => {
    const overriddenData = overridePay(budgetData, { amount: 120_000 });
    const occurrence = getIncomeEvent(overriddenData, "wages_2027-01-15");
    const resetData = applyRecordChanges(
      overriddenData,
      planOverrideReset(overriddenData, { occurrence, today }),
    );

    expect(getBalance(overridePay(resetData, { amount: 90_000 }), "2027-01-15")).toBe(160_000);
  });
});

describe("planBillOverride", () => {
  it.each([
    [{ status: "paid" }, [["2027-01-11", -30_000]]],
    [{ status: "skipped" }, []],
    [{ date: "2027-01-13" }, [["2027-01-13", -30_000]]],
    [{ fullAmount: 31_050 }, [["2027-01-14", -31_050]]],
  ] as const)("applies %j to one occurrence", (input, expected) => {
    expect(listDatedAmounts(overrideBill(budgetData, input), "2027-01-14")).toEqual(expected);
  });

  it("keeps the date of an assumed payment that is confirmed later", () => {
    const bill = getBillEvent(budgetData, "rent_2027-01-14", "2027-01-18");

    const paidData = overrideBill(budgetData, { bill, status: "paid", today: "2027-01-18" });

    expect(paidData.billOverrides).toMatchObject([{ status: "paid", actualDate: "2027-01-14" }]);
  });
});

describe("planOverrideReset", () => {
  it("makes today's bill due again although the balance included it", () => {
    const paidData = buildBudgetData({
      bills: [buildBill({ nextDue: today })],
      billOverrides: [buildBillOverride({ dueDate: today, status: "paid", actualDate: today })],
      balanceSnapshots: [buildBalanceSnapshot({ includedEventIds: ["rent_2027-01-11"] })],
    });

    const changes = planOverrideReset(paidData, {
      occurrence: getBillEvent(paidData, "rent_2027-01-11"),
      today,
    });

    expect(getBalance(applyRecordChanges(paidData, changes), today)).toBe(70_000);
  });
});

describe("properties", () => {
  const range = { today, startDate: "2026-11-01", endDate: "2027-06-01" };
  const futureRange = { today, startDate: "2027-01-12", endDate: "2027-03-01" };

  it("an amount override shifts every later day equally and no earlier day", () => {
    fc.assert(
      fc.property(budgetDataArbitrary, fc.nat(), amountArbitrary, (randomData, index, amount) => {
        const data = { ...randomData, leavePeriods: [] };
        const pays = listPays(data, futureRange).filter(({ status }) => status === "expected");
        fc.pre(pays.length > 0);
        const pay = pays[index % pays.length];
        const expected = listDailyBalances(data, range).map(({ date, balance }) => ({
          date,
          balance: date < pay.date ? balance : balance + amount - pay.amount,
        }));

        const changedData = applyRecordChanges(data, planPayOverride(data, { pay, amount, today }));

        expect(listDailyBalances(changedData, range)).toEqual(expected);
      }),
    );
  });

  it("a reset restores the forecast exactly", () => {
    const inputs = fc.record({
      amount: amountArbitrary,
      date: createDateArbitrary(-20, 40),
      isReceived: fc.boolean(),
    });

    fc.assert(
      fc.property(budgetDataArbitrary, fc.nat(), inputs, (data, index, input) => {
        const pays = listPays(data, range).filter(({ isOverridden }) => !isOverridden);
        fc.pre(pays.length > 0);
        const pay = pays[index % pays.length];
        const changedData = applyRecordChanges(
          data,
          planPayOverride(data, { pay, today, ...input }),
        );

        const changes = planOverrideReset(changedData, {
          occurrence: getIncomeEvent(changedData, pay.id),
          today,
        });

        expect(listDailyBalances(applyRecordChanges(changedData, changes), range)).toEqual(
          listDailyBalances(data, range),
        );
      }),
    );
  });

  it("paying a bill early never raises safe-to-spend", () => {
    fc.assert(
      fc.property(budgetDataArbitrary, fc.nat(3), (data, index) => {
        const bill = listBillOccurrences(data, range).filter(isBillUnpaid)[index];
        fc.pre(bill !== undefined);
        const query = { today, bufferAmount: 0 };

        const paidData = applyRecordChanges(
          data,
          planBillOverride(data, { bill, status: "paid", today }),
        );

        expect(computeSafeToSpend(paidData, query).amount).toBeLessThanOrEqual(
          computeSafeToSpend(data, query).amount,
        );
      }),
    );
  });
});
