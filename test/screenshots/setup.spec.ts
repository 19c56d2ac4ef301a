import { createSeededAccount } from "@dev/seed/writeBudget";

import { TODAY } from "../builders";
import { createEmailAddress, TEST_PASSWORD } from "../e2e/support/AppDriver";
import { test } from "../e2e/support/fixtures";

test.beforeEach(async ({ app }) => {
  const email = createEmailAddress();
  await createSeededAccount({ email, password: TEST_PASSWORD });
  await app.setDate(TODAY);
  await app.page.goto("/");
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
