import { describe, expect, it } from "vitest";

import { buildBill, buildIncomeSource, buildRoster, TODAY } from "@test/builders";

import {
  describePaymentDays,
  describeRelativeDate,
  describeSchedule,
  formatDayOfMonth,
} from "./scheduleText";

describe("schedule text", () => {
  it("describes two unbroken blocks as days and nights", () => {
    const extraRosterBlocks = [{ onDays: 7, offDays: 7, ratePerShift: 70_000 }];
    const roster = buildRoster({ rosterOnDays: 7, rosterOffDays: 0, extraRosterBlocks });

    expect(describeSchedule(roster)).toBe("7 days, 7 nights, 7 off");
  });

  it.each([
    ["Weekly on Thursday", buildBill()],
    ["Yearly on 14 Jan", buildBill({ frequency: "yearly" })],
    ["Quarterly on the 14th", buildBill({ frequency: "quarterly" })],
    [
      "Monthly on the last business day",
      buildBill({ frequency: "monthly", dayOfMonth: 31, businessDayAdjustment: "previous" }),
    ],
    [
      "Twice a month on the 15th and last day",
      buildIncomeSource({ frequency: "twiceMonthly", secondDayOfMonth: 31 }),
    ],
    ["Fortnightly on Thursday", buildRoster()],
  ])("describes payment days as %s", (expected, terms) => {
    expect(describePaymentDays(terms)).toBe(expected);
  });

  it("formats days of the month as ordinals", () => {
    const text = [1, 2, 3, 4, 11, 12, 13, 20, 21, 22, 23, 30].map(formatDayOfMonth).join(" ");

    expect(text).toBe("1st 2nd 3rd 4th 11th 12th 13th 20th 21st 22nd 23rd 30th");
  });

  it.each([
    ["2027-01-09", "2 days ago"],
    ["2027-01-11", "Today"],
    ["2027-01-12", "Tomorrow"],
    ["2027-01-15", "In 4 days"],
  ])("describes %s as %s", (date, expected) => {
    expect(describeRelativeDate(date, TODAY)).toBe(expected);
  });
});
