import { File } from "expo-file-system";
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from "expo-image-manipulator";

import { deleteIfPresent } from "../media/createFileStorage";
import type { CropBounds, EncodedPhoto, Photo } from "./PhotoService";
import { encodeWithinLimit, toPixelRect } from "./photoSizing";

const JPEG_OPTIONS = { format: SaveFormat.JPEG, compress: 0.7, base64: true };

/** Releases the bitmap after `readImage`: the garbage collector is slow to free its 50 MB. */
async function renderImage<Result>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => Promise<Result>,
): Promise<Result> {
  const image = await context.renderAsync();
  try {
    return await readImage(image);
  } finally {
    image.release();
    context.release();
  }
}

/** Decodes the file, because the size that a camera or picker reports can ignore its orientation. */
export function openPhoto(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  return renderImage(context, async ({ width, height }) => ({ uri, width, height }));
}

export function rotatePhoto({ uri }: Photo): Promise<Photo> {
  return renderImage(ImageManipulator.manipulate(uri).rotate(90), (image) => image.saveAsync());
}

export function cropPhoto(photo: Photo, bounds: CropBounds): Promise<EncodedPhoto> {
  const rect = toPixelRect(bounds, photo);

  async function encodeAtWidth(width: number): Promise<EncodedPhoto> {
    const context = ImageManipulator.manipulate(photo.uri).crop(rect).resize({ width });
    const { base64, ...file } = await renderImage(context, (image) =>
      image.saveAsync(JPEG_OPTIONS),
    );
    if (!base64) {
      throw new Error(`saveAsync returned no base64 for ${file.uri}`);
    }
    return { ...file, base64 };
  }

  return encodeWithinLimit(rect, { encodeAtWidth, deletePhoto });
}

export function deletePhoto({ uri }: Photo): void {
  try {
    deleteIfPresent(new File(uri));
  } catch (error) {
    // The file is in the cache directory, which the system clears eventually.
    console.warn("Temporary photo could not be deleted", error);
  }
}
