import {
  countDaysBetween,
  formatCount,
  getHorizonDate,
  isoDateSchema,
  type DateRange,
  type IsoDate,
} from "@paytide/shared";

/** Returns the route's `date` parameter, limited to the horizon, or `today` when it is not a date. */
export function parseCycleDate(dateParameter: unknown, today: IsoDate): IsoDate {
  const date = isoDateSchema.catch(today).parse(dateParameter);
  const horizonDate = getHorizonDate(today);
  return date < horizonDate ? date : horizonDate;
}

export function describeCyclePosition({ startDate, endDate }: DateRange, today: IsoDate): string {
  if (today < startDate) {
    return `Starts in ${formatCount(countDaysBetween(today, startDate), "day")}`;
  }
  if (today > endDate) {
    return `Ended ${formatCount(countDaysBetween(endDate, today), "day")} ago`;
  }
  return `Day ${countDaysBetween(startDate, today) + 1} of ${countDaysBetween(startDate, endDate) + 1}`;
}
