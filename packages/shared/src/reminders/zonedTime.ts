import moment from "moment";

import { HOUR_MS } from "../calendar";
import type { IsoDate } from "../model";

/** Returns the epoch milliseconds at which a zone's clocks show `hour` o'clock on `date`. */
type ZonedTimeConverter = (date: IsoDate, hour: number) => number;

/** Building a formatter is slow on Hermes, so one converter serves a whole list of dates. */
export function createZonedTimeConverter(timeZone: string): ZonedTimeConverter {
  const formatter = new Intl.DateTimeFormat("en-GB", {
    timeZone,
    hourCycle: "h23",
    minute: "2-digit",
    hour: "2-digit",
    day: "2-digit",
    month: "2-digit",
    year: "numeric",
  });

  function getOffsetMs(time: number): number {
    return moment.utc(formatter.format(time), "DD/MM/YYYY HH:mm").valueOf() - time;
  }

  return (date, hour) => {
    const wallClockTime = Date.parse(date) + hour * HOUR_MS;
    // The first estimate can be on the wrong side of a daylight-saving change.
    const estimatedTime = wallClockTime - getOffsetMs(wallClockTime);
    return wallClockTime - getOffsetMs(estimatedTime);
  };
}
