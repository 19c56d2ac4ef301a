import { buildFifoWorkerAccount } from "@dev/seed/personas";

import { buildBill, buildBudgetData, buildSetAside, TODAY } from "../builders";
import { test } from "../e2e/support/fixtures";
import { setPushPermission } from "../e2e/support/pushSteps";

test("Reminders of a roster worker", async ({ app, page, saveScreenshot }) => {
  await app.startWithAccount(buildFifoWorkerAccount(TODAY));
  await app.openFromMore("Reminders");
  await saveScreenshot("reminders-full");

  await app.pressButton("Back");
  await setPushPermission(page, { status: "undetermined", canAskAgain: true });
  await app.openFromMore("Settings");
  await app.getText("Coming reminders").scrollIntoViewIfNeeded();
  await saveScreenshot("reminders-preferences");
});

test("Reminders when empty", async ({ app, page, saveScreenshot }) => {
  await app.startWithAccount();
  await setPushPermission(page, { status: "denied", canAskAgain: true });
  await app.openFromMore("Reminders");
  await saveScreenshot("reminders-empty");
});

test("Home with notifications denied", async ({ app, page, saveScreenshot }) => {
  const name = "Settlement on the four-bedroom house by the beach in Torquay";
  await app.startWithAccount({
    budgetData: buildBudgetData({
      budget: { startingBalance: 200_000 },
      bills: [
        buildBill({ id: "dentist", name: "Dentist", frequency: "once", nextDue: "2027-01-08" }),
        buildBill({ id: "house", name, frequency: "once", amount: 123_456_789 }),
        buildBill({ nextDue: "2027-01-12", shared: true, myShare: 50 }),
      ],
      setAsides: [buildSetAside({ saved: 20_000, dueDate: "2027-01-13" })],
    }),
  });
  await setPushPermission(page, { status: "denied", canAskAgain: false });
  await app.getText("Reminders").evaluate((heading) => heading.scrollIntoView());
  await saveScreenshot("reminders-home-denied");
});
