import { TODAY } from "../../builders";
import { createUniqueEmail, TEST_PASSWORD } from "../../credentials";
import { findLatestCode, listDevMail } from "../../emulator/devMailbox";
import type { AppDriver } from "./AppDriver";
import { expect } from "./fixtures";

/** Registers through the form, with the device clock on `today`. */
export async function registerAccount(
  app: AppDriver,
  { email = createUniqueEmail(), today = TODAY } = {},
) {
  await app.setDate(today);
  await app.page.goto("/register");
  await submitRegistration(app, email);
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
