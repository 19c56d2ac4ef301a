import { findLatestCode, listDevMail } from "../emulator/devMailbox";
import { TEST_PASSWORD, type AppDriver } from "./support/AppDriver";
import { expect } from "./support/fixtures";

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

export async function submitRegistration(app: AppDriver, email: string) {
  await app.fillField("E-mail", email);
  await app.fillField("Password", TEST_PASSWORD);
  await app.pressButton("Create account");
}

export async function verifyAddress(app: AppDriver, email: string) {
  await app.pressButton("Send me a code");
  await enterMailedCode(app, email);
}

export async function enterMailedCode(app: AppDriver, email: string) {
  await expect(app.getText(/We've sent a code/)).toBeVisible();
  await app.fillField("Code", findLatestCode(listDevMail(email)));
  await app.pressButton("Confirm code");
}

/** Changes one field of a bill without past payments, and returns to the Bills tab. */
export async function editBill(
  app: AppDriver,
  name: string,
  field: { label: string; text: string },
) {
  await app.openTab("Bills");
  await app.pressButton(new RegExp(`^${name}`));
  await app.pressButton("Edit bill");
  await app.fillField(field.label, field.text);
  await app.pressButton("Save");
  await expect(app.getField(field.label)).toBeHidden();
  await app.pressButton("Back");
}
