import {
  simulationChangeSchema,
  simulationSchema,
  type Bill,
  type IncomeSource,
  type Simulation,
} from "@paytide/shared";

import { TODAY } from "./builders";

type Source = Bill | IncomeSource;

function buildSourceChange(action: string, source: Source, fields: object, date: string) {
  return simulationChangeSchema.parse({
    id: `${action}-${source.id}-${date}`,
    type: "nextDue" in source ? "bill" : "incomeSource",
    action,
    sourceId: source.id,
    date,
    terms: { ...source, ...fields },
    editedFields: Object.keys(fields),
  });
}

export function buildAddition(source: Source, date = TODAY) {
  return buildSourceChange("add", source, {}, date);
}

export function buildEdit<Record extends Source>(
  source: Record,
  fields: Partial<Record>,
  date = TODAY,
) {
  return buildSourceChange("edit", source, fields, date);
}

export function buildStop(source: Source, date = TODAY) {
  return buildSourceChange("stop", source, {}, date);
}

export function buildPurchase(amount: number, date = TODAY) {
  return simulationChangeSchema.parse({ id: "car", type: "purchase", name: "Car", amount, date });
}

export function buildSimulation(fields: Partial<Simulation> = {}): Simulation {
  const defaults = { name: "What if", createdAt: "2027-01-11T00:00:00.000Z" };
  return { id: fields.id ?? "what-if", ...simulationSchema.parse({ ...defaults, ...fields }) };
}
