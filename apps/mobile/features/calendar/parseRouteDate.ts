import { getEarlierDate, getHorizonDate, isoDateSchema, type IsoDate } from "@paytide/shared";

/** Returns a route's `date` parameter, limited to the horizon, or `today` when it is not a date. */
export function parseRouteDate(dateParameter: unknown, today: IsoDate): IsoDate {
  const date = isoDateSchema.catch(today).parse(dateParameter);
  const horizonDate = getHorizonDate(today);
  return getEarlierDate(date, horizonDate);
}
