import { getHeight, getWidth, type Box } from "./box";
import type { GrayscaleImage } from "./grayscaleImage";
import { findInkComponents } from "./findInkComponents";

const MIN_GLYPH_HEIGHT = 6;
const MAX_GLYPH_HEIGHT = 200;
/** Touching letters form one component, so a glyph may be several times wider than tall. */
const MAX_ASPECT_RATIO = 5;
/** Several times a full page of print. It bounds the quadratic neighbor search. */
const MAX_CANDIDATE_COUNT = 12_000;

/** Returns the ink components that lie in a row of similar ones, unlike specks, rules and edges. */
export function findGlyphs(image: GrayscaleImage): Box[] {
  const candidates = findInkComponents(image)
    .filter(hasGlyphShape)
    .sort((first, second) => getHeight(second) - getHeight(first))
    .slice(0, MAX_CANDIDATE_COUNT);
  return candidates.filter(
    (box) => candidates.filter((other) => other !== box && areNeighbors(box, other)).length >= 2,
  );
}

function hasGlyphShape(box: Box): boolean {
  const height = getHeight(box);
  const aspectRatio = getWidth(box) / height;
  const hasGlyphHeight = height >= MIN_GLYPH_HEIGHT && height <= MAX_GLYPH_HEIGHT;
  return hasGlyphHeight && aspectRatio <= MAX_ASPECT_RATIO && aspectRatio >= 1 / MAX_ASPECT_RATIO;
}

function areNeighbors(box: Box, other: Box): boolean {
  const height = getHeight(box);
  return (
    Math.abs(other.bottom - box.bottom) < height / 2 &&
    Math.abs(getHeight(other) - height) < height / 3 &&
    Math.max(other.left - box.right, box.left - other.right) < height * 1.5
  );
}
