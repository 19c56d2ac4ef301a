import { LIMITS } from "@paytide/shared";
import sharp from "sharp";

import { toGrayscaleImage, type GrayscaleImage } from "./grayscaleImage";

export type ImageErrorReason = "imageTooLarge" | "tooManyPixels" | "notAnImage" | "corruptImage";

export class ReceiptImageError extends Error {
  constructor(
    readonly reason: ImageErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

const MAX_INPUT_PIXELS = 64_000_000;
const DECODED_SIZE = { width: 2_000, height: 5_000 };
/** JPEG, PNG and WebP. Checked first, so that sharp's SVG and other loaders never see an upload. */
const FILE_SIGNATURE = /^(?:ffd8ff|89504e47|52494646.{8}57454250)/;

/** Decodes an upload into an upright image of bounded size, or throws a `ReceiptImageError`. */
export async function decodeReceiptImage(bytes: Buffer): Promise<GrayscaleImage> {
  if (bytes.length > LIMITS.maxReceiptImageBytes) {
    const message = `image has ${bytes.length} bytes; the limit is ${LIMITS.maxReceiptImageBytes}`;
    throw new ReceiptImageError("imageTooLarge", message);
  }
  if (!FILE_SIGNATURE.test(bytes.toString("hex", 0, 12))) {
    throw new ReceiptImageError("notAnImage", "file has no JPEG, PNG or WebP signature");
  }

  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(throwCorruptImageError);
  if (width * height > MAX_INPUT_PIXELS) {
    const message = `image has ${width}x${height} pixels; the limit is ${MAX_INPUT_PIXELS}`;
    throw new ReceiptImageError("tooManyPixels", message);
  }

  // The default `failOn: "warning"` rejects readable JPEGs from some phone cameras.
  const pipeline = sharp(bytes, { autoOrient: true, failOn: "error" })
    .flatten({ background: "white" })
    .resize({ ...DECODED_SIZE, fit: "inside", withoutEnlargement: true });
  return toGrayscaleImage(pipeline).catch(throwCorruptImageError);
}

function throwCorruptImageError(cause: unknown): never {
  throw new ReceiptImageError("corruptImage", "image data cannot be decoded", { cause });
}
