import { buildFifoWorkerAccount } from "@dev/seed/personas";

import { buildBudgetData, buildIncomeSource, buildTransaction, TODAY } from "../builders";
import type { AppDriver } from "../e2e/support/AppDriver";
import { expect, test } from "../e2e/support/fixtures";

async function scrollToText(app: AppDriver, text: string) {
  await app
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test("report of a FIFO worker", async ({ app, saveScreenshot }) => {
  await app.startWithAccount(buildFifoWorkerAccount(TODAY));
  await app.openFromMore("Reports");
  await saveScreenshot("reports-preview");
  await app.selectChip("FY 2026–27");
  await saveScreenshot("reports-year");
  await app.pressButton("Share");
  await app.selectChip("Custom");
  await saveScreenshot("reports-custom");
  await app.selectChip("This cycle");
  await app.pressButton(/^From cycle/);
  await saveScreenshot("reports-cycle-picker");
  await app.pressButton("Close");
  await scrollToText(app, "Opening balance");
  await saveScreenshot("reports-totals");
  await scrollToText(app, "Spending by category");
  await saveScreenshot("reports-categories");
  await app.toggleSwitch("Itemised timeline");
  await scrollToText(app, "For a spreadsheet");
  await saveScreenshot("reports-sections");
  await app.pressButton("Save PDF");
  await expect(app.getText("PDF saved")).toBeVisible();
  await app.pressButton("Past reports");
  await saveScreenshot("reports-past");
  await app.pressButton(/^1 Jul 2026/);
  await saveScreenshot("reports-past-sheet");
});

test("report with no records, then with long names and large amounts", async ({
  app,
  saveScreenshot,
}) => {
  const category = "Renovations to the kitchen, laundry and the back verandah roof";
  const budgetData = buildBudgetData({
    incomeSources: [buildIncomeSource({ anchorDate: "2027-02-05", amount: 123_456_789 })],
    transactions: [buildTransaction({ date: "2027-02-10", category, amount: 234_567_890 })],
  });
  await app.startWithAccount({ budgetData });
  await app.openFromMore("Reports");
  await saveScreenshot("reports-empty");
  await app.selectChip("This quarter");
  await scrollToText(app, "Balance updates");
  await saveScreenshot("reports-large");
  await app.pressButton("Past reports");
  await saveScreenshot("reports-past-empty");
});
