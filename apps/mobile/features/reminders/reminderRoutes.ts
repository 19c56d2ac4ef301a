import type { ReminderItem } from "@paytide/shared";

export function getItemRoute(item: ReminderItem): string {
  switch (item.kind) {
    case "bill":
      return `/bill/${item.billId}`;
    case "setAside":
      return `/set-aside/${item.setAsideId}`;
    case "lowBalance":
      return "/forecast";
  }
}

/** A notification about one item opens it. Any other opens the list of reminders. */
export function getNotificationRoute(items: readonly ReminderItem[]): string {
  const [firstItem] = items;
  return firstItem && items.length === 1 ? getItemRoute(firstItem) : "/reminders";
}
