import { buildGarageData } from "../garageBuilders";
import { expect, test } from "./support/fixtures";

test("a trip that ends below its start reading shows an error and is not saved", async ({
  app,
}) => {
  await app.startWithAccount({ tier: "plus" });
  await app.openFromMore("Garage");
  await app.pressButton("Add a vehicle");
  await app.fillField("Name", "Work ute");
  await app.pressButton("Save");
  await app.selectChip("Logbook");
  await app.pressButton("Start a logbook");
  await app.fillField("Opening reading", "52,140");
  await app.pressButton("Start logbook");

  await app.pressButton("Add trip");
  await app.fillField("End reading", "52,100");
  await app.fillField("Purpose", "Site visit");
  await app.pressButton("Save");

  await expect(
    app.getText("The end reading needs to be higher than the start (52,140 km)."),
  ).toBeVisible();
  await app.pressButton("Close");
  await app.pressButton("Discard");
  await expect(app.getText("No trips yet")).toBeVisible();
});

test("a trip that is added offline is in the exported PDF", async ({ app, page }) => {
  await app.startWithAccount({ tier: "plus", budgetData: buildGarageData() });
  await app.openFromMore("Garage");
  await app.pressButton(/^Work ute/);
  await app.setOffline(true);

  await app.pressButton("Add trip");
  await app.fillField("End reading", "50400");
  await app.selectChip("Site visit");
  await app.pressButton("Save");
  await app.pressButton(/Summary and export/);
  await app.pressButton("Export");
  await app.pressButton("Save PDF");

  const document = page.getByTitle(/^Logbook .*\.pdf$/).contentFrame();
  await expect(document.locator("body")).toContainText("Business-use percentage 75%");
});

test("a lapsed subscriber reads the logbook, and adding a trip opens the paywall", async ({
  app,
}) => {
  await app.startWithAccount({
    tier: "plus",
    tierExpiresAt: "2020-01-01T00:00:00.000Z",
    budgetData: buildGarageData(),
  });

  await app.openFromMore("Garage");
  await app.pressButton(/^Work ute/);

  await expect(app.getText("Site visit")).toBeVisible();
  await app.pressButton("Add trip");
  await expect(app.getControl("dialog", "Keep a logbook for tax time")).toBeVisible();
});
