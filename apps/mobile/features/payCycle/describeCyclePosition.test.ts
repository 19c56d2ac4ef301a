import { expect, it } from "vitest";

import { describeCyclePosition } from "./describeCyclePosition";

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
