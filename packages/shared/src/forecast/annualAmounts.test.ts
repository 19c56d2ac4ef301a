import { describe, expect, it } from "vitest";

import { buildBill, buildRoster } from "@test/builders";

import { getAnnualBillAmount, getAnnualIncomeAmount } from ".";

describe("annual amounts", () => {
  it("uses this account's share of a bill", () => {
    expect(getAnnualBillAmount(buildBill({ shared: true, myShare: 50 }))).toBe(780_000);
  });

  it("averages a roster over 52 weeks", () => {
    expect(getAnnualIncomeAmount(buildRoster({ rosterOnDays: 7 }))).toBe(11_830_000);
  });
});
