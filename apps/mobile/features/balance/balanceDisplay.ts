import {
  countDaysBetween,
  formatDateFromToday,
  type BalanceChecklistItem,
  type IsoDate,
  type RecordedBalance,
} from "@paytide/shared";

const STALE_AGE_DAYS = 7;

/** Returns "checked yesterday", "checked 9 days ago" or "not entered yet". */
export function describeBalanceAge({ snapshotId, date }: RecordedBalance, today: IsoDate): string {
  if (snapshotId === null) {
    return "not entered yet";
  }
  const ageDays = countDaysBetween(date, today);
  if (ageDays <= 0) {
    return "checked today";
  }
  return ageDays === 1 ? "checked yesterday" : `checked ${ageDays} days ago`;
}

export function isBalanceStale({ snapshotId, date }: RecordedBalance, today: IsoDate): boolean {
  return snapshotId !== null && countDaysBetween(date, today) >= STALE_AGE_DAYS;
}

/** Returns the first `itemCount` items, and every preselected one, so that no tick is hidden. */
export function listVisibleChecklistItems(
  checklist: readonly BalanceChecklistItem[],
  itemCount: number,
): BalanceChecklistItem[] {
  return checklist.filter((item, index) => index < itemCount || item.isPreselected);
}

export function describeChecklistItem(
  { event, group }: BalanceChecklistItem,
  { isSelected, today }: { isSelected: boolean; today: IsoDate },
): string {
  const isBill = event.eventType === "bill";
  const dateText = formatDateFromToday(isBill ? event.dueDate : event.date, today);
  const timing = { overdue: `Was due ${dateText}`, today: "Today", upcoming: dateText }[group];
  const selectedText = isBill ? "already out" : "already in";
  return `${timing} · ${isSelected ? selectedText : "not yet"}`;
}
