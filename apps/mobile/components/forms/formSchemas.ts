import { centsSchema, parseCents } from "@paytide/shared";
import { z } from "zod";

/** Typed text to cents, which may be negative. */
export const signedAmountTextSchema = z.string().transform((text, context) => {
  const result = parseCents(text);
  if (!result.ok) {
    context.addIssue({ code: "custom", message: result.reason });
    return z.NEVER;
  }
  return result.amount;
});

/** Typed text to cents, $0 or more. */
export const amountTextSchema = signedAmountTextSchema.pipe(centsSchema);

export const positiveAmountTextSchema = signedAmountTextSchema.pipe(
  centsSchema.min(1, "Enter an amount above $0."),
);

/** Typed text to cents, where an empty field is $0. */
export const optionalAmountTextSchema = z
  .string()
  .transform((text) => text.trim() || "0")
  .pipe(amountTextSchema);

const INTEGER_WITH_UNIT = /^(\d+|\d{1,3}(?:[, ]\d{3})+) ?(?:%|kms?|cc|days?)?$/i;

/** Typed text such as "14", "52,140 km" or "50%" to a non-negative integer. */
export const integerTextSchema = z
  .string()
  .normalize("NFKC")
  .trim()
  .min(1, "Enter a number.")
  .regex(INTEGER_WITH_UNIT, "Use a whole number, with no decimals or minus sign.")
  .transform((text) => Number(text.replace(/\D/g, "")));
