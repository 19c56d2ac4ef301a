import { cancelInviteContract } from "@paytide/shared";

import { defineCallable, type Callable } from "../callable/defineCallable";
import { getInviteReference } from "./invites";
import { requireOwner } from "./requireOwner";
import type { SharingDependencies } from "./SharingDependencies";
import { createSharingRefusal } from "./sharingRefusals";

export function createCancelInvite({ firestore }: SharingDependencies): Callable {
  return defineCallable(cancelInviteContract, async ({ budgetId, email }, context) => {
    await requireOwner(firestore, context, budgetId);

    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getInviteReference(firestore, budgetId, email));
      if (snapshot.get("status") === "accepted") {
        throw createSharingRefusal("alreadyMember");
      }
      if (snapshot.exists) {
        transaction.update(snapshot.ref, { status: "revoked" });
      }
    });
    return {};
  });
}
