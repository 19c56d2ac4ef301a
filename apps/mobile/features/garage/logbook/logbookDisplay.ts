import {
  formatDateRange,
  formatInteger,
  getLogbookWeekNumber,
  getTripEndDate,
  isLogbookDue,
  LOGBOOK_WEEK_COUNT,
  formatDate,
  type IsoDate,
  type Logbook,
  type LogbookWeek,
  type Trip,
} from "@paytide/shared";

import type { BadgeProps, ListGroup } from "@/components/ui";

export function getLogbookBadge(logbook: Logbook, today: IsoDate): BadgeProps {
  if (logbook.status === "complete") {
    return { label: "Complete", tone: "green", icon: "check" };
  }
  if (logbook.status === "abandoned") {
    return { label: "Abandoned", tone: "neutral" };
  }
  return isLogbookDue(logbook, today)
    ? { label: "Ready to complete", tone: "amber" }
    : { label: `Week ${getLogbookWeekNumber(logbook, today)} of ${LOGBOOK_WEEK_COUNT}` };
}

export function formatTripCaption(trip: Trip): string {
  const endDate = getTripEndDate(trip);
  const dateText =
    endDate === trip.date
      ? formatDate(trip.date)
      : formatDateRange({ startDate: trip.date, endDate }, endDate);
  return `${dateText} · ${formatInteger(trip.startOdo)}\u00A0→\u00A0${formatInteger(trip.endOdo)}`;
}

/** Groups trips by week, newest first, under a group of those that are flagged. */
export function groupTrips(
  weeks: readonly LogbookWeek[],
  flaggedTrips: readonly Trip[],
): ListGroup<Trip>[] {
  const flaggedIds = new Set(flaggedTrips.map(({ id }) => id));
  const weekGroups = weeks.map((week) => ({
    key: week.startDate,
    heading: { title: `Week ${week.weekNumber}`, detail: formatDateRange(week) },
    items: week.trips.filter(({ id }) => !flaggedIds.has(id)).reverse(),
  }));
  return [
    { key: "flagged", heading: { title: "Trips to fix" }, items: flaggedTrips },
    ...weekGroups.reverse(),
  ];
}
