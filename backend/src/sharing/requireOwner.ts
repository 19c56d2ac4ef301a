import type { Firestore } from "firebase-admin/firestore";
import type { CallableRequest } from "firebase-functions/https";

import { requireActiveUser, type SignedInUser } from "../callable/requireUser";
import { createSharingRefusal } from "./sharingRefusals";

/** Returns the caller if they own `budgetId`. A budget's id is its owner's user id. */
export async function requireOwner(
  firestore: Firestore,
  context: CallableRequest,
  budgetId: string,
): Promise<SignedInUser> {
  const user = await requireActiveUser(firestore, context);
  if (user.id !== budgetId) {
    throw createSharingRefusal("notOwner");
  }
  return user;
}
