import type { Firestore } from "firebase-admin/firestore";
import { HttpsError, type CallableRequest } from "firebase-functions/https";

import { isTokenAccepted, readTokenPolicy, writeTokenPolicy } from "./tokenPolicy";

export interface SignedInUser {
  id: string;
  /** Lower case; empty for an account without an address. */
  email: string;
  isEmailVerified: boolean;
  /** When the user last presented credentials. A token refresh does not change it. */
  signedInAt: Date;
}

/**
 * Returns the caller without applying their token policy, which `requireActiveUser` does. Throws
 * without `RefusalDetails`, because a retry succeeds once the app has a fresh token.
 */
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
  const policy = await readTokenPolicy(firestore, user.id);
  if (policy && !isTokenAccepted(policy, user)) {
    throw new HttpsError("unauthenticated", "The user's token policy rejects the ID token");
  }
  // The owner's first request locks out whoever registered the address, before it stores anything.
  if (!policy && user.isEmailVerified) {
    await writeTokenPolicy(firestore, user.id, { rejectedTokens: "unverified", email: user.email });
  }
  return user;
}
