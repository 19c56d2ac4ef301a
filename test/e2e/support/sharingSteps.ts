import { listDevMail } from "../../emulator/devMailbox";
import type { AppDriver } from "./AppDriver";
import { expect } from "./fixtures";

/** Completes the open invite sheet. */
export async function submitInvite(app: AppDriver, email: string) {
  await app.fillField("E-mail", email);
  await app.pressButton("Send invite");
  await expect(app.getText(`Invite sent to ${email}`)).toBeVisible();
}

export async function openMailedLink(app: AppDriver, email: string) {
  await app.page.goto(
    listDevMail(email)
      .at(-1)
      ?.text.match(/^http\S+$/m)?.[0] ?? "",
  );
}
