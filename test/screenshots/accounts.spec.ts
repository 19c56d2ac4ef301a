import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { buildFifoWorkerAccount } from "@dev/seed/personas";

import { TODAY } from "../builders";
import { createUniqueEmail, TEST_PASSWORD } from "../credentials";
import { test } from "../e2e/support/fixtures";

test("sign-in, help and registration", async ({ app, page, saveScreenshot }) => {
  await page.goto("/");
  await app.getField("E-mail").waitFor();
  await saveScreenshot("auth-sign-in");

  await app.signIn(createUniqueEmail());
  await app.getText(/don't match/).waitFor();
  await saveScreenshot("auth-refused");
  await app.pressButton("E-mail me a code");
  await app.getText("We've sent a code").waitFor();
  await app.getField("Code").click();
  await app.fillField("Code", "48213907");
  await saveScreenshot("auth-code");
  await app.pressButton("Close");

  await app.pressButton("Need help?");
  await saveScreenshot("auth-help");
  await app.pressButton(/^Contact us/);
  await saveScreenshot("auth-contact");
  await app.pressButton("Close");

  await app.pressButton("Create account");
  await saveScreenshot("auth-register");
  await app.fillField("E-mail", `a-rather-long-name.${createUniqueEmail()}`);
  await app.fillField("Password", TEST_PASSWORD);
  await app.pressButton("Create account");
  await page.waitForURL("**/setup");
  await page.goto("/settings");
  await app.getText("Verify your e-mail").waitFor();
  await saveScreenshot("settings-unverified");
  await app.pressButton("Verify");
  await app.getText("We've sent a code").waitFor();
  await saveScreenshot("settings-verify");
  await app.pressButton("Close");
  await app.pressButton(/^Buffer/);
  await app.fillField("Buffer amount", "1,234,567.89");
  await app.pressButton("Save");
  await app.pressButton(/^Name/);
  await app.fillField(
    "Budget name",
    "The Papadopoulos-Whitfield household and farm budget for 2027",
  );
  await app.pressButton("Save");
  await app.getControl("button", /^Currency/).scrollIntoViewIfNeeded();
  await saveScreenshot("settings-long-values");
});

test("a first sync without an answer", async ({ app, page, saveScreenshot }) => {
  const email = createUniqueEmail();
  await getEmulatorAdmin().auth.createUser({ email, password: TEST_PASSWORD });
  await page.route(/Listen\/channel/, (route) => route.abort());
  await page.goto("/");
  await app.signIn(email);
  await app.getText("Still connecting…").waitFor();
  await saveScreenshot("sync-connecting");
});

test("the More tab", async ({ app, saveScreenshot }) => {
  await app.startWithAccount();
  await app.openTab("More");
  await saveScreenshot("more-top");
  await app.getControl("button", /^Settings/).scrollIntoViewIfNeeded();
  await saveScreenshot("more-bottom");
});

test("a link to a deleted record", async ({ app, page, saveScreenshot }) => {
  await app.startWithAccount();
  await page.goto("/bill/deleted");
  await app.getControl("heading", "Bill").waitFor();
  await saveScreenshot("deleted-record");
});

test("settings and account deletion", async ({ app, saveScreenshot }) => {
  await app.startWithAccount(buildFifoWorkerAccount(TODAY));
  await app.openFromMore("Settings");
  await saveScreenshot("settings-top");

  for (const rowTitle of ["Password", "Buffer", "Name", "Currency", "Export"]) {
    await app.pressButton(new RegExp(`^${rowTitle}`));
    await saveScreenshot(`settings-${rowTitle.toLowerCase()}`);
    await app.pressButton("Close");
  }

  await app.getText(/not financial advice/).scrollIntoViewIfNeeded();
  await saveScreenshot("settings-bottom");
  await app.pressButton("Delete account");
  await saveScreenshot("settings-delete");
  await app.pressButton("Delete my account");
  await saveScreenshot("settings-reauthenticate");
});
