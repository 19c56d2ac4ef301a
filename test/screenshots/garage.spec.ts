import { addGarage } from "@dev/seed/personas/garage";

import { buildBudgetData, TODAY } from "../builders";
import { test } from "../e2e/support/fixtures";
import { buildFuelEntry, buildGarageData, buildLogbook, buildTrip, UTE } from "../garageBuilders";

test("a car with a logbook in progress", async ({ app, saveScreenshot }) => {
  await app.startWithAccount({ tier: "plus", budgetData: addGarage(buildBudgetData(), TODAY) });
  await app.openFromMore("Garage");
  await saveScreenshot("garage-list");
  await app.pressButton(/^The Prado/);
  await saveScreenshot("garage-logbook");
  await app.pressButton("Add trip");
  await saveScreenshot("garage-trip-sheet");
  await app.fillField("Start reading", "68400");
  await app.fillField("End reading", "68460");
  await app.selectChip("Tools to Kewdale");
  await app.pressButton("Save");
  await saveScreenshot("garage-trip-error");
  await app.pressButton("Close");
  await app.pressButton("Discard");
  await app.selectChip("Fuel");
  await saveScreenshot("garage-fuel");
  await app.pressButton(/^57\.5 L/);
  await saveScreenshot("garage-fuel-sheet");
  await app.pressButton("Close");
  await app.selectChip("Service");
  await saveScreenshot("garage-service");
  await app.pressButton("Add service");
  await saveScreenshot("garage-service-sheet");
  await app.pressButton("Close");
  await app.selectChip("Logbook");
  await app.pressButton(/Summary and export/);
  await saveScreenshot("garage-summary");
  await app.getText(/^The logbook method/).scrollIntoViewIfNeeded();
  await saveScreenshot("garage-summary-end");
  await app.pressButton("Export");
  await saveScreenshot("garage-export");
  await app.pressButton("Close");
  await app.pressButton(/^Closing odometer/);
  await saveScreenshot("garage-year-readings");
});

test("an empty garage on the free tier", async ({ app, saveScreenshot }) => {
  await app.startWithAccount();
  await app.openFromMore("Garage");
  await saveScreenshot("garage-empty");
  await app.pressButton("Add a vehicle");
  await saveScreenshot("garage-vehicle-form");
  await app.fillField("Name", "Corolla");
  await app.pressButton("Save");
  await saveScreenshot("garage-fuel-empty");
  await app.selectChip("Logbook");
  await saveScreenshot("garage-logbook-empty");
});

test("long names, large figures and overlapping trips", async ({ app, saveScreenshot }) => {
  const name = "The long-wheelbase delivery van with the dented sliding door";
  const budgetData = buildGarageData({
    vehicles: [{ ...UTE, name }],
    fuelEntries: [buildFuelEntry({ cost: 123_456_789, odometer: 1_250_000 })],
    logbooks: [buildLogbook({ startOdo: 1_240_000 })],
    trips: [
      buildTrip({ startOdo: 1_250_000, endOdo: 1_251_200, endDate: "2027-01-08", purpose: name }),
      buildTrip({ id: "overlap", date: "2027-01-08", startOdo: 1_251_100, endOdo: 1_251_300 }),
    ],
  });
  await app.startWithAccount({ tier: "plus", budgetData, today: "2027-03-29" });
  await app.openFromMore("Garage");
  await saveScreenshot("garage-large-list");
  await app.pressButton(/^The long/);
  await app
    .getText(/^This overlaps/)
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot("garage-large-flagged");
  await app.pressButton("Complete");
  await saveScreenshot("garage-large-complete");
  await app.pressButton("Close");
  await app.selectChip("Fuel");
  await saveScreenshot("garage-large-fuel");
});
