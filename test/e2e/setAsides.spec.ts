import {
  buildBalanceSnapshot,
  buildBudgetData,
  buildIncomeSource,
  buildSetAside,
} from "../builders";
import { expect, test } from "./support/fixtures";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("dragging the water to the top reserves the whole target", async ({ app, page }) => {
  await app.startWithAccount({
    budgetData: buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot()],
      incomeSources: [buildIncomeSource()],
      setAsides: [
        buildSetAside({ saved: 30_000, savedInAccountAmount: 30_000, dueDate: "2027-06-01" }),
      ],
    }),
  });
  await app.pressButton("See all set-asides");

  // The bar is half full, so its handle is at its centre.
  await app.getControl("slider", "Put aside for Holiday").hover();
  await page.mouse.down();
  await page.mouse.move(70, 10, { steps: 20 });
  await page.mouse.up();

  await expect(app.getText("$600 put aside for Holiday")).toBeVisible();
  await app.pressButton("Back");
  await expect(app.getControl("button", /^Safe to spend/)).toContainText("$400.00");
});
