import { groupBy, type IncomeListItem } from "@paytide/shared";

import type { ListGroup } from "@/components/ui";

const GROUP_TITLES = ["Running late", "Regular", "One-off", "Paused", "Ended"] as const;

export function groupIncomeSources(items: readonly IncomeListItem[]): ListGroup<IncomeListItem>[] {
  const itemsByTitle = groupBy(items, getGroupTitle);
  return GROUP_TITLES.map((title) => ({
    key: title,
    heading: { title },
    items: itemsByTitle.get(title) ?? [],
  }));
}

export function canSetPayCycle(item: IncomeListItem): boolean {
  return getGroupTitle(item) === "Regular";
}

function getGroupTitle({ source, next }: IncomeListItem): (typeof GROUP_TITLES)[number] {
  if (!source.active) {
    return "Paused";
  }
  if (!next) {
    return "Ended";
  }
  if (next.status === "late") {
    return "Running late";
  }
  return source.frequency === "once" ? "One-off" : "Regular";
}
