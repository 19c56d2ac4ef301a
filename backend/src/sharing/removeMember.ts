import { leaveBudgetContract, revokeMemberContract } from "@paytide/shared";
import { FieldValue, type Firestore } from "firebase-admin/firestore";

import { deleteThread } from "../assistant/chatMessages";
import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser } from "../callable/requireUser";
import { parseBudgetHeader } from "../database/budgets";
import { getBudgetReference } from "../database/references";
import { queryBudgetInvites } from "./invites";
import { requireOwner } from "./requireOwner";
import type { SharingDependencies } from "./SharingDependencies";
import { createSharingRefusal } from "./sharingRefusals";

/** Works on any tier. Does nothing for a non-member, so a retry succeeds. */
async function removeMember(
  firestore: Firestore,
  budgetId: string,
  memberId: string,
): Promise<void> {
  if (memberId === budgetId) {
    throw createSharingRefusal("ownerCannotLeave");
  }
  await firestore.runTransaction(async (transaction) => {
    const budget = await transaction.get(getBudgetReference(firestore, budgetId));
    if (!parseBudgetHeader(budget)?.memberIds.includes(memberId)) {
      return;
    }
    const invites = await transaction.get(
      queryBudgetInvites(firestore, budgetId).where("memberId", "==", memberId),
    );
    transaction.update(budget.ref, { memberIds: FieldValue.arrayRemove(memberId) });
    invites.forEach(({ ref }) => transaction.update(ref, { status: "revoked" }));
  });
  // The assistant's replies quote the budget's figures.
  await deleteThread(firestore, { userId: memberId, budgetId });
}

export function createRevokeMember({ firestore }: SharingDependencies): Callable {
  return defineCallable(revokeMemberContract, async ({ budgetId, memberId }, context) => {
    await requireOwner(firestore, context, budgetId);
    await removeMember(firestore, budgetId, memberId);
    return {};
  });
}

export function createLeaveBudget({ firestore }: SharingDependencies): Callable {
  return defineCallable(leaveBudgetContract, async ({ budgetId }, context) => {
    const user = await requireActiveUser(firestore, context);
    await removeMember(firestore, budgetId, user.id);
    return {};
  });
}
