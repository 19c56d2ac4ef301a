import type { TextRegion } from "./extractTextRegion";
import { toGrayscaleImage, toSharp, WHITE } from "./grayscaleImage";

export interface RenderOptions {
  /** A Gaussian blur joins the dots of thermal and dot-matrix print. */
  blurSigma: number;
  /** Applied after the blur, a gamma above 1 darkens the joins and thickens faded strokes. */
  gamma: number;
  /** A factor above 1 widens condensed till fonts towards the shapes that Tesseract knows. */
  widthFactor: number;
  /** The white border in pixels. */
  padding: number;
}

const OUTPUT_GLYPH_HEIGHT = 24;
/** Bounds Tesseract's time and memory. */
const MAX_OUTPUT_PIXELS = 6_000_000;

/** Returns `region` as a PNG for Tesseract, and the vertical scale that was applied to it. */
export async function renderForOcr(
  { image, glyphHeight }: TextRegion,
  { blurSigma, gamma, widthFactor, padding }: RenderOptions,
): Promise<{ png: Buffer; scale: number }> {
  const stretchedWidth = image.width * widthFactor;
  const maxScale = Math.sqrt(MAX_OUTPUT_PIXELS / (stretchedWidth * image.height));
  const scale = Math.min(OUTPUT_GLYPH_HEIGHT / glyphHeight, maxScale);
  const blurredImage = await toGrayscaleImage(
    toSharp(image)
      .resize(Math.ceil(stretchedWidth * scale), Math.ceil(image.height * scale), { fit: "fill" })
      .extend({ top: padding, bottom: padding, left: padding, right: padding, background: "white" })
      .blur(blurSigma),
  );
  const toneCurve = new Uint8Array(WHITE + 1).map(
    (_, brightness) => WHITE * (brightness / WHITE) ** gamma,
  );
  const pixels = blurredImage.pixels.map((brightness) => toneCurve[brightness] ?? WHITE);
  const png = await toSharp({ ...blurredImage, pixels })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return { png, scale };
}
