import { buildStudentBudget } from "@dev/seed/personas/student";

import { buildIncomeSource, TODAY } from "../builders";
import { test } from "../e2e/support/fixtures";

test("an empty income list and the roster editor", async ({ app, saveScreenshot }) => {
  await app.startWithAccount();
  await app.openFromMore("Income");
  await saveScreenshot("income-empty");
  await app.pressButton("Add income");
  await app.selectChip("Twice a month");
  await saveScreenshot("income-form");

  await app.selectChip("Roster");
  await app.fillField("Name", "Mine site pay");
  await app.fillField("Take-home per shift", "410");
  await app.selectChip("Days then nights");
  await app.getField("Take-home per shift").last().fill("480");
  await app.getText("Type of income").scrollIntoViewIfNeeded();
  await saveScreenshot("income-roster-pattern");
  await app.pickDate("First day on", "2027-01-13");
  await app.pickDate("First shift in a new job", "2027-01-13");
  await app.pickDate("Next pay date", "2027-01-21");
  await app.fillField("Paid in arrears by", "4");
  await app.getText("First day on").scrollIntoViewIfNeeded();
  await saveScreenshot("income-roster-pay");
  await app.getText(/a year, take-home/).scrollIntoViewIfNeeded();
  await saveScreenshot("income-roster-preview");

  await app.pressButton("Save");
  await app.pressButton(/^Mine site pay/);
  await saveScreenshot("income-roster-detail");
});

test("several incomes and a late invoice", async ({ app, saveScreenshot }) => {
  const budgetData = buildStudentBudget(TODAY);
  budgetData.incomeSources.push(
    buildIncomeSource({
      id: "logo",
      name: "Logo design",
      frequency: "once",
      anchorDate: "2027-01-05",
    }),
  );
  await app.startWithAccount({ budgetData });
  await app.openFromMore("Income");
  await saveScreenshot("income-list");
  await app.pressButton(/^Logo design/);
  await saveScreenshot("income-late-invoice");
});
