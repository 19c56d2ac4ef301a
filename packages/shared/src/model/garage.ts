import { z } from "zod";

import { LIMITS } from "./limits";
import {
  centsSchema,
  idSchema,
  isoDateSchema,
  nameSchema,
  noteSchema,
  shortTextSchema,
  type WithId,
} from "./primitives";

export const odometerSchema = z
  .int("Enter the reading in whole kilometres.")
  .min(0, "Enter a reading of 0 km or more.")
  .max(LIMITS.maxOdometerKm, "Enter a reading under 10,000,000 km.");

export const vehicleSchema = z.object({
  name: nameSchema,
  plate: shortTextSchema.default(""),
  fuelType: shortTextSchema.default(""),
  make: shortTextSchema.default(""),
  model: shortTextSchema.default(""),
  engineCapacityCc: z.int().min(0).max(20_000, "Enter 20,000 cc or less.").nullable().default(null),
});
export type Vehicle = WithId<z.infer<typeof vehicleSchema>>;

/** A vehicle's readings for one income year. Its id is `getOdometerYearId(vehicleId, incomeYear)`. */
export const odometerYearSchema = z.object({
  vehicleId: idSchema,
  /** The calendar year in which the income year starts: 2026 for 2026–27. */
  incomeYear: z.int().min(1999).max(2099),
  openingOdo: odometerSchema.nullable().default(null),
  closingOdo: odometerSchema.nullable().default(null),
});
export type OdometerYear = WithId<z.infer<typeof odometerYearSchema>>;

/** Deterministic, so that two devices that record the same year edit one record. */
export function getOdometerYearId(vehicleId: string, incomeYear: number): string {
  return `${vehicleId}_${incomeYear}`;
}

export const fuelEntrySchema = z.object({
  vehicleId: idSchema,
  date: isoDateSchema,
  litres: z
    .number()
    .positive("Enter more than 0 litres.")
    .max(2_000, "Enter 2,000 litres or less."),
  cost: centsSchema,
  odometer: odometerSchema,
  isFullTank: z.boolean().default(true),
  /** True when a fill-up since the previous entry was not recorded. */
  followsMissedFill: z.boolean().default(false),
});
export type FuelEntry = WithId<z.infer<typeof fuelEntrySchema>>;

export const serviceEntrySchema = z.object({
  vehicleId: idSchema,
  date: isoDateSchema,
  odometer: odometerSchema,
  cost: centsSchema,
  notes: noteSchema.default(""),
});
export type ServiceEntry = WithId<z.infer<typeof serviceEntrySchema>>;

export const logbookSchema = z.object({
  vehicleId: idSchema,
  startDate: isoDateSchema,
  endDate: isoDateSchema,
  startOdo: odometerSchema,
  endOdo: odometerSchema.nullable().default(null),
  status: z.enum(["active", "complete", "abandoned"]).default("active"),
  /** The logbook that has this one's trips, after two devices each started one offline. */
  mergedIntoId: idSchema.nullable().default(null),
});
export type Logbook = WithId<z.infer<typeof logbookSchema>>;

export const tripSchema = z.object({
  logbookId: idSchema,
  date: isoDateSchema,
  /** Null when the trip ends on `date`. */
  endDate: isoDateSchema.nullable().default(null),
  startOdo: odometerSchema,
  endOdo: odometerSchema,
  purpose: noteSchema.default(""),
  business: z.boolean(),
});
export type Trip = WithId<z.infer<typeof tripSchema>>;
