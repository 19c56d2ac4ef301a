import {
  formatCount,
  formatDateFromToday,
  formatDateRange,
  joinCaptionParts,
  listBankHolidays,
  type Cents,
  type IsoDate,
  type Occurrence,
} from "@paytide/shared";

import type { BadgeProps } from "@/components/ui";

import { describeRelativeDate } from "./scheduleText";

const STATUS_BADGES: Partial<Record<Occurrence["status"], BadgeProps>> = {
  overdue: { label: "Overdue", tone: "red" },
  paid: { label: "Paid", tone: "green" },
  replaced: { label: "Paid", tone: "green" },
  skipped: { label: "Skipped", tone: "neutral" },
  late: { label: "Late", tone: "amber" },
  received: { label: "Received", tone: "green" },
};

/** Returns undefined for a pay or bill that simply follows its schedule. */
export function getOccurrenceBadge(occurrence: Occurrence): BadgeProps | undefined {
  const statusBadge = STATUS_BADGES[occurrence.status];
  if (statusBadge) {
    return statusBadge;
  }
  if (occurrence.isOverridden) {
    return { label: "Changed", tone: "accent" };
  }
  const hasLeave = occurrence.eventType === "income" && occurrence.leaveReduction > 0;
  return hasLeave ? { label: "Leave", tone: "amber" } : undefined;
}

/** An overdue bill shows its due date, although it counts today. */
export function getDisplayDate(occurrence: Occurrence): IsoDate {
  return occurrence.eventType === "bill" ? occurrence.dueDate : occurrence.date;
}

/** Unsigned. A skipped bill and a late invoice show their amount, although they count as 0. */
export function getDisplayAmount(occurrence: Occurrence): Cents {
  if (occurrence.eventType === "bill") {
    return occurrence.linkedTransaction?.amount ?? occurrence.shareAmount;
  }
  return occurrence.status === "late"
    ? (occurrence.overrideAmount ?? occurrence.expectedAmount)
    : occurrence.amount;
}

/** Returns "14 shifts · 4 – 17 Jan" or "In 4 days", and the reason for a moved date. */
export function describeOccurrence(occurrence: Occurrence, today: IsoDate): string {
  const roster = occurrence.eventType === "income" ? occurrence.roster : null;
  const parts = roster
    ? [
        formatCount(roster.shiftCount, "shift"),
        roster.coveredDates && formatDateRange(roster.coveredDates, today),
      ]
    : [describeRelativeDate(getDisplayDate(occurrence), today)];
  return joinCaptionParts([...parts, describeMove(occurrence, today)]);
}

function describeMove(occurrence: Occurrence, today: IsoDate): string | null {
  const { scheduledDate, unadjustedDate } = occurrence;
  if (getDisplayDate(occurrence) !== scheduledDate) {
    return `was due ${formatDateFromToday(scheduledDate, today)}`;
  }
  if (scheduledDate === unadjustedDate) {
    return null;
  }
  const [holiday] = listBankHolidays({ startDate: unadjustedDate, endDate: unadjustedDate });
  return `moved for ${holiday?.name ?? "the weekend"}`;
}
