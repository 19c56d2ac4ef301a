import type { Bill } from "@paytide/shared";
import { expect, it } from "vitest";

import { buildBill, buildBudgetData, TODAY } from "@test/builders";

import { findPreset, listPresetSources, type SourcePreset } from "./changePresets";

const gym = buildBill({ id: "gym", name: "Gym" });

function listRentRiseNames(bills: Bill[]) {
  const preset = findPreset("rentRise") as SourcePreset;
  return listPresetSources(buildBudgetData({ bills }), preset, TODAY).map(({ name }) => name);
}

it("selects the one bill that is named as rent", () => {
  expect(listRentRiseNames([gym, buildBill({ name: "Unit RENT" })])).toEqual(["Unit RENT"]);
});

it("offers every bill when none is named as rent", () => {
  expect(listRentRiseNames([gym, buildBill({ name: "Parents" })])).toEqual(["Gym", "Parents"]);
});

it("leaves out a bill that has ended", () => {
  const oldRent = buildBill({ nextDue: "2026-01-01", endDate: "2026-12-31" });

  expect(listRentRiseNames([gym, oldRent])).toEqual(["Gym"]);
});
