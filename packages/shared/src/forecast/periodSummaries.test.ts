import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { budgetDataArbitrary } from "@test/arbitraries";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { addDays } from "../calendar";
import { negateCents } from "../money";
import {
  getSummaryType,
  listCategorySpending,
  listTimelineEntries,
  summarizePayCycles,
  summarizePeriod,
} from ".";

const week = { today: "2027-01-17", startDate: "2027-01-11", endDate: "2027-01-17" };
const budgetData = buildBudgetData({
  balanceSnapshots: [
    buildBalanceSnapshot(),
    buildBalanceSnapshot({ date: "2027-01-14", balance: 93_000, includedEventIds: ["groceries"] }),
  ],
  incomeSources: [buildIncomeSource()],
  bills: [buildBill()],
  transactions: [buildTransaction({ date: "2027-01-14" })],
  categoryCaps: [
    { id: "cap_groceries", category: "Groceries", amount: 4_000 },
    { id: "cap_fuel", category: "Fuel", amount: 8_000 },
  ],
});

describe("summarizePeriod", () => {
  it("reports the drift from the bank as a balance update", () => {
    expect(summarizePeriod(budgetData, week)).toMatchObject({
      openingBalance: 100_000,
      income: 80_000,
      bills: 30_000,
      spending: 5_000,
      balanceUpdates: -2_000,
      closingBalance: 143_000,
      minBalancePoint: { date: "2027-01-14", balance: 63_000 },
    });
  });
});

describe("listTimelineEntries", () => {
  it("puts a balance update between the events that it does and does not include", () => {
    const entries = listTimelineEntries(budgetData, { ...week, startDate: "2027-01-14" });

    expect(entries.map(({ event, balance }) => [event.name, balance])).toEqual([
      ["Woolworths", 95_000],
      ["Balance update", 93_000],
      ["Rent", 63_000],
      ["Wages", 143_000],
    ]);
  });
});

describe("listCategorySpending", () => {
  it("compares spending with each cap, unused ones included", () => {
    expect(listCategorySpending(budgetData, week)).toMatchObject([
      { category: "Groceries", spentAmount: 5_000, cap: { remainingAmount: -1_000 } },
      { category: "Fuel", spentAmount: 0, cap: { remainingAmount: 8_000 } },
    ]);
  });
});

describe("a transaction that pays a bill", () => {
  const payment = buildTransaction({ amount: 31_000, billOccurrenceId: "rent_2027-01-14" });
  const linkedData = buildBudgetData({ bills: [buildBill()], transactions: [payment] });

  it("counts under bills, not spending", () => {
    expect(summarizePeriod(linkedData, week)).toMatchObject({ bills: 31_000, spending: 0 });
  });

  it("counts towards no category", () => {
    expect(listCategorySpending(linkedData, week)).toEqual([]);
  });
});

describe("summarizePayCycles", () => {
  const query = { today: TODAY, startDate: "2026-11-01", endDate: "2027-03-01" };

  it("opens each cycle where the previous one closed", () => {
    fc.assert(
      fc.property(budgetDataArbitrary, (randomData) => {
        const cycles = summarizePayCycles(randomData, query);

        expect(cycles.slice(1).map((cycle) => [cycle.startDate, cycle.openingBalance])).toEqual(
          cycles.slice(0, -1).map((cycle) => [addDays(cycle.endDate, 1), cycle.closingBalance]),
        );
      }),
    );
  });

  it("matches the timeline of each cycle to the cent", () => {
    fc.assert(
      fc.property(budgetDataArbitrary, (randomData) => {
        for (const cycle of summarizePayCycles(randomData, query)) {
          const totals = { income: 0, bill: 0, transaction: 0, balanceUpdate: 0 };
          for (const { event } of listTimelineEntries(randomData, { ...cycle, today: TODAY })) {
            totals[getSummaryType(event)] += event.amount;
          }

          expect(totals).toEqual({
            income: cycle.income,
            bill: negateCents(cycle.bills),
            transaction: negateCents(cycle.spending),
            balanceUpdate: cycle.balanceUpdates,
          });
        }
      }),
    );
  });
});
