import { buildBalanceSnapshot, buildBudgetData, buildIncomeSource } from "../builders";
import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const REAL_CHART_SUMMARY =
  "Balance chart, from $1,000.00 on Mon 11 Jan to $4,200.00 on Mon 8 Feb. Lowest: $1,000.00 on Mon 11 Jan.";

const budgetData = buildBudgetData({
  balanceSnapshots: [buildBalanceSnapshot()],
  incomeSources: [buildIncomeSource()],
});

async function simulatePurchase(app: AppDriver) {
  await app.openFromMore("Simulations");
  await app.pressButton("Big purchase template");
  await app.fillField("What are you buying?", "Jet ski");
  await app.fillField("Price", "5,000");
  await app.pressButton("See the result");
  await expect(app.page.getByTestId("simulation-difference")).toContainText("−$5,000.00");
}

test("a discarded $5,000 purchase leaves the real forecast unchanged", async ({ app }) => {
  await app.startWithAccount({ budgetData });
  await app.openTab("Forecast");
  await expect(app.getControl("slider", REAL_CHART_SUMMARY)).toBeVisible();

  await simulatePurchase(app);
  await app.pressButton("Discard");

  await expect(app.getControl("heading", "Simulations")).toBeVisible();
  await expect(app.getText("Jet ski")).toBeHidden();
  await app.pressButton("Back");
  await app.openTab("Forecast");
  await expect(app.getControl("slider", REAL_CHART_SUMMARY)).toBeVisible();
});

test("a simulation kept as notes syncs and stays out of the real forecast", async ({
  app,
  secondApp,
}) => {
  const { email } = await app.startWithAccount({ budgetData });

  await simulatePurchase(app);
  await app.pressButton("Keep as notes");
  await app.pressButton("Save");

  await secondApp.launchOnDate("2027-01-11");
  await secondApp.signIn(email);
  await secondApp.openFromMore("Simulations");
  await expect(secondApp.getControl("heading", "Kept as notes")).toBeVisible();
  await secondApp.pressButton("Back");
  await secondApp.openTab("Forecast");
  await expect(secondApp.getControl("slider", REAL_CHART_SUMMARY)).toBeVisible();
});
