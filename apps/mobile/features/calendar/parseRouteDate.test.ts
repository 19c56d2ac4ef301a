import { expect, it } from "vitest";

import { TODAY } from "@test/builders";

import { parseRouteDate } from "./parseRouteDate";

it.each([
  ["2027-03-04", "2027-03-04"],
  [undefined, "2027-01-11"],
  ["2027-02-30", "2027-01-11"],
  ["2090-01-01", "2032-01-11"],
])("reads the date parameter %s as %s", (dateParameter, expectedDate) => {
  expect(parseRouteDate(dateParameter, TODAY)).toBe(expectedDate);
});
