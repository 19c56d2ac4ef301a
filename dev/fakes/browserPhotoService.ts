import { nativePhotoService } from "@/services/photos/nativePhotoService";
import type { PhotoService } from "@/services/photos/PhotoService";

/** Expo's camera, picker and image editing run in a browser, where a photo is a blob, not a file. */
export const browserPhotoService: PhotoService = {
  ...nativePhotoService,
  deletePhoto: ({ uri }) => URL.revokeObjectURL(uri),
};
