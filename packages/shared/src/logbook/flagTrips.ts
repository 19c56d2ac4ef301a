import type { Logbook, Trip } from "../model";
import { getTripEndDate } from "./logbooks";
import { findTripViolation, type TripViolation } from "./tripRules";

/** Returns, for each index, the trip up to that index that `isMoreExtreme` ranks first. */
function listRunningExtremes(
  trips: readonly Trip[],
  isMoreExtreme: (trip: Trip, extreme: Trip) => boolean,
): Trip[] {
  let extreme: Trip | undefined;
  return trips.map((trip) => {
    extreme = !extreme || isMoreExtreme(trip, extreme) ? trip : extreme;
    return extreme;
  });
}

/**
 * Returns the violation of each saved trip that has one, by trip id. `trips` must be in odometer
 * order. A trip that conflicts with any other also conflicts with one of four extremes, so the
 * search takes linear time.
 */
export function flagTrips(logbook: Logbook, trips: readonly Trip[]): Map<string, TripViolation> {
  const runningHighest = listRunningExtremes(
    trips,
    (trip, extreme) => trip.endOdo > extreme.endOdo,
  );
  const runningLatest = listRunningExtremes(
    trips,
    (trip, extreme) => getTripEndDate(trip) > getTripEndDate(extreme),
  );
  const earliestRemaining = listRunningExtremes(
    [...trips].reverse(),
    (trip, extreme) => trip.date < extreme.date,
  ).reverse();

  const violationsByTripId = new Map<string, TripViolation>();
  trips.forEach((trip, index) => {
    const candidates = [
      runningHighest[index - 1],
      runningLatest[index - 1],
      trips[index + 1],
      earliestRemaining[index + 1],
    ].filter((candidate) => candidate !== undefined);
    const violation = findTripViolation(trip, logbook, candidates);
    if (violation) {
      violationsByTripId.set(trip.id, violation);
    }
  });
  return violationsByTripId;
}
