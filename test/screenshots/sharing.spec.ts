import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { buildCoupleAccount } from "@dev/seed/personas";

import { TODAY } from "../builders";
import { createUniqueEmail } from "../credentials";
import { submitRegistration, verifyAddress } from "../e2e/support/accountSteps";
import { expect, test } from "../e2e/support/fixtures";
import { openMailedLink, submitInvite } from "../e2e/support/sharingSteps";

test("an owner's plans and sharing", async ({ app, saveScreenshot }) => {
  await app.startWithAccount({ ...buildCoupleAccount(TODAY), tier: "free" });
  await app.openFromMore("Plans");
  await saveScreenshot("plans-free");

  await app.pressButton("Back");
  await app.openFromMore("Sharing");
  await expect(app.getText("People")).toBeVisible();
  await saveScreenshot("sharing-empty");
  await app.pressButton("Invite a partner");
  await saveScreenshot("plans-paywall");
  await app.pressButton("Subscribe to Pro");
  await expect(app.getField("E-mail")).toBeVisible();
  await saveScreenshot("sharing-invite-sheet");
  await submitInvite(app, `alexandra.papadopoulos-montgomery.${createUniqueEmail()}`);
  await saveScreenshot("sharing-invited");

  await app.pressButton("Back");
  await app.openFromMore("Plans");
  await saveScreenshot("plans-pro");
});

test("a partner's invite and sharing", async ({ app, secondApp: owner, saveScreenshot }) => {
  test.slow();
  const email = createUniqueEmail();
  const { budgetId } = await owner.startWithAccount(buildCoupleAccount(TODAY));
  await owner.openFromMore("Sharing");
  await owner.pressButton("Invite a partner");
  await submitInvite(owner, email);

  await app.setDate(TODAY);
  await openMailedLink(app, email);
  await saveScreenshot("invite-page");
  await app.getControl("link", "Open Paytide").click();
  await expect(app.getText(/^You're invited/)).toBeVisible();
  await saveScreenshot("invite-signed-out");
  await app.pressButton("Create account");
  await submitRegistration(app, email);
  await expect(app.getText("An invite is waiting")).toBeVisible();
  await saveScreenshot("invite-verification");
  await verifyAddress(app, email);
  await expect(app.getText("Join budget")).toBeVisible();
  await saveScreenshot("invite-offer");

  await app.pressButton("Join budget");
  await app.openFromMore("Sharing");
  await expect(app.getText("People")).toBeVisible();
  await saveScreenshot("sharing-partner");
  await app.pressButton("Back");
  await app.openFromMore("Plans");
  await saveScreenshot("plans-partner");

  await getEmulatorAdmin().firestore.doc(`budgets/${budgetId}`).update({ ownerTier: "free" });
  await app.pressButton("Back");
  await app.openTab("Home");
  await expect(app.getText("This budget is view-only")).toBeVisible();
  await saveScreenshot("sharing-lapsed");
});
