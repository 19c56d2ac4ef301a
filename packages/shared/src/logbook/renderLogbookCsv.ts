import { renderCsv, type CsvCell } from "../documents";
import type { Trip } from "../model";
import { formatCentsForInput } from "../money";
import {
  assertExportable,
  buildCostSection,
  buildPeriodSection,
  buildVehicleSection,
  buildYearSection,
  INCOMPLETE_NOTICE,
  listExportNotes,
  STATUS_LABELS,
} from "./exportContent";
import type { LogbookReport } from "./logbookReport";
import { getTripEndDate, getTripKm } from "./logbooks";

const VALUE_FORMATTERS = {
  formatNumber: String,
  formatAmount: formatCentsForInput,
  formatDay: String,
};

const JOURNEY_HEADINGS = [
  "Began",
  "Ended",
  "Start odometer",
  "End odometer",
  "Kilometres",
  "Use",
  "Reason",
];

function toJourneyCells(trip: Trip): CsvCell[] {
  const { date, startOdo, endOdo, business, purpose } = trip;
  const useLabel = business ? "Business" : "Private";
  return [date, getTripEndDate(trip), startOdo, endOdo, getTripKm(trip), useLabel, purpose];
}

/** Returns the PDF's facts and notes, then a row per journey. Throws while a trip is flagged. */
export function renderLogbookCsv(report: LogbookReport): string {
  assertExportable(report);
  const { vehicle, logbook, trips } = report;
  const sections = [
    buildVehicleSection,
    buildPeriodSection,
    buildYearSection,
    buildCostSection,
  ].map((buildSection) => buildSection(report, VALUE_FORMATTERS));
  return renderCsv([
    ["Vehicle logbook", vehicle.name],
    ["Status", STATUS_LABELS[logbook.status]],
    ...(logbook.status === "complete" ? [] : [[INCOMPLETE_NOTICE]]),
    ...sections.flatMap(({ title, facts }) => [[], [title], ...facts]),
    [],
    ...listExportNotes(report).map((note) => [note]),
    [],
    JOURNEY_HEADINGS,
    ...trips.map(toJourneyCells),
  ]);
}
