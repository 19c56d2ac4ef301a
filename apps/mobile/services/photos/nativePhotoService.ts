import { launchImageLibraryAsync } from "expo-image-picker";

import { CameraPreview } from "./CameraPreview";
import { cropPhoto, deletePhoto, openPhoto, rotatePhoto } from "./editPhoto";
import type { PhotoService } from "./PhotoService";

export const nativePhotoService: PhotoService = {
  CameraPreview,
  cropPhoto,
  deletePhoto,
  rotatePhoto,

  // The system's picker needs no permission. Its own crop step is square on iOS, so it stays off.
  async pickPhoto() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: "images" });
    return assets?.[0] ? openPhoto(assets[0].uri) : null;
  },
};
