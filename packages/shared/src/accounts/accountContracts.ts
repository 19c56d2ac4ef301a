import { z } from "zod";

import type { CallableContract } from "../api";
import { emailSchema, noteSchema } from "../model";

export const SIGN_IN_CODE_LIMITS = {
  /** At the permitted 25 guesses an hour, a year of guessing finds a six-digit code one time in five. */
  digitCount: 8,
  lifetimeMinutes: 10,
  attemptsPerCode: 5,
  codesPerHour: 5,
} as const;

const { digitCount } = SIGN_IN_CODE_LIMITS;

/** Accepts the spaces and hyphens that people put between groups of digits. */
export const signInCodeSchema = z
  .string()
  .normalize("NFKC")
  .overwrite((text) => text.replace(/[\s-]/g, ""))
  .regex(new RegExp(`^\\d{${digitCount}}$`), `Enter the ${digitCount} digits from the e-mail.`);

export const newPasswordSchema = z
  .string()
  .min(8, "Use at least 8 characters.")
  .max(128, "Use 128 characters or fewer.");

const emptySchema = z.object({});

export const sendSignInCodeContract = {
  name: "sendSignInCode",
  requestSchema: z.object({ email: emailSchema }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export const issueTokenContract = {
  name: "issueToken",
  requestSchema: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    /** Becomes the password of a new or unverified account. A verified account keeps its own. */
    newPassword: newPasswordSchema.nullish(),
  }),
  responseSchema: z.object({ customToken: z.string(), wasPasswordReplaced: z.boolean() }),
} satisfies CallableContract;

export const recordSignInContract = {
  name: "recordSignIn",
  requestSchema: emptySchema,
  responseSchema: emptySchema,
} satisfies CallableContract;

export const contactSupportContract = {
  name: "contactSupport",
  requestSchema: z.object({
    email: emailSchema,
    message: noteSchema.min(1, "Tell us what you need help with."),
  }),
  responseSchema: emptySchema,
} satisfies CallableContract;

export const deleteAccountContract = {
  name: "deleteAccount",
  requestSchema: emptySchema,
  responseSchema: emptySchema,
} satisfies CallableContract;

export const DELETE_ACCOUNT_TIMEOUT_SECONDS = 300;
