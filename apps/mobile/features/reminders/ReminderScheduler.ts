import {
  getLocalDate,
  groupReminderItems,
  planNotifications,
  type BudgetData,
  type PlannedNotification,
  type ReminderItem,
  type UserSettings,
} from "@paytide/shared";
import isEqual from "fast-deep-equal";

import type { LocalNotification, PushService } from "@/services/push/PushService";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import { Mutex } from "@/store/local/Mutex";

import {
  listDeliveredEntries,
  readLog,
  removeLog,
  writeLog,
  type LogEntry,
} from "./notificationLog";
import { getNotificationRoute } from "./reminderRoutes";

interface ReminderUpdate {
  budget: BudgetData["budget"];
  settings: UserSettings;
  items: readonly ReminderItem[];
}

function getNotificationId({ fireTime }: { fireTime: number }): string {
  return `reminder-${fireTime}`;
}

function toLogEntry({ fireTime, items }: PlannedNotification): LogEntry {
  return { fireTime, itemIds: items.map(({ id }) => id) };
}

/** Keeps the phone's pending notifications equal to the active budget's undelivered reminders. */
export class ReminderScheduler {
  private readonly mutex = new Mutex();
  /** Not stored: a force stop drops Android's alarms, so each launch schedules everything again. */
  private readonly scheduledById = new Map<string, LocalNotification>();

  constructor(
    private readonly push: PushService,
    private readonly storage: KeyValueStorage,
  ) {}

  updateNotifications(update: ReminderUpdate): Promise<void> {
    return this.mutex.runExclusive(() => this.reconcile(update));
  }

  clearNotifications(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.clearDevice();
      await removeLog(this.storage);
    });
  }

  private async reconcile({ budget, settings, items }: ReminderUpdate): Promise<void> {
    const { id: budgetId, timezone: timeZone } = budget;
    const log = await readLog(this.storage);
    if (log?.budgetId !== budgetId) {
      await this.clearDevice();
    }
    const { status } = await this.push.getPermission();

    const now = new Date();
    const query = { ...settings, today: getLocalDate(now, timeZone) };
    const reminders = status === "granted" ? groupReminderItems(items, query) : [];
    const previousEntries = log?.entries ?? [];
    const deliveredEntries = listDeliveredEntries(previousEntries, reminders, now);
    const plan = planNotifications(reminders, {
      now,
      timeZone,
      currencySymbol: settings.currencySymbol,
      notifiedItemIds: new Set(deliveredEntries.flatMap(({ itemIds }) => itemIds)),
    });

    // Android can fire an alarm late, so one whose time has passed is never cancelled.
    const pendingEntries = previousEntries.filter(({ fireTime }) => fireTime > now.getTime());
    await this.cancelUnplanned(pendingEntries, plan);
    // Written first, so that an interruption cannot leave a notification that the log lacks.
    const newLog = { budgetId, entries: [...deliveredEntries, ...plan.map(toLogEntry)] };
    if (!isEqual(newLog, log)) {
      await writeLog(this.storage, newLog);
    }
    await this.scheduleChanged(plan);
  }

  private async cancelUnplanned(entries: LogEntry[], plan: PlannedNotification[]): Promise<void> {
    const plannedIds = new Set(plan.map(getNotificationId));
    for (const id of entries.map(getNotificationId)) {
      if (!plannedIds.has(id)) {
        await this.push.cancel(id);
        this.scheduledById.delete(id);
      }
    }
  }

  private async scheduleChanged(plan: PlannedNotification[]): Promise<void> {
    for (const { fireTime, title, body, items } of plan) {
      const id = getNotificationId({ fireTime });
      const notification = { id, fireTime, title, body, route: getNotificationRoute(items) };
      if (!isEqual(notification, this.scheduledById.get(id))) {
        await this.push.schedule(notification);
        this.scheduledById.set(id, notification);
      }
    }
  }

  private async clearDevice(): Promise<void> {
    this.scheduledById.clear();
    await this.push.clear();
  }
}
