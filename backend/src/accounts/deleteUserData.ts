import { FieldValue, type Firestore, type Query } from "firebase-admin/firestore";

import { deleteThread } from "../assistant/chatMessages";
import type { SignedInUser } from "../callable/requireUser";
import { parseBudgetHeader } from "../database/budgets";
import {
  getBudgetReference,
  getInvitesCollection,
  getPurchasesCollection,
  getUsageCollection,
  getUserReference,
} from "../database/references";
import { getSignInCodeReference } from "./signInCodes";

/** Deletes everything that Firestore holds for `user`. Each step is safe to repeat. */
export async function deleteUserData(firestore: Firestore, user: SignedInUser): Promise<void> {
  await Promise.all(listOwnedQueries(firestore, user).map(deleteMatches));
  await getSignInCodeReference(firestore, user.email).delete();
  await firestore.recursiveDelete(getUserReference(firestore, user.id));

  const ownBudget = getBudgetReference(firestore, user.id);
  for (const collection of await ownBudget.listCollections()) {
    await firestore.recursiveDelete(collection);
  }
  // A partner's assistant thread quotes the budget's figures.
  for (const memberId of parseBudgetHeader(await ownBudget.get())?.memberIds ?? []) {
    await deleteThread(firestore, { userId: memberId, budgetId: user.id });
  }

  // Last, because the app signs out when its own budget disappears, and could then not retry.
  const memberships = await ownBudget.parent.where("memberIds", "array-contains", user.id).get();
  const batch = firestore.batch();
  for (const { ref } of memberships.docs) {
    batch.update(ref, { memberIds: FieldValue.arrayRemove(user.id) });
  }
  await batch.delete(ownBudget).commit();
}

function listOwnedQueries(firestore: Firestore, user: SignedInUser): Query[] {
  const invites = getInvitesCollection(firestore);
  return [
    invites.where("budgetId", "==", user.id),
    // An invite to an unverified address may be meant for someone else.
    ...(user.isEmailVerified ? [invites.where("email", "==", user.email)] : []),
    getPurchasesCollection(firestore).where("userId", "==", user.id),
    getUsageCollection(firestore).where("userId", "==", user.id),
    firestore.collectionGroup("media").where("ownerId", "==", user.id),
  ];
}

async function deleteMatches(query: Query): Promise<void> {
  const { docs } = await query.select().get();
  const writer = query.firestore.bulkWriter();
  await Promise.all([...docs.map(({ ref }) => writer.delete(ref)), writer.close()]);
}
