import { expandBox, getBoundingBox, getHeight, type Box } from "./box";
import { eraseStrayMarks } from "./eraseStrayMarks";
import { findGlyphs } from "./findGlyphs";
import { cropImage, toGrayscaleImage, toSharp, type GrayscaleImage } from "./grayscaleImage";
import { normalizeLighting } from "./normalizeLighting";

export interface TextRegion {
  image: GrayscaleImage;
  /** The median character height in pixels. */
  glyphHeight: number;
}

const MIN_GLYPH_COUNT = 5;
/** Rotation blurs small print, and Tesseract tolerates a smaller skew. */
const MIN_SKEW_DEGREES = 0.5;
const MAX_SKEW_DEGREES = 20;
const SKEW_STEP_DEGREES = 0.2;
const MARGIN_IN_GLYPHS = 3;
const DOT_MERGING_SCALE = 0.4;
const DOT_MERGING_BLUR_SIGMA = 1;

/** Returns the print in `photo`, evenly lit, level and cropped, or null when there is none. */
export async function extractTextRegion(photo: GrayscaleImage): Promise<TextRegion | null> {
  return (await locateText(photo)) ?? locateText(await mergeDots(photo));
}

/** In a close-up, dot-matrix print has only dots and no glyphs. They merge at a smaller size. */
function mergeDots(photo: GrayscaleImage): Promise<GrayscaleImage> {
  const width = Math.ceil(photo.width * DOT_MERGING_SCALE);
  return toGrayscaleImage(toSharp(photo).resize(width).blur(DOT_MERGING_BLUR_SIGMA));
}

async function locateText(photo: GrayscaleImage): Promise<TextRegion | null> {
  const { image: levelImage, glyphs } = await deskewImage(await normalizeLighting(photo));
  if (glyphs.length < MIN_GLYPH_COUNT) {
    return null;
  }
  const glyphHeight = getMedianHeight(glyphs);
  const margin = glyphHeight * MARGIN_IN_GLYPHS;
  const bounds = expandBox(getBoundingBox(glyphs), { x: margin, y: margin }, levelImage);
  const croppedImage = await cropImage(levelImage, bounds);
  return { image: await eraseStrayMarks(croppedImage, glyphHeight), glyphHeight };
}

async function deskewImage(
  image: GrayscaleImage,
): Promise<{ image: GrayscaleImage; glyphs: Box[] }> {
  const glyphs = findGlyphs(image);
  const skewDegrees = estimateSkewDegrees(glyphs);
  if (Math.abs(skewDegrees) < MIN_SKEW_DEGREES) {
    return { image, glyphs };
  }
  const levelImage = await toGrayscaleImage(
    toSharp(image).rotate(-skewDegrees, { background: "white" }),
  );
  return { image: levelImage, glyphs: findGlyphs(levelImage) };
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
  return best.degrees;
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
