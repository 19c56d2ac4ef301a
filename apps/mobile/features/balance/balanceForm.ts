import { negateCents, type Cents } from "@paytide/shared";
import { z } from "zod";

import { optionalAmountTextSchema, signedAmountTextSchema } from "@/components/forms/formSchemas";

/** A typed minus sign and the switch both mean overdrawn, so together they do not cancel. */
export function applyOverdrawnSign(amount: Cents, isOverdrawn: boolean): Cents {
  return isOverdrawn ? negateCents(Math.abs(amount)) : amount;
}

export const balanceFormSchema = z
  .object({
    amount: signedAmountTextSchema,
    isOverdrawn: z.boolean(),
    selectedEventIds: z.array(z.string()),
    bufferAmount: optionalAmountTextSchema,
  })
  .transform(({ amount, isOverdrawn, ...values }) => ({
    ...values,
    balance: applyOverdrawnSign(amount, isOverdrawn),
  }));

export type BalanceFormValues = z.input<typeof balanceFormSchema>;
export type BalanceFormOutput = z.output<typeof balanceFormSchema>;
