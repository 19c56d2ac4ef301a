import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { createDateArbitrary } from "@test/arbitraries";
import { listDatedAmounts } from "@test/budgetQueries";
import {
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "@test/builders";
import { listRruleDates } from "@test/listRruleDates";

import { billFrequencySchema, type Bill, type IncomeSource } from "../model";
import { listScheduleDates } from ".";

function listBillDates(fields: Partial<Bill>, endDate: string) {
  return listDatedAmounts(buildBudgetData({ bills: [buildBill(fields)] }), endDate).map(
    ([date]) => date,
  );
}

function listPayDates(fields: Partial<IncomeSource>, endDate: string) {
  return listDatedAmounts(
    buildBudgetData({ incomeSources: [buildIncomeSource(fields)] }),
    endDate,
  ).map(([date]) => date);
}

describe("schedules", () => {
  it("returns to the 31st after a shorter month", () => {
    const dates = listBillDates({ frequency: "monthly", nextDue: "2027-01-31" }, "2027-04-30");

    expect(dates).toEqual(["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]);
  });

  it("returns to 29 February in the next leap year", () => {
    const dates = listBillDates({ frequency: "yearly", nextDue: "2028-02-29" }, "2032-12-31");

    expect(dates).toEqual(["2028-02-29", "2029-02-28", "2030-02-28", "2031-02-28", "2032-02-29"]);
  });

  it("moves a pay back from Good Friday and from a Saturday", () => {
    const dates = listPayDates(
      { frequency: "monthly", anchorDate: "2027-03-26", businessDayAdjustment: "previous" },
      "2027-06-25",
    );

    expect(dates).toEqual(["2027-03-25", "2027-04-26", "2027-05-26", "2027-06-25"]);
  });

  it("moves a bill past the Christmas holidays", () => {
    const dates = listBillDates(
      { frequency: "monthly", nextDue: "2027-12-25", businessDayAdjustment: "next" },
      "2028-01-31",
    );

    expect(dates).toEqual(["2027-12-29", "2028-01-25"]);
  });

  it("matches a skip by the unadjusted date", () => {
    const budgetData = buildBudgetData({
      bills: [
        buildBill({
          frequency: "monthly",
          nextDue: "2027-02-28",
          businessDayAdjustment: "previous",
        }),
      ],
      billOverrides: [buildBillOverride({ dueDate: "2027-02-28", status: "skipped" })],
    });

    expect(listDatedAmounts(budgetData, "2027-03-31")).toEqual([["2027-03-25", -30_000]]);
  });

  it("has 27 fortnightly pays in the 2026–27 financial year", () => {
    expect(
      listPayDates({ frequency: "fortnightly", anchorDate: "2026-07-01" }, "2027-06-30"),
    ).toHaveLength(27);
  });

  it("pays on the last business day of each month", () => {
    const dates = listPayDates(
      {
        frequency: "monthly",
        anchorDate: "2027-01-29",
        dayOfMonth: 31,
        businessDayAdjustment: "previous",
      },
      "2027-03-31",
    );

    expect(dates).toEqual(["2027-01-29", "2027-02-26", "2027-03-31"]);
  });

  it("starts a twice-monthly pay on its later day", () => {
    const dates = listPayDates(
      { frequency: "twiceMonthly", anchorDate: "2027-01-31", secondDayOfMonth: 15 },
      "2027-02-28",
    );

    expect(dates).toEqual(["2027-01-31", "2027-02-15", "2027-02-28"]);
  });

  it("compares endDate with the unadjusted date", () => {
    const dates = listBillDates(
      { nextDue: "2027-01-16", endDate: "2027-01-23", businessDayAdjustment: "next" },
      "2027-12-31",
    );

    expect(dates).toEqual(["2027-01-18", "2027-01-25"]);
  });

  it("agrees with rrule wherever no month-end clamping applies", () => {
    const frequencies = fc.constantFrom(...billFrequencySchema.options);
    const anchors = createDateArbitrary(0, 800).filter((date) => date.slice(8) <= "28");

    fc.assert(
      fc.property(frequencies, anchors, (frequency, nextDue) => {
        const expected = listRruleDates(buildBill({ frequency, nextDue }), "2032-01-11").map(
          (date) => date.toISOString().slice(0, 10),
        );

        expect(listBillDates({ frequency, nextDue }, "2032-01-11")).toEqual(expected);
      }),
    );
  });
});

describe("listScheduleDates", () => {
  it("previews the next adjusted dates of a schedule that began earlier", () => {
    const bill = buildBill({ nextDue: "2026-12-01", businessDayAdjustment: "next" });

    expect(listScheduleDates(bill, { startDate: TODAY, count: 3 })).toEqual([
      "2027-01-12",
      "2027-01-19",
      "2027-01-27",
    ]);
  });

  it("previews one date for a one-off", () => {
    expect(
      listScheduleDates(buildBill({ frequency: "once" }), { startDate: TODAY, count: 3 }),
    ).toEqual(["2027-01-14"]);
  });
});
