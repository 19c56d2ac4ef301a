import { expect, it, vi } from "vitest";

import { encodeWithinLimit, toPixelRect } from "./photoSizing";

function createEncoder(bytesPerColumn: number) {
  return {
    deletePhoto: vi.fn(),
    encodeAtWidth: async (width: number) => ({
      uri: `file:///${width}.jpg`,
      width,
      height: 1,
      base64: Buffer.alloc(width * bytesPerColumn).toString("base64"),
    }),
  };
}

it("keeps a crop that touches the far edges inside the photo", () => {
  const rect = toPixelRect(
    { left: 0.5, top: 0.5, right: 1, bottom: 1 },
    { width: 101, height: 51 },
  );

  expect(rect).toEqual({ originX: 50, originY: 25, width: 51, height: 26 });
});

it("downscales a 12-megapixel photo to 3 megapixels", async () => {
  const photo = await encodeWithinLimit({ width: 3_000, height: 4_000 }, createEncoder(1));

  expect(photo.width).toBe(1_500);
});

it("keeps the width of a long, narrow till roll", async () => {
  const photo = await encodeWithinLimit({ width: 700, height: 4_000 }, createEncoder(1));

  expect(photo.width).toBe(700);
});

it("replaces a file that is too large to sync with a smaller one", async () => {
  const encoder = createEncoder(1_000);

  const photo = await encodeWithinLimit({ width: 1_200, height: 1_600 }, encoder);

  expect(photo.width).toBe(900);
  expect(encoder.deletePhoto).toHaveBeenCalledOnce();
});
