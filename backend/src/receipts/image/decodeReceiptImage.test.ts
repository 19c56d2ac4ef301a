import sharp from "sharp";
import { expect, it } from "vitest";

import { decodeReceiptImage } from "./decodeReceiptImage";

function createImage(width: number, height: number, background = "white") {
  return sharp({ create: { width, height, channels: 4, background } });
}

it.each(["jpeg", "png", "webp"] as const)("decodes %s to one byte per pixel", async (format) => {
  const bytes = await createImage(30, 20).toFormat(format).toBuffer();

  const image = await decodeReceiptImage(bytes);

  expect(image.pixels).toHaveLength(600);
});

it("makes a transparent background white", async () => {
  const bytes = await createImage(1, 1, "transparent").png().toBuffer();

  const image = await decodeReceiptImage(bytes);

  expect([...image.pixels]).toEqual([255]);
});

it("scales a large photo down", async () => {
  const bytes = await createImage(3_000, 4_500).jpeg().toBuffer();

  const { width, height } = await decodeReceiptImage(bytes);

  expect([width, height]).toEqual([2_000, 3_000]);
});

it.each(["", "%PDF-1.7", '<svg width="9" height="9"/>'])("refuses the file %j", async (text) => {
  await expect(decodeReceiptImage(Buffer.from(text))).rejects.toMatchObject({
    reason: "notAnImage",
  });
});

it.each(["jpeg", "png"] as const)("refuses a truncated %s", async (format) => {
  const bytes = await createImage(800, 800).toFormat(format).toBuffer();

  const result = decodeReceiptImage(bytes.subarray(0, bytes.length / 2));

  await expect(result).rejects.toMatchObject({ reason: "corruptImage" });
});

it("refuses a file over 5 MB", async () => {
  const bytes = Buffer.alloc(5 * 1024 * 1024 + 1);

  await expect(decodeReceiptImage(bytes)).rejects.toMatchObject({ reason: "imageTooLarge" });
});

it("refuses a small file with over 64 million pixels", async () => {
  const bytes = await createImage(8_001, 8_000).png().toBuffer();

  await expect(decodeReceiptImage(bytes)).rejects.toMatchObject({ reason: "tooManyPixels" });
});
