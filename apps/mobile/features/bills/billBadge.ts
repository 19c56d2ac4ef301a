import type { BillEvent, IsoDate } from "@paytide/shared";

import type { BadgeProps } from "@/components/ui";

/** Returns undefined for an occurrence that simply follows its schedule. */
export function getBillBadge(bill: BillEvent, today: IsoDate): BadgeProps | undefined {
  if (bill.status === "paid" || bill.status === "replaced") {
    return { label: "Paid", tone: "green" };
  }
  if (bill.status === "skipped") {
    return { label: "Skipped", tone: "neutral" };
  }
  if (bill.status === "overdue") {
    return { label: "Overdue", tone: "red" };
  }
  if (bill.dueDate === today) {
    return { label: "Due today", tone: "amber" };
  }
  if (bill.dueDate !== bill.scheduledDate) {
    return { label: "Moved" };
  }
  return bill.isOverridden ? { label: "Changed" } : undefined;
}
