import { readFile } from "node:fs/promises";

import { buildBalanceSnapshot, buildBill, buildBudgetData, buildIncomeSource } from "../builders";
import { expect, test } from "./support/fixtures";

test("a free user exports a range of pay cycles as PDF and CSV while offline", async ({
  app,
  page,
}) => {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot()],
    incomeSources: [buildIncomeSource()],
    bills: [buildBill()],
  });
  await app.startWithAccount({ tier: "free", budgetData });
  await app.openFromMore("Reports");
  await app.setOffline(true);

  await app.pressButton(/^To cycle/);
  await app.selectChip("22 Jan");
  await expect(app.getText("$1,700.00")).toBeVisible();

  await app.pressButton("Save PDF");
  const printedPage = page.getByTitle("Paytide 2027-01-08 to 2027-01-28.pdf").contentFrame();
  await expect(printedPage.locator(".figures")).toContainText("$1,700.00");

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    app.pressButton("Save CSV"),
  ]);
  expect(await readFile(await download.path(), "utf8")).toContain("Closing balance,,,,1700.00");

  await app.pressButton("Past reports");
  await expect(app.getControl("button", /^8 – 28 Jan 2027/)).toBeVisible();
});
