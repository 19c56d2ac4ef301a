import { compareDates, formatDate } from "../calendar";
import type { BudgetData, IsoDate } from "../model";
import { formatKm } from "./formatMeasures";
import type { YearReadings } from "./incomeYears";
import { listVehicleLogbooks } from "./logbooks";
import type { LogbookPeriod } from "./logbookRules";
import type { RuleViolation } from "./tripRules";
import { listVehicleEntries, type VehicleEntry } from "./vehicleEntries";

/** Orders the readings of one date. Two that were taken during the day have no known order. */
const TIME_OF_DAY_ORDER = { start: 0, during: 1, end: 2 };

interface Reading {
  date: IsoDate;
  timeOfDay: keyof typeof TIME_OF_DAY_ORDER;
  odometer: number | null;
}

export interface RecordedReading extends Reading {
  odometer: number;
  recordId: string;
  /** Tells the user which record holds the reading: "the fill-up". */
  sourceText: string;
}

/** Lists the readings of a vehicle's fuel and service entries. */
export function listEntryReadings(budgetData: BudgetData, vehicleId: string): RecordedReading[] {
  const listReadings = (entries: readonly VehicleEntry[], sourceText: string): RecordedReading[] =>
    listVehicleEntries(entries, vehicleId).map(({ id, date, odometer }) => ({
      recordId: id,
      sourceText,
      date,
      timeOfDay: "during",
      odometer,
    }));
  return [
    ...listReadings(budgetData.fuelEntries, "the fill-up"),
    ...listReadings(budgetData.serviceEntries, "the service"),
  ];
}

/** Lists the opening and closing readings of a vehicle's logbooks, except abandoned ones. */
export function listLogbookReadings(budgetData: BudgetData, vehicleId: string): RecordedReading[] {
  return listVehicleLogbooks(budgetData.logbooks, vehicleId)
    .filter(({ status }) => status !== "abandoned")
    .flatMap((logbook) => [
      { ...getOpeningReading(logbook), recordId: logbook.id, sourceText: "the logbook's start" },
      { ...getClosingReading(logbook), recordId: logbook.id, sourceText: "the logbook's end" },
    ])
    .filter((reading): reading is RecordedReading => reading.odometer !== null);
}

function getOpeningReading({ startDate, startOdo }: LogbookPeriod): Reading {
  return { date: startDate, timeOfDay: "start", odometer: startOdo };
}

function getClosingReading({ endDate, endOdo }: LogbookPeriod): Reading {
  return { date: endDate, timeOfDay: "end", odometer: endOdo };
}

function compareReadingTimes(first: Reading, second: Reading): number {
  return (
    compareDates(first.date, second.date) ||
    TIME_OF_DAY_ORDER[first.timeOfDay] - TIME_OF_DAY_ORDER[second.timeOfDay]
  );
}

/** Checks that the odometer does not run backwards between `reading` and any recorded one. */
function findReadingViolation<Field extends string>(
  field: Field,
  reading: Reading,
  recordedReadings: readonly RecordedReading[],
): RuleViolation<Field> | null {
  const { odometer } = reading;
  if (odometer === null) {
    return null;
  }
  const conflict = recordedReadings.find((other) => {
    const order = compareReadingTimes(other, reading);
    return (order < 0 && other.odometer > odometer) || (order > 0 && other.odometer < odometer);
  });
  if (!conflict) {
    return null;
  }
  const comparison = conflict.odometer > odometer ? "already" : "only";
  const dateText = formatDate(conflict.date, "dayMonthYear");
  const message = `The odometer was ${comparison} ${formatKm(conflict.odometer)} at ${conflict.sourceText} on ${dateText}. Check both readings.`;
  return { field, message };
}

/** A mistyped reading would distort the fuel economy. */
export function findEntryReadingViolation(
  { date, odometer }: Pick<VehicleEntry, "date" | "odometer">,
  recordedReadings: readonly RecordedReading[],
): RuleViolation<"odometer"> | null {
  return findReadingViolation(
    "odometer",
    { date, timeOfDay: "during", odometer },
    recordedReadings,
  );
}

/** A span shorter than the one that fuel and service records prove would overstate business use. */
export function findPeriodReadingViolation(
  period: LogbookPeriod,
  recordedReadings: readonly RecordedReading[],
): RuleViolation<"startOdo" | "endOdo"> | null {
  return (
    findReadingViolation("startOdo", getOpeningReading(period), recordedReadings) ??
    findReadingViolation("endOdo", getClosingReading(period), recordedReadings)
  );
}

/** An export must not show an income year that contradicts the logbook within it. */
export function findYearReadingViolation(
  { incomeYear, openingOdo, closingOdo }: YearReadings & { incomeYear: number },
  recordedReadings: readonly RecordedReading[],
): RuleViolation<keyof YearReadings> | null {
  if (openingOdo !== null && closingOdo !== null && closingOdo < openingOdo) {
    return { field: "closingOdo", message: "The closing reading can't be below the opening one." };
  }
  const opening: Reading = {
    date: `${incomeYear}-07-01`,
    timeOfDay: "start",
    odometer: openingOdo,
  };
  const closing: Reading = {
    date: `${incomeYear + 1}-06-30`,
    timeOfDay: "end",
    odometer: closingOdo,
  };
  return (
    findReadingViolation("openingOdo", opening, recordedReadings) ??
    findReadingViolation("closingOdo", closing, recordedReadings)
  );
}
