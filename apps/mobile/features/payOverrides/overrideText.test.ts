import { formatCents, getLatestBalance, listPays } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import {
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildRoster,
  TODAY as today,
} from "@test/builders";

import { describeExpectedPay, describeOverrideEffect } from "./overrideText";

function describeFirstPay(fields: Parameters<typeof buildBudgetData>[0]) {
  const budgetData = buildBudgetData(fields);
  const [pay] = listPays(budgetData, { today, startDate: "2027-01-01", endDate: "2027-01-31" });
  const options = { today, formatAmount: formatCents };
  return {
    expectedText: describeExpectedPay(pay, options),
    effectText: describeOverrideEffect(pay, getLatestBalance(budgetData, { today }), options),
  };
}

const rosterWithLeave = { incomeSources: [buildRoster()], leavePeriods: [buildLeavePeriod()] };

describe("describeExpectedPay", () => {
  it("shows the shifts, dates and leave behind a roster pay", () => {
    expect(describeFirstPay(rosterWithLeave).expectedText).toBe(
      "Mine roster · expected $8,450.00\n14 shifts × $650.00 for 4 – 17 Jan, less $650.00 for leave",
    );
  });

  it("has no calculation for a fixed pay", () => {
    expect(describeFirstPay({ incomeSources: [buildIncomeSource()] }).expectedText).toBe(
      "Wages · expected $800.00",
    );
  });
});

describe("describeOverrideEffect", () => {
  it("states what remains after leave", () => {
    expect(describeFirstPay(rosterWithLeave).effectText).toBe(
      "Leave takes $650.00 off this amount, so you get $8,450.00.",
    );
  });

  it("says that a pay before the latest balance leaves the forecast alone", () => {
    const incomeSources = [buildIncomeSource({ anchorDate: "2027-01-08" })];

    expect(describeFirstPay({ incomeSources }).effectText).toMatch(
      /^Your balance on Mon 11 Jan already includes/,
    );
  });

  it("says that a late invoice is not counted", () => {
    const incomeSources = [buildIncomeSource({ anchorDate: "2027-01-08", frequency: "once" })];

    expect(describeFirstPay({ incomeSources }).effectText).toMatch(/^This isn't counted until/);
  });
});
