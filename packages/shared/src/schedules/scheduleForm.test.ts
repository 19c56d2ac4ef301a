import { describe, expect, it } from "vitest";

import { buildBill } from "@test/builders";

import { pickEditedFields } from "./scheduleForm";

describe("pickEditedFields", () => {
  const bill = buildBill({ frequency: "monthly", nextDue: "2027-01-31", dayOfMonth: 31 });

  it("omits the fields that the user left alone", () => {
    expect(pickEditedFields(bill, { ...bill, amount: 35_000 })).toEqual({ amount: 35_000 });
  });

  it("keeps a month-end rule with a new date", () => {
    const fields = pickEditedFields(bill, { ...bill, nextDue: "2027-02-28" });

    expect(fields).toEqual({ nextDue: "2027-02-28", dayOfMonth: 31 });
  });
});
