import { listInvitesContract } from "@paytide/shared";

import { defineCallable, type Callable } from "../callable/defineCallable";
import { requireActiveUser } from "../callable/requireUser";
import { getInvitesCollection } from "../database/references";
import { parseInvite } from "./invites";
import type { SharingDependencies } from "./SharingDependencies";

/** An unverified caller learns only that verifying is worthwhile, and nothing of the sender. */
export function createListInvites({ firestore, getNow }: SharingDependencies): Callable {
  return defineCallable(listInvitesContract, async (_request, context) => {
    const { email, isEmailVerified } = await requireActiveUser(firestore, context);
    const { docs } = await getInvitesCollection(firestore).where("email", "==", email).get();
    const invites = docs
      .map((snapshot) => parseInvite(snapshot, getNow()))
      .filter(({ status }) => status === "pending");

    return isEmailVerified
      ? { invites, needsVerification: false }
      : { invites: [], needsVerification: invites.length > 0 };
  });
}
