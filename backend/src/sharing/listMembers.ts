import { listMembersContract, type Invite } from "@paytide/shared";
import type { Firestore } from "firebase-admin/firestore";

import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser } from "../callable/requireUser";
import { requireBudgetAccess } from "../database/budgets";
import { parseInvite, queryBudgetInvites } from "./invites";
import type { SharingDependencies } from "./SharingDependencies";

async function listSentInvites(
  firestore: Firestore,
  budgetId: string,
  now: Date,
): Promise<Invite[]> {
  const { docs } = await queryBudgetInvites(firestore, budgetId).get();
  return docs
    .map((snapshot) => parseInvite(snapshot, now))
    .filter(({ status }) => status !== "accepted" && status !== "revoked")
    .sort((first, second) => second.sentAt.localeCompare(first.sentAt));
}

export function createListMembers({ auth, firestore, getNow }: SharingDependencies): Callable {
  return defineCallable(listMembersContract, async ({ budgetId }, context) => {
    const { id: userId } = await requireActiveUser(firestore, context);
    const now = getNow();
    const { memberIds, isOwner } = await requireBudgetAccess(firestore, { budgetId, userId, now });

    const { users } = await auth.getUsers(memberIds.map((uid) => ({ uid })));
    const emailsById = new Map(users.map(({ uid, email }) => [uid, email]));
    return {
      members: memberIds.map((id) => ({ id, email: emailsById.get(id) ?? "" })),
      invites: isOwner ? await listSentInvites(firestore, budgetId, now) : [],
    };
  });
}
