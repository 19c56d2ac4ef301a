import type { Logbook, Trip } from "../model";
import { formatKm } from "./formatMeasures";
import { getLogbookEndDate, getTripEndDate, listVehicleLogbooks } from "./logbooks";
import { describeTrip, type RuleViolation } from "./tripRules";

export type LogbookPeriod = Pick<
  Logbook,
  "startDate" | "endDate" | "startOdo" | "endOdo" | "status"
>;

type LogbookViolation = RuleViolation<"startDate" | "startOdo" | "endOdo">;

/** Checks the period and readings of `logbook`, and that they enclose `trips` (in odometer order). */
export function findLogbookViolation(
  logbook: LogbookPeriod,
  trips: readonly Trip[],
): LogbookViolation | null {
  const { startDate, endDate, startOdo, endOdo, status } = logbook;
  if (endDate !== getLogbookEndDate(startDate)) {
    return { field: "startDate", message: "A logbook covers exactly 12 weeks." };
  }
  if (status === "complete" && endOdo === null) {
    return { field: "endOdo", message: "Enter the closing reading to complete the logbook." };
  }
  if (endOdo !== null && endOdo <= startOdo) {
    const message = `The closing reading needs to be higher than the opening one (${formatKm(startOdo)}).`;
    return { field: "endOdo", message };
  }
  return findExcludedTripViolation(logbook, trips);
}

function findExcludedTripViolation(
  { startDate, endDate, startOdo, endOdo }: LogbookPeriod,
  trips: readonly Trip[],
): LogbookViolation | null {
  const excludedTrip = trips.find(
    (trip) => trip.date < startDate || getTripEndDate(trip) > endDate,
  );
  if (excludedTrip) {
    const message = `These 12 weeks would leave out ${describeTrip(excludedTrip)}.`;
    return { field: "startDate", message };
  }
  const firstTrip = trips.at(0);
  if (firstTrip && firstTrip.startOdo < startOdo) {
    const message = `The opening reading can't be above the start of ${describeTrip(firstTrip)}.`;
    return { field: "startOdo", message };
  }
  const lastTrip = trips.at(-1);
  if (lastTrip && endOdo !== null && lastTrip.endOdo > endOdo) {
    const message = `The closing reading can't be below the end of ${describeTrip(lastTrip)}.`;
    return { field: "endOdo", message };
  }
  return null;
}

/** Returns the vehicle's other active logbook, when `logbook` is active too. */
export function findOtherActiveLogbook(
  logbook: Logbook,
  logbooks: readonly Logbook[],
): Logbook | undefined {
  if (logbook.status !== "active") {
    return undefined;
  }
  return listVehicleLogbooks(logbooks, logbook.vehicleId).find(
    ({ id, status }) => id !== logbook.id && status === "active",
  );
}

/**
 * Returns the fields that make `logbook` give way to the vehicle's other active one, or null when
 * there is none. If their periods overlap, the other one takes over its trips.
 */
export function resolveDuplicateLogbook(
  logbook: Logbook,
  logbooks: readonly Logbook[],
): Pick<Logbook, "status" | "mergedIntoId"> | null {
  const other = findOtherActiveLogbook(logbook, logbooks);
  if (!other) {
    return null;
  }
  const hasOverlap = logbook.startDate <= other.endDate && other.startDate <= logbook.endDate;
  return { status: "abandoned", mergedIntoId: hasOverlap ? other.id : null };
}
