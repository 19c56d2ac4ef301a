import { buildFifoWorkerAccount } from "@dev/seed/personas";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildSetAside,
  TODAY,
} from "../builders";
import { test } from "../e2e/support/fixtures";

const LONG_NAME = "Deposit for the four-bedroom house near the beach in Torquay";

test("Home and Set-asides of a roster worker", async ({ app, saveScreenshot }) => {
  await app.startWithAccount(buildFifoWorkerAccount(TODAY));
  await saveScreenshot("home-full");
  await app.pressButton(/^Safe to spend/);
  await saveScreenshot("home-explanation");
  await app.pressButton("Close");

  await app.pressButton("See all set-asides");
  await saveScreenshot("set-asides-full");
  await app.pressButton(/^\$620/);
  await saveScreenshot("set-asides-type-amount");
  await app.pressButton("Close");
  await app.pressButton("Edit Car rego");
  await saveScreenshot("set-asides-edit");
  await app.pressButton("Back");
  await app.pressButton("Back");

  await app.pressButton("Update balance");
  await saveScreenshot("home-update-balance-empty");
  await app.fillField("Bank balance", "3,042.20");
  await saveScreenshot("home-update-balance");
});

test("Home with every prompt, long names and large amounts", async ({ app, saveScreenshot }) => {
  await app.startWithAccount({
    settings: { bufferAmount: 50_000, setupSkipped: ["reminders"] },
    budgetData: buildBudgetData({
      budget: { balanceDate: "2027-01-01" },
      balanceSnapshots: [buildBalanceSnapshot({ date: "2027-01-01", balance: 234_567_890 })],
      incomeSources: [
        buildIncomeSource(),
        buildIncomeSource({
          id: "invoice",
          name: "Invoice 1042",
          frequency: "once",
          anchorDate: "2027-01-06",
        }),
      ],
      bills: [
        buildBill({ id: "dentist", name: "Dentist", frequency: "once", nextDue: "2027-01-05" }),
        buildBill({ id: "rego", name: "Car rego", amount: 86_000, frequency: "yearly" }),
        buildBill({
          id: "rates",
          name: "Council rates",
          frequency: "quarterly",
          nextDue: "2027-01-08",
        }),
      ],
      setAsides: [
        buildSetAside({
          id: "rego-fund",
          name: "Car rego",
          target: 86_000,
          saved: 86_000,
          billId: "rego",
          dueDate: "2027-01-14",
        }),
        buildSetAside({
          id: "rates-fund",
          name: "Council rates",
          billId: "rates",
          dueDate: "2027-01-08",
        }),
        buildSetAside({
          name: LONG_NAME,
          target: 450_000_000,
          saved: 112_345_678,
          savedInAccountAmount: 100_000_000,
          dueDate: "2029-06-30",
        }),
      ],
    }),
  });
  await saveScreenshot("home-prompts");
  await app.getControl("button", "Restart Council rates").scrollIntoViewIfNeeded();
  await saveScreenshot("home-prompts-end");
  await app.pressButton("See all set-asides");
  await saveScreenshot("set-asides-large");
});

test("Set-asides of an empty budget", async ({ app, saveScreenshot }) => {
  await app.startWithAccount();
  await app.pressButton("See all set-asides");
  await saveScreenshot("set-asides-empty");
  await app.pressButton("Add a set-aside");
  await app.fillField("Put aside so far", "200");
  await app.pressButton("Save");
  await saveScreenshot("set-asides-errors");
});

test("Home of a contractor with invoices and no regular pay", async ({ app, saveScreenshot }) => {
  const invoice = buildIncomeSource({ frequency: "once" });
  await app.startWithAccount({
    budgetData: buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot({ balance: 600_000 })],
      incomeSources: [
        { ...invoice, id: "a", name: "Invoice 101", amount: 440_000, anchorDate: "2027-01-06" },
        { ...invoice, id: "b", name: "Invoice 102", amount: 330_000, anchorDate: "2027-01-22" },
      ],
      bills: [buildBill()],
    }),
  });
  await saveScreenshot("home-contractor");
  await app.pressButton(/^Invoice 101/);
  await saveScreenshot("home-late-invoice");
});
