import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";

import { createUniqueEmail, TEST_PASSWORD } from "../credentials";
import { enterMailedCode, submitRegistration } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";

test("a new user signs in with an e-mailed code and reaches Setup", async ({ app, page }) => {
  const email = createUniqueEmail();
  await page.goto("/");

  await app.fillField("E-mail", email);
  await app.pressButton("E-mail me a code");
  await enterMailedCode(app, email);

  await expect(page).toHaveURL(/\/setup$/);
});

test("the identity provider signs in", async ({ app, page }) => {
  await page.goto("/");

  await app.pressButton("Continue with Google");

  await expect(page).not.toHaveURL(/\/sign-in$/);
});

test("a sign-in that takes 15 seconds times out, and Retry completes it", async ({ app, page }) => {
  const email = createUniqueEmail();
  await getEmulatorAdmin().auth.createUser({ email, password: TEST_PASSWORD });
  await page.route(/signInWithPassword/, () => undefined, { times: 1 });
  await page.goto("/");
  await app.signIn(email);
  await expect(app.getText(/^That took too long/)).toBeVisible({ timeout: 30_000 });

  await app.pressButton("Retry");

  await expect(page).toHaveURL(/\/setup$/);
});

test("a registered user verifies their address in Settings", async ({ app, page }) => {
  const email = createUniqueEmail();
  await page.goto("/register");
  await submitRegistration(app, email);
  await page.waitForURL("**/setup");
  await page.goto("/settings");

  await app.pressButton("Verify");
  await enterMailedCode(app, email);

  await expect(app.getText("Verified")).toBeVisible();
});

test("deleting the account clears the phone and the server", async ({ app, page }) => {
  const { email, userId } = await app.startWithAccount();
  await app.openFromMore("Settings");
  await app.pressButton("Delete account");

  await app.pressButton("Delete my account");
  await app.pressButton("E-mail me a code");
  await enterMailedCode(app, email);
  await app.pressButton("Delete for good");

  await expect(app.getText("Your account has been deleted.")).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
  await expect(getEmulatorAdmin().auth.getUser(userId)).rejects.toThrow("no user record");
});
