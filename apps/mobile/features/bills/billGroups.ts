import {
  formatDate,
  groupBy,
  searchItems,
  type BillListItem,
  type BillOverview,
  type IsoDate,
} from "@paytide/shared";

import type { ListGroup } from "@/components/ui";

type GroupKey = "overdue" | "beforePayday" | "later" | "paused" | "ended";

/** Groups the bills whose name or category has every word of `searchText`. Omits empty groups. */
export function groupBills(overview: BillOverview, searchText: string): ListGroup<BillListItem>[] {
  const items = searchItems(
    overview.items,
    searchText,
    ({ bill }) => `${bill.name} ${bill.category}`,
  );
  const itemsByKey = groupBy(items, (item) => getGroupKey(item, overview.nextPayday));
  const paydayHeading = overview.isPaydayAssumed
    ? { title: "Next 30 days" }
    : { title: "Before payday", detail: `Payday is ${formatDate(overview.nextPayday)}` };
  const groups = [
    { key: "overdue", heading: { title: "Overdue" } },
    { key: "beforePayday", heading: paydayHeading },
    { key: "later", heading: { title: "Later" } },
    { key: "paused", heading: { title: "Paused" } },
    { key: "ended", heading: { title: "Ended" } },
  ] as const;
  return groups
    .map((group) => ({ ...group, items: itemsByKey.get(group.key) ?? [] }))
    .filter((group) => group.items.length > 0);
}

function getGroupKey({ bill, next }: BillListItem, nextPayday: IsoDate): GroupKey {
  if (!next) {
    return bill.active ? "ended" : "paused";
  }
  if (next.status === "overdue") {
    return "overdue";
  }
  return next.dueDate < nextPayday ? "beforePayday" : "later";
}
