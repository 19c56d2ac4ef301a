import { z } from "zod";

import { centsSchema } from "./primitives";

export const SETUP_STEPS = ["balance", "income", "bills", "setAsides", "reminders"] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const currencySymbolSchema = z.enum(["$", "A$", "AUD"]);
export type CurrencySymbol = z.infer<typeof currencySymbolSchema>;

/** The fields of `users/{uid}` that the user writes. */
export const userSettingsSchema = z.object({
  bufferAmount: centsSchema.default(0),
  reminderLeadDays: z
    .int("Enter a whole number of days.")
    .min(0, "Enter 0 to 30 days.")
    .max(30, "Enter 0 to 30 days.")
    .default(3),
  setupSkipped: z.array(z.enum(SETUP_STEPS)).max(SETUP_STEPS.length).default([]),
  currencySymbol: currencySymbolSchema.default("$"),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;
