import { randomUUID } from "node:crypto";
import { resolve } from "node:path";

import { FUNCTIONS_REGION } from "@paytide/shared";
import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { createFunctions } from "../../backend/src/createFunctions";
import { createTesseractReader } from "../../backend/src/receipts/tesseractReader";
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, EXPO_PORT, LOOPBACK_HOST } from "../emulatorConfig";
import { createDevMailer } from "./createDevMailer";
import { devPurchaseVerifier } from "./devPurchaseVerifier";
import { scriptedModel } from "./scriptedModel";

// The Functions emulator runs this entry with dev/backend as its working directory.
const MAIL_LOG_PATH = resolve("../../.cache/dev-mail.jsonl");

const app = initializeApp();
const tesseractReader = createTesseractReader();

export const {
  applyEdits,
  readReceipt,
  contactSupport,
  deleteAccount,
  issueToken,
  recordSignIn,
  sendSignInCode,
  verifyPurchase,
  refreshSubscriptions,
  inviteMember,
  answerInvite,
  cancelInvite,
  listInvites,
  listMembers,
  openInvite,
  revokeMember,
  leaveBudget,
  assistantReply,
  getChatThread,
  clearChatThread,
  removeUnusedMedia,
} = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  mailer: createDevMailer(MAIL_LOG_PATH),
  // Every local caller has the loopback address, so all tests would share one hourly limit.
  getCallerIpAddress: () => randomUUID(),
  getSupportEmail: () => "support@paytide.test",
  getPurchaseVerifier: () => devPurchaseVerifier,
  getInviteLinks: () => ({
    pageUrl: `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/${FUNCTIONS_REGION}/openInvite`,
    appUrl: `http://localhost:${EXPO_PORT}/invite`,
    storeListings: [],
  }),
  getChatModel: () => scriptedModel,
  getNow: () => new Date(),
  getReceiptReader: () => tesseractReader,
});
