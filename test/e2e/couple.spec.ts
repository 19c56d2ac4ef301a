import { createUniqueEmail } from "../credentials";
import { enterMailedCode, registerAccount, verifyAddress } from "./support/accountSteps";
import { addSuggestedBill, editBill } from "./support/billSteps";
import { expectHomeFigures } from "./support/figureAssertions";
import { expect, test } from "./support/fixtures";
import { submitInvite } from "./support/sharingSteps";
import { setSubscriptionExpiry } from "./support/subscriptionSteps";

test("a couple shares two pay cycles on two phones for three months", async ({
  app: owner,
  secondApp: partner,
}) => {
  test.slow();
  const ownerEmail = createUniqueEmail();
  const partnerEmail = createUniqueEmail();

  await test.step("the owner sets up $2,000, $2,400 a fortnight and $600 rent", async () => {
    await registerAccount(owner, { email: ownerEmail });
    await owner.fillField("Bank balance", "2,000");
    await owner.fillField("Buffer", "200");
    await owner.pressButton("Continue");
    await owner.fillField("Name", "Hospital");
    await owner.fillField("Take-home pay", "2,400");
    await owner.selectChip("Fortnightly");
    await owner.pickDate("Next pay date", "2027-01-28");
    await owner.pressButton("Save");
    await owner.pressButton("Continue");
    await addSuggestedBill(owner, { name: "Rent", amount: "600", nextDue: "2027-01-14" });
    await owner.pressButton("Continue");
    await expect(owner.getText(/^Step 4 of 5/)).toBeVisible();
    await owner.pressButton("Skip");
    await owner.pressButton("Finish");

    await expectHomeFigures(owner, { balance: 2_000, safeToSpend: 600 });
  });

  await test.step("the owner buys Pro and invites the partner, who has no buffer", async () => {
    await owner.openFromMore("Sharing");
    await owner.pressButton("Invite a partner");
    await owner.pressButton("Subscribe to Pro");
    await enterMailedCode(owner, ownerEmail);
    await submitInvite(owner, partnerEmail);
    await owner.pressButton("Back");
    await registerAccount(partner, { email: partnerEmail });
    await verifyAddress(partner, partnerEmail);
    await partner.pressButton("Join budget");

    await expectHomeFigures(partner, { balance: 2_000, safeToSpend: 800 });
  });

  await test.step("the partner's monthly pay brings the owner's payday forward", async () => {
    await partner.openFromMore("Income");
    await partner.pressButton("Add income");
    await partner.fillField("Name", "Council");
    await partner.fillField("Take-home pay", "3,000");
    await partner.selectChip("Monthly");
    await partner.pickDate("Next pay date", "2027-01-15");
    await partner.pressButton("Save");
    await expect(partner.getField("Name")).toBeHidden();
    await partner.pressButton("Back");

    await expectHomeFigures(owner, { balance: 2_000, safeToSpend: 1_200 });
  });

  await test.step("offline edits of one bill on both phones are merged", async () => {
    await Promise.all([owner.setOffline(true), partner.setOffline(true)]);
    await editBill(owner, "Rent", { label: "Amount", text: "650" });
    await editBill(partner, "Rent", { label: "Name", text: "Unit" });
    await Promise.all([owner.setOffline(false), partner.setOffline(false)]);

    await expect(owner.getControl("button", /^Unit/)).toContainText("$650.00");
    await expect(partner.getControl("button", /^Unit/)).toContainText("$650.00");
  });

  await test.step("a lapse holds the partner's offline edit until the owner renews", async () => {
    await partner.setOffline(true);
    await editBill(partner, "Unit", { label: "Amount", text: "700" });
    await setSubscriptionExpiry(ownerEmail, "2020-01-01T00:00:00.000Z");
    await partner.setOffline(false);
    await expect(partner.getText(/^1 change on hold/)).toBeVisible();
    await expect(partner.getControl("button", /^Unit/)).toContainText("$650.00");

    await owner.openTab("Home");
    await owner.pressButton("See plans");
    await owner.pressButton("Subscribe to Pro");
    await expect(owner.getText("Pro is your plan")).toBeVisible();
    await partner.pressButton("Retry");
    await owner.pressButton("Back");

    await expectHomeFigures(owner, { balance: 2_000, safeToSpend: 1_100 });
  });

  await test.step("by April, nine pays and thirteen rents have gone through", async () => {
    await owner.launchOnDate("2027-04-12");
    await partner.launchOnDate("2027-04-12");

    await expectHomeFigures(owner, { balance: 16_300, safeToSpend: 16_100 });
    await expectHomeFigures(partner, { balance: 16_300, safeToSpend: 16_300 });
  });

  await test.step("revoking takes the budget from the partner and keeps their pay", async () => {
    await owner.openFromMore("Sharing");
    await owner.pressButton(`Remove ${partnerEmail}`);
    await owner.pressButton("Remove");
    await expect(partner.getText(/^Step 1 of 5/)).toBeVisible();
    await owner.pressButton("Back");

    await expectHomeFigures(owner, { balance: 16_300, safeToSpend: 16_100 });
  });
});
