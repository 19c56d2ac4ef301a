import { formatCount, formatDateFromToday, type IsoDate, type ReminderItem } from "@paytide/shared";

export function describeLeadDays(leadDays: number): string {
  return leadDays === 0 ? "On the day" : `${formatCount(leadDays, "day")} before`;
}

export function getItemCaption(item: ReminderItem, today: IsoDate): string {
  // No-break spaces make the date wrap as one phrase.
  const dateText =
    item.dueDate === today
      ? "today"
      : formatDateFromToday(item.dueDate, today).replace(/ /g, "\u00A0");
  const dueText = `${item.dueDate < today ? "Was due" : "Due"} ${dateText}`;
  switch (item.kind) {
    case "bill":
      return item.isShared ? `${dueText} · your\u00A0share` : dueText;
    case "setAside":
      return `${dueText} · still\u00A0to\u00A0save`;
    case "lowBalance":
      return `${item.amount < 0 ? "Overdrawn" : "Under your buffer"} ${dateText}`;
  }
}
