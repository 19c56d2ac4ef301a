import { z } from "zod";

import { addDays, DAY_MS, getLocalDate } from "../calendar";
import { instantSchema } from "../model";
import { createZonedTimeConverter } from "../reminders/zonedTime";

/** The period over which a user's messages are counted. It keeps the zone that it started in. */
export const usageDaySchema = z.object({ timeZone: z.string(), endsAt: instantSchema });
export type UsageDay = z.infer<typeof usageDaySchema>;

/**
 * Returns `storedDay` until it ends, and then a day that ends at midnight in `timeZone`. The first
 * day in a different zone lasts at least 24 hours, so changing zones never brings a reset forward.
 */
export function getUsageDay(storedDay: UsageDay | null, timeZone: string, now: Date): UsageDay {
  if (storedDay && now.getTime() < Date.parse(storedDay.endsAt)) {
    return storedDay;
  }
  const minEndTime =
    storedDay && storedDay.timeZone !== timeZone ? Date.parse(storedDay.endsAt) + DAY_MS : 0;
  const lastDate = getLocalDate(new Date(Math.max(now.getTime(), minEndTime - 1)), timeZone);
  const endTime = createZonedTimeConverter(timeZone)(addDays(lastDate, 1), 0);
  return { timeZone, endsAt: new Date(endTime).toISOString() };
}
