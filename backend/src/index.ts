import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { defineInt, defineSecret, defineString, projectID } from "firebase-functions/params";
import OpenAI from "openai";

import { createChatModel } from "./assistant/createChatModel";
import { createStoreVerifiers } from "./billing/createStoreVerifiers";
import { getCallerIpAddress } from "./callable/getCallerIpAddress";
import { createFunctions } from "./createFunctions";
import { createSmtpMailer } from "./mail/createSmtpMailer";
import { createTesseractReader } from "./receipts/tesseractReader";
import { createVisionReader } from "./receipts/visionReader";
import { buildInviteLinks } from "./sharing/buildInviteLinks";

const smtpUrl = defineSecret("SMTP_URL");
const supportEmail = defineString("SUPPORT_EMAIL", { description: "Receives the contact form" });
const mailFrom = defineString("MAIL_FROM", { description: "The sender of Paytide's e-mail" });
const modelBaseUrl = defineString("MODEL_BASE_URL", {
  description: "The base URL of a Chat Completions API",
});
const modelApiKey = defineSecret("MODEL_API_KEY");
const chatModel = defineString("CHAT_MODEL", {
  description: "The assistant's model. It must support tool calls",
});
const visionModel = defineString("VISION_MODEL", {
  default: "",
  description: "The model that reads receipts. Empty selects Tesseract",
});
const applicationId = defineString("APPLICATION_ID", { default: "au.paytide.app" });
const appleAppId = defineInt("APPLE_APP_ID");
const appleIssuerId = defineString("APPLE_ISSUER_ID");
const appleKeyId = defineString("APPLE_KEY_ID");
const applePrivateKey = defineSecret("APPLE_PRIVATE_KEY");
const appleRootCertificates = defineString("APPLE_ROOT_CERTIFICATES", {
  description: "Base64 DER certificates, separated by commas",
});

setGlobalOptions({ secrets: [smtpUrl, modelApiKey, applePrivateKey] });

const app = initializeApp();
const tesseractReader = createTesseractReader();

function createModelClient(): OpenAI {
  // The client replaces an empty baseURL with its vendor's address, whereas URL throws.
  const baseURL = new URL(modelBaseUrl.value()).href;
  return new OpenAI({ baseURL, apiKey: modelApiKey.value(), timeout: 25_000, maxRetries: 1 });
}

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
  mailer: createSmtpMailer(() => ({ smtpUrl: smtpUrl.value(), fromAddress: mailFrom.value() })),
  getCallerIpAddress,
  getSupportEmail: () => supportEmail.value(),
  getPurchaseVerifier: createStoreVerifiers(() => ({
    applicationId: applicationId.value(),
    appleAppId: appleAppId.value(),
    appleIssuerId: appleIssuerId.value(),
    appleKeyId: appleKeyId.value(),
    applePrivateKey: applePrivateKey.value(),
    appleRootCertificates: appleRootCertificates.value(),
  })),
  getInviteLinks: () =>
    buildInviteLinks({
      projectId: projectID.value(),
      applicationId: applicationId.value(),
      appleAppId: appleAppId.value(),
    }),
  getChatModel: () => createChatModel(createModelClient(), chatModel.value()),
  getNow: () => new Date(),
  getReceiptReader: () =>
    visionModel.value()
      ? createVisionReader(createModelClient(), visionModel.value())
      : tesseractReader,
});
