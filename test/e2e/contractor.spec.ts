import { createUniqueEmail } from "../credentials";
import { registerAccount } from "./support/accountSteps";
import type { AppDriver } from "./support/AppDriver";
import { addSuggestedBill } from "./support/billSteps";
import { expectHomeFigures } from "./support/figureAssertions";
import { expect, test } from "./support/fixtures";
import { setSubscriptionExpiry } from "./support/subscriptionSteps";

// Amounts are in dollars. Rent is due each Friday from 15 Jan. Without regular pay, safe to spend
// covers the next 30 days, which hold four rents on each date that is checked.
const RENT = 550;
const BUFFER = 500;

async function expectBalance(app: AppDriver, balance: number) {
  await expectHomeFigures(app, { balance, safeToSpend: balance - 4 * RENT - BUFFER });
}

async function saveForm(app: AppDriver, textsByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await app.fillField(label, text);
  }
  await app.pressButton("Save");
  await expect(app.getControl("button", "Save")).toBeHidden();
}

async function saveInvoice(
  app: AppDriver,
  invoice: { name: string; amount: string; date: string },
) {
  await app.selectChip("One-off");
  await app.pickDate("Expected date", invoice.date);
  await saveForm(app, { Name: invoice.name, Amount: invoice.amount });
}

async function addTrip(app: AppDriver, startOdo: string, endOdo: string) {
  await app.pressButton("Add trip");
  await saveForm(app, { "Start reading": startOdo, "End reading": endOdo, Purpose: "Site visit" });
}

test("a contractor with late invoices keeps a logbook through to its export", async ({
  app,
  page,
}) => {
  test.slow();
  const email = createUniqueEmail();

  await test.step("11 Jan: registers, and enters a balance, rent and two invoices", async () => {
    await registerAccount(app, { email, today: "2027-01-11" });
    await app.fillField("Bank balance", "6,000");
    await app.fillField("Buffer", "500");
    await app.pressButton("Continue");
    await saveInvoice(app, { name: "Invoice 101", amount: "4400", date: "2027-01-22" });
    await app.pressButton("Continue");
    await addSuggestedBill(app, { name: "Rent", amount: "550", nextDue: "2027-01-15" });
    await app.pressButton("Continue");
    await expect(app.getText(/^Step 4 of 5/)).toBeVisible();
    await app.pressButton("Skip");
    await app.pressButton("Finish");
    await app.openFromMore("Income");
    await app.pressButton("Add income");
    await saveInvoice(app, { name: "Invoice 102", amount: "3300", date: "2027-02-12" });
    await app.pressButton("Back");

    await expectBalance(app, 6000);
  });

  await test.step("12 Jan: adds a car, buys Plus and starts a logbook", async () => {
    await app.launchOnDate("2027-01-12");

    await app.openFromMore("Garage");
    await app.pressButton("Add a vehicle");
    await saveForm(app, { Name: "Work car", "Number plate": "abc12d", "Engine size": "2.5" });
    await app.selectChip("Logbook");
    await app.pressButton("Start a logbook with Plus");
    await app.pressButton("Subscribe to Plus");
    await app.fillField("Opening reading", "50,000");
    await app.pressButton("Start logbook");
    await addTrip(app, "50000", "50120");
    await setSubscriptionExpiry(email, "2099-01-01T00:00:00.000Z");

    await expect(app.getText("120 of 120 km")).toBeVisible();
  });

  await test.step("15 Feb: a late invoice counts only once it is received", async () => {
    await app.launchOnDate("2027-02-15");
    await expectBalance(app, 6000 - 5 * RENT);

    await app.openFromMore("Income");
    await app.pressButton(/^Invoice 101/);
    await app.pressButton("Received today");
    await app.pressButton("Back");
    await app.pressButton("Back");

    await expectBalance(app, 3250 + 4400);
  });

  await test.step("15 Feb: a backdated trip starts where the one before it ended", async () => {
    await app.pressButton(/^Work car/);
    await addTrip(app, "50400", "50700");

    await app.pressButton("Add trip");
    await app.pickDate("Date", "2027-01-20");
    await saveForm(app, { "End reading": "50300", Purpose: "Timber" });

    await expect(app.getText(`${120 + 180 + 300} of 700 km`)).toBeVisible();
  });

  await test.step("5 Apr: a fill-up that is logged as an expense lowers the balance", async () => {
    await app.launchOnDate("2027-04-05");

    await app.pressButton(/^Work car/);
    await app.selectChip("Fuel");
    await app.pressButton("Add fill-up");
    await app.toggleSwitch(/^Log as an expense/);
    await saveForm(app, { Cost: "90", Litres: "45", Odometer: "51150" });
    await app.pressButton("Back");

    await expectBalance(app, 7650 - 7 * RENT - 90);
  });

  await test.step("5 Apr: the closing reading has to agree with that fill-up", async () => {
    await app.pressButton(/^Work car/);
    await addTrip(app, "50800", "51040");

    await app.pressButton("Complete");
    await app.fillField("Closing reading", "51040");
    await app.pressButton("Complete logbook");
    await expect(app.getText(/^The odometer was already 51,150 km/)).toBeVisible();
    await app.fillField("Closing reading", "51200");
    await app.pressButton("Complete logbook");

    await expect(app.getText("840 of 1,200 km")).toBeVisible();
  });

  await test.step("5 Jul: the export has the logbook's figures and the year's", async () => {
    await app.launchOnDate("2027-07-05");

    await app.openFromMore("Garage");
    await app.pressButton(/^Work car/);
    await app.selectChip("Logbook");
    await app.pressButton("Export");
    await app.pressButton(/^Opening odometer/);
    await saveForm(app, { "On 1 July 2026": "45000", "On 30 June 2027": "55000" });
    await app.pressButton("Export");
    await app.pressButton("Save PDF");

    const body = page
      .getByTitle(/^Logbook .*\.pdf$/)
      .contentFrame()
      .locator("body");
    await expect(body).toContainText("Business-use percentage 70%");
    await expect(body).toContainText("Estimated business kilometres 7,000");
    await expect(body).toContainText("Business share (840 of 1,200 km) $63.00");
  });
});
