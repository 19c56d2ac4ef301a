import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  TODAY,
} from "../builders";
import type { AppDriver } from "./support/AppDriver";
import { expect, test } from "./support/fixtures";

const CHART_DAY_COUNT = 28;

/** On Monday: $1,000 in the bank, `bill` due on Thursday and $800 of pay on Friday. */
async function openForecast(app: AppDriver, bill = buildBill()) {
  const account = await app.startWithAccount({
    settings: { bufferAmount: 10_000 },
    budgetData: buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot()],
      incomeSources: [buildIncomeSource()],
      bills: [bill],
    }),
  });
  await app.openTab("Forecast");
  return account;
}

function getSelectedDay(app: AppDriver) {
  return app.page.getByTestId("selected-day");
}

async function overrideFridayPay(app: AppDriver) {
  await app.pressButton("Override pay on Fri 15 Jan");
  await app.fillField("New amount", "1,200");
  await app.pressButton("Save");
}

async function touchChartDay(app: AppDriver, dayIndex: number) {
  const chart = app.getControl("slider", /^Balance chart/);
  const width = await chart.evaluate((element) => element.clientWidth);
  await chart.tap({ position: { x: (width * dayIndex) / CHART_DAY_COUNT, y: 40 } });
}

test("overriding Friday's pay to $1,200 raises Friday's balance by $400", async ({ app }) => {
  await openForecast(app);
  await expect(getSelectedDay(app)).toHaveText("Fri 15 Jan · payday$1,500.00");

  await overrideFridayPay(app);

  await expect(getSelectedDay(app)).toHaveText("Fri 15 Jan · payday$1,900.00");
  await expect(app.getControl("button", /^Wages Changed/)).toBeVisible();
});

test("an offline override counts at once and reaches a second phone later", async ({
  app,
  secondApp,
}) => {
  const { email } = await openForecast(app);
  await app.setOffline(true);

  await overrideFridayPay(app);
  await expect(getSelectedDay(app)).toContainText("$1,900.00");
  await app.setOffline(false);

  await secondApp.launchOnDate(TODAY);
  await secondApp.signIn(email);
  await secondApp.openTab("Forecast");
  await expect(getSelectedDay(secondApp)).toContainText("$1,900.00");
});

test("a $200 bill shared at 50% lowers the forecast by $100", async ({ app }) => {
  await openForecast(app, buildBill({ amount: 20_000, shared: true, myShare: 50 }));

  await touchChartDay(app, 3);

  await expect(getSelectedDay(app)).toHaveText("Thu 14 Jan$900.00");
  await expect(app.getControl("button", /^Rent/)).toContainText("your share−$100.00");
});

test("an expense added from a pay cycle lowers what is left in that cycle", async ({ app }) => {
  await openForecast(app);
  await app.pressButton(/^15 – 21 Jan/);

  await app.pressButton("Add expense");
  await app.fillField("Amount", "45.50");
  await app.pressButton("Save");

  const summary = app.page.getByTestId("cycle-summary");
  await expect(summary).toContainText("Spending−$45.50");
  await expect(summary).toContainText("$1,154.50");
});
