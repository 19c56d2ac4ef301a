import { expect, it } from "vitest";

import { TODAY } from "@test/builders";

import { describeBalanceAge, isBalanceStale } from "./balanceDisplay";

const BALANCE = { snapshotId: "snapshot", date: TODAY, balance: 0, includedEventIds: [] };

it.each([
  ["2027-01-11", "checked today"],
  ["2027-01-12", "checked yesterday"],
  ["2027-01-20", "checked 9 days ago"],
])("on %s describes a balance of 11 January as %s", (today, expectedText) => {
  expect(describeBalanceAge(BALANCE, today)).toBe(expectedText);
});

it("does not describe the default starting balance as checked", () => {
  expect(describeBalanceAge({ ...BALANCE, snapshotId: null }, TODAY)).toBe("not entered yet");
});

it("treats a balance as stale from its seventh day", () => {
  expect(isBalanceStale(BALANCE, "2027-01-17")).toBe(false);
  expect(isBalanceStale(BALANCE, "2027-01-18")).toBe(true);
});
