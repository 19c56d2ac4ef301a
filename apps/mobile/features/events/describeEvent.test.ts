import { formatCents, listCashflowEvents } from "@paytide/shared";
import { expect, it } from "vitest";

import {
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildPayOverride,
  buildRoster,
  buildTransaction,
  TODAY as today,
} from "@test/builders";

import { describeEvent } from "./describeEvent";

function describeFirstEvent(fields: Parameters<typeof buildBudgetData>[0], showDate = false) {
  const query = { today, startDate: "2027-01-01", endDate: "2027-01-31" };
  const [event] = listCashflowEvents(buildBudgetData(fields), query);
  return describeEvent(event, { today, showDate, formatAmount: formatCents });
}

const wages = buildIncomeSource();

it.each([
  ["14 shifts × $650.00", { incomeSources: [buildRoster()] }],
  [
    "14 shifts × $650.00 · less leave",
    { incomeSources: [buildRoster()], leavePeriods: [buildLeavePeriod()] },
  ],
  [
    "Expected $800.00",
    { incomeSources: [wages], payOverrides: [buildPayOverride({ override: 0 })] },
  ],
  [
    "Expected $800.00 · Overtime",
    {
      incomeSources: [wages],
      payOverrides: [buildPayOverride({ override: 95_000, note: "Overtime" })],
    },
  ],
  [
    "Pay · Ask payroll about the missing…",
    {
      incomeSources: [wages],
      payOverrides: [buildPayOverride({ note: "Ask payroll about the missing allowance" })],
    },
  ],
  [
    "Pay · moved from 15 Jan",
    { incomeSources: [wages], payOverrides: [buildPayOverride({ actualDate: "2027-01-14" })] },
  ],
  [
    "Not counted yet",
    { incomeSources: [buildIncomeSource({ frequency: "once", anchorDate: "2027-01-08" })] },
  ],
  ["Bill · your share", { bills: [buildBill({ shared: true, myShare: 50 })] }],
  ["Groceries", { transactions: [buildTransaction()] }],
  ["Money in", { transactions: [buildTransaction({ vendor: "", amount: -2_000 })] }],
])("writes the caption %j", (expectedCaption, fields) => {
  expect(describeFirstEvent(fields)).toBe(expectedCaption);
});

it("dates an overdue bill by its due date", () => {
  const bills = [buildBill({ frequency: "once", nextDue: "2027-01-08" })];

  expect(describeFirstEvent({ bills }, true)).toBe("Fri 8 Jan");
});

it("dates a bill that is due today as Today", () => {
  const bills = [buildBill({ nextDue: today })];

  expect(describeFirstEvent({ bills }, true)).toBe("Today");
});
