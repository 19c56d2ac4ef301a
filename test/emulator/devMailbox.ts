import { readFileSync } from "node:fs";

import type { MailMessage } from "../../backend/src/mail/Mailer";

/** Returns what the emulated functions have mailed to `email`, oldest first. */
export function listDevMail(email: string) {
  return readFileSync(".cache/dev-mail.jsonl", "utf8")
    .trim()
    .split("\n")
    .map((line): MailMessage => JSON.parse(line))
    .filter(({ to }) => to === email);
}

export function findLatestCode(messages: MailMessage[]) {
  return messages.flatMap(({ text }) => text.match(/^\d{8}$/m) ?? []).at(-1) ?? "";
}
