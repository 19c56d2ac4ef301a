import { describe, expect, it } from "vitest";

import {
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "@test/builders";

import { listNextBills, listNextPays } from ".";

describe("listNextBills", () => {
  it("lists each unfinished bill's first unpaid occurrence", () => {
    const budgetData = buildBudgetData({
      bills: [
        buildBill({ id: "licence", frequency: "once", nextDue: "2035-06-01" }),
        buildBill(),
        buildBill({ id: "gym", nextDue: "2026-12-01", endDate: "2026-12-31" }),
      ],
      billOverrides: [buildBillOverride({ status: "paid", actualDate: TODAY })],
    });

    expect(listNextBills(budgetData, { today: TODAY }).map(({ id }) => id)).toEqual([
      "rent_2027-01-21",
      "licence_2035-06-01",
    ]);
  });
});

describe("listNextPays", () => {
  it("lists a late invoice before the next wages", () => {
    const invoice = buildIncomeSource({
      id: "invoice",
      frequency: "once",
      anchorDate: "2026-11-01",
    });
    const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource(), invoice] });

    expect(listNextPays(budgetData, { today: TODAY }).map(({ id }) => id)).toEqual([
      "invoice_2026-11-01",
      "wages_2027-01-15",
    ]);
  });
});
