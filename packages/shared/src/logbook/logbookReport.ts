import type { BudgetData, Cents, IsoDate, Logbook, Trip, Vehicle } from "../model";
import { applyRatio } from "../money";
import { flagTrips } from "./flagTrips";
import { getIncomeYear, getYearReadings, sumYearCosts, type YearReadings } from "./incomeYears";
import { listLogbookTrips } from "./logbooks";
import { computeLogbookSummary, type LogbookSummary } from "./logbookSummary";

export const ELECTRIC_FUEL_TYPE = "Electric";

interface LogbookReportQuery {
  vehicle: Vehicle;
  logbook: Logbook;
  incomeYear: number;
  today: IsoDate;
}

export interface LogbookReport extends LogbookReportQuery {
  trips: Trip[];
  /** The report cannot be exported until this is 0. */
  flaggedTripCount: number;
  summary: LogbookSummary;
  yearReadings: YearReadings;
  /** Null without both `yearReadings`. `businessKm` is estimated from the logbook's percentage. */
  yearDistances: { totalKm: number; businessKm: number } | null;
  /** The income year's recorded costs. */
  costs: { fuel: Cents; service: Cents; total: Cents; businessShare: Cents };
}

/** Gathers the figures that the summary screen, the PDF and the CSV show. */
export function buildLogbookReport(
  budgetData: BudgetData,
  query: LogbookReportQuery,
): LogbookReport {
  const { vehicle, logbook, incomeYear } = query;
  const trips = listLogbookTrips(budgetData, logbook.id);
  const summary = computeLogbookSummary(logbook, trips);
  const vehicleYear = { vehicleId: vehicle.id, incomeYear };
  const fuel = sumYearCosts(budgetData.fuelEntries, vehicleYear);
  const service = sumYearCosts(budgetData.serviceEntries, vehicleYear);
  const total = fuel + service;
  const yearReadings = getYearReadings(budgetData, vehicleYear);
  return {
    ...query,
    trips,
    flaggedTripCount: flagTrips(logbook, trips).size,
    summary,
    yearReadings,
    yearDistances: computeYearDistances(yearReadings, summary),
    costs: { fuel, service, total, businessShare: computeBusinessShare(total, summary) },
  };
}

function computeYearDistances(
  { openingOdo, closingOdo }: YearReadings,
  summary: LogbookSummary,
): LogbookReport["yearDistances"] {
  // Readings that were entered on two devices can be out of order.
  if (openingOdo === null || closingOdo === null || closingOdo < openingOdo) {
    return null;
  }
  const totalKm = closingOdo - openingOdo;
  return { totalKm, businessKm: computeBusinessShare(totalKm, summary) };
}

/** `quantity` is in whole cents or kilometres, and so is the result. */
function computeBusinessShare(quantity: number, { businessKm, totalKm }: LogbookSummary): number {
  return totalKm === 0 ? 0 : applyRatio(quantity, Math.min(businessKm, totalKm), totalKm);
}

/** Names the details that the tax law asks for and the user has yet to enter. */
export function listMissingDetails(report: LogbookReport): string[] {
  const { vehicle, incomeYear, yearReadings, today } = report;
  const hasYearEnded = incomeYear < getIncomeYear(today);
  const needsCapacity = vehicle.fuelType !== ELECTRIC_FUEL_TYPE && !vehicle.engineCapacityCc;
  return [
    vehicle.make === "" && "make",
    vehicle.model === "" && "model",
    needsCapacity && "engine size",
    vehicle.plate === "" && "number plate",
    yearReadings.openingOdo === null && "the odometer on 1 July",
    yearReadings.closingOdo === null && hasYearEnded && "the odometer on 30 June",
  ].filter((name) => name !== false);
}
