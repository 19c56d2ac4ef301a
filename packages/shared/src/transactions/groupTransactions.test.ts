import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildBudgetData, buildIncomeSource, buildTransaction, TODAY } from "@test/builders";

import { addDays } from "../calendar";
import { summarizePeriod } from "../forecast";
import type { Transaction } from "../model";
import { groupTransactions, sumEverydaySpending } from "./groupTransactions";
import type { TransactionFilter } from "./transactionFilter";

/** Pay cycles run from Friday to Thursday. */
function buildWeeklyBudget(transactions: Partial<Transaction>[]) {
  return buildBudgetData({
    budget: { balanceDate: "2026-01-01" },
    incomeSources: [buildIncomeSource()],
    transactions: transactions.map((fields, index) =>
      buildTransaction({ id: `t${index}`, ...fields }),
    ),
  });
}

describe("grouping", () => {
  it("lists cycles and days newest first, without the empty ones", () => {
    const budgetData = buildWeeklyBudget([
      { date: "2027-01-08" },
      { date: "2026-12-24" },
      { date: "2027-01-14" },
    ]);

    const { cycles } = groupTransactions(budgetData, { today: TODAY });

    expect(cycles).toMatchObject([
      { startDate: "2027-01-08", days: [{ date: "2027-01-14" }, { date: "2027-01-08" }] },
      { startDate: "2026-12-18", days: [{ date: "2026-12-24" }] },
    ]);
  });

  it("subtracts a refund from every total", () => {
    const budgetData = buildWeeklyBudget([{ amount: 5_000 }, { amount: -1_250 }]);

    const results = groupTransactions(budgetData, { today: TODAY });

    expect(results).toMatchObject({
      spentAmount: 3_750,
      cycles: [{ spentAmount: 3_750, days: [{ spentAmount: 3_750 }] }],
    });
  });

  it.each([
    ["a bill payment", { amount: 30_000, billOccurrenceId: "rent_2027-01-14" }],
    ["a transfer", { amount: -86_000, category: "Transfer" }],
  ])("excludes %s from everyday spending", (_description, fields) => {
    const budgetData = buildWeeklyBudget([{ amount: 5_000 }, fields]);

    const { cycles } = groupTransactions(budgetData, { today: TODAY });

    expect(cycles.map(sumEverydaySpending)).toEqual([5_000]);
  });

  it("returns no cycles for a budget without transactions", () => {
    expect(groupTransactions(buildBudgetData(), { today: TODAY })).toEqual({
      spentAmount: 0,
      transactionCount: 0,
      cycles: [],
    });
  });

  it("gives each cycle the spending that the pay cycle summary reports", () => {
    const transactionArbitrary = fc.record({
      date: fc.integer({ min: -60, max: 30 }).map((offset) => addDays(TODAY, offset)),
      amount: fc.integer({ min: -10_000, max: 50_000 }),
    });

    fc.assert(
      fc.property(fc.array(transactionArbitrary), (transactions) => {
        const budgetData = buildWeeklyBudget(transactions);
        for (const cycle of groupTransactions(budgetData, { today: TODAY }).cycles) {
          expect(cycle.spentAmount).toBe(
            summarizePeriod(budgetData, { ...cycle, today: TODAY }).spending,
          );
        }
      }),
    );
  });
});

describe("filtering", () => {
  const budgetData = buildWeeklyBudget([
    { id: "cafe", vendor: "Café Olé", category: "Eating out", amount: 1_250 },
    { id: "wine", vendor: "Dan Murphy's", category: "Groceries", amount: 2_345 },
    { id: "laptop", vendor: "JB Hi-Fi", category: "Shopping", amount: 149_900 },
    { id: "refund", vendor: "JB Hi-Fi", category: "Other", amount: -4_000 },
  ]);

  function listMatchingIds(filter: TransactionFilter) {
    const { cycles } = groupTransactions(budgetData, { today: TODAY, ...filter });
    return cycles.flatMap(({ days }) =>
      days.flatMap((day) => day.transactions.map(({ id }) => id)),
    );
  }

  it.each([
    [" CAFE ole ", ["cafe"]],
    ["murphy’s", ["wine"]],
    ["murphys", ["wine"]],
    ["jb hifi", ["refund", "laptop"]],
    ["eating", ["cafe"]],
    ["$23.45", ["wine"]],
    ["23.4", ["wine"]],
    ["12,50", ["cafe"]],
    ["1,499", ["laptop"]],
    ["jb 40", ["refund"]],
    ["(.+", []],
  ])("searches for %j", (searchText, expectedIds) => {
    expect(listMatchingIds({ searchText })).toEqual(expectedIds);
  });

  it("combines the search with the category", () => {
    expect(listMatchingIds({ searchText: "jb", category: "Shopping" })).toEqual(["laptop"]);
  });
});
