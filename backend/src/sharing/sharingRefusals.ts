import { LIMITS } from "@paytide/shared";
import type { HttpsError } from "firebase-functions/https";

import { createRefusal } from "../callable/refusal";

const USER_MESSAGES = {
  notOwner: "Only the budget's owner can do that.",
  ownerCannotLeave: "The owner can't leave their own budget.",
  emailNotVerified: "Verify your e-mail address first.",
  proRequired: "Sharing needs the budget's owner to be on Paytide Pro.",
  ownAddress: "That's your own address. Enter your partner's.",
  alreadyMember: "That person already shares this budget.",
  memberLimitReached: `A budget has room for ${LIMITS.maxMembersPerBudget} people, counting those invited. Someone has to be removed first.`,
  dailyLimitReached: `You can send ${LIMITS.invitesPerDay} invites a day. Try again tomorrow.`,
  inviteExpired: "That invite has expired. Ask for it to be sent again.",
  inviteUnavailable: "That invite is no longer open. Ask for a new one.",
};

export function createSharingRefusal(reason: keyof typeof USER_MESSAGES): HttpsError {
  return createRefusal({ reason, userMessage: USER_MESSAGES[reason] });
}
