import { odometerSchema, type RuleViolation } from "@paytide/shared";
import { z } from "zod";

import { integerTextSchema } from "@/components/forms/formSchemas";

export const odometerTextSchema = z
  .string()
  .trim()
  .min(1, "Enter the odometer reading.")
  .pipe(integerTextSchema)
  .pipe(odometerSchema);

/** Makes an empty field parse to null. */
export function allowEmptyText<Output>(
  schema: z.ZodType<Output, string>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema.nullable());
}

/** Shows a broken rule as the error of the form field that it names. */
export function addViolationIssue(context: z.RefinementCtx, violation: RuleViolation | null): void {
  if (violation) {
    context.addIssue({ code: "custom", path: [violation.field], message: violation.message });
  }
}
