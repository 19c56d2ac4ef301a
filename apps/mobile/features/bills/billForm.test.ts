import type { Bill } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import { buildBill, TODAY } from "@test/builders";

import { billFormSchema, buildBillFormValues, type BillFormValues } from "./billForm";

function parseNewBill(values: Partial<BillFormValues>) {
  const requiredValues = { name: "Rent", amount: "300", nextDate: "2027-01-14" };
  return billFormSchema.safeParse({
    ...buildBillFormValues(undefined, TODAY),
    ...requiredValues,
    ...values,
  });
}

function parseEdit(bill: Bill, values: Partial<BillFormValues>, today = TODAY) {
  return billFormSchema.parse({ ...buildBillFormValues(bill, today), ...values });
}

describe("a new bill", () => {
  it("parses the amount and share as people type them", () => {
    const { data } = parseNewBill({ amount: "$1,240.5", shared: true, myShare: "33%" });

    expect(data).toMatchObject({ amount: 124_050, shared: true, myShare: 33 });
  });

  it("ignores the hidden share of a bill that is not shared", () => {
    expect(parseNewBill({ myShare: "abc" }).data).toMatchObject({ shared: false, myShare: 100 });
  });

  it("ignores the hidden end date of a one-off bill", () => {
    expect(parseNewBill({ frequency: "once", endDate: "2027-01-01" }).data?.endDate).toBeNull();
  });

  it("stores the last business day as the 31st, moved earlier", () => {
    const { data } = parseNewBill({ nextDate: "2027-02-26", monthDayRule: "lastBusinessDay" });

    expect(data).toMatchObject({
      nextDue: "2027-02-28",
      dayOfMonth: 31,
      businessDayAdjustment: "previous",
    });
  });

  it.each<[Partial<BillFormValues>, string, string]>([
    [{ name: " " }, "name", "Enter a name."],
    [{ amount: "0" }, "amount", "Enter an amount above $0."],
    [{ nextDate: null }, "nextDate", "Choose a date."],
    [{ shared: true, myShare: "120" }, "myShare", "Enter a percentage from 0 to 100."],
    [{ endDate: "2027-01-13" }, "endDate", "Choose a date on or after the first payment."],
  ])("rejects %o", (values, fieldName, message) => {
    expect(parseNewBill(values).error?.issues).toMatchObject([{ path: [fieldName], message }]);
  });
});

describe("an edited bill", () => {
  const rent = buildBill({ nextDue: "2026-10-01" });

  it("shows its next date instead of its first", () => {
    expect(buildBillFormValues(rent, TODAY).nextDate).toBe("2027-01-14");
  });

  it.each<Partial<Bill>>([
    { frequency: "fortnightly", nextDue: "2026-10-01", shared: true, myShare: 40 },
    { frequency: "monthly", nextDue: "2026-10-30" },
    { frequency: "monthly", nextDue: "2026-10-31" },
    {
      frequency: "monthly",
      nextDue: "2026-09-30",
      dayOfMonth: 31,
      businessDayAdjustment: "previous",
    },
    { frequency: "yearly", nextDue: "2024-02-29" },
    { frequency: "weekly", nextDue: "2026-10-01", endDate: "2026-12-01" },
    { frequency: "weekly", nextDue: "2026-10-01", active: false },
    { frequency: "once", nextDue: "2026-10-01" },
  ])("is unchanged by an untouched form in February: %o", (fields) => {
    const bill = buildBill(fields);

    const parsedFields = parseEdit(bill, {}, "2027-02-10");

    expect(bill).toMatchObject(parsedFields);
  });

  it("starts from the next date when the frequency changes", () => {
    expect(parseEdit(rent, { frequency: "fortnightly" }).nextDue).toBe("2027-01-14");
  });

  it("accepts an end date before its next payment", () => {
    expect(parseEdit(rent, { endDate: TODAY })).toMatchObject({
      nextDue: "2026-10-01",
      endDate: "2027-01-11",
    });
  });
});
