import { describe, expect, it } from "vitest";

import { buildBill, buildBudgetData, buildIncomeSource, TODAY } from "@test/builders";

import type { Bill } from "../model";
import { backdateSchedule } from "./backdating";

function backdateBill(savedFields: Partial<Bill>, fields: Partial<Bill>) {
  const budgetData = buildBudgetData({ bills: [buildBill(savedFields)] });
  return backdateSchedule(budgetData, { recordType: "bill", sourceId: "rent", fields }, TODAY)
    .fields;
}

describe("backdateSchedule", () => {
  it("starts a bill's new weekday in the week of its first payment", () => {
    const fields = backdateBill({ nextDue: "2026-12-03" }, { nextDue: "2027-01-13" });

    expect(fields).toEqual({ nextDue: "2026-12-02", dayOfMonth: null });
  });

  it("keeps the 30th when the first payment falls in February", () => {
    const fields = backdateBill(
      { frequency: "monthly", nextDue: "2026-02-25" },
      { nextDue: "2027-01-30" },
    );

    expect(fields).toEqual({ nextDue: "2026-02-28", dayOfMonth: 30 });
  });

  it.each(["2026-12-17", "2027-02-04"])("keeps %s as a corrected start date", (nextDue) => {
    expect(backdateBill({ nextDue: "2026-12-03" }, { nextDue })).toEqual({ nextDue });
  });

  it("keeps the date of a one-off bill", () => {
    const fields = backdateBill({ frequency: "once", nextDue: "2026-12-03" }, { nextDue: TODAY });

    expect(fields).toEqual({ nextDue: "2027-01-11" });
  });

  it("starts a new payday in the week of the first pay", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildIncomeSource({ anchorDate: "2026-12-04" })],
    });

    const { fields } = backdateSchedule(
      budgetData,
      { recordType: "incomeSource", sourceId: "wages", fields: { anchorDate: "2027-01-14" } },
      TODAY,
    );

    expect(fields).toEqual({ anchorDate: "2026-12-03", dayOfMonth: null });
  });
});
