import { toGrayscaleImage, toSharp, WHITE, type GrayscaleImage } from "./grayscaleImage";

const WINDOWS_PER_SIDE = 20;
/** Even dense print leaves more of a window blank than this. Wood grain and fabric do not. */
const MIN_BLANK_FRACTION = 0.45;
const MAX_RELATIVE_BRIGHTNESS = 0.7;

/**
 * Whitens the parts of `flatImage` that are both textured and darker than the paper. A shadow on
 * the paper meets only the second condition. `flatImage` is a photo divided by its `background`.
 */
export async function eraseSurroundings(
  flatImage: GrayscaleImage,
  background: GrayscaleImage,
): Promise<GrayscaleImage> {
  const blankFractions = await measureBlankFractions(flatImage);
  const paperBrightness = background.pixels.reduce((maximum, value) => Math.max(maximum, value));
  const pixels = flatImage.pixels.map((brightness, index) => {
    const isDark = (background.pixels[index] ?? 0) < paperBrightness * MAX_RELATIVE_BRIGHTNESS;
    const isTextured = (blankFractions.pixels[index] ?? 0) < WHITE * MIN_BLANK_FRACTION;
    return isDark && isTextured ? WHITE : brightness;
  });
  return { ...flatImage, pixels };
}

/** Returns the fraction of white pixels around each pixel, scaled to 0-255. */
async function measureBlankFractions(image: GrayscaleImage): Promise<GrayscaleImage> {
  const pixels = image.pixels.map((brightness) => (brightness === WHITE ? WHITE : 0));
  const windows = await toGrayscaleImage(
    toSharp({ ...image, pixels }).resize(WINDOWS_PER_SIDE, WINDOWS_PER_SIDE, { fit: "fill" }),
  );
  return toGrayscaleImage(
    toSharp(windows).resize(image.width, image.height, { fit: "fill", kernel: "linear" }),
  );
}
