export { HomeReminders } from "./HomeReminders";
export { ReminderListScreen } from "./ReminderListScreen";
export { ReminderPreferences } from "./ReminderPreferences";
export { ReminderSync } from "./ReminderSync";
export { ReminderTapObserver } from "./ReminderTapObserver";
