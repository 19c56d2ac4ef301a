import { countRangeDays, formatDate, formatDateRange, isDateInRange } from "../calendar";
import type { Logbook, Trip } from "../model";
import { formatInteger } from "../money";
import { formatKm } from "./formatMeasures";
import { getTripEndDate, getTripKm } from "./logbooks";

/** A broken rule: the field to correct, and a sentence for the app's users. */
export interface RuleViolation<Field extends string = string> {
  field: Field;
  message: string;
}

export type TripViolation = RuleViolation<"date" | "endDate" | "startOdo" | "endOdo" | "purpose">;

const MAX_SHORT_PURPOSE_LENGTH = 40;
const MAX_USUAL_DAILY_KM = 1_000;

export function shortenPurpose(purpose: string): string {
  const excerpt = [...purpose].slice(0, MAX_SHORT_PURPOSE_LENGTH).join("");
  return excerpt === purpose ? purpose : `${excerpt}…`;
}

/** Returns "the trip “Site visit” on Tue 12 Jan (50,000 – 50,040 km)". */
export function describeTrip({ purpose, date, startOdo, endOdo }: Trip): string {
  const quotedPurpose = purpose && ` “${shortenPurpose(purpose)}”`;
  return `the trip${quotedPurpose} on ${formatDate(date)} (${formatInteger(startOdo)} – ${formatKm(endOdo)})`;
}

/** Such a trip is valid, but more often the result of a mistyped reading. */
export function isTripUnusuallyLong(
  trip: Pick<Trip, "date" | "endDate" | "startOdo" | "endOdo">,
): boolean {
  const dayCount = countRangeDays({ startDate: trip.date, endDate: getTripEndDate(trip) });
  return getTripKm(trip) > dayCount * MAX_USUAL_DAILY_KM;
}

/** Checks the rules that need no other record. */
export function findTripFieldViolation(trip: Trip): TripViolation | null {
  if (trip.endOdo <= trip.startOdo) {
    const message = `The end reading needs to be higher than the start (${formatKm(trip.startOdo)}).`;
    return { field: "endOdo", message };
  }
  if (getTripEndDate(trip) < trip.date) {
    return { field: "endDate", message: "A trip can't end before the day it starts." };
  }
  if (trip.business && trip.purpose === "") {
    return { field: "purpose", message: "Say what this business trip was for." };
  }
  return null;
}

/** Checks that `trip` lies within the dates and readings of `logbook`. */
export function findTripPeriodViolation(trip: Trip, logbook: Logbook): TripViolation | null {
  const isStartInPeriod = isDateInRange(trip.date, logbook);
  if (!isStartInPeriod || getTripEndDate(trip) > logbook.endDate) {
    const message = `A trip needs to be within the logbook's 12 weeks (${formatDateRange(logbook)}).`;
    return { field: isStartInPeriod ? "endDate" : "date", message };
  }
  if (trip.startOdo < logbook.startOdo) {
    const message = `The start reading can't be below the logbook's opening reading (${formatKm(logbook.startOdo)}).`;
    return { field: "startOdo", message };
  }
  if (logbook.endOdo !== null && trip.endOdo > logbook.endOdo) {
    const message = `The end reading can't be above the logbook's closing reading (${formatKm(logbook.endOdo)}).`;
    return { field: "endOdo", message };
  }
  return null;
}

function isInOrder(earlierTrip: Trip, laterTrip: Trip): boolean {
  return earlierTrip.endOdo <= laterTrip.startOdo && getTripEndDate(earlierTrip) <= laterTrip.date;
}

/** Checks that the odometer never runs backwards, and names the conflict with the nearest reading. */
export function findTripOrderViolation(trip: Trip, trips: readonly Trip[]): TripViolation | null {
  const getGapKm = (other: Trip): number => Math.abs(other.startOdo - trip.startOdo);
  const [conflict] = trips
    .filter((other) => other.id !== trip.id && !isInOrder(other, trip) && !isInOrder(trip, other))
    .sort((first, second) => getGapKm(first) - getGapKm(second));
  return conflict ? describeConflict(trip, conflict) : null;
}

function describeConflict(trip: Trip, other: Trip): TripViolation {
  const otherText = describeTrip(other);
  if (trip.endOdo <= other.startOdo) {
    return {
      field: "startOdo",
      message: `This comes after ${otherText}, but its readings are lower.`,
    };
  }
  if (trip.startOdo >= other.endOdo) {
    return {
      field: "startOdo",
      message: `This comes before ${otherText}, but its readings are higher.`,
    };
  }
  const isEarlier = trip.date <= other.date && trip.startOdo < other.startOdo;
  return { field: isEarlier ? "endOdo" : "startOdo", message: `This overlaps ${otherText}.` };
}

/** Checks every rule for `trip`. `trips` are those of `logbook`, and may include its saved version. */
export function findTripViolation(
  trip: Trip,
  logbook: Logbook,
  trips: readonly Trip[],
): TripViolation | null {
  return (
    findTripFieldViolation(trip) ??
    findTripPeriodViolation(trip, logbook) ??
    findTripOrderViolation(trip, trips)
  );
}
