import { describe, expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildSetAside,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { type BudgetData } from "../model";
import { computeSafeToSpend } from ".";

/** $1,000 today and $800 each Friday, unless `records` replaces them. */
function computeFor(records: Partial<BudgetData>, bufferAmount = 0, today = TODAY) {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot()],
    incomeSources: [buildIncomeSource()],
    ...records,
  });
  return computeSafeToSpend(budgetData, { today, bufferAmount });
}

describe("bills and the buffer", () => {
  const bills = [buildBill()];

  it.each(["2027-01-11", "2027-01-14"])("deducts Thursday's bill once on %s", (today) => {
    expect(computeFor({ bills }, 10_000, today)).toMatchObject({
      amount: 60_000,
      accountBalance: 100_000,
      bills: { amount: 30_000 },
      nextPayday: "2027-01-15",
    });
  });

  it("is unchanged by paying the bill early", () => {
    const billOverrides = [buildBillOverride({ status: "paid", actualDate: TODAY })];

    expect(computeFor({ bills, billOverrides }, 10_000)).toMatchObject({
      amount: 60_000,
      accountBalance: 70_000,
    });
  });

  it("leaves a bill due on payday to the next cycle", () => {
    expect(computeFor({ bills: [buildBill({ nextDue: "2027-01-15" })] }).amount).toBe(100_000);
  });

  it("deducts a future expense but does not add a future refund", () => {
    const transactions = [
      buildTransaction({ date: "2027-01-12" }),
      buildTransaction({ id: "refund", date: "2027-01-12", amount: -9_000 }),
    ];

    expect(computeFor({ transactions }).amount).toBe(95_000);
  });

  it("reports how far the sum is below $0", () => {
    expect(computeFor({ bills }, 90_000)).toMatchObject({ amount: 0, deficitAmount: 20_000 });
  });

  it.each([
    [84_000, "green"],
    [84_001, "amber"],
    [100_000, "red"],
  ])("with a buffer of %i is %s", (bufferAmount, expected) => {
    expect(computeFor({}, bufferAmount).statusLevel).toBe(expected);
  });

  it("rounds the daily amount down", () => {
    expect(computeFor({}, 1)).toMatchObject({ daysUntilPayday: 4, amountPerDay: 24_999 });
  });
});

describe("the next payday", () => {
  it("is after today on a payday", () => {
    expect(computeFor({}, 0, "2027-01-15")).toMatchObject({
      amount: 180_000,
      nextPayday: "2027-01-22",
    });
  });

  it("comes after months of unpaid leave", () => {
    expect(computeFor({ leavePeriods: [buildLeavePeriod({ end: "2027-06-30" })] }).nextPayday).toBe(
      "2027-07-02",
    );
  });

  it("is assumed 30 days away with only one-off income", () => {
    expect(computeFor({ incomeSources: [buildIncomeSource({ frequency: "once" })] })).toMatchObject(
      { nextPayday: "2027-02-10", paydayAfterNext: "2027-03-12", isPaydayAssumed: true },
    );
  });
});

describe("set-asides", () => {
  const linkedSetAside = buildSetAside({ billId: "rent", dueDate: "2027-01-14", target: 600_000 });
  const records = {
    balanceSnapshots: [buildBalanceSnapshot({ balance: 900_000 })],
    bills: [buildBill({ amount: 600_000, frequency: "yearly" })],
  };

  it.each([
    ["this account", 20_000, 40_000],
    ["another account", 0, 60_000],
  ])("accounts for savings kept in %s", (_, savedInAccountAmount, expected) => {
    expect(
      computeFor({ setAsides: [buildSetAside({ saved: 20_000, savedInAccountAmount })] }).amount,
    ).toBe(expected);
  });

  it.each([{ dueDate: "2027-01-22" }, { isClosed: true }])(
    "deducts no shortfall for %j",
    (fields) => {
      expect(computeFor({ setAsides: [buildSetAside(fields)] }).amount).toBe(100_000);
    },
  );

  it.each([0, 250_000, 600_000])("counts a bill and its set-aside once with %i saved", (saved) => {
    const setAsides = [{ ...linkedSetAside, saved, savedInAccountAmount: saved }];

    expect(computeFor({ ...records, setAsides }, 50_000).amount).toBe(250_000);
  });

  it("accepts a link from the bill's side", () => {
    const bills = [{ ...records.bills[0], setAsideId: "holiday" }];

    expect(
      computeFor({ ...records, bills, setAsides: [{ ...linkedSetAside, billId: null }] }, 50_000)
        .amount,
    ).toBe(250_000);
  });

  it("is due when its postponed bill is", () => {
    const billOverrides = [buildBillOverride({ actualDate: "2027-03-01" })];

    expect(computeFor({ ...records, billOverrides, setAsides: [linkedSetAside] }).amount).toBe(
      900_000,
    );
  });

  it("stops counting once its bill is assumed paid", () => {
    expect(computeFor({ ...records, setAsides: [linkedSetAside] }, 0, "2027-01-15").amount).toBe(
      380_000,
    );
  });
});

describe("the projected low", () => {
  it("takes a day's bills before its pay", () => {
    const result = computeFor(
      { bills: [buildBill({ frequency: "once", nextDue: "2027-01-22", amount: 150_000 })] },
      10_000,
    );

    expect(result).toMatchObject({
      amount: 90_000,
      minProjectedSurplus: 20_000,
      laterShortfallAmount: 70_000,
      projectedLow: { date: "2027-01-22", balance: 30_000, bill: { id: "rent_2027-01-22" } },
    });
  });

  it.each([
    ["2027-04-10", 70_000],
    ["2027-04-11", 100_000],
  ])("looks 89 days ahead for a bill on %s", (nextDue, expected) => {
    expect(
      computeFor({ incomeSources: [], bills: [buildBill({ nextDue })] }).minProjectedSurplus,
    ).toBe(expected);
  });

  it("excludes what unlinked set-asides hold", () => {
    expect(
      computeFor({ setAsides: [buildSetAside({ saved: 20_000, savedInAccountAmount: 20_000 })] })
        .minProjectedSurplus,
    ).toBe(80_000);
  });
});
