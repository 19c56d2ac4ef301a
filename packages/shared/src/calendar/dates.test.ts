import { describe, expect, it } from "vitest";

import { fromDayNumber, getLocalDate, getMonthRange, listDates, toDayNumber, toDayRange } from ".";

describe("getLocalDate", () => {
  it.each([
    ["Australia/Sydney", "2027-01-08"],
    ["Australia/Perth", "2027-01-07"],
  ])("returns the date in %s", (timeZone, expected) => {
    expect(getLocalDate(new Date("2027-01-07T13:30Z"), timeZone)).toBe(expected);
  });
});

describe("day numbers", () => {
  it("agree with Date on every day from 1990 to 2110", () => {
    const days = Array.from({ length: 44_000 }, (_, index) => 7_305 + index);
    const expected = days.map((day) => new Date(day * 86_400_000).toISOString().slice(0, 10));

    expect(days.map(fromDayNumber)).toEqual(expected);
    expect(expected.map(toDayNumber)).toEqual(days);
    expect(listDates({ startDate: expected[0], endDate: expected[43_999] })).toEqual(expected);
  });
});

describe("getMonthRange", () => {
  it("ends a leap February on the 29th", () => {
    expect(getMonthRange("2028-02-10")).toEqual({ startDate: "2028-02-01", endDate: "2028-02-29" });
  });
});

describe("toDayRange", () => {
  it("names both dates of a reversed range", () => {
    expect(() => toDayRange({ startDate: "2027-02-01", endDate: "2027-01-01" })).toThrow(
      "endDate 2027-01-01 is before startDate 2027-02-01",
    );
  });

  it("refuses text that is not a date", () => {
    expect(() => toDayRange({ startDate: "2027-02-01", endDate: "soon" })).toThrow(
      "must be YYYY-MM-DD dates",
    );
  });
});
