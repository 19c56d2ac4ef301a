import { expect, test } from "./support/fixtures";

test.use({ contextOptions: { reducedMotion: "no-preference" } });

test("a second tap on the backdrop does not reopen a closing sheet", async ({ app, page }) => {
  await app.startWithAccount();
  await app.pressButton(/^Safe to spend/);
  // A trial click waits for the opening animation to end.
  await app.getControl("button", "Close").click({ trial: true });

  await page.mouse.dblclick(200, 20, { delay: 40 });

  await expect(app.getControl("dialog", "How it's worked out")).toBeHidden();
});
