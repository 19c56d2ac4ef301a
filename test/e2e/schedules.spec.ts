import { buildBill, buildBudgetData } from "../builders";
import { expect, test } from "./support/fixtures";

test("a 2:1 roster paid fortnightly in arrears gives uneven pays", async ({ app }) => {
  await app.startWithAccount();
  await app.openFromMore("Income");

  await app.pressButton("Add income");
  await app.selectChip("Roster");
  await app.fillField("Name", "Mine site");
  await app.selectChip("2:1 weeks");
  await app.fillField("Take-home per shift", "650");
  await app.pickDate("First day on", "2027-01-04");
  await app.pickDate("Next pay date", "2027-01-21");
  await app.fillField("Paid in arrears by", "4");
  await app.pressButton("Save");
  await app.pressButton(/^Mine site/);

  await expect(app.getControl("button", /shifts/)).toHaveText([
    /Thu 21 Jan.*\$9,100\.00/,
    /Thu 4 Feb.*\$4,550\.00/,
    /Thu 18 Feb.*\$4,550\.00/,
    /Thu 4 Mar.*\$9,100\.00/,
  ]);
});

test("an early payment keeps its price through a rent rise and a restart", async ({ app }) => {
  await app.startWithAccount({ budgetData: buildBudgetData({ bills: [buildBill()] }) });
  await app.openTab("Bills");
  await app.pressButton(/^Rent/);
  await app.pressButton("Mark paid");
  await app.getControl("dialog", "Rent").getByRole("button", { name: "Mark paid" }).click();

  await app.pressButton("Edit bill");
  await app.fillField("Amount", "350");
  await app.pressButton("Save");
  await app.pressButton("From today");
  await expect(app.getText("Bill saved")).toBeVisible();
  await app.page.reload();

  await expect(app.getControl("button", /^Mon 11 Jan/)).toHaveText(/Paid.*\$300\.00/);
  await expect(app.getControl("button", /^Thu 21 Jan/)).toHaveText(/\$350\.00/);
});

test("Undo brings back a deleted bill", async ({ app }) => {
  const bills = [buildBill({ nextDue: "2026-12-31" })];
  await app.startWithAccount({ budgetData: buildBudgetData({ bills }) });
  await app.openTab("Bills");
  await app.pressButton(/^Rent/);
  await app.pressButton("Delete");
  await app.pressButton("Delete from today");
  await expect(app.getText("No bills yet")).toBeVisible();

  await app.pressButton("Undo");

  await expect(app.getText("Thu 14 Jan · Weekly")).toBeVisible();
});
