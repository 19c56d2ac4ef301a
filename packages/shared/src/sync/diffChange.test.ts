import { expect, it } from "vitest";

import { buildRentChange, RENT_FIELDS } from "@test/sync/changeBuilders";

import { diffChange } from "./diffChange";
import { createEmptyRecord } from "./documents";

const RENT_RECORD = { ...createEmptyRecord("bill", "rent"), fields: RENT_FIELDS };

it("leaves out unchanged, default and undefined values", () => {
  const change = buildRentChange({ name: " Rent ", amount: 1, endDate: null, category: undefined });

  const { fields } = diffChange(change, RENT_RECORD);

  expect(fields).toEqual({ amount: 1 });
});

it("sends a schedule's fields together", () => {
  const { fields } = diffChange(buildRentChange({ frequency: "monthly" }), RENT_RECORD);

  expect(fields).toEqual({
    frequency: "monthly",
    nextDue: "2027-01-14",
    dayOfMonth: null,
    businessDayAdjustment: "none",
  });
});

it("keeps the displayed saved amount when a clamped set-aside's target rises", () => {
  const storedFields = { name: "Rego", target: 100, saved: 500, dueDate: "2027-03-01" };
  const record = { ...createEmptyRecord("setAside", "rego"), fields: storedFields };

  const { fields } = diffChange(
    { recordType: "setAside", recordId: "rego", fields: { target: 900 } },
    record,
  );

  expect(fields).toEqual({ target: 900, saved: 100, savedInAccountAmount: 0 });
});

it("creates a deleted category cap anew", () => {
  const capFields = { category: "Fuel", amount: 100 };
  const record = {
    ...createEmptyRecord("categoryCap", "cap_fuel"),
    fields: { ...capFields, isDeleted: true },
  };

  const { fields } = diffChange(
    { recordType: "categoryCap", recordId: "cap_fuel", fields: capFields },
    record,
  );

  expect(fields).toEqual({ category: "Fuel", amount: 100, isDeleted: false });
});
