import { addDays, compareDates } from "../calendar";
import type { BudgetData, IsoDate, Logbook, Trip } from "../model";

export const LOGBOOK_WEEK_COUNT = 12;
const LAST_DAY_OFFSET = LOGBOOK_WEEK_COUNT * 7 - 1;

export function getLogbookEndDate(startDate: IsoDate): IsoDate {
  return addDays(startDate, LAST_DAY_OFFSET);
}

export function getLogbookStartDate(endDate: IsoDate): IsoDate {
  return addDays(endDate, -LAST_DAY_OFFSET);
}

export function getTripEndDate(trip: Pick<Trip, "date" | "endDate">): IsoDate {
  return trip.endDate ?? trip.date;
}

export function getTripKm(trip: Pick<Trip, "startOdo" | "endOdo">): number {
  return trip.endOdo - trip.startOdo;
}

/** Lists a vehicle's logbooks: the active one, then the rest from newest to oldest. */
export function listVehicleLogbooks(logbooks: readonly Logbook[], vehicleId: string): Logbook[] {
  return logbooks
    .filter((logbook) => logbook.vehicleId === vehicleId && logbook.mergedIntoId === null)
    .sort(
      (first, second) =>
        Number(second.status === "active") - Number(first.status === "active") ||
        compareDates(second.startDate, first.startDate),
    );
}

/** Lists a logbook's trips in odometer order. Those of merged logbooks take its `logbookId`. */
export function listLogbookTrips(
  { logbooks, trips }: Pick<BudgetData, "logbooks" | "trips">,
  logbookId: string,
): Trip[] {
  const logbookIds = new Set([logbookId]);
  // A Set iterator also visits the ids that are added during the loop.
  for (const parentId of logbookIds) {
    const mergedLogbooks = logbooks.filter(({ mergedIntoId }) => mergedIntoId === parentId);
    mergedLogbooks.forEach(({ id }) => logbookIds.add(id));
  }
  return trips
    .filter((trip) => logbookIds.has(trip.logbookId))
    .map((trip) => (trip.logbookId === logbookId ? trip : { ...trip, logbookId }))
    .sort((first, second) => first.startOdo - second.startOdo);
}

/** Lists up to `maxCount` distinct purposes of `trips`, starting from the last trip. */
export function listRecentPurposes(trips: readonly Trip[], maxCount: number): string[] {
  const purposesByKey = new Map<string, string>();
  for (const { purpose } of [...trips].reverse()) {
    const key = purpose.toLowerCase();
    if (purpose !== "" && !purposesByKey.has(key)) {
      purposesByKey.set(key, purpose);
    }
    if (purposesByKey.size === maxCount) {
      break;
    }
  }
  return [...purposesByKey.values()];
}
