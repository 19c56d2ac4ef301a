import {
  findEntryExpense,
  findEntryReadingViolation,
  formatCentsForInput,
  fuelEntrySchema,
  isoDateSchema,
  noteSchema,
  type BudgetData,
  type IsoDate,
  type RecordedReading,
  type VehicleEntry,
} from "@paytide/shared";
import { z } from "zod";

import { amountTextSchema } from "@/components/forms/formSchemas";

import { addViolationIssue, odometerTextSchema } from "../fieldSchemas";

/** A pump shows up to three decimals. "1,200" does not match, because it could mean 1.2 or 1200. */
const LITRES_PATTERN = /^(?!\d,\d{3})(?:\d+[.,]?|\d*[.,]\d{1,3}) ?(?:l|litres?)?$/i;

const litresTextSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .regex(LITRES_PATTERN, "Enter the litres, such as 52.4.")
  .transform((text) => Number(text.replace(",", ".").replace(/[^\d.]/g, "")))
  .pipe(fuelEntrySchema.shape.litres);

const baseSchema = z.object({
  date: isoDateSchema,
  odometer: odometerTextSchema,
  cost: amountTextSchema,
  isExpense: z.boolean(),
});
type BaseInput = z.input<typeof baseSchema>;
type BaseOutput = z.output<typeof baseSchema>;

export const fuelFormSchema = baseSchema.extend({
  litres: litresTextSchema,
  isFullTank: z.boolean(),
  followsMissedFill: z.boolean(),
});

export const serviceFormSchema = baseSchema.extend({ notes: noteSchema });

export interface EntryFormContext<Entry extends VehicleEntry = VehicleEntry> {
  /** The entry to edit. Without it, the form adds one. */
  entry: Entry | undefined;
  /** The vehicle's entries of the same type, newest first. */
  entries: readonly Entry[];
}

/** `readings` may include that of `entry`, the one being edited. */
export function addOdometerOrderCheck<Output extends BaseOutput, Input>(
  schema: z.ZodType<Output, Input>,
  readings: readonly RecordedReading[],
  entry?: VehicleEntry,
): z.ZodType<Output, Input> {
  const otherReadings = readings.filter(({ recordId }) => recordId !== entry?.id);
  return schema.transform((values, context) => {
    addViolationIssue(context, findEntryReadingViolation(values, otherReadings));
    return values;
  });
}

/** A new entry is logged as an expense by default when the previous one was. */
export function getBaseFormValues(
  { entry, entries }: EntryFormContext,
  budgetData: BudgetData,
  today: IsoDate,
): BaseInput {
  const referenceEntry = entry ?? entries[0];
  return {
    date: entry?.date ?? today,
    odometer: String(entry?.odometer ?? ""),
    cost: entry ? formatCentsForInput(entry.cost) : "",
    isExpense: Boolean(referenceEntry && findEntryExpense(budgetData, referenceEntry.id)),
  };
}

export const EXPENSE_SWITCH_LABELS = {
  label: "Log as an expense",
  caption: "Adds it to Transactions and your forecast",
};
