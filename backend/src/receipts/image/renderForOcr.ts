import type { TextRegion } from "./extractTextRegion";
import { toSharp, WHITE } from "./grayscaleImage";

export interface RenderOptions {
  /** The character height in pixels that the region is scaled to. */
  glyphHeight: number;
  /** A Gaussian blur joins the dots of thermal and dot-matrix print. */
  blurSigma: number;
  /** A factor above 1 widens condensed till fonts towards the shapes that Tesseract knows. */
  widthFactor: number;
  /** Above 1 thickens faded strokes; below 1 opens the loops of heavy ones. */
  gamma: number;
}

/** `top` and `bottom` are fractions of the region's height, so they hold at any scale. */
export interface RowRange {
  top: number;
  bottom: number;
}

/** Bounds Tesseract's time and memory. */
const MAX_OUTPUT_PIXELS = 6_000_000;

/** Returns `region` as a PNG for Tesseract. */
export async function renderForOcr(
  { image, glyphHeight }: TextRegion,
  options: RenderOptions,
): Promise<{ png: Buffer; height: number }> {
  const stretchedWidth = image.width * options.widthFactor;
  const maxScale = Math.sqrt(MAX_OUTPUT_PIXELS / (stretchedWidth * image.height));
  const scale = Math.min(options.glyphHeight / glyphHeight, maxScale);
  const height = Math.ceil(image.height * scale);
  const toneCurve = new Uint8Array(WHITE + 1).map(
    (_, brightness) => WHITE * (brightness / WHITE) ** options.gamma,
  );
  const pixels = image.pixels.map((brightness) => toneCurve[brightness] ?? WHITE);
  const png = await toSharp({ ...image, pixels })
    .resize(Math.ceil(stretchedWidth * scale), height, { fit: "fill" })
    .blur(options.blurSigma)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return { png, height };
}

/** Returns the rows of `region` inside `rowRanges`, with a white gap in place of the others. */
export function isolateRows(region: TextRegion, rowRanges: readonly RowRange[]): TextRegion {
  const { image, glyphHeight } = region;
  const whiteRow = new Uint8Array(image.width).fill(WHITE);
  const rows: Uint8Array[] = [];
  for (let y = 0; y < image.height; y++) {
    const distance = Math.min(
      ...rowRanges.map(({ top, bottom }) =>
        Math.max(top * image.height - y, y - bottom * image.height),
      ),
    );
    if (distance <= glyphHeight / 5) {
      rows.push(image.pixels.subarray(y * image.width, (y + 1) * image.width));
    } else if (distance <= glyphHeight) {
      rows.push(whiteRow);
    }
  }
  return { image: { ...image, pixels: Buffer.concat(rows), height: rows.length }, glyphHeight };
}
