import { resolve } from "node:path";

import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import { createFunctions } from "../../backend/src/createFunctions";
import { createTesseractReader } from "../../backend/src/receipts/tesseractReader";
import { createDevMailer } from "./createDevMailer";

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
} = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  mailer: createDevMailer(MAIL_LOG_PATH),
  getSupportEmail: () => "support@paytide.test",
  getNow: () => new Date(),
  getReceiptReader: () => tesseractReader,
});
