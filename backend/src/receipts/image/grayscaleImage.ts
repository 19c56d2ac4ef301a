import sharp, { type Sharp } from "sharp";

import { getHeight, getWidth, type Box } from "./box";

/** One byte per pixel in row-major order, from 0 (black) to 255 (white). */
export interface GrayscaleImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export const WHITE = 255;

export function toSharp({ pixels, width, height }: GrayscaleImage): Sharp {
  return sharp(pixels, { raw: { width, height, channels: 1 } }).toColourspace("b-w");
}

export async function toGrayscaleImage(pipeline: Sharp): Promise<GrayscaleImage> {
  const { data, info } = await pipeline.grayscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

export function cropImage(image: GrayscaleImage, box: Box): Promise<GrayscaleImage> {
  const region = { left: box.left, top: box.top, width: getWidth(box), height: getHeight(box) };
  return toGrayscaleImage(toSharp(image).extract(region));
}
