import { expect, it } from "vitest";

import { balanceFormSchema } from "./balanceForm";

it.each([
  ["1,200", false, 120_000],
  ["20", true, -2_000],
  ["−20", false, -2_000],
  ["-20", true, -2_000],
  ["0", true, 0],
])("reads %s with isOverdrawn %s as %i cents", (amount, isOverdrawn, expectedBalance) => {
  const { balance } = balanceFormSchema.parse({
    amount,
    isOverdrawn,
    selectedEventIds: [],
    bufferAmount: "",
  });

  expect(balance).toBe(expectedBalance);
});
