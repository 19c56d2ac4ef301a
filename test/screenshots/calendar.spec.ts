import { buildCoupleAccount, buildFifoWorkerAccount } from "@dev/seed/personas";

import { TODAY } from "../builders";
import { test } from "../e2e/support/fixtures";

test("calendar and leave planner of a roster worker", async ({ app, saveScreenshot }) => {
  await app.startWithAccount(buildFifoWorkerAccount(TODAY));
  await app.openFromMore("Calendar");
  await app.pressButton(/^Friday 15 Jan/);
  await saveScreenshot("calendar-month");
  await app.pressButton(/^Tuesday 26 Jan/);
  await saveScreenshot("calendar-holiday");

  await app.pressButton("Plan leave");
  await app.pressButton("Next month");
  await saveScreenshot("leave-list");
  await app.pressButton(/^Monday 15 Feb/);
  await app.pressButton(/^Friday 19 Feb/);
  await saveScreenshot("leave-draft");
  await app.selectChip("Part pay");
  await app.getControl("img", /^Balance chart/).scrollIntoViewIfNeeded();
  await saveScreenshot("leave-part-pay");
});

test("leave planner with several incomes", async ({ app, saveScreenshot }) => {
  await app.startWithAccount(buildCoupleAccount(TODAY));
  await app.openFromMore("Leave planner");
  await saveScreenshot("leave-empty");

  await app.pressButton("Add leave");
  await app.pickDate("Last day", "2027-04-30");
  await app.pressButton("Save leave");
  await app.page.getByRole("alert").last().scrollIntoViewIfNeeded();
  await saveScreenshot("leave-choose-income");
  await app.page.getByRole("checkbox").first().click();
  await app.getControl("img", /^Balance chart/).scrollIntoViewIfNeeded();
  await saveScreenshot("leave-long");
});
