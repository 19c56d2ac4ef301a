import { createSeededAccount } from "@dev/seed/writeBudget";

import { TODAY } from "../builders";
import { createUniqueEmail, TEST_PASSWORD } from "../credentials";
import { test } from "../e2e/support/fixtures";

test.beforeEach(async ({ app }) => {
  const email = createUniqueEmail();
  await createSeededAccount({ email, password: TEST_PASSWORD });
  await app.launchOnDate(TODAY);
  await app.signIn(email);
});

test("Setup guide", async ({ app, saveScreenshot }) => {
  for (const [index, name] of ["balance", "income", "bills", "set-asides", "reminders"].entries()) {
    await app.getText(new RegExp(`^Step ${index + 1} of 5`)).waitFor();
    await saveScreenshot(`setup-${name}`);
    await app.pressButton("Skip");
  }
  await app.getText("Finish setup").waitFor();
  await saveScreenshot("home-empty");

  await app.pressButton("Pay schedule");
  await app.fillField("Name", "Wages");
  await app.fillField("Take-home pay", "1850");
  await app.pickDate("Next pay date", "2027-01-15");
  await app.pressButton("Save");
  await saveScreenshot("setup-income-added");
});
