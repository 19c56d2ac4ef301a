import { setTimeout } from "node:timers/promises";

import type { DocumentReference, Firestore } from "firebase-admin/firestore";

import { getUserReference } from "../database/references";

/** Longer than the function's timeout, so only the lock of a crashed request expires. */
const LOCK_LIFETIME_MS = 90_000;
const POLL_INTERVAL_MS = 500;

/**
 * Runs `task` once no other request is working on `messageId`. `isRecovery` is true when the
 * previous request crashed while it held the lock.
 */
export async function runWithMessageLock<Result>(
  firestore: Firestore,
  { userId, messageId }: { userId: string; messageId: string },
  task: (isRecovery: boolean) => Promise<Result>,
): Promise<Result> {
  const reference = getUserReference(firestore, userId).collection("chatLocks").doc(messageId);
  let outcome = await acquireLock(reference);
  while (outcome === "busy") {
    await setTimeout(POLL_INTERVAL_MS);
    outcome = await acquireLock(reference);
  }
  try {
    return await task(outcome === "recovered");
  } finally {
    await reference.delete();
  }
}

function acquireLock(reference: DocumentReference): Promise<"acquired" | "recovered" | "busy"> {
  return reference.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const nowMs = snapshot.readTime.toMillis();
    if (snapshot.exists && snapshot.get("expiresAtMs") > nowMs) {
      return "busy";
    }
    transaction.set(reference, { expiresAtMs: nowMs + LOCK_LIFETIME_MS });
    return snapshot.exists ? "recovered" : "acquired";
  });
}
