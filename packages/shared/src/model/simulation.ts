import { z } from "zod";

import { billSchema } from "./bill";
import { incomeSourceSchema } from "./incomeSource";
import {
  centsSchema,
  idSchema,
  instantSchema,
  isoDateSchema,
  nameSchema,
  noteSchema,
  type WithId,
} from "./primitives";

export const MAX_SIMULATION_CHANGE_COUNT = 100;

const baseChangeSchema = z.object({
  /** Tells a simulation's changes apart in the editor. No calculation depends on it. */
  id: idSchema.max(100).default("change"),
  /** The first day on which the change has an effect. */
  date: isoDateSchema,
});

const purchaseChangeSchema = baseChangeSchema.extend({
  type: z.literal("purchase"),
  name: nameSchema,
  amount: centsSchema,
});
export type SimulatedPurchase = z.infer<typeof purchaseChangeSchema>;

const sourceChangeSchema = baseChangeSchema.extend({
  action: z.enum(["add", "edit", "stop"]),
  sourceId: idSchema.max(100),
  /** The fields of `terms` that an edit applies (null: all). The others follow the real record. */
  editedFields: z
    .array(z.union([billSchema.keyof(), incomeSourceSchema.keyof()]))
    .nullable()
    .default(null),
});

export const simulationChangeSchema = z.discriminatedUnion("type", [
  purchaseChangeSchema,
  sourceChangeSchema.extend({ type: z.literal("bill"), terms: billSchema }),
  sourceChangeSchema.extend({ type: z.literal("incomeSource"), terms: incomeSourceSchema }),
]);
export type SimulationChange = z.infer<typeof simulationChangeSchema>;
export type SimulatedSourceChange = Exclude<SimulationChange, SimulatedPurchase>;

export const simulationSchema = z.object({
  name: nameSchema,
  createdAt: instantSchema,
  changes: z.array(simulationChangeSchema).max(MAX_SIMULATION_CHANGE_COUNT).default([]),
  /** Null until the user keeps the simulation as notes. */
  notes: noteSchema.nullable().default(null),
});
export type Simulation = WithId<z.infer<typeof simulationSchema>>;
