import type { Cents, IsoDate, Logbook } from "../model";
import { formatBusinessPercent } from "./formatMeasures";
import { formatIncomeYear, getIncomeYear, listLogbookConditions } from "./incomeYears";
import { ELECTRIC_FUEL_TYPE, type LogbookReport } from "./logbookReport";

/** The PDF formats values for reading, and the CSV for calculation. */
interface ValueFormats {
  formatNumber: (value: number) => string;
  formatAmount: (amount: Cents) => string;
  formatDay: (date: IsoDate) => string;
}

export interface FactSection {
  title: string;
  facts: [label: string, value: string][];
}

const NOT_RECORDED = "Not recorded";

export const STATUS_LABELS: Record<Logbook["status"], string> = {
  active: "In progress",
  complete: "Complete",
  abandoned: "Abandoned",
};

export const INCOMPLETE_NOTICE =
  "This logbook has not been completed, so its figures run only to the last recorded journey and cannot yet support a claim.";

export function assertExportable({ logbook, flaggedTripCount }: LogbookReport): void {
  if (flaggedTripCount > 0) {
    throw new Error(`Logbook ${logbook.id} has flaggedTripCount ${flaggedTripCount}; expected 0`);
  }
}

export function buildVehicleSection(
  { vehicle }: LogbookReport,
  formats: ValueFormats,
): FactSection {
  const { make, model, plate, fuelType, engineCapacityCc } = vehicle;
  const capacity = engineCapacityCc ? formats.formatNumber(engineCapacityCc) : NOT_RECORDED;
  return {
    title: "Car",
    facts: [
      ["Make", make || NOT_RECORDED],
      ["Model", model || NOT_RECORDED],
      ["Engine capacity (cc)", fuelType === ELECTRIC_FUEL_TYPE ? "None (electric)" : capacity],
      ["Registration", plate || NOT_RECORDED],
    ],
  };
}

export function buildPeriodSection(
  { logbook, summary }: LogbookReport,
  { formatNumber, formatDay }: ValueFormats,
): FactSection {
  const closingLabel = logbook.endOdo === null ? "Latest" : "Closing";
  return {
    title: "Logbook period",
    facts: [
      ["First day", formatDay(logbook.startDate)],
      ["Last day", formatDay(logbook.endDate)],
      ["Opening odometer (km)", formatNumber(logbook.startOdo)],
      [`${closingLabel} odometer (km)`, formatNumber(summary.closingOdo)],
      ["Total kilometres", formatNumber(summary.totalKm)],
      ["Business kilometres", formatNumber(summary.businessKm)],
      ["Private kilometres, logged", formatNumber(summary.privateKm)],
      ["Private kilometres, unlogged", formatNumber(summary.unloggedKm)],
      ["Business-use percentage", formatBusinessPercent(summary.businessPercent)],
    ],
  };
}

export function buildYearSection(
  { incomeYear, yearReadings, yearDistances, today }: LogbookReport,
  { formatNumber }: ValueFormats,
): FactSection {
  const { openingOdo, closingOdo } = yearReadings;
  const missingText = incomeYear < getIncomeYear(today) ? NOT_RECORDED : "Year not ended";
  const distanceFacts: FactSection["facts"] = yearDistances
    ? [
        ["Kilometres in the year", formatNumber(yearDistances.totalKm)],
        ["Estimated business kilometres", formatNumber(yearDistances.businessKm)],
      ]
    : [];
  return {
    title: `Odometer record, ${formatIncomeYear(incomeYear)}`,
    facts: [
      [
        `Opening, 1 Jul ${incomeYear} (km)`,
        openingOdo === null ? NOT_RECORDED : formatNumber(openingOdo),
      ],
      [
        `Closing, 30 Jun ${incomeYear + 1} (km)`,
        closingOdo === null ? missingText : formatNumber(closingOdo),
      ],
      ...distanceFacts,
    ],
  };
}

export function buildCostSection(
  { incomeYear, costs, summary }: LogbookReport,
  { formatAmount, formatNumber }: ValueFormats,
): FactSection {
  const ratio = `${formatNumber(summary.businessKm)} of ${formatNumber(summary.totalKm)} km`;
  return {
    title: `Recorded costs, ${formatIncomeYear(incomeYear)}`,
    facts: [
      ["Fuel", formatAmount(costs.fuel)],
      ["Servicing and repairs", formatAmount(costs.service)],
      ["Total recorded costs", formatAmount(costs.total)],
      [`Business share (${ratio})`, formatAmount(costs.businessShare)],
    ],
  };
}

export function listExportNotes({ logbook }: LogbookReport): string[] {
  return [
    ...listLogbookConditions(logbook),
    "Business use is business kilometres divided by all kilometres between the period's odometer readings. Unlogged kilometres count as private.",
    "Costs are in Australian dollars, as entered in the fuel and service logs. Registration, insurance, interest and decline in value are not tracked there.",
  ];
}
