import { buildFifoWorkerBudget } from "@dev/seed/personas/fifoWorker";

import { buildTransaction, TODAY } from "../builders";
import { expect, test } from "../e2e/support/fixtures";
import {
  dragCropEdge,
  getFakeCameraOptions,
  openScanner,
  pickGroceryReceipt,
} from "../e2e/support/scanSteps";

test.use({ ...getFakeCameraOptions(), permissions: [] });

test("transaction list and form", async ({ app, saveScreenshot }) => {
  const budgetData = buildFifoWorkerBudget(TODAY);
  budgetData.transactions.push(
    buildTransaction({ id: "refund", vendor: "Bunnings", category: "Shopping", amount: -3_490 }),
    buildTransaction({ amount: 8_615 }),
    buildTransaction({
      id: "settlement",
      date: "2026-10-02",
      vendor: "Kalgoorlie-Boulder Conveyancing and Settlement Services Pty.",
      category: "Housing",
      amount: 123_456_789,
    }),
  );
  await app.startWithAccount({ budgetData });
  await app.openFromMore("Transactions");
  await saveScreenshot("transactions-list");
  await app.fillField("Search transactions", "zzz");
  await saveScreenshot("transactions-no-matches");
  await app.fillField("Search transactions", "kalgoorlie");
  await saveScreenshot("transactions-search");
  await app.pressButton(/^Kalgoorlie/);
  await saveScreenshot("transactions-edit");
  await app.pressButton("Back");
  await app.pressButton("Add transaction");
  await saveScreenshot("transactions-add-sheet");
  await app.pressButton(/^Manual/);
  await saveScreenshot("transactions-new");
  await app.fillField("Amount", "400");
  await app.fillField("Vendor", "Rent");
  await app.pressButton("Save");
  await saveScreenshot("transactions-link-offer");
  await app.pressButton("Yes, paid today");
  await saveScreenshot("transactions-remainder");
  await app.pressButton("Cancel");
  await app.pressButton("Link to a bill");
  await saveScreenshot("transactions-bill-picker");
  await app.pressButton(/^Rent/);
  await saveScreenshot("transactions-linked");
  await app.pressButton("Save");
  await app.pressButton("No, it's fully paid");
  await app.pressButton("Clear search");
  await saveScreenshot("transactions-list-with-bill");
});

test("receipt scan", async ({ app, context, page, saveScreenshot }) => {
  await app.startWithAccount();
  await app.openFromMore("Transactions");
  await saveScreenshot("transactions-empty");
  await openScanner(app);
  await expect(app.getText("Camera access is off")).toBeVisible();
  await saveScreenshot("receipts-camera-denied");
  await context.grantPermissions(["camera"]);
  await app.pressButton("Try the camera again");
  await expect(app.getControl("button", "Take photo")).toBeEnabled();
  await saveScreenshot("receipts-camera");
  await pickGroceryReceipt(app);
  await dragCropEdge(app, "left", { x: 48 });
  await dragCropEdge(app, "right", { x: -48 });
  await saveScreenshot("receipts-crop");
  await page.route("**/readReceipt", async (route) => {
    await saveScreenshot("receipts-reading");
    await route.continue();
  });
  await app.pressButton("Read receipt");
  await expect(app.getField("Amount")).toBeVisible({ timeout: 90_000 });
  await saveScreenshot("receipts-review");
  await app.pressButton("View receipt photo");
  await saveScreenshot("receipts-viewer");
  await page.mouse.dblclick(260, 340, { delay: 40 });
  await saveScreenshot("receipts-viewer-zoomed");
  await app.pressButton("Back");
  await app.pressButton("Save");
  await saveScreenshot("receipts-saved");
  await app.pressButton("Undo");
  await context.setOffline(true);
  await openScanner(app);
  await saveScreenshot("receipts-offline");
});
