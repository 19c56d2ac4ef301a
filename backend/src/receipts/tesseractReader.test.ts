import sharp from "sharp";
import { afterAll, expect, it } from "vitest";

import { renderDotMatrix, renderPhoto, renderReceipt } from "@test/receipts/renderReceipt";
import { SAMPLE_RECEIPTS } from "@test/receipts/sampleReceipts";

import { decodeReceiptImage } from "./image/decodeReceiptImage";
import { createTesseractReader } from "./tesseractReader";

const { groceriesWithCashRounding: groceries, fuelByCard: fuel } = SAMPLE_RECEIPTS;
const reader = createTesseractReader();
afterAll(() => reader.close());

async function readImage(bytes: Buffer) {
  return reader.readFields(await decodeReceiptImage(bytes));
}

it.each(Object.entries(SAMPLE_RECEIPTS))("reads a scan of %s", async (_name, receipt) => {
  const scan = await renderReceipt(receipt);

  expect(await readImage(scan)).toEqual(receipt.expected);
});

it.each([-12, 4])("reads a shadowed receipt on a table, tilted by %i degrees", async (degrees) => {
  const photo = await renderPhoto(await renderReceipt(groceries), degrees);

  expect(await readImage(photo)).toEqual(groceries.expected);
});

it("reads a photo that is stored sideways with an EXIF orientation", async () => {
  const sidewaysScan = await sharp(await renderReceipt(fuel))
    .rotate(-90)
    .toBuffer();
  const photo = await sharp(sidewaysScan).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await readImage(photo)).toEqual(fuel.expected);
});

it("reads a close-up of dot-matrix print", async () => {
  const photo = await renderDotMatrix(await renderReceipt(fuel));

  expect(await readImage(photo)).toEqual(fuel.expected);
});

it("leaves the fields of a torn-off part empty", async () => {
  const scan = await renderReceipt({ paper: "tillRoll", text: "BANKSIA GROCER\nMilk 2L | 3.55" });

  expect(await readImage(scan)).toEqual({ vendor: "BANKSIA GROCER", date: null, total: null });
});

it("leaves every field empty for blank paper on a table", async () => {
  const photo = await renderPhoto(await renderReceipt({ paper: "tillRoll", text: "" }), 3);

  expect(await readImage(photo)).toEqual({ vendor: null, date: null, total: null });
});

it("returns each simultaneous request its own fields", async () => {
  const scans = await Promise.all([groceries, fuel].map(renderReceipt));

  const results = await Promise.all(scans.map(readImage));

  expect(results).toEqual([groceries.expected, fuel.expected]);
});

it("reads the next image after a failure", async () => {
  await expect(
    reader.readFields({ pixels: new Uint8Array(), width: 1, height: 1 }),
  ).rejects.toThrow();

  expect(await readImage(await renderReceipt(fuel))).toEqual(fuel.expected);
});
