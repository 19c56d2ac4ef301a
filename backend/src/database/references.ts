import { createHash } from "node:crypto";

import { getRecordKey } from "@paytide/shared";
import type { CollectionReference, DocumentReference, Firestore } from "firebase-admin/firestore";

export function getUserReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection("users").doc(userId);
}

export function getBudgetReference(firestore: Firestore, budgetId: string): DocumentReference {
  return firestore.collection("budgets").doc(budgetId);
}

export function getRecordsCollection(firestore: Firestore, budgetId: string): CollectionReference {
  return getBudgetReference(firestore, budgetId).collection("records");
}

export function getRecordReference(
  firestore: Firestore,
  budgetId: string,
  { type, id }: { type: string; id: string },
): DocumentReference {
  return getRecordsCollection(firestore, budgetId).doc(getRecordKey(type, id));
}

export function getUsageCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("usageCounters");
}

export function getInvitesCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("invites");
}

export function getPurchasesCollection(firestore: Firestore): CollectionReference {
  return firestore.collection("purchases");
}

/** Returns a document id for `parts`, which may be personal data or invalid in an id. */
export function createHashedId(...parts: string[]): string {
  return createHash("sha256").update(parts.join("\n")).digest("hex");
}
