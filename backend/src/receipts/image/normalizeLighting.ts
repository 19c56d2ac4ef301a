import { eraseSurroundings } from "./eraseSurroundings";
import { toGrayscaleImage, toSharp, WHITE, type GrayscaleImage } from "./grayscaleImage";

/** The background grid has about this many cells per side, so a cell is wider than a stroke. */
const GRID_SIZE = 150;
/** A pixel with at least this fraction of its background's brightness is paper. */
const PAPER_REFLECTANCE = 0.93;
/** The darkest fraction of the ink, which becomes pure black. */
const BLACK_FRACTION = 0.05;

/**
 * Divides `image` by its local background and stretches the contrast. Shadows, tinted paper and a
 * surrounding table become white, and faded print becomes dark.
 */
export async function normalizeLighting(image: GrayscaleImage): Promise<GrayscaleImage> {
  const background = await estimateBackground(image);
  const flatPixels = image.pixels.map((brightness, index) => {
    const paperBrightness = (background.pixels[index] ?? WHITE) * PAPER_REFLECTANCE;
    return brightness >= paperBrightness ? WHITE : (WHITE * brightness) / paperBrightness;
  });
  const { pixels } = await eraseSurroundings({ ...image, pixels: flatPixels }, background);

  const inkPixels = pixels.filter((brightness) => brightness < WHITE * PAPER_REFLECTANCE).sort();
  const blackLevel = inkPixels[Math.floor(inkPixels.length * BLACK_FRACTION)] ?? 0;
  const gain = WHITE / (WHITE - blackLevel);
  return {
    ...image,
    pixels: pixels.map((brightness) => Math.round(Math.max(0, brightness - blackLevel) * gain)),
  };
}

/** A morphological closing: it removes print and preserves the edges of paper and shadows. */
async function estimateBackground(image: GrayscaleImage): Promise<GrayscaleImage> {
  const cellSize = Math.ceil(Math.sqrt(image.width * image.height) / GRID_SIZE);
  const denoisedImage = await toGrayscaleImage(toSharp(image).blur(1));
  const grid = poolMaximum(denoisedImage, cellSize);
  const closedGrid = filterNeighborhoods(filterNeighborhoods(grid, Math.max), Math.min);
  return toGrayscaleImage(
    toSharp(closedGrid).resize(image.width, image.height, { fit: "fill", kernel: "linear" }),
  );
}

function poolMaximum(image: GrayscaleImage, cellSize: number): GrayscaleImage {
  const width = Math.ceil(image.width / cellSize);
  const height = Math.ceil(image.height / cellSize);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < image.height; y++) {
    const rowOffset = Math.floor((y * height) / image.height) * width;
    for (let x = 0; x < image.width; x++) {
      const cellIndex = rowOffset + Math.floor((x * width) / image.width);
      pixels[cellIndex] = Math.max(pixels[cellIndex] ?? 0, image.pixels[y * image.width + x] ?? 0);
    }
  }
  return { pixels, width, height };
}

/** Replaces each pixel by `selectValue` of its 3x3 neighborhood. sharp's own morphology is binary. */
function filterNeighborhoods(
  { pixels, width, height }: GrayscaleImage,
  selectValue: (...values: number[]) => number,
): GrayscaleImage {
  const rowResults = pixels.map((value, index) => {
    const left = index % width > 0 ? pixels[index - 1] : undefined;
    const right = index % width < width - 1 ? pixels[index + 1] : undefined;
    return selectValue(value, left ?? value, right ?? value);
  });
  const results = rowResults.map((value, index) =>
    selectValue(value, rowResults[index - width] ?? value, rowResults[index + width] ?? value),
  );
  return { pixels: results, width, height };
}
