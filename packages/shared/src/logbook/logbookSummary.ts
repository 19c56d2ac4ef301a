import { addDays, countDaysBetween, isDateInRange } from "../calendar";
import type { DateRange, IsoDate, Logbook, Trip } from "../model";
import { getTripKm, LOGBOOK_WEEK_COUNT } from "./logbooks";

interface LoggedDistances {
  businessKm: number;
  /** Private trips that were logged. */
  privateKm: number;
}

export interface LogbookSummary extends LoggedDistances {
  /** Until the logbook is complete, the highest trip reading. */
  closingOdo: number;
  totalKm: number;
  unloggedKm: number;
  /** From 0 to 100, unrounded. */
  businessPercent: number;
}

export interface LogbookWeek extends DateRange, LoggedDistances {
  /** From 1 to 12. */
  weekNumber: number;
  trips: Trip[];
}

type MeasuredLogbook = Pick<Logbook, "id" | "startOdo"> & Partial<Logbook>;
type MeasuredTrip = Pick<Trip, "logbookId" | "startOdo" | "endOdo" | "business"> & Partial<Trip>;

function sumLoggedDistances(trips: readonly MeasuredTrip[]): LoggedDistances {
  const distances = { businessKm: 0, privateKm: 0 };
  for (const trip of trips) {
    distances[trip.business ? "businessKm" : "privateKm"] += getTripKm(trip);
  }
  return distances;
}

/** Measures business use over the odometer span, so unlogged kilometres count as private. */
export function computeLogbookSummary(
  logbook: MeasuredLogbook,
  trips: readonly MeasuredTrip[],
): LogbookSummary {
  const ownTrips = trips.filter((trip) => trip.logbookId === logbook.id);
  const { businessKm, privateKm } = sumLoggedDistances(ownTrips);
  const closingOdo =
    logbook.endOdo ?? ownTrips.reduce((max, trip) => Math.max(max, trip.endOdo), logbook.startOdo);
  // The clamps apply only while edits from two devices conflict, which also blocks the export.
  const totalKm = Math.max(closingOdo - logbook.startOdo, 0);
  return {
    closingOdo,
    totalKm,
    businessKm,
    privateKm,
    unloggedKm: Math.max(totalKm - businessKm - privateKm, 0),
    businessPercent: totalKm === 0 ? 0 : Math.min((businessKm * 100) / totalKm, 100),
  };
}

/** Splits `trips` by the week in which they start. A trip outside the period is in no week. */
export function listLogbookWeeks(logbook: Logbook, trips: readonly Trip[]): LogbookWeek[] {
  return Array.from({ length: LOGBOOK_WEEK_COUNT }, (_week, index) => {
    const startDate = addDays(logbook.startDate, index * 7);
    const range = { startDate, endDate: addDays(startDate, 6) };
    const weekTrips = trips.filter((trip) => isDateInRange(trip.date, range));
    return { ...range, ...sumLoggedDistances(weekTrips), weekNumber: index + 1, trips: weekTrips };
  });
}

/** The closing reading can be taken from the period's last day on. */
export function isLogbookDue(logbook: Logbook, today: IsoDate): boolean {
  return logbook.status === "active" && today >= logbook.endDate;
}

export function getLogbookWeekNumber(logbook: Logbook, today: IsoDate): number {
  const weekNumber = Math.floor(countDaysBetween(logbook.startDate, today) / 7) + 1;
  return Math.min(Math.max(weekNumber, 1), LOGBOOK_WEEK_COUNT);
}
