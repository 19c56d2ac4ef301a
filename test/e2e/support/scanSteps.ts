import { expect } from "@playwright/test";

import { getChromiumLaunchOptions } from "../../chromium";
import { renderPhoto, renderReceipt } from "../../receipts/renderReceipt";
import { SAMPLE_RECEIPTS } from "../../receipts/sampleReceipts";
import type { AppDriver } from "./AppDriver";

const HAVE_ENOUGH_DATA = 4;

/** Playwright options that give Chromium a synthetic camera. */
export function getFakeCameraOptions() {
  const launchOptions = getChromiumLaunchOptions();
  const args = [...launchOptions.args, "--use-fake-device-for-media-stream"];
  return { permissions: ["camera"], launchOptions: { ...launchOptions, args } };
}

export async function openScanner(app: AppDriver) {
  await app.pressButton("Add transaction");
  await app.pressButton(/^Scan receipt/);
}

/** In a browser, expo-camera reports that it is ready before the video has a frame. */
export async function takePhoto(app: AppDriver) {
  await expect(app.page.locator("video")).toHaveJSProperty("readyState", HAVE_ENOUGH_DATA);
  await app.pressButton("Take photo");
}

export async function pickGalleryFile(app: AppDriver, buffer: Buffer) {
  const [fileChooser] = await Promise.all([
    app.page.waitForEvent("filechooser"),
    app.pressButton("Choose from gallery"),
  ]);
  await fileChooser.setFiles({ name: "receipt.jpg", mimeType: "image/jpeg", buffer });
}

/** Picks a tilted photo of a $23.45 receipt from BANKSIA GROCER, dated 5 January 2027. */
export async function pickGroceryReceipt(app: AppDriver) {
  const scan = await renderReceipt(SAMPLE_RECEIPTS.groceriesWithCashRounding);
  await pickGalleryFile(app, await renderPhoto(scan, 2));
}

export async function dragCropEdge(app: AppDriver, edge: string, { x = 0, y = 0 }) {
  const handle = app.getControl("slider", `Crop ${edge} edge`);
  await handle.hover();
  const box = await handle.boundingBox();
  if (!box) {
    throw new Error(`The handle of crop edge ${edge} is not visible`);
  }
  await app.page.mouse.down();
  await app.page.mouse.move(box.x + box.width / 2 + x, box.y + box.height / 2 + y, { steps: 8 });
  await app.page.mouse.up();
}
