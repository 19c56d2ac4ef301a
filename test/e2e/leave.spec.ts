import { buildBalanceSnapshot, buildBill, buildBudgetData, buildIncomeSource } from "../builders";
import { expect, test } from "./support/fixtures";

/** On Monday: $1,000 in the bank, $300 due on Thursday and $800 of pay on Friday. */
const budgetData = buildBudgetData({
  bills: [buildBill()],
  incomeSources: [buildIncomeSource()],
  balanceSnapshots: [buildBalanceSnapshot()],
});

test("unpaid leave over the next payday makes that pay $0 and lowers the chart", async ({
  app,
}) => {
  await app.startWithAccount({ budgetData });
  await app.openTab("Forecast");
  const chart = app.getControl("slider", /^Balance chart/);
  await expect(chart).toHaveAttribute("aria-valuetext", "$1,500.00 on Fri 15 Jan");
  await app.openFromMore("Leave planner");

  await app.pressButton(/^Wednesday 13 Jan/);
  await app.pressButton(/^Sunday 17 Jan/);
  await app.selectChip("Unpaid");
  await expect(app.page.getByTestId("leave-draft")).toContainText("Pay on 15 Jan$800.00 →$0.00");
  await app.pressButton("Save leave");
  await expect(app.getControl("button", /^13 – 17 Jan Unpaid leave/)).toBeVisible();
  await app.pressButton("Back");
  await app.openTab("Forecast");

  await expect(app.getControl("button", /^Wages/)).toContainText("$0.00");
  await expect(chart).toHaveAttribute("aria-valuetext", "$700.00 on Fri 15 Jan");
});

test("a pay overridden from the calendar is marked on its day", async ({ app }) => {
  await app.startWithAccount({ budgetData });
  await app.openFromMore("Calendar");

  await app.pressButton("Friday 15 Jan, Pay, balance $1,500.00");
  await app.pressButton(/^Wages/);
  await app.fillField("New amount", "1200");
  await app.pressButton("Save");

  await expect(
    app.getControl("button", "Friday 15 Jan, Changed pay, balance $1,900.00"),
  ).toBeVisible();
});
