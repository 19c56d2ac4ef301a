import { buildFifoWorkerBudget } from "@dev/seed/personas/fifoWorker";

import { buildBill, TODAY } from "../builders";
import { test } from "../e2e/support/fixtures";

test("an empty bill list and the forms that add a bill", async ({ app, saveScreenshot }) => {
  await app.startWithAccount();
  await app.openTab("Bills");
  await saveScreenshot("bills-empty");
  await app.pressButton("Electricity");
  await saveScreenshot("bills-suggestion");
  await app.pressButton("Close");

  await app.pressButton("Add bill");
  await app.pressButton("Save");
  await saveScreenshot("bills-form-errors");
  await app.pressButton("Internet");
  await app.fillField("Amount", "89");
  await app.pickDate("Next due date", "2027-01-26");
  await app.toggleSwitch("Shared bill");
  await app.pressButton("More options");
  await app.selectChip("Moves earlier");
  await app.getText("Thu 25 Mar").scrollIntoViewIfNeeded();
  await saveScreenshot("bills-form-preview");
});

test("a full bill list and one bill", async ({ app, saveScreenshot }) => {
  const budgetData = buildFifoWorkerBudget(TODAY);
  budgetData.bills.push(
    buildBill({
      id: "fine",
      name: "Parking fine",
      amount: 12_000,
      frequency: "once",
      nextDue: "2027-01-10",
    }),
    buildBill({
      id: "settlement",
      name: "Settlement on the house and land package in South Fremantle",
      amount: 123_456_789,
      frequency: "once",
      nextDue: "2028-03-01",
    }),
  );
  await app.startWithAccount({ budgetData });
  await app.openTab("Bills");
  await saveScreenshot("bills-list");

  await app.pressButton(/^Rent/);
  await saveScreenshot("bills-detail");
  await app.pressButton("Mark paid");
  await saveScreenshot("bills-occurrence");
  await app.pressButton("Close");
  await app.pressButton("Delete");
  await saveScreenshot("bills-delete");
  await app.pressButton("Cancel");
  await app.pressButton("Back");

  await app.getControl("searchbox", "Search bills").fill("hous");
  await saveScreenshot("bills-search");
});
