import {
  countDaysBetween,
  countRangeDays,
  formatCount,
  type DateRange,
  type IsoDate,
} from "@paytide/shared";

export function describeCyclePosition({ startDate, endDate }: DateRange, today: IsoDate): string {
  if (today < startDate) {
    return `Starts in ${formatCount(countDaysBetween(today, startDate), "day")}`;
  }
  if (today > endDate) {
    return `Ended ${formatCount(countDaysBetween(endDate, today), "day")} ago`;
  }
  return `Day ${countDaysBetween(startDate, today) + 1} of ${countRangeDays({ startDate, endDate })}`;
}
