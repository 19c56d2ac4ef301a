import { expect, test } from "./support/fixtures";
import {
  dragCropEdge,
  getFakeCameraOptions,
  openScanner,
  pickGalleryFile,
  pickGroceryReceipt,
  takePhoto,
} from "./support/scanSteps";

test.use(getFakeCameraOptions());

const READ_TIMEOUT = { timeout: 90_000 };

test("a clear receipt prefills the review form, and appears in Transactions after Save", async ({
  app,
  page,
}) => {
  await app.startWithAccount();
  await app.openFromMore("Transactions");
  await openScanner(app);
  await pickGroceryReceipt(app);
  await dragCropEdge(app, "left", { x: 45 });
  await expect(app.getControl("slider", "Crop left edge")).toHaveAttribute(
    "aria-valuenow",
    /^1\d$/,
  );

  await app.pressButton("Read receipt");

  await expect(app.getField("Amount")).toHaveValue("23.45", READ_TIMEOUT);
  await expect(app.getField("Vendor")).toHaveValue("BANKSIA GROCER");
  await expect(app.getControl("button", "Date: Tue 5 Jan 2027")).toBeVisible();

  const photoUpload = page.waitForResponse(/documents:commit/);
  await app.pressButton("Save");

  await expect(app.getControl("button", /^BANKSIA GROCER.*\$23\.45/)).toBeVisible();
  // A reload empties the preview's file storage, so the thumbnail has to come from the server.
  await photoUpload;
  await page.reload();
  await expect(page.getByTestId("receipt-thumbnail")).toBeVisible();
});

test("a scan in airplane mode says Needs connection and creates no record", async ({ app }) => {
  await app.startWithAccount();
  await app.openFromMore("Transactions");
  await app.setOffline(true);

  await openScanner(app);

  await expect(app.getText("Needs connection")).toBeVisible();
  await app.pressButton("Back");
  await expect(app.getText("No spending logged yet")).toBeVisible();
});

test("a camera photo without a receipt opens the empty form with the photo attached", async ({
  app,
}) => {
  await app.startWithAccount();
  await app.openFromMore("Transactions");
  await openScanner(app);

  await takePhoto(app);
  await app.pressButton("Rotate photo");
  await app.pressButton("Read receipt");

  await expect(app.getField("Amount")).toHaveValue("", READ_TIMEOUT);
  await expect(app.getControl("button", "View receipt photo")).toBeVisible();
});

test("a file that is not an image gets a clear error", async ({ app }) => {
  await app.startWithAccount();
  await app.openFromMore("Transactions");
  await openScanner(app);

  await pickGalleryFile(app, Buffer.from("not an image"));

  await expect(app.getText(/isn't a photo Paytide can open/)).toBeVisible();
});
