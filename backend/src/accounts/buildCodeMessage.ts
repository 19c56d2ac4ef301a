import { html, SIGN_IN_CODE_LIMITS } from "@paytide/shared";

import type { MailMessage } from "../mail/Mailer";

const INSTRUCTION = `Enter this code in the Paytide app within ${SIGN_IN_CODE_LIMITS.lifetimeMinutes} minutes:`;
const WARNING = "Never share it: it signs you in. If you didn't ask for it, ignore this e-mail.";

export function buildCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: "Your Paytide code",
    text: [INSTRUCTION, code, WARNING].join("\n\n"),
    html: html`<div style="font-family: sans-serif; max-width: 440px">
      <h2>Paytide</h2>
      <p>${INSTRUCTION}</p>
      <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
      <p>${WARNING}</p>
    </div>`.markup,
  };
}
