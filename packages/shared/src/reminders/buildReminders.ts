import { addDays, addMonths, compareDates, getLaterDate } from "../calendar";
import { groupBy } from "../forecast";
import type { BudgetData, IsoDate } from "../model";
import {
  listBillReminderItems,
  listLowBalanceItems,
  listSetAsideReminderItems,
  type ReminderItem,
  type ReminderQuery,
} from "./reminderItems";
import { describeReminder, type ReminderText } from "./reminderText";

/** iOS drops an app's pending notifications past this count. */
const MAX_REMINDER_COUNT = 64;
const SCHEDULED_MONTH_COUNT = 12;
const LOW_BALANCE_DAY_COUNT = 90;
/** Long enough to find a yearly bill's first reminder after the scheduled months. */
const BILL_SEARCH_DAY_COUNT = 800;

const FINAL_REMINDER_TEXT: ReminderText = {
  title: "Open Paytide to keep your reminders coming",
  body: "More is due soon. Open the app to see what, and how much.",
};

export interface Reminder extends ReminderText {
  date: IsoDate;
  /** Empty in the final reminder, which asks the user to open the app. */
  items: ReminderItem[];
}

type ItemSearch = (budgetData: BudgetData, query: ReminderQuery) => ReminderItem[];

/** One search for each kind of item, so that a caller can handle input between them. */
export const REMINDER_ITEM_SEARCHES: readonly ItemSearch[] = [
  (budgetData, query) =>
    listLowBalanceItems(budgetData, query, addDays(query.today, LOW_BALANCE_DAY_COUNT)),
  (budgetData, { today }) => listSetAsideReminderItems(budgetData, today),
  searchBillItems,
];

export function buildReminders(budgetData: BudgetData, query: ReminderQuery): Reminder[] {
  const { reminderLeadDays } = query;
  if (!Number.isInteger(reminderLeadDays) || reminderLeadDays < 0) {
    throw new RangeError(`reminderLeadDays ${reminderLeadDays} is not a non-negative integer`);
  }
  const items = REMINDER_ITEM_SEARCHES.flatMap((searchItems) => searchItems(budgetData, query));
  return groupReminderItems(items, query);
}

/**
 * Returns at most one reminder a day, in date order. Items whose reminder day has passed are in
 * today's. When items remain after the last reminder that fits, a final one takes their first day.
 */
export function groupReminderItems(
  allItems: readonly ReminderItem[],
  query: ReminderQuery,
): Reminder[] {
  const itemsByDate = groupBy(allItems, (item) => getReminderDate(item.dueDate, query));
  const days = [...itemsByDate].sort(([first], [second]) => compareDates(first, second));
  const lastDate = addMonths(query.today, SCHEDULED_MONTH_COUNT);
  const reminders = days
    .filter(([date]) => date <= lastDate)
    .slice(0, MAX_REMINDER_COUNT - 1)
    .map(([date, items]) => ({ date, ...describeReminder(items, { date }), items }));

  const firstOmittedDate = days[reminders.length]?.[0];
  return firstOmittedDate
    ? [...reminders, { date: firstOmittedDate, ...FINAL_REMINDER_TEXT, items: [] }]
    : reminders;
}

/** Lists the items whose reminder day has come, soonest due first. */
export function listCurrentReminderItems(
  budgetData: BudgetData,
  query: ReminderQuery,
): ReminderItem[] {
  const { today } = query;
  const endDate = addDays(today, query.reminderLeadDays);
  return [
    ...listLowBalanceItems(budgetData, query, endDate),
    ...listSetAsideReminderItems(budgetData, today).filter(({ dueDate }) => dueDate <= endDate),
    ...listBillReminderItems(budgetData, { today, startDate: today, endDate }),
  ].sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

function getReminderDate(dueDate: IsoDate, { today, reminderLeadDays }: ReminderQuery): IsoDate {
  const date = addDays(dueDate, -reminderLeadDays);
  return getLaterDate(date, today);
}

/** Expands the bills a range at a time, and stops once they fill every reminder. */
function searchBillItems(budgetData: BudgetData, query: ReminderQuery): ReminderItem[] {
  const { today } = query;
  const rangeDayCount = query.reminderLeadDays + MAX_REMINDER_COUNT;
  let items: ReminderItem[] = [];
  for (let offset = 0; offset < BILL_SEARCH_DAY_COUNT; offset += rangeDayCount) {
    const startDate = addDays(today, offset);
    const endDate = addDays(startDate, rangeDayCount - 1);
    items = items.concat(listBillReminderItems(budgetData, { today, startDate, endDate }));
    const dueDates = [...new Set(items.map((item) => item.dueDate))];
    if (new Set(dueDates.map((date) => getReminderDate(date, query))).size >= MAX_REMINDER_COUNT) {
      break;
    }
  }
  return items;
}
