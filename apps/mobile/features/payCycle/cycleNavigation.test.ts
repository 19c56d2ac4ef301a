import { expect, it } from "vitest";

import { TODAY } from "@test/builders";

import { describeCyclePosition, parseCycleDate } from "./cycleNavigation";

it.each([
  ["2027-03-04", "2027-03-04"],
  [undefined, "2027-01-11"],
  ["2027-02-30", "2027-01-11"],
  ["2090-01-01", "2032-01-11"],
])("reads the date parameter %s as %s", (dateParameter, expectedDate) => {
  expect(parseCycleDate(dateParameter, TODAY)).toBe(expectedDate);
});

it.each([
  ["2027-01-06", "Starts in 1 day"],
  ["2027-01-07", "Day 1 of 14"],
  ["2027-01-20", "Day 14 of 14"],
  ["2027-01-22", "Ended 2 days ago"],
])("describes 7 to 20 January on %s as %j", (today, expectedText) => {
  expect(describeCyclePosition({ startDate: "2027-01-07", endDate: "2027-01-20" }, today)).toBe(
    expectedText,
  );
});
