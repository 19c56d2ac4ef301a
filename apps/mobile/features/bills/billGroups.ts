import {
  formatDate,
  groupBy,
  type BillListItem,
  type BillOverview,
  type IsoDate,
} from "@paytide/shared";

import type { ListGroup } from "@/components/ui";

type GroupKey = "overdue" | "beforePayday" | "later" | "paused" | "ended";

/** Groups the bills whose name or category has every word of `searchText`. Omits empty groups. */
export function groupBills(overview: BillOverview, searchText: string): ListGroup<BillListItem>[] {
  const words = normalizeText(searchText).split(/\s+/).filter(Boolean);
  const items = overview.items.filter(({ bill }) =>
    words.every((word) => normalizeText(`${bill.name} ${bill.category}`).includes(word)),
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

/** Removes case, accents and apostrophes, which phone keyboards type inconsistently. */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();
}
