import type { DocumentReference, Firestore } from "firebase-admin/firestore";
import { z } from "zod";

/**
 * Decides which of a user's ID tokens the functions and the Firestore rules accept. Firebase cannot
 * recall an ID token, so one would otherwise outlive its sign-in by up to an hour.
 */
const tokenPolicySchema = z.object({
  rejectedTokens: z.enum(["none", "unverified", "all"]),
  /**
   * The verified address, or empty once the account is deleted. An earlier registrant may hold a
   * link that changes the address.
   */
  email: z.string(),
});
type TokenPolicy = z.infer<typeof tokenPolicySchema>;

function getPolicyReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection("tokenPolicies").doc(userId);
}

export function isTokenAccepted(
  { rejectedTokens, email }: TokenPolicy,
  token: { email: string; isEmailVerified: boolean },
): boolean {
  return (
    token.email === email &&
    (rejectedTokens === "none" || (rejectedTokens === "unverified" && token.isEmailVerified))
  );
}

/** Returns null for a user who has never verified their address. */
export async function readTokenPolicy(
  firestore: Firestore,
  userId: string,
): Promise<TokenPolicy | null> {
  const snapshot = await getPolicyReference(firestore, userId).get();
  return snapshot.exists ? tokenPolicySchema.parse(snapshot.data()) : null;
}

/** Firestore's TTL policy deletes the document after `expiresAt`. */
export async function writeTokenPolicy(
  firestore: Firestore,
  userId: string,
  policy: TokenPolicy & { expiresAt?: Date },
): Promise<void> {
  await getPolicyReference(firestore, userId).set(policy);
}
