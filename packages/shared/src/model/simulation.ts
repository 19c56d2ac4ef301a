import { z } from "zod";

import { instantSchema, nameSchema, type WithId } from "./primitives";

export const simulationSchema = z.object({
  name: nameSchema,
  createdAt: instantSchema,
  changes: z.array(z.json()).max(100).default([]),
});
export type Simulation = WithId<z.infer<typeof simulationSchema>>;
