import { emailSchema, newPasswordSchema, signInCodeSchema } from "@paytide/shared";
import { z } from "zod";

export const emailFormSchema = z.object({ email: emailSchema });

export const passwordFormSchema = z.object({ password: z.string().min(1, "Enter your password.") });

export const codeFormSchema = z.object({ code: signInCodeSchema });

export const signInFormSchema = emailFormSchema.extend(passwordFormSchema.shape);

export const registrationFormSchema = emailFormSchema.extend({ password: newPasswordSchema });

export type Credentials = z.infer<typeof signInFormSchema>;
