import { budgetDataArbitrary, createDateArbitrary } from "@test/arbitraries";
import { TODAY } from "@test/builders";
import fc from "fast-check";
import { expect, it } from "vitest";

import { addDays } from "../calendar";
import { computeForecast, listDailyBalances } from "../forecast";
import type { BudgetData } from "../model";
import { sumCents } from "../money";
import { buildReport } from "./buildReport";
import type { Report } from "./types";

function assertForEveryReport(
  assertReport: (report: Report, budgetData: BudgetData) => void,
  endDateArbitrary = createDateArbitrary(-60, 200),
) {
  fc.assert(
    fc.property(
      budgetDataArbitrary,
      endDateArbitrary,
      fc.nat(250),
      (budgetData, endDate, dayCount) => {
        const startDate = addDays(endDate, -dayCount);
        assertReport(buildReport(budgetData, { today: TODAY, startDate, endDate }), budgetData);
      },
    ),
  );
}

it("reconciles the range and each cycle to the cent with the itemised balance updates", () => {
  assertForEveryReport((report) => {
    for (const period of [report, ...report.cycles]) {
      const { startDate, endDate, openingBalance, income, bills, spending } = period;
      const updates = report.timeline.filter(
        ({ event }) =>
          event.eventType === "balanceUpdate" && event.date >= startDate && event.date <= endDate,
      );
      const updateAmount = sumCents(updates, ({ event }) => event.amount);

      expect(period.balanceUpdates).toBe(updateAmount);
      expect(openingBalance + income - bills - spending + updateAmount).toBe(period.closingBalance);
    }
  });
});

it("opens each cycle with the closing balance of the one before", () => {
  assertForEveryReport(({ cycles, openingBalance, closingBalance }) => {
    expect([...cycles.map((cycle) => cycle.openingBalance), closingBalance]).toEqual([
      openingBalance,
      ...cycles.map((cycle) => cycle.closingBalance),
    ]);
  });
});

it("covers the range with cycles that neither overlap nor leave a gap", () => {
  assertForEveryReport(({ cycles, startDate, endDate }) => {
    expect([...cycles.map((cycle) => cycle.startDate), addDays(endDate, 1)]).toEqual([
      startDate,
      ...cycles.map((cycle) => addDays(cycle.endDate, 1)),
    ]);
  });
});

it("closes a future range on the forecast's balance", () => {
  assertForEveryReport(
    ({ endDate, closingBalance }, budgetData) => {
      const { days } = computeForecast(budgetData, { today: TODAY, endDate });

      expect(closingBalance).toBe(days.at(-1)?.balance);
    },
    createDateArbitrary(0, 400),
  );
});

it("charts the same daily balances as the forecast", () => {
  assertForEveryReport((report, budgetData) => {
    expect(report.days).toEqual(listDailyBalances(budgetData, report));
  });
});

it("has pay, bill and category tables that add up to the summary", () => {
  assertForEveryReport((report) => {
    expect(sumCents(report.pays, (pay) => pay.amount)).toBe(report.income);
    expect(sumCents(report.billTotals, (bill) => bill.shareAmount)).toBe(report.bills);
    expect(sumCents(report.categories, (category) => category.spentAmount)).toBe(report.spending);
  });
});
