import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { setGlobalOptions } from "firebase-functions/options";
import { defineSecret, defineString } from "firebase-functions/params";

import { createFunctions } from "./createFunctions";
import { createSmtpMailer } from "./mail/createSmtpMailer";

const smtpUrl = defineSecret("SMTP_URL");
const mailFrom = defineString("MAIL_FROM", { description: "The sender of Paytide's e-mail" });

setGlobalOptions({ secrets: [smtpUrl] });

const app = initializeApp();

export const { applyEdits } = createFunctions({
  auth: getAuth(app),
  firestore: getFirestore(app),
  mailer: createSmtpMailer(() => ({ smtpUrl: smtpUrl.value(), fromAddress: mailFrom.value() })),
  getNow: () => new Date(),
});
