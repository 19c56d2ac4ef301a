import type { Region } from "sharp";

import { findGlyphs } from "./findGlyphs";
import { getHeight, type Box } from "./findInkComponents";
import { toGrayscaleImage, toSharp, type GrayscaleImage } from "./grayscaleImage";
import { normalizeLighting } from "./normalizeLighting";

export interface TextRegion {
  image: GrayscaleImage;
  /** The median character height in pixels. */
  glyphHeight: number;
}

const MIN_GLYPH_COUNT = 5;
const MAX_SKEW_DEGREES = 20;
const SKEW_STEP_DEGREES = 0.2;
const MARGIN_IN_GLYPHS = 3;

/** Returns the print in `photo`, evenly lit, level and cropped, or null when there is none. */
export async function extractTextRegion(photo: GrayscaleImage): Promise<TextRegion | null> {
  const normalizedImage = await normalizeLighting(photo);
  const skewDegrees = estimateSkewDegrees(findGlyphs(normalizedImage));
  const levelImage = await toGrayscaleImage(
    toSharp(normalizedImage).rotate(-skewDegrees, { background: "white" }),
  );

  const glyphs = findGlyphs(levelImage);
  if (glyphs.length < MIN_GLYPH_COUNT) {
    return null;
  }
  const glyphHeight = getMedianHeight(glyphs);
  const bounds = getBounds(glyphs, glyphHeight * MARGIN_IN_GLYPHS, levelImage);
  return { image: await toGrayscaleImage(toSharp(levelImage).extract(bounds)), glyphHeight };
}

/** Returns the clockwise angle at which the baselines of `glyphs` align best. */
function estimateSkewDegrees(glyphs: readonly Box[]): number {
  const rowHeight = getMedianHeight(glyphs) / 4;
  let best = { degrees: 0, score: scoreAlignment(glyphs, 0, rowHeight) };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees += SKEW_STEP_DEGREES) {
    const score = scoreAlignment(glyphs, degrees, rowHeight);
    if (score > best.score) {
      best = { degrees, score };
    }
  }
  // Resampling blurs small print, and Tesseract tolerates a skew of under one degree.
  return Math.abs(best.degrees) < 1 ? 0 : best.degrees;
}

/** Returns the sum of squared glyph counts per row, with rows tilted by `degrees`. */
function scoreAlignment(glyphs: readonly Box[], degrees: number, rowHeight: number): number {
  const radians = (degrees * Math.PI) / 180;
  const countsByRow = new Map<number, number>();
  for (const { left, bottom } of glyphs) {
    const row = Math.round((bottom * Math.cos(radians) - left * Math.sin(radians)) / rowHeight);
    countsByRow.set(row, (countsByRow.get(row) ?? 0) + 1);
  }
  return [...countsByRow.values()].reduce((score, count) => score + count ** 2, 0);
}

function getMedianHeight(glyphs: readonly Box[]): number {
  const heights = glyphs.map(getHeight).sort((first, second) => first - second);
  return heights[Math.floor(heights.length / 2)] ?? 0;
}

function getBounds(glyphs: readonly Box[], margin: number, image: GrayscaleImage): Region {
  const left = Math.max(0, Math.min(...glyphs.map((box) => box.left)) - margin);
  const top = Math.max(0, Math.min(...glyphs.map((box) => box.top)) - margin);
  const right = Math.min(image.width, Math.max(...glyphs.map((box) => box.right)) + margin);
  const bottom = Math.min(image.height, Math.max(...glyphs.map((box) => box.bottom)) + margin);
  return { left, top, width: right - left, height: bottom - top };
}
