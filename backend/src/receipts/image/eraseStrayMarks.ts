import { expandBox, getHeight, getWidth } from "./box";
import { findInkComponents, type InkComponent } from "./findInkComponents";
import { toGrayscaleImage, toSharp, WHITE, type GrayscaleImage } from "./grayscaleImage";

const FAINT_INK_THRESHOLD = 222;
/** A large component that fills less of its box than this is a pen stroke or a frame. */
const MIN_TEXT_DENSITY = 0.27;

// Lengths are multiples of the median glyph height.
const BLUR_SIGMA = 0.06;
const MIN_TEXT_HEIGHT = 0.6;
const MAX_TEXT_HEIGHT = 6;
const MIN_OUTLINE_HEIGHT = 2;
const MIN_RULE_WIDTH = 8;
/** The margins around a character cover adjacent punctuation and faded characters. */
const HORIZONTAL_MARGIN = 2;
const VERTICAL_MARGIN = 0.1;

/** Whitens rules, specks, pen circles and paper edges, which Tesseract merges into nearby lines. */
export async function eraseStrayMarks(
  image: GrayscaleImage,
  glyphHeight: number,
): Promise<GrayscaleImage> {
  // The blur joins the fragments of a faded character, but also joins a word to a frame beside it,
  // so both images are searched.
  const blurredImage = await toGrayscaleImage(toSharp(image).blur(glyphHeight * BLUR_SIGMA));
  const margins = { x: glyphHeight * HORIZONTAL_MARGIN, y: glyphHeight * VERTICAL_MARGIN };
  const components = [
    ...findInkComponents(blurredImage, FAINT_INK_THRESHOLD),
    ...findInkComponents(image),
  ];
  const textBoxes = components
    .filter((component) => hasTextShape(component, glyphHeight))
    .map((box) => expandBox(box, margins, image));
  const pixels = new Uint8Array(image.pixels.length).fill(WHITE);
  for (const { left, top, right, bottom } of textBoxes) {
    for (let y = top; y < bottom; y++) {
      const offset = y * image.width;
      pixels.set(image.pixels.subarray(offset + left, offset + right), offset + left);
    }
  }
  return { ...image, pixels };
}

function hasTextShape(component: InkComponent, glyphHeight: number): boolean {
  const height = getHeight(component) / glyphHeight;
  const width = getWidth(component) / glyphHeight;
  const density = component.pixelCount / (getWidth(component) * getHeight(component));
  const isRule = height < 1 && width >= MIN_RULE_WIDTH;
  const isOutline = height >= MIN_OUTLINE_HEIGHT && width > height && density < MIN_TEXT_DENSITY;
  return height >= MIN_TEXT_HEIGHT && height <= MAX_TEXT_HEIGHT && !isRule && !isOutline;
}
