import { answerInviteContract } from "@paytide/shared";
import { FieldValue } from "firebase-admin/firestore";

import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser } from "../callable/requireUser";
import { getBudgetReference } from "../database/references";
import { getInviteReference, parseInvite } from "./invites";
import { requireMemberCapacity } from "./requireMemberCapacity";
import type { SharingDependencies } from "./SharingDependencies";
import { createSharingRefusal } from "./sharingRefusals";

/** Repeating an answer changes nothing, so a retry after a lost response succeeds. */
export function createAnswerInvite({ firestore, getNow }: SharingDependencies): Callable {
  return defineCallable(answerInviteContract, async ({ budgetId, answer }, context) => {
    const user = await requireActiveUser(firestore, context);
    if (!user.isEmailVerified) {
      throw createSharingRefusal("emailNotVerified");
    }
    const now = getNow();

    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(getInviteReference(firestore, budgetId, user.email));
      const status = snapshot.exists ? parseInvite(snapshot, now).status : null;
      if (status === answer) {
        return;
      }
      if (status !== "pending") {
        throw createSharingRefusal(status === "expired" ? "inviteExpired" : "inviteUnavailable");
      }
      if (answer === "declined") {
        transaction.update(snapshot.ref, { status: answer });
        return;
      }
      await requireMemberCapacity(firestore, transaction, { budgetId, reservedCount: 0, now });
      transaction.update(snapshot.ref, { status: answer, memberId: user.id });
      transaction.update(getBudgetReference(firestore, budgetId), {
        memberIds: FieldValue.arrayUnion(user.id),
      });
    });
    return {};
  });
}
