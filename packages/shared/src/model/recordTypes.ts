import type { z } from "zod";

import { billOverrideSchema, billSchema } from "./bill";
import { balanceSnapshotSchema, budgetSchema } from "./budget";
import { categoryCapSchema } from "./category";
import {
  fuelEntrySchema,
  logbookSchema,
  odometerYearSchema,
  serviceEntrySchema,
  tripSchema,
  vehicleSchema,
} from "./garage";
import { incomeSourceSchema, payOverrideSchema } from "./incomeSource";
import { leavePeriodSchema } from "./leavePeriod";
import type { WithId } from "./primitives";
import { savedReportSchema } from "./savedReport";
import { scheduleVersionSchema } from "./scheduleVersion";
import { setAsideSchema } from "./setAside";
import { simulationSchema } from "./simulation";
import { transactionSchema } from "./transaction";

/** The schema of each record type's fields, without `id` and `isDeleted`. */
export const RECORD_SCHEMAS = {
  budget: budgetSchema,
  balanceSnapshot: balanceSnapshotSchema,
  incomeSource: incomeSourceSchema,
  payOverride: payOverrideSchema,
  bill: billSchema,
  billOverride: billOverrideSchema,
  scheduleVersion: scheduleVersionSchema,
  setAside: setAsideSchema,
  leavePeriod: leavePeriodSchema,
  transaction: transactionSchema,
  categoryCap: categoryCapSchema,
  simulation: simulationSchema,
  report: savedReportSchema,
  vehicle: vehicleSchema,
  odometerYear: odometerYearSchema,
  fuelEntry: fuelEntrySchema,
  serviceEntry: serviceEntrySchema,
  logbook: logbookSchema,
  trip: tripSchema,
} as const;

export type RecordType = keyof typeof RECORD_SCHEMAS;
export type RecordFields<Type extends RecordType> = z.infer<(typeof RECORD_SCHEMAS)[Type]>;
export type BudgetRecord<Type extends RecordType = RecordType> = WithId<RecordFields<Type>>;

/** The `BudgetData` array that holds each record type. "budget" is a single record. */
export const COLLECTION_NAMES = {
  balanceSnapshot: "balanceSnapshots",
  incomeSource: "incomeSources",
  payOverride: "payOverrides",
  bill: "bills",
  billOverride: "billOverrides",
  scheduleVersion: "scheduleVersions",
  setAside: "setAsides",
  leavePeriod: "leavePeriods",
  transaction: "transactions",
  categoryCap: "categoryCaps",
  simulation: "simulations",
  report: "reports",
  vehicle: "vehicles",
  odometerYear: "odometerYears",
  fuelEntry: "fuelEntries",
  serviceEntry: "serviceEntries",
  logbook: "logbooks",
  trip: "trips",
} as const satisfies Record<Exclude<RecordType, "budget">, string>;

export type BillTerms = RecordFields<"bill">;
export type IncomeTerms = RecordFields<"incomeSource">;
