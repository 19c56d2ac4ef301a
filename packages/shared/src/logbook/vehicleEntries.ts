import { compareDates } from "../calendar";
import {
  buildDeleteChange,
  type BudgetData,
  type FuelEntry,
  type RecordChange,
  type ServiceEntry,
  type Transaction,
} from "../model";
import { listLogbookTrips, listVehicleLogbooks } from "./logbooks";
import { computeLogbookSummary } from "./logbookSummary";

export type VehicleEntry = FuelEntry | ServiceEntry;

function filterByVehicle<Item extends { vehicleId: string }>(
  records: readonly Item[],
  vehicleId: string,
): Item[] {
  return records.filter((record) => record.vehicleId === vehicleId);
}

/** Lists a vehicle's entries from newest to oldest. */
export function listVehicleEntries<Entry extends VehicleEntry>(
  entries: readonly Entry[],
  vehicleId: string,
): Entry[] {
  return filterByVehicle(entries, vehicleId).sort(
    (first, second) => compareDates(second.date, first.date) || second.odometer - first.odometer,
  );
}

/** Returns the highest reading that any record has for the vehicle, or null without one. */
export function getLatestOdometer(budgetData: BudgetData, vehicleId: string): number | null {
  const { fuelEntries, serviceEntries, logbooks } = budgetData;
  const readings = [
    ...filterByVehicle([...fuelEntries, ...serviceEntries], vehicleId).map(
      (entry) => entry.odometer,
    ),
    ...listVehicleLogbooks(logbooks, vehicleId).map(
      (logbook) =>
        computeLogbookSummary(logbook, listLogbookTrips(budgetData, logbook.id)).closingOdo,
    ),
  ];
  return readings.length === 0 ? null : readings.reduce((max, reading) => Math.max(max, reading));
}

/** Returns 0 for a vehicle without a service entry. */
export function getKmSinceService(budgetData: BudgetData, vehicleId: string): number {
  const [lastService] = listVehicleEntries(budgetData.serviceEntries, vehicleId);
  const odometer = getLatestOdometer(budgetData, vehicleId);
  return lastService && odometer !== null ? odometer - lastService.odometer : 0;
}

/** Deterministic, so that an entry becomes one expense however many devices log it. */
export function getEntryExpenseId(entryId: string): string {
  return `garage_${entryId}`;
}

export function findEntryExpense(budgetData: BudgetData, entryId: string): Transaction | undefined {
  const expenseId = getEntryExpenseId(entryId);
  return budgetData.transactions.find(({ id }) => id === expenseId);
}

export function planLogbookDeletion(budgetData: BudgetData, logbookId: string): RecordChange[] {
  const logbooks = budgetData.logbooks.filter(
    ({ id, mergedIntoId }) => id === logbookId || mergedIntoId === logbookId,
  );
  return [
    ...listLogbookTrips(budgetData, logbookId).map(({ id }) => buildDeleteChange("trip", id)),
    ...logbooks.map(({ id }) => buildDeleteChange("logbook", id)),
  ];
}

/** Deletes a vehicle and its logs. Its expenses stay, because that money has left the account. */
export function planVehicleDeletion(budgetData: BudgetData, vehicleId: string): RecordChange[] {
  const { logbooks, fuelEntries, serviceEntries, odometerYears } = budgetData;
  return [
    ...listVehicleLogbooks(logbooks, vehicleId).flatMap(({ id }) =>
      planLogbookDeletion(budgetData, id),
    ),
    ...filterByVehicle(fuelEntries, vehicleId).map(({ id }) => buildDeleteChange("fuelEntry", id)),
    ...filterByVehicle(serviceEntries, vehicleId).map(({ id }) =>
      buildDeleteChange("serviceEntry", id),
    ),
    ...filterByVehicle(odometerYears, vehicleId).map(({ id }) =>
      buildDeleteChange("odometerYear", id),
    ),
    buildDeleteChange("vehicle", vehicleId),
  ];
}
