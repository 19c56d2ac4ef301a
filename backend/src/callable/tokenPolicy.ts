import type { DocumentReference, Firestore } from "firebase-admin/firestore";

/**
 * Which of a user's unexpired ID tokens the functions and the Firestore rules reject. Firebase
 * cannot recall an ID token, so one would otherwise outlive its sign-in by up to an hour.
 */
type RejectedTokens = "none" | "unverified" | "all";

function getPolicyReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection("tokenPolicies").doc(userId);
}

/** Returns null for a user who has never verified their address. */
export async function readRejectedTokens(
  firestore: Firestore,
  userId: string,
): Promise<RejectedTokens | null> {
  const snapshot = await getPolicyReference(firestore, userId).get();
  return snapshot.get("rejectedTokens") ?? null;
}

/** Firestore's TTL policy deletes the document after `expiresAt`. */
export async function writeTokenPolicy(
  firestore: Firestore,
  userId: string,
  policy: { rejectedTokens: RejectedTokens; expiresAt?: Date },
): Promise<void> {
  await getPolicyReference(firestore, userId).set(policy);
}
