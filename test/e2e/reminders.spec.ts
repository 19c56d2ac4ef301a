import { buildBalanceSnapshot, buildBudgetData, buildIncomeSource } from "../builders";
import { expect, test } from "./support/fixtures";
import { getNextNotification, setPushPermission, tapNextNotification } from "./support/pushSteps";

const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [buildIncomeSource()],
});

test("a set-aside that is $400 short has a reminder 7 days before it is due", async ({
  app,
  page,
}) => {
  await app.startWithAccount({ budgetData });
  await app.openFromMore("Reminders");
  await app.selectChip("7 days");
  await app.pressButton("Back");

  await app.openFromMore("Set-asides");
  await app.pressButton("Add set-aside");
  await app.fillField("Name", "Holiday");
  await app.fillField("Target", "600");
  await app.pickDate("Due date", "2027-01-21");
  await app.fillField("Put aside so far", "200");
  await app.getControl("radio", /this account/i).click();
  await app.pressButton("Save");

  await expect
    .poll(() => getNextNotification(page))
    .toMatchObject({
      fireTime: Date.parse("2027-01-14T09:00+11:00"),
      title: "Holiday due Thu 21 Jan",
      body: "$400.00 still to put aside, of $600.00",
    });
  await tapNextNotification(page);
  await expect(app.getField("Target")).toHaveValue("600.00");
});

test("a $200 bill shared at 50% is $100 in its reminder and the forecast", async ({
  app,
  page,
}) => {
  await app.startWithAccount({ budgetData });

  await app.openTab("Bills");
  await app.pressButton("Add bill");
  await app.fillField("Name", "Power");
  await app.fillField("Amount", "200");
  await app.pickDate("Next due date", "2027-01-14");
  await app.toggleSwitch(/^Shared bill/);
  await app.fillField("Your share", "50");
  await app.pressButton("Save");

  await expect
    .poll(() => getNextNotification(page))
    .toMatchObject({ title: "Power due Thu 14 Jan", body: "$100.00 (your share)" });
  await app.openTab("Forecast");
  await expect(page.getByTestId("selected-day")).toHaveText("Fri 15 Jan · payday$1,700.00");
  await app.openTab("Home");
  await setPushPermission(page, { status: "denied", canAskAgain: false });
  await expect(app.getControl("button", /^Power Due.*your\sshare/)).toContainText("$100.00");
});
