import { FirebaseError } from "firebase/app";
import pTimeout, { TimeoutError } from "p-timeout";

import { AuthError, type AuthErrorReason } from "./AuthService";

export const AUTH_TIMEOUT_MS = 15_000;

const REASONS_BY_CODE: Record<string, AuthErrorReason> = {
  "auth/invalid-credential": "invalidCredentials",
  "auth/user-not-found": "invalidCredentials",
  // A reason of its own would reveal that the address has an account.
  "auth/user-disabled": "invalidCredentials",
  "auth/wrong-password": "invalidCredentials",
  "auth/missing-password": "invalidCredentials",
  "auth/invalid-email": "invalidEmail",
  "auth/email-already-in-use": "emailInUse",
  "auth/weak-password": "weakPassword",
  "auth/password-does-not-meet-requirements": "weakPassword",
  "auth/account-exists-with-different-credential": "providerRefused",
  "auth/user-mismatch": "differentAccount",
  "auth/too-many-requests": "tooManyAttempts",
  "auth/network-request-failed": "unreachable",
  "auth/timeout": "timeout",
};

function getErrorReason(error: unknown): AuthErrorReason {
  if (error instanceof FirebaseError) {
    return REASONS_BY_CODE[error.code] ?? "unknown";
  }
  return error instanceof TimeoutError ? "timeout" : "unknown";
}

/** Applies the timeout to a Firebase Auth request, and converts its failure to an `AuthError`. */
export async function awaitAuthRequest(request: Promise<unknown>): Promise<void> {
  try {
    await pTimeout(request, { milliseconds: AUTH_TIMEOUT_MS });
  } catch (error) {
    throw new AuthError(getErrorReason(error), { cause: error });
  }
}
