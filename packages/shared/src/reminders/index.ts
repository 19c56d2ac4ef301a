export * from "./buildReminders";
export * from "./planNotifications";
export type { ReminderItem } from "./reminderItems";
export * from "./safeToSpendSummary";
export * from "./widgetEntries";
