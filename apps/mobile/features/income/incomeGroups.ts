import { compareDates, groupBy, type IncomeListItem } from "@paytide/shared";

import type { ListGroup } from "@/components/ui";

const GROUP_TITLES = ["Running late", "Regular", "One-off", "Paused", "Received", "Ended"] as const;

export function groupIncomeSources(items: readonly IncomeListItem[]): ListGroup<IncomeListItem>[] {
  const itemsByTitle = groupBy(items, getGroupTitle);
  itemsByTitle.get("Received")?.sort(compareLatestReceivedFirst);
  return GROUP_TITLES.map((title) => ({
    key: title,
    heading: { title },
    items: itemsByTitle.get(title) ?? [],
  }));
}

export function canSetPayCycle(item: IncomeListItem): boolean {
  return getGroupTitle(item) === "Regular";
}

function compareLatestReceivedFirst(first: IncomeListItem, second: IncomeListItem): number {
  return compareDates(second.receivedPay?.date ?? "", first.receivedPay?.date ?? "");
}

function getGroupTitle({
  source,
  next,
  receivedPay,
}: IncomeListItem): (typeof GROUP_TITLES)[number] {
  if (!source.active) {
    return "Paused";
  }
  if (!next) {
    return receivedPay ? "Received" : "Ended";
  }
  if (next.status === "late") {
    return "Running late";
  }
  return source.frequency === "once" ? "One-off" : "Regular";
}
