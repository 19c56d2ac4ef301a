import { HttpsError, type CallableRequest } from "firebase-functions/https";

export interface SignedInUser {
  id: string;
  /** Lower case; empty for an account without an address. */
  email: string;
  isEmailVerified: boolean;
  /** When the user last presented credentials. A token refresh does not change it. */
  signedInAt: Date;
}

/** Throws without `RefusalDetails`, because a retry succeeds once the app has a fresh token. */
export function requireUser({ auth }: CallableRequest): SignedInUser {
  if (!auth) {
    throw new HttpsError("unauthenticated", "The request has no valid ID token");
  }
  return {
    id: auth.uid,
    email: auth.token.email?.toLowerCase() ?? "",
    isEmailVerified: auth.token.email_verified === true,
    signedInAt: new Date(auth.token.auth_time * 1000),
  };
}
