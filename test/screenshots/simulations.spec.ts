import { buildFifoWorkerAccount } from "@dev/seed/personas";

import { buildBill, buildBudgetData, TODAY } from "../builders";
import { test } from "../e2e/support/fixtures";
import { buildAddition, buildPurchase, buildSimulation, buildStop } from "../simulationBuilders";

const LONG_NAME = "Moving to a four-bedroom place near the beach in Scarborough";

test("simulations of a roster worker", async ({ app, saveScreenshot }) => {
  await app.startWithAccount(buildFifoWorkerAccount(TODAY));
  await app.openFromMore("Simulations");
  await saveScreenshot("simulations-empty");
  await app.pressButton(/^Start blank/);
  await saveScreenshot("simulations-blank");
  await app.pressButton("Close");

  await app.pressButton("Rent rise template");
  await saveScreenshot("simulations-rent-rise-form");
  await app.pressButton("See the result");
  await app.pressButton("Add a change");
  await saveScreenshot("simulations-add-change");
  await app.pressButton(/^Add a purchase/);
  await app.fillField("What are you buying?", "Camper trailer");
  await app.fillField("Price", "9,500");
  await app.pickDate("When", "2027-05-01");
  await saveScreenshot("simulations-purchase-form");
  await app.pressButton("See the result");
  await saveScreenshot("simulations-result");
  await app.pressButton("Keep as notes");
  await saveScreenshot("simulations-notes");
  await app.fillField("Notes", "Fine if we wait until the tax refund lands.");
  await app.pressButton("Save");
  await app.getControl("heading", "Notes").scrollIntoViewIfNeeded();
  await saveScreenshot("simulations-changes");
  await app.pressButton("Back");

  await app.pressButton("Losing a job template");
  await saveScreenshot("simulations-job-loss-form");
  await app.pressButton("See the result");
  await saveScreenshot("simulations-job-loss");
  await app.pressButton("Back");
  await saveScreenshot("simulations-list");
});

test("a long name, a large amount and a dropped change", async ({ app, saveScreenshot }) => {
  const changes = [
    buildPurchase(125_000_000),
    buildAddition(buildBill({ id: "loan", name: LONG_NAME })),
    buildStop(buildBill()),
  ];
  const simulations = [buildSimulation({ name: LONG_NAME, changes })];
  await app.startWithAccount({ budgetData: buildBudgetData({ simulations }) });
  await app.openFromMore("Simulations");
  await app.pressButton(/^Moving to/);
  await saveScreenshot("simulations-large");
  await app.getControl("button", /^Moving to/).scrollIntoViewIfNeeded();
  await saveScreenshot("simulations-large-changes");
});
