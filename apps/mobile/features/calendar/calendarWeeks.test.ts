import { getMonthRange, listDates } from "@paytide/shared";
import { expect, it } from "vitest";

import { splitIntoWeeks } from "./calendarWeeks";

it.each([
  { monthDate: "2027-02-01", weekCount: 4, firstDayIndex: 0 },
  { monthDate: "2027-08-01", weekCount: 6, firstDayIndex: 6 },
])(
  "splits the month of $monthDate into $weekCount weeks from Monday",
  ({ monthDate, weekCount, firstDayIndex }) => {
    const days = listDates(getMonthRange(monthDate)).map((date) => ({ date }));

    const weeks = splitIntoWeeks(days);

    expect(weeks).toHaveLength(weekCount);
    expect(weeks[0].findIndex(Boolean)).toBe(firstDayIndex);
  },
);
