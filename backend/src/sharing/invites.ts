import { inviteSchema, type Invite } from "@paytide/shared";
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from "firebase-admin/firestore";

import { createHashedId, getInvitesCollection } from "../database/references";

/** A budget has one invite per address, so a resend replaces the earlier one. */
export function getInviteReference(
  firestore: Firestore,
  budgetId: string,
  email: string,
): DocumentReference {
  return getInvitesCollection(firestore).doc(createHashedId(budgetId, email));
}

export function queryBudgetInvites(firestore: Firestore, budgetId: string): Query {
  return getInvitesCollection(firestore).where("budgetId", "==", budgetId);
}

/** Returns the invite with its status at the instant `now`. */
export function parseInvite(snapshot: DocumentSnapshot, now: Date): Invite {
  const invite = inviteSchema.parse(snapshot.data());
  const hasExpired = invite.status === "pending" && new Date(invite.expiresAt) <= now;
  return hasExpired ? { ...invite, status: "expired" } : invite;
}
