import { describe, expect, it } from "vitest";

import { listBankHolidays } from ".";

describe("listBankHolidays", () => {
  it("moves weekend holidays to free weekdays, except Anzac Day", () => {
    expect(listBankHolidays({ startDate: "2027-01-01", endDate: "2028-01-03" })).toEqual([
      { date: "2027-01-01", name: "New Year's Day" },
      { date: "2027-01-26", name: "Australia Day" },
      { date: "2027-03-26", name: "Good Friday" },
      { date: "2027-03-29", name: "Easter Monday" },
      { date: "2027-04-25", name: "Anzac Day" },
      { date: "2027-06-14", name: "King's Birthday" },
      { date: "2027-12-27", name: "Christmas Day" },
      { date: "2027-12-28", name: "Boxing Day" },
      { date: "2028-01-03", name: "New Year's Day" },
    ]);
  });

  it("observes a Sunday Christmas after Boxing Day", () => {
    expect(listBankHolidays({ startDate: "2033-12-01", endDate: "2033-12-31" })).toEqual([
      { date: "2033-12-26", name: "Boxing Day" },
      { date: "2033-12-27", name: "Christmas Day" },
    ]);
  });
});
