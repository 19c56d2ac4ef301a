import sharp from "sharp";
import { expect, it } from "vitest";

import { eraseStrayMarks } from "./eraseStrayMarks";
import { toGrayscaleImage } from "./grayscaleImage";

const GLYPH_HEIGHT = 20;
/** It has 200 pixels. */
const GLYPH = `<rect x="50" y="20" width="10" height="${GLYPH_HEIGHT}"/>`;

async function countRemainingPixels(svgElements: string): Promise<number> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="200">${svgElements}</svg>`;
  const image = await toGrayscaleImage(sharp(Buffer.from(svg)).flatten({ background: "white" }));
  const { pixels } = await eraseStrayMarks(image, GLYPH_HEIGHT);
  return pixels.filter((brightness) => brightness === 0).length;
}

it.each([
  ["a solid rule", `<path d="M0 50H400" stroke="black" stroke-width="2"/>`],
  ["a dashed rule", `<path d="M0 50H400" stroke="black" stroke-width="2" stroke-dasharray="8"/>`],
  ["a paper edge", `<path d="M390 0V200" stroke="black" stroke-width="4"/>`],
  [
    "a pen circle",
    `<ellipse cx="250" cy="90" rx="80" ry="40" fill="none" stroke="black" stroke-width="2"/>`,
  ],
])("erases %s", async (_description, mark) => {
  expect(await countRemainingPixels(GLYPH + mark)).toBe(200);
});

it("keeps a decimal point beside a character", async () => {
  const decimalPoint = `<rect x="68" y="37" width="3" height="3"/>`;

  expect(await countRemainingPixels(GLYPH + decimalPoint)).toBe(209);
});
