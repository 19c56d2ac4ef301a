import {
  DAY_MS,
  INVITE_LIFETIME_DAYS,
  inviteMemberContract,
  LIMITS,
  type Invite,
} from "@paytide/shared";
import type { Firestore } from "firebase-admin/firestore";

import { defineCallable, type Callable } from "../callable/defineCallable";
import type { SignedInUser } from "../callable/requireUser";
import { consumeUsage, getDailyPeriod, refundUsage } from "../database/usageCounter";
import { buildInviteMessage } from "./buildInviteMessage";
import { getInviteReference, parseInvite, queryBudgetInvites } from "./invites";
import { requireMemberCapacity } from "./requireMemberCapacity";
import { requireOwner } from "./requireOwner";
import type { SharingDependencies } from "./SharingDependencies";
import { createSharingRefusal } from "./sharingRefusals";

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * DAY_MS;

interface InviteRequest {
  owner: SignedInUser;
  email: string;
  now: Date;
}

/** Stores a pending invite, and returns it with the one that it replaced. */
function writeInvite(
  firestore: Firestore,
  { owner, email, now }: InviteRequest,
): Promise<{ invite: Invite; previousInvite?: Invite }> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryBudgetInvites(firestore, owner.id));
    const invites = docs.map((snapshot) => parseInvite(snapshot, now));
    const previousInvite = invites.find((invite) => invite.email === email);
    if (previousInvite?.status === "accepted") {
      throw createSharingRefusal("alreadyMember");
    }
    const reservedCount = invites.filter(
      (invite) => invite.status === "pending" && invite !== previousInvite,
    ).length;
    const header = await requireMemberCapacity(firestore, transaction, {
      budgetId: owner.id,
      reservedCount,
      now,
    });

    const reference = getInviteReference(firestore, header.id, email);
    const invite: Invite = {
      id: reference.id,
      budgetId: header.id,
      budgetName: header.name,
      ownerEmail: owner.email,
      email,
      status: "pending",
      memberId: null,
      sentAt: now.toISOString(),
      expiresAt: new Date(now.getTime() + INVITE_LIFETIME_MS).toISOString(),
    };
    transaction.set(reference, invite);
    return { invite, previousInvite };
  });
}

/** Takes the invite back when its mail fails, so that the owner never sees it as sent. */
async function sendInvite(
  { firestore, mailer, getInviteLinks }: SharingDependencies,
  request: InviteRequest,
): Promise<void> {
  const { invite, previousInvite } = await writeInvite(firestore, request);
  try {
    await mailer.sendMail(buildInviteMessage(invite, getInviteLinks().pageUrl));
  } catch (error) {
    const reference = getInviteReference(firestore, invite.budgetId, invite.email);
    await firestore.runTransaction(async (transaction) => {
      // The invitee can answer in the app while the mail server stalls.
      if ((await transaction.get(reference)).get("status") === "pending") {
        transaction.set(reference, previousInvite ?? { ...invite, status: "revoked" });
      }
    });
    throw error;
  }
}

export function createInviteMember(dependencies: SharingDependencies): Callable {
  const { firestore, getNow } = dependencies;
  return defineCallable(inviteMemberContract, async ({ budgetId, email }, context) => {
    const owner = await requireOwner(firestore, context, budgetId);
    // Someone who registered another person's address could otherwise keep access as a partner.
    if (!owner.isEmailVerified) {
      throw createSharingRefusal("emailNotVerified");
    }
    if (email === owner.email) {
      throw createSharingRefusal("ownAddress");
    }

    const now = getNow();
    const counter = {
      key: `invites:${owner.id}`,
      period: getDailyPeriod(now),
      userId: owner.id,
    };
    if (!(await consumeUsage(firestore, counter, LIMITS.invitesPerDay)).isAllowed) {
      throw createSharingRefusal("dailyLimitReached");
    }
    try {
      await sendInvite(dependencies, { owner, email, now });
    } catch (error) {
      await refundUsage(firestore, counter);
      throw error;
    }
    return {};
  });
}
