import { z } from "zod";

import { getCategoryCapId } from "./category";
import { getOdometerYearId } from "./garage";
import { idSchema } from "./primitives";
import { RECORD_SCHEMAS } from "./recordTypes";
import { getOccurrenceId } from "./schedule";
import { clampSetAside } from "./setAside";

const idShape = { id: idSchema };

function createListSchema<Item extends z.ZodType>(
  itemSchema: Item,
): z.ZodDefault<z.ZodArray<Item>> {
  return z.array(itemSchema).default([]);
}

/** For record types with a natural key: an input without `id` gets `getDefaultId(fields)`. */
function addDefaultId<Fields extends object>(
  fieldsSchema: z.ZodType<Fields>,
  getDefaultId: (fields: Fields) => string,
): z.ZodType<Fields & { id: string }> {
  return fieldsSchema
    .and(z.object({ id: idSchema.optional() }))
    .transform((record) => ({ ...record, id: record.id ?? getDefaultId(record) }));
}

export const budgetDataSchema = z.object({
  budget: RECORD_SCHEMAS.budget.extend(idShape),
  balanceSnapshots: createListSchema(
    addDefaultId(RECORD_SCHEMAS.balanceSnapshot, (snapshot) =>
      [snapshot.date, Date.parse(snapshot.createdAt)].join("_"),
    ),
  ),
  incomeSources: createListSchema(RECORD_SCHEMAS.incomeSource.extend(idShape)),
  payOverrides: createListSchema(
    addDefaultId(RECORD_SCHEMAS.payOverride, (override) =>
      getOccurrenceId(override.incomeSourceId, override.payDate),
    ),
  ),
  bills: createListSchema(RECORD_SCHEMAS.bill.extend(idShape)),
  billOverrides: createListSchema(
    addDefaultId(RECORD_SCHEMAS.billOverride, (override) =>
      getOccurrenceId(override.billId, override.dueDate),
    ),
  ),
  scheduleVersions: createListSchema(
    addDefaultId(RECORD_SCHEMAS.scheduleVersion, (version) =>
      [version.sourceId, "until", version.endDate, version.sequence].join("_"),
    ),
  ),
  setAsides: createListSchema(RECORD_SCHEMAS.setAside.extend(idShape).transform(clampSetAside)),
  leavePeriods: createListSchema(RECORD_SCHEMAS.leavePeriod.extend(idShape)),
  transactions: createListSchema(RECORD_SCHEMAS.transaction.extend(idShape)),
  categoryCaps: createListSchema(
    addDefaultId(RECORD_SCHEMAS.categoryCap, (cap) => getCategoryCapId(cap.category)),
  ),
  simulations: createListSchema(RECORD_SCHEMAS.simulation.extend(idShape)),
  reports: createListSchema(RECORD_SCHEMAS.report.extend(idShape)),
  vehicles: createListSchema(RECORD_SCHEMAS.vehicle.extend(idShape)),
  odometerYears: createListSchema(
    addDefaultId(RECORD_SCHEMAS.odometerYear, (year) =>
      getOdometerYearId(year.vehicleId, year.incomeYear),
    ),
  ),
  fuelEntries: createListSchema(RECORD_SCHEMAS.fuelEntry.extend(idShape)),
  serviceEntries: createListSchema(RECORD_SCHEMAS.serviceEntry.extend(idShape)),
  logbooks: createListSchema(RECORD_SCHEMAS.logbook.extend(idShape)),
  trips: createListSchema(RECORD_SCHEMAS.trip.extend(idShape)),
});

/** One budget and its live (not deleted) records: the input of every calculation. */
export type BudgetData = z.infer<typeof budgetDataSchema>;

/** Validates `input` and applies the defaults. Throws a `ZodError` that names each invalid field. */
export function parseBudgetData(input: unknown): BudgetData {
  return budgetDataSchema.parse(input);
}
