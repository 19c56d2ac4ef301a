import { addDays } from "@paytide/shared";

import { buildBill, buildBudgetData, buildTransaction, TODAY } from "../builders";
import { expect, test } from "./support/fixtures";

const RECORD_IDS = Array.from({ length: 300 }, (_, index) => `record-${index}`);
const MAX_RENDERED_ROW_COUNT = 60;

test("Home renders four of 300 overdue bills until more are requested", async ({ app }) => {
  const bills = RECORD_IDS.map((id) =>
    buildBill({ id, name: "Fine", frequency: "once", nextDue: "2027-01-08" }),
  );
  const budgetData = buildBudgetData({ budget: { balanceDate: "2027-01-01" }, bills });
  await app.startWithAccount({ budgetData });
  await expect(app.getText("Fine")).toHaveCount(4);

  await app.pressButton("Show 20 more");

  await expect(app.getText("Fine")).toHaveCount(24);
});

test("a list stays virtualised under another screen", async ({ app, page }) => {
  const transactions = RECORD_IDS.map((id, index) =>
    buildTransaction({ id, date: addDays(TODAY, -index) }),
  );
  await app.startWithAccount({ budgetData: buildBudgetData({ transactions }) });
  await app.openFromMore("Transactions");
  const rows = page.getByText("Woolworths");

  await rows.first().click();
  await app.fillField("Amount", "12");

  // FlashList renders as many rows as fit, so rows that measure 0 high remove the bound.
  expect(await rows.first().evaluate((row) => row.clientHeight)).toBeGreaterThan(0);
  expect(await rows.count()).toBeLessThan(MAX_RENDERED_ROW_COUNT);
});
