import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";
import OpenAI from "openai";

import { createFunctions } from "./createFunctions";
import { createSmtpMailer } from "./mail/createSmtpMailer";
import { createTesseractReader } from "./receipts/tesseractReader";
import { createVisionReader } from "./receipts/visionReader";

const smtpUrl = defineSecret("SMTP_URL");
const supportEmail = defineString("SUPPORT_EMAIL", { description: "Receives the contact form" });
const mailFrom = defineString("MAIL_FROM", { description: "The sender of Paytide's e-mail" });
const modelBaseUrl = defineString("MODEL_BASE_URL", {
  description: "The base URL of a Chat Completions API",
});
const modelApiKey = defineSecret("MODEL_API_KEY");
const visionModel = defineString("VISION_MODEL", {
  default: "",
  description: "The model that reads receipts. Empty selects Tesseract",
});

setGlobalOptions({ secrets: [smtpUrl, modelApiKey] });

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
} = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  mailer: createSmtpMailer(() => ({ smtpUrl: smtpUrl.value(), fromAddress: mailFrom.value() })),
  getSupportEmail: () => supportEmail.value(),
  getNow: () => new Date(),
  getReceiptReader: () =>
    visionModel.value()
      ? createVisionReader(createModelClient(), visionModel.value())
      : tesseractReader,
});
