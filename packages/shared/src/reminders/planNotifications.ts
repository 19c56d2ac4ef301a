import type { CurrencySymbol } from "../model";
import type { Reminder } from "./buildReminders";
import { describeReminder } from "./reminderText";
import { createZonedTimeConverter } from "./zonedTime";

const REMINDER_HOUR = 9;
/** Lets a run of edits, such as several new bills, end in a single notification. */
const MIN_DELAY_MS = 60_000;

export interface PlannedNotification extends Reminder {
  /** Epoch milliseconds. */
  fireTime: number;
}

interface NotificationOptions {
  now: Date;
  timeZone: string;
  currencySymbol: CurrencySymbol;
  notifiedItemIds: ReadonlySet<string>;
}

/**
 * Times each reminder for 9 am in `timeZone`, or shortly after `now` when that has passed, and
 * leaves out the items in `notifiedItemIds`.
 */
export function planNotifications(
  reminders: readonly Reminder[],
  { now, timeZone, currencySymbol, notifiedItemIds }: NotificationOptions,
): PlannedNotification[] {
  const getZonedTime = createZonedTimeConverter(timeZone);
  return reminders.flatMap((reminder) => {
    const { date } = reminder;
    const fireTime = Math.max(getZonedTime(date, REMINDER_HOUR), now.getTime() + MIN_DELAY_MS);
    if (reminder.items.length === 0) {
      return { ...reminder, fireTime };
    }
    const items = reminder.items.filter(({ id }) => !notifiedItemIds.has(id));
    return items.length > 0
      ? { date, fireTime, items, ...describeReminder(items, { date, currencySymbol }) }
      : [];
  });
}
