import { LIMITS } from "@paytide/shared";
import { byteLength } from "base64-js";

import type { CropBounds, EncodedPhoto, Size } from "./PhotoService";

/** Limits the area, not a side, so that the print on a long till roll stays legible. */
const MAX_PIXEL_COUNT = 3_000_000;
const SCALE_STEP = 0.75;

export function toPixelRect(
  bounds: CropBounds,
  { width, height }: Size,
): Size & { originX: number; originY: number } {
  const originX = Math.floor(bounds.left * width);
  const originY = Math.floor(bounds.top * height);
  return {
    originX,
    originY,
    width: Math.max(1, Math.round(bounds.right * width) - originX),
    height: Math.max(1, Math.round(bounds.bottom * height) - originY),
  };
}

interface PhotoEncoder {
  encodeAtWidth: (width: number) => Promise<EncodedPhoto>;
  deletePhoto: (photo: EncodedPhoto) => void;
}

/** Encodes an image of `size` at ever smaller widths, until the file is small enough to sync. */
export async function encodeWithinLimit(size: Size, encoder: PhotoEncoder): Promise<EncodedPhoto> {
  const initialScale = Math.min(1, Math.sqrt(MAX_PIXEL_COUNT / (size.width * size.height)));
  for (let width = size.width * initialScale; width >= 1; width *= SCALE_STEP) {
    const photo = await encoder.encodeAtWidth(Math.floor(width));
    if (byteLength(photo.base64) <= LIMITS.maxStoredFileBytes) {
      return photo;
    }
    encoder.deletePhoto(photo);
  }
  throw new RangeError(
    `A ${size.width}x${size.height} image exceeds maxStoredFileBytes at any width`,
  );
}
