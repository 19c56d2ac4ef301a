import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { budgetDataArbitrary, createDateArbitrary } from "@test/arbitraries";
import { getBalance } from "@test/budgetQueries";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { listDates } from "../calendar";
import { sumCents } from "../money";
import { computeForecast, findFirstDayBelowBuffer, listCashflowEvents, listDailyBalances } from ".";

describe("computeForecast", () => {
  const budgetData = buildBudgetData({
    budget: { startingBalance: 100_000 },
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
  });

  it("lists closing balances from today, with the lowest", () => {
    const { days, minBalancePoint } = computeForecast(budgetData, {
      today: TODAY,
      endDate: "2027-01-15",
    });

    expect(days.map(({ balance }) => balance)).toEqual([
      100_000, 100_000, 100_000, 70_000, 150_000,
    ]);
    expect(minBalancePoint).toEqual({ date: "2027-01-14", balance: 70_000 });
  });

  it("stops at five years", () => {
    expect(
      computeForecast(budgetData, { today: TODAY, endDate: "2099-01-01" }).days.at(-1)?.date,
    ).toBe("2032-01-11");
  });

  it("supplies the first day under the buffer", () => {
    const { days } = computeForecast(budgetData, { today: TODAY, endDate: "2027-03-01" });

    expect(findFirstDayBelowBuffer(days, 100_000)).toEqual({ date: "2027-01-14", balance: 70_000 });
  });
});

describe("listDailyBalances", () => {
  it("uses the snapshot created last on a date", () => {
    const balanceSnapshots = [
      buildBalanceSnapshot({ balance: 42, createdAt: "2027-01-11T05:00:00Z" }),
      buildBalanceSnapshot({ createdAt: "2027-01-11T12:00:00+11:00" }),
    ];

    expect(getBalance(buildBudgetData({ balanceSnapshots }), TODAY)).toBe(42);
  });

  it("counts only the events of a snapshot's date that it does not include", () => {
    const budgetData = buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot({ includedEventIds: ["groceries"] })],
      transactions: [buildTransaction(), buildTransaction({ id: "coffee", amount: 550 })],
    });

    expect(getBalance(budgetData, TODAY)).toBe(99_450);
  });

  it("works backwards from the first recorded balance", () => {
    const budgetData = buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot()],
      bills: [buildBill({ nextDue: "2027-01-07" })],
    });

    expect(getBalance(budgetData, "2027-01-06")).toBe(130_000);
  });

  it("equals the latest snapshot plus the listed events that it does not include", () => {
    fc.assert(
      fc.property(budgetDataArbitrary, createDateArbitrary(0, 400), (budgetData, endDate) => {
        const [snapshot] = [...budgetData.balanceSnapshots].sort((a, b) =>
          b.date.localeCompare(a.date),
        );
        const query = { today: TODAY, startDate: snapshot.date, endDate };
        const events = listCashflowEvents(budgetData, query).filter(
          ({ id, date }) => date > snapshot.date || !snapshot.includedEventIds.includes(id),
        );
        const expected = listDates(query).map((date) => ({
          date,
          balance:
            snapshot.balance + sumCents(events, (event) => (event.date <= date ? event.amount : 0)),
        }));

        expect(listDailyBalances(budgetData, query)).toEqual(expected);
      }),
    );
  });

  it("gives a day the same balance whatever the range", () => {
    fc.assert(
      fc.property(budgetDataArbitrary, createDateArbitrary(-60, 60), (budgetData, date) => {
        const days = listDailyBalances(budgetData, {
          today: TODAY,
          startDate: "2026-10-01",
          endDate: "2027-04-01",
        });

        expect(days).toContainEqual({ date, balance: getBalance(budgetData, date) });
      }),
    );
  });
});
