import type { ComponentType, Ref } from "react";

export interface Size {
  width: number;
  height: number;
}

/** A temporary image file, with its upright size in pixels. */
export interface Photo extends Size {
  uri: string;
}

export interface EncodedPhoto extends Photo {
  /** A JPEG of at most `LIMITS.maxStoredFileBytes`. */
  base64: string;
}

/** Each edge as a fraction, from 0 to 1, of the photo's width or height. */
export interface CropBounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
}

export type CameraStatus = "starting" | "ready" | "denied" | "unavailable";

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  onStatusChange: (status: CameraStatus) => void;
}

export interface PhotoService {
  /** Asks for the camera permission, then fills its parent with the camera's view. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  /** Resolves to null when the user cancels. Rejects when the file is not a readable image. */
  pickPhoto(): Promise<Photo | null>;
  /** Returns a copy that is turned a quarter clockwise. */
  rotatePhoto(photo: Photo): Promise<Photo>;
  /** Returns a cropped and downscaled copy, without the original's metadata. */
  cropPhoto(photo: Photo, bounds: CropBounds): Promise<EncodedPhoto>;
  /** Deletes the temporary file. A picked photo is a copy, so the gallery keeps its original. */
  deletePhoto(photo: Photo): void;
}
