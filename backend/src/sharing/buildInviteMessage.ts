import { html, INVITE_LIFETIME_DAYS, type Invite } from "@paytide/shared";

import type { MailMessage } from "../mail/Mailer";

const BUTTON_STYLE =
  "display: inline-block; padding: 14px 24px; border-radius: 12px; background: #5CACFF; color: #0A1322; font-weight: bold; text-decoration: none";

export function buildInviteMessage(
  { email, ownerEmail, budgetName }: Invite,
  pageUrl: string,
): MailMessage {
  const introduction = `${ownerEmail} has invited you to share “${budgetName}” in Paytide. You'll both see the same bills, pays and forecast, and it costs you nothing.`;
  const instruction = `Open the invite on your phone within ${INVITE_LIFETIME_DAYS} days, and sign in or create an account as ${email}.`;
  const closing = "If you don't know the sender, ignore this e-mail.";
  return {
    to: email,
    subject: `${ownerEmail} invited you to a Paytide budget`,
    text: [introduction, instruction, pageUrl, closing].join("\n\n"),
    html: html`<div style="font-family: sans-serif; max-width: 440px">
      <h2>Budget together</h2>
      <p>${introduction}</p>
      <p>${instruction}</p>
      <p><a href="${pageUrl}" style="${BUTTON_STYLE}">Open the invite</a></p>
      <p>${closing}</p>
    </div>`.markup,
  };
}
