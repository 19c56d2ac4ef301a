import { buildBalanceSnapshot, buildBill, buildBudgetData, buildIncomeSource } from "../builders";
import { test } from "../e2e/support/fixtures";

test("a long balance checklist and a mistyped balance", async ({ app, saveScreenshot }) => {
  const budgetData = buildBudgetData({
    balanceSnapshots: [buildBalanceSnapshot({ date: "2027-01-07" })],
    incomeSources: [buildIncomeSource()],
    bills: Array.from({ length: 25 }, (_, index) =>
      buildBill({ id: `bill-${index}`, name: `Subscription ${index + 1}`, amount: 1_500 }),
    ),
  });
  await app.startWithAccount({ budgetData });
  await app.pressButton("Update balance");
  await saveScreenshot("balance-expected");
  await app.fillField("Bank balance", "98,000");
  await saveScreenshot("balance-difference");
  await app.getControl("button", /^Show more/).scrollIntoViewIfNeeded();
  await saveScreenshot("balance-long-checklist");
  await app.pressButton("Save");

  await app.openFromMore("Pay cycle");
  await app.pressButton(/^Balance update/);
  await saveScreenshot("balance-delete");
});
