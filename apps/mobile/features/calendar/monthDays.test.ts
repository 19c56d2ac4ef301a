import { formatCents, toDayOfMonth } from "@paytide/shared";
import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildPayOverride,
  buildRoster,
  buildTransaction,
  TODAY,
} from "@test/builders";

import { describeMonthDay } from "./dayMarkers";
import { listMonthDays } from "./monthDays";

function describeDate(date: string, fields: Parameters<typeof buildBudgetData>[0] = {}) {
  const budgetData = buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()], ...fields });
  const days = listMonthDays(budgetData, { today: TODAY, monthDate: date });
  const day = days[toDayOfMonth(date) - 1];
  return describeMonthDay(day, { today: TODAY, bufferAmount: 10_000, formatAmount: formatCents });
}

it("marks a payday and gives its closing balance", () => {
  expect(describeDate("2027-01-15", { incomeSources: [buildIncomeSource()] })).toBe(
    "Friday 15 Jan, Pay, balance $1,800.00",
  );
});

it("marks an overridden pay as changed", () => {
  const fields = {
    incomeSources: [buildIncomeSource()],
    payOverrides: [buildPayOverride({ override: 120_000 })],
  };

  expect(describeDate("2027-01-15", fields)).toBe("Friday 15 Jan, Changed pay, balance $2,200.00");
});

it("marks a bill that a linked receipt replaces", () => {
  const transactions = [buildTransaction({ billOccurrenceId: "rent_2027-01-14" })];

  expect(describeDate(TODAY, { bills: [buildBill()], transactions })).toBe(
    "Monday 11 Jan, Today, Bill, balance $950.00",
  );
});

it.each([
  [95_000, "Thursday 14 Jan, Bill, balance $50.00, Under buffer"],
  [105_000, "Thursday 14 Jan, Bill, balance −$50.00, Overdrawn"],
])("warns after a bill of %i cents", (amount, expected) => {
  expect(describeDate("2027-01-14", { bills: [buildBill({ amount })] })).toBe(expected);
});

it("marks a shift on a bank holiday", () => {
  expect(describeDate("2027-01-26", { incomeSources: [buildRoster()] })).toContain(
    "Bank holiday, On shift",
  );
});

it("shows leave in place of the shift that it covers", () => {
  const fields = { incomeSources: [buildRoster()], leavePeriods: [buildLeavePeriod()] };

  expect(describeDate("2027-01-15", fields)).toBe("Friday 15 Jan, Leave, balance $1,000.00");
});

it("gives no balance before the first recorded one", () => {
  expect(describeDate("2027-01-10")).toBe("Sunday 10 Jan");
});

it("gives no balance after the five-year horizon", () => {
  expect(describeDate("2032-01-12")).toBe("Monday 12 Jan");
});
