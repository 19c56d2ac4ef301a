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
  engineCapacityCc: z.int().min(0).max(20_000).nullable().default(null),
});
export type Vehicle = WithId<z.infer<typeof vehicleSchema>>;

export const fuelEntrySchema = z.object({
  vehicleId: idSchema,
  date: isoDateSchema,
  litres: z.number().positive().max(2_000),
  cost: centsSchema,
  odometer: odometerSchema,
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
