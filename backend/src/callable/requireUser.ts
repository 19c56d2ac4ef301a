import type { Firestore } from "firebase-admin/firestore";
import { HttpsError, type CallableRequest } from "firebase-functions/https";

import { readRejectedTokens, writeTokenPolicy } from "./tokenPolicy";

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

/** Returns the caller, unless their token is missing or their token policy rejects it. */
export async function requireActiveUser(
  firestore: Firestore,
  context: CallableRequest,
): Promise<SignedInUser> {
  const user = requireUser(context);
  const rejectedTokens = await readRejectedTokens(firestore, user.id);
  if (rejectedTokens === "all" || (rejectedTokens === "unverified" && !user.isEmailVerified)) {
    throw new HttpsError("unauthenticated", `The token policy rejects ${rejectedTokens} tokens`);
  }
  // The owner's first request locks out whoever registered the address, before it stores anything.
  if (rejectedTokens === null && user.isEmailVerified) {
    await writeTokenPolicy(firestore, user.id, { rejectedTokens: "unverified" });
  }
  return user;
}
