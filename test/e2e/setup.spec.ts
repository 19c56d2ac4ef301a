import { TODAY } from "../builders";
import { registerAccount } from "./support/accountSteps";
import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

async function waitForStep(app: AppDriver, stepNumber: number) {
  await expect(app.getText(new RegExp(`^Step ${stepNumber} of 5`))).toBeVisible();
}

test.beforeEach(async ({ app }) => {
  await registerAccount(app);
});

test("a new account that skips every step sees $0 and Finish setup", async ({ app }) => {
  for (const stepNumber of [1, 2, 3, 4, 5]) {
    await waitForStep(app, stepNumber);
    await app.pressButton("Skip");
  }

  await expect(app.getControl("button", /^Safe to spend/)).toContainText("$0.00");
  await expect(app.getText("Finish setup")).toBeVisible();
});

test("$1,000, a $300 bill before payday and a $100 buffer leave $600", async ({ app }) => {
  await app.fillField("Bank balance", "1,000");
  await app.fillField("Buffer", "100");
  await app.pressButton("Continue");

  await app.fillField("Name", "Wages");
  await app.fillField("Take-home pay", "800");
  await app.selectChip("Weekly");
  await app.pickDate("Next pay date", "2027-01-15");
  await app.pressButton("Save");
  await app.pressButton("Continue");

  await app.pressButton("Rent");
  await app.fillField("Amount", "300");
  await app.pickDate("Next due date", "2027-01-14");
  await app.pressButton("Save");
  await app.pressButton("Continue");

  await waitForStep(app, 4);
  await app.pressButton("Skip");
  await app.pressButton("Finish");

  const meter = app.getControl("button", /^Safe to spend/);
  await expect(meter).toContainText("$600.00");
  await test.step("also after a restart on the day that the bill is due", async () => {
    await app.setDate("2027-01-14");
    await app.page.reload();

    await expect(app.getText("Thursday 14 Jan")).toBeVisible();
    await expect(meter).toContainText("$600.00");
  });
});

test("a casual worker's figures stay right through three months of uneven pay", async ({ app }) => {
  async function expectHomeOnDate(date: string, balanceText: string, meterText: string) {
    await app.launchOnDate(date);
    await expect(app.getText(/^Balance /)).toContainText(balanceText);
    await expect(app.getControl("button", /^Safe to spend/)).toContainText(meterText);
  }

  await test.step("set up $640.50, $310 a week and half of a $460 rent", async () => {
    await app.fillField("Bank balance", "$640,5");
    await app.pressButton("Continue");
    await app.fillField("Name", "Café");
    await app.fillField("Take-home pay", "310");
    await app.selectChip("Weekly");
    await app.pickDate("Next pay date", "2027-01-13");
    await app.pressButton("Save");
    await app.pressButton("Continue");
    await app.pressButton("Rent");
    await app.fillField("Amount", "460");
    await app.pickDate("Next due date", TODAY);
    await app.toggleSwitch("Shared bill");
    await app.pressButton("Save");
    await app.pressButton("No, it's not included");
    await app.pressButton("Continue");
    await waitForStep(app, 4);
    await app.pressButton("Skip");
    await app.pressButton("Finish");

    await expect(app.getControl("button", /^Safe to spend/)).toContainText("$410.50");
  });

  await test.step("a week without shifts leaves another rent to cover", async () => {
    await app.openTab("Forecast");
    await app.pressButton("Override pay on Wed 20 Jan");
    await app.pressButton("No pay");
    await app.pressButton("Save");
    await expect(app.getField("New amount")).toBeHidden();

    await expectHomeOnDate("2027-01-19", "$490.50", "$260.50");
  });

  await test.step("twelve pays and thirteen rents have gone through by April", async () => {
    await expectHomeOnDate("2027-04-12", "$1,370.50", "$1,140.50");
  });
});
