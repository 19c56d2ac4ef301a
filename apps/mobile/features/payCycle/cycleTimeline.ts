import {
  formatDateFromToday,
  groupBy,
  listTimelineEntries,
  type BudgetData,
  type RangeQuery,
  type TimelineEntry,
} from "@paytide/shared";

import type { ListGroup } from "@/components/ui";

/** Returns a group for each day in the range on which the balance changes. */
export function listTimelineDays(
  budgetData: BudgetData,
  query: RangeQuery,
): ListGroup<TimelineEntry>[] {
  const entriesByDate = groupBy(listTimelineEntries(budgetData, query), ({ event }) => event.date);
  return [...entriesByDate].map(([date, items]) => ({
    key: date,
    heading: {
      title: formatDateFromToday(date, query.today),
      detail: date === query.today ? "Today" : undefined,
    },
    items,
  }));
}
