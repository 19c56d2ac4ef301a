import { getLocalDate } from "@paytide/shared";
import { expect } from "@playwright/test";

import { buildStudentAccount } from "@dev/seed/personas";

import type { AppDriver } from "./AppDriver";

export function getServerDate() {
  return getLocalDate(new Date(), "Australia/Sydney");
}

/** Opens the tab as a free user. The device is on the real date, because the server is. */
export async function openAssistant(app: AppDriver) {
  const today = getServerDate();
  await app.startWithAccount({ ...buildStudentAccount(today), today });
  await app.openTab("Assistant");
  await expectRemainingCount(app, 10);
}

export async function sendQuestion(app: AppDriver, text: string) {
  await app.fillField("Message", text);
  await app.pressButton("Send");
}

export async function expectRemainingCount(app: AppDriver, count: number) {
  await expect(app.getText(`${count} of 10 messages left today`)).toBeVisible({
    timeout: 30_000,
  });
}

export async function sendRemainingMessages(app: AppDriver, remainingCount: number) {
  for (let count = remainingCount; count > 0; count--) {
    await sendQuestion(app, "Which bills are due?");
    await expectRemainingCount(app, count - 1);
  }
}
