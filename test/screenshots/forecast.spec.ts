import { buildFifoWorkerAccount } from "@dev/seed/personas";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildRoster,
  buildTransaction,
  TODAY,
} from "../builders";
import { test } from "../e2e/support/fixtures";

test("forecast, override and pay cycle of a roster worker", async ({ app, saveScreenshot }) => {
  await app.startWithAccount(buildFifoWorkerAccount(TODAY));
  await app.openTab("Forecast");
  await saveScreenshot("forecast-four-weeks");

  await app.pressButton(/^Mine site pay/);
  await saveScreenshot("forecast-override-expected");
  await app.pressButton("+ 1 shift");
  await app.pressButton("+ 1 shift");
  await saveScreenshot("forecast-override");
  await app.pressButton("Save");

  await app.selectChip("5 years");
  await saveScreenshot("forecast-five-years");
  await app.selectChip("3 months");
  await app
    .getControl("button", /^Override pay/)
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot("forecast-cycles");

  await app.openFromMore("Pay cycle");
  await saveScreenshot("pay-cycle-summary");
  await app.pressButton(/^Groceries cap/);
  await saveScreenshot("pay-cycle-edit-cap");
  await app.pressButton("Close");
  await app.getControl("button", /^Rent/).last().scrollIntoViewIfNeeded();
  await saveScreenshot("pay-cycle-timeline");
});

test("forecast and pay cycle of an empty budget", async ({ app, saveScreenshot }) => {
  await app.startWithAccount();
  await app.openTab("Forecast");
  await saveScreenshot("forecast-empty");

  await app.openFromMore("Pay cycle");
  await saveScreenshot("pay-cycle-empty");
  await app.pressButton("Add cap");
  await saveScreenshot("pay-cycle-add-cap");
});

test("long names, large amounts, leave and a late invoice", async ({ app, saveScreenshot }) => {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot({ balance: 123_456_789 })],
    incomeSources: [
      buildRoster({
        name: "Northern Goldfields underground maintenance and shutdown crew",
        extraRosterBlocks: [{ onDays: 7, offDays: 7, ratePerShift: 78_000 }],
        rosterOnDays: 7,
        rosterOffDays: 0,
      }),
      buildIncomeSource({
        id: "invoice",
        name: "Invoice 42",
        frequency: "once",
        anchorDate: "2027-01-08",
      }),
      buildIncomeSource({ id: "board", name: "Board", amount: 20_000, anchorDate: "2027-01-01" }),
    ],
    bills: [buildBill({ name: "Settlement", amount: 250_000_000, frequency: "once" })],
    leavePeriods: [buildLeavePeriod()],
    transactions: [buildTransaction()],
    categoryCaps: [{ id: "cap_groceries", category: "Groceries", amount: 4_000 }],
  });
  await app.startWithAccount({ budgetData, settings: { bufferAmount: 30_000 } });
  await app.openTab("Forecast");
  await saveScreenshot("forecast-large-amounts");
  await app.pressButton("Override pay on Thu 21 Jan");
  await saveScreenshot("forecast-override-leave");
  await app.fillField("New amount", "1234567.89");
  await saveScreenshot("forecast-override-large");
  await app.pressButton("Save");
  await saveScreenshot("forecast-large-cycles");

  await app.openFromMore("Pay cycle");
  await saveScreenshot("pay-cycle-notices");
  await app.getText("Spending caps").scrollIntoViewIfNeeded();
  await app.pressButton(/^Invoice 42/);
  await saveScreenshot("forecast-override-late");
});
