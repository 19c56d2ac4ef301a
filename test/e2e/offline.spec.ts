import { EMULATOR_PORTS } from "@dev/emulatorConfig";
import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";

import { buildBill, buildBudgetData } from "../builders";
import { createUniqueEmail, TEST_PASSWORD } from "../credentials";
import { editBill } from "./support/billSteps";
import { expect, test } from "./support/fixtures";

function isEmulatorUrl({ port }: URL) {
  return Object.values<number>(EMULATOR_PORTS).includes(Number(port));
}

test("the last sign-in and an unsent edit survive a restart without the server", async ({
  app,
  page,
}) => {
  const budgetData = buildBudgetData({ bills: [buildBill()] });
  const { budgetId } = await app.startWithAccount({ budgetData });
  await page.route(isEmulatorUrl, (route) => route.abort());

  await test.step("the downloaded budget opens", async () => {
    await page.reload();

    await editBill(app, "Rent", { label: "Amount", text: "350" });
  });

  await test.step("the edit is there the next day, when the ID token has expired", async () => {
    await app.setDate("2027-01-12");
    await page.reload();

    await expect(app.getControl("button", /^Rent/)).toContainText("$350.00");
    await expect(app.getText("Can't reach Paytide · 1 change to send")).toBeVisible();
  });

  await test.step("the edit is sent when the server is back", async () => {
    await page.unroute(isEmulatorUrl);

    await expect(app.getText(/^Can't reach Paytide/)).toBeHidden({ timeout: 60_000 });
    const rent = getEmulatorAdmin().firestore.doc(`budgets/${budgetId}/records/bill:rent`);
    expect((await rent.get()).get("fields.amount")).toBe(35_000);
  });
});

test("the first sync recovers from a handshake that is never answered", async ({ app, page }) => {
  const email = createUniqueEmail();
  await getEmulatorAdmin().auth.createUser({ email, password: TEST_PASSWORD });
  await page.route(/Listen\/channel/, () => undefined, { times: 1 });
  await page.goto("/");

  await app.signIn(email);

  await expect(app.getText(/^Step 1 of 5/)).toBeVisible({ timeout: 60_000 });
});
