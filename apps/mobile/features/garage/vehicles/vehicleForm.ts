import {
  ELECTRIC_FUEL_TYPE,
  joinCaptionParts,
  shortTextSchema,
  vehicleSchema,
  type Vehicle,
} from "@paytide/shared";
import { z } from "zod";

import { integerTextSchema } from "@/components/forms/formSchemas";

import { allowEmptyText } from "../fieldSchemas";

export const FUEL_TYPE_OPTIONS = ["Petrol", "Diesel", "Hybrid", "LPG", ELECTRIC_FUEL_TYPE].map(
  (label) => ({ value: label, label }),
);

/** A size in litres, as on a car's badge: "2.8", "2,8 L" or "3L". */
const LITRE_CAPACITY = /^(\d(?:[.,]\d{1,2})?) ?(?:l|litres?)?$/i;

function convertLitresToCc(text: string): string {
  const [, litres] = LITRE_CAPACITY.exec(text) ?? [];
  return litres ? String(Math.round(Number(litres.replace(",", ".")) * 1000)) : text;
}

export const vehicleFormSchema = z.object({
  name: vehicleSchema.shape.name,
  plate: shortTextSchema.toUpperCase(),
  fuelType: shortTextSchema,
  make: shortTextSchema,
  model: shortTextSchema,
  engineCapacityCc: allowEmptyText(
    z.string().transform(convertLitresToCc).pipe(integerTextSchema),
  ).pipe(vehicleSchema.shape.engineCapacityCc.unwrap()),
});

export function getVehicleFormValues(vehicle?: Vehicle): z.input<typeof vehicleFormSchema> {
  const { name = "", plate = "", fuelType = "Petrol", make = "", model = "" } = vehicle ?? {};
  return {
    name,
    plate,
    fuelType,
    make,
    model,
    engineCapacityCc: String(vehicle?.engineCapacityCc ?? ""),
  };
}

/** Returns "Toyota HiLux · 1HKT482", or "" without those details. */
export function describeVehicle({ make, model, plate }: Vehicle): string {
  return joinCaptionParts([`${make} ${model}`.trim(), plate]);
}
