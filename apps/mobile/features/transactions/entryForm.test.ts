import { indexVendors } from "@paytide/shared";
import { expect, it } from "vitest";

import { buildTransaction, TODAY } from "@test/builders";

import {
  applyEditedFields,
  buildEntryInput,
  entryFormSchema,
  toTransactionFields,
} from "./entryForm";

function submitForm(input: Partial<ReturnType<typeof buildEntryInput>>) {
  const values = entryFormSchema.parse({ ...buildEntryInput({ date: TODAY }), ...input });
  return toTransactionFields(values, indexVendors([buildTransaction()]));
}

it.each([
  ["20", false, 2_000],
  ["20", true, -2_000],
  ["-20", false, -2_000],
  ["-20", true, -2_000],
])("stores %j with isRefund %s as %i cents", (amount, isRefund, expectedAmount) => {
  expect(submitForm({ amount, isRefund }).amount).toBe(expectedAmount);
});

it("rejects an amount of zero", () => {
  expect(() => submitForm({ amount: "0.00" })).toThrow("Enter an amount above $0.");
});

it("prefers a chosen category to the vendor's last one", () => {
  expect(submitForm({ amount: "5", vendor: "Woolworths", category: "Pets" }).category).toBe("Pets");
});

it("unlinks a bill payment that becomes a refund", () => {
  const fields = submitForm({ amount: "5", isRefund: true, billOccurrenceId: "rent_2027-01-14" });

  expect(fields.billOccurrenceId).toBeNull();
});

it("keeps a field that another phone changed while the form was open", () => {
  const initialFields = buildTransaction();

  const fields = applyEditedFields({ ...initialFields, amount: 6_000 }, initialFields, {
    ...initialFields,
    vendor: "Coles",
  });

  expect(fields).toMatchObject({ amount: 6_000, vendor: "Coles" });
});
