import { DAY_MS, type Reminder } from "@paytide/shared";
import { z } from "zod";

import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { readStoredJson } from "@/services/storage/readStoredJson";

const STORAGE_KEY = "paytide:notificationLog";
/** An item is due at most 30 days after its notification. */
const RETENTION_MS = 32 * DAY_MS;

const logSchema = z.object({
  budgetId: z.string(),
  entries: z.array(z.object({ fireTime: z.number(), itemIds: z.array(z.string()) })),
});

/** The notifications handed to the phone. One counts as delivered once its `fireTime` has passed. */
type NotificationLog = z.infer<typeof logSchema>;
export type LogEntry = NotificationLog["entries"][number];

export async function readLog(storage: KeyValueStorage): Promise<NotificationLog | undefined> {
  return logSchema.safeParse(await readStoredJson(storage, STORAGE_KEY)).data;
}

export function writeLog(storage: KeyValueStorage, log: NotificationLog): Promise<void> {
  return storage.setItem(STORAGE_KEY, JSON.stringify(log));
}

export function removeLog(storage: KeyValueStorage): Promise<void> {
  return storage.removeItems([STORAGE_KEY]);
}

/** Lists the delivered entries that can still prevent a repeat: recent ones, and overdue items'. */
export function listDeliveredEntries(
  entries: readonly LogEntry[],
  reminders: readonly Reminder[],
  now: Date,
): LogEntry[] {
  const currentItemIds = new Set(reminders[0]?.items.map(({ id }) => id));
  return entries.filter(({ fireTime, itemIds }) => {
    const ageMs = now.getTime() - fireTime;
    return ageMs >= 0 && (ageMs < RETENTION_MS || itemIds.some((id) => currentItemIds.has(id)));
  });
}
