import { hasAuthErrorReason, type AuthService } from "@/services/auth/AuthService";

import type { Credentials } from "./authForms";

export type CredentialsOutcome = "registered" | "signedIn" | "needsCode";

interface PasswordActions {
  register: AuthService["register"];
  signIn: AuthService["signInWithPassword"];
}

/**
 * Registers without ever reporting that the address is taken. Its owner gets in with their
 * password or else with an e-mailed code, even when someone else registered it first.
 */
export async function registerOrSignIn(
  { register, signIn }: PasswordActions,
  { email, password }: Credentials,
): Promise<CredentialsOutcome> {
  try {
    await register(email, password);
    return "registered";
  } catch (error) {
    if (!hasAuthErrorReason(error, "emailInUse")) {
      throw error;
    }
  }

  try {
    await signIn(email, password);
    return "signedIn";
  } catch (error) {
    if (!hasAuthErrorReason(error, "invalidCredentials")) {
      throw error;
    }
    return "needsCode";
  }
}
