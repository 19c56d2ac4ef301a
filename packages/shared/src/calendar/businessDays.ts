import type { BusinessDayAdjustment } from "../model";
import { isBusinessDay } from "./bankHolidays";
import type { DayRange } from "./dayNumbers";

/** An upper bound on how far `adjustToBusinessDay` moves a day. */
export const MAX_ADJUSTMENT_DAYS = 7;

export function adjustToBusinessDay(day: number, adjustment: BusinessDayAdjustment): number {
  if (adjustment === "none") {
    return day;
  }
  const step = adjustment === "next" ? 1 : -1;
  let adjustedDay = day;
  while (!isBusinessDay(adjustedDay)) {
    adjustedDay += step;
  }
  return adjustedDay;
}

/** Returns exactly the days that `adjustToBusinessDay` maps into `range`. */
export function toUnadjustedRange(range: DayRange, adjustment: BusinessDayAdjustment): DayRange {
  switch (adjustment) {
    case "none":
      return range;
    case "previous":
      return {
        startDay: adjustToBusinessDay(range.startDay, "next"),
        endDay: adjustToBusinessDay(range.endDay + 1, "next") - 1,
      };
    case "next":
      return {
        startDay: adjustToBusinessDay(range.startDay - 1, "previous") + 1,
        endDay: adjustToBusinessDay(range.endDay, "previous"),
      };
  }
}
