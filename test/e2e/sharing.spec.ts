import { buildBill, buildBudgetData, TODAY } from "../builders";
import { createUniqueEmail } from "../credentials";
import { submitRegistration, verifyAddress } from "./support/accountSteps";
import { expect, test } from "./support/fixtures";
import { openMailedLink, submitInvite } from "./support/sharingSteps";

const budgetData = buildBudgetData({ bills: [buildBill()] });

test("an invited partner shares the bills live, until the owner revokes them", async ({
  app: owner,
  secondApp: partner,
}) => {
  test.slow();
  const email = createUniqueEmail();
  const { budgetId } = await owner.startWithAccount({ tier: "pro", budgetData });

  await test.step("the owner sends an invite", async () => {
    await owner.openFromMore("Sharing");
    await owner.pressButton("Invite a partner");
    await submitInvite(owner, email);
  });

  await test.step("the link survives registration", async () => {
    await partner.setDate(TODAY);
    await openMailedLink(partner, email);
    await partner.getControl("link", "Open Paytide").click();
    await partner.pressButton("Create account");
    await submitRegistration(partner, email);
    await verifyAddress(partner, email);
    await partner.pressButton("Join budget");
    await partner.openTab("Bills");

    await expect(partner.getControl("button", /^Rent/)).toContainText("$300.00");
    await expect(owner.getText("Can edit")).toBeVisible();
  });

  await test.step("the partner's edit reaches the owner's open screen", async () => {
    await owner.pressButton("Back");
    await owner.openTab("Bills");
    await partner.pressButton(/^Rent/);
    await partner.pressButton("Edit bill");
    await partner.fillField("Amount", "350");
    await partner.pressButton("Save");

    await expect(owner.getControl("button", /^Rent/)).toContainText("$350.00");
  });

  await test.step("revoking clears the partner's phone", async () => {
    await partner.pressButton("Back");
    await owner.openFromMore("Sharing");
    await owner.pressButton(`Remove ${email}`);
    await owner.pressButton("Remove");

    await expect(partner.getText(/^You no longer have access/)).toBeVisible();
    await expect(partner.getText(/^Step 1 of 5/)).toBeVisible();
    const storageKeys = await partner.page.evaluate(() => Object.keys(localStorage));
    expect(storageKeys.filter((key) => key.includes(budgetId))).toEqual([]);
  });
});

test("a free user buys Pro, and their partner finds the invite on Home", async ({
  app: owner,
  secondApp: partner,
}) => {
  test.slow();
  const { email } = await partner.startWithAccount();
  await owner.startWithAccount({ budgetData });

  await owner.openFromMore("Sharing");
  await owner.pressButton("Invite a partner");
  await owner.pressButton("Subscribe to Pro");
  await submitInvite(owner, email);
  await partner.page.reload();
  await partner.pressButton("View invite");
  await partner.pressButton("Join budget");
  await partner.openTab("Bills");

  await expect(partner.getControl("button", /^Rent/)).toContainText("$300.00");
});
