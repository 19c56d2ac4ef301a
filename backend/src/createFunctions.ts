import type { HttpsFunction } from "firebase-functions/https";
import type { ScheduleFunction } from "firebase-functions/scheduler";

import { createContactSupport } from "./accounts/contactSupport";
import { createDeleteAccount } from "./accounts/deleteAccount";
import { createIssueToken } from "./accounts/issueToken";
import { createRecordSignIn } from "./accounts/recordSignIn";
import { createSendSignInCode } from "./accounts/sendSignInCode";
import { createAssistantReply } from "./assistant/assistantReply";
import { createClearChatThread, createGetChatThread } from "./assistant/chatThread";
import type { BackendDependencies } from "./BackendDependencies";
import { createRefreshSubscriptions } from "./billing/refreshSubscriptions";
import { createVerifyPurchase } from "./billing/verifyPurchase";
import type { Callable } from "./callable/defineCallable";
import { createRemoveUnusedMedia } from "./media/removeUnusedMedia";
import { createReadReceipt } from "./receipts/readReceipt";
import { createAnswerInvite } from "./sharing/answerInvite";
import { createCancelInvite } from "./sharing/cancelInvite";
import { createInviteMember } from "./sharing/inviteMember";
import { createListInvites } from "./sharing/listInvites";
import { createListMembers } from "./sharing/listMembers";
import { createOpenInvite } from "./sharing/openInvite";
import { createLeaveBudget, createRevokeMember } from "./sharing/removeMember";
import { createApplyEdits } from "./sync/applyEdits";

/** Returns each Cloud Function under its contract's name. Both entry points export every key. */
export function createFunctions(
  dependencies: BackendDependencies,
): Record<string, Callable | HttpsFunction | ScheduleFunction> {
  return {
    applyEdits: createApplyEdits(dependencies),
    readReceipt: createReadReceipt(dependencies),
    contactSupport: createContactSupport(dependencies),
    deleteAccount: createDeleteAccount(dependencies),
    issueToken: createIssueToken(dependencies),
    recordSignIn: createRecordSignIn(dependencies),
    sendSignInCode: createSendSignInCode(dependencies),
    verifyPurchase: createVerifyPurchase(dependencies),
    refreshSubscriptions: createRefreshSubscriptions(dependencies),
    inviteMember: createInviteMember(dependencies),
    answerInvite: createAnswerInvite(dependencies),
    cancelInvite: createCancelInvite(dependencies),
    listInvites: createListInvites(dependencies),
    listMembers: createListMembers(dependencies),
    openInvite: createOpenInvite(dependencies),
    revokeMember: createRevokeMember(dependencies),
    leaveBudget: createLeaveBudget(dependencies),
    assistantReply: createAssistantReply(dependencies),
    getChatThread: createGetChatThread(dependencies),
    clearChatThread: createClearChatThread(dependencies),
    removeUnusedMedia: createRemoveUnusedMedia(dependencies),
  };
}
