import { useEffect, useImperativeHandle } from "react";

import type {
  CameraPreviewProps,
  CameraStatus,
  PhotoService,
} from "@/services/photos/PhotoService";

function buildPhoto(name: string) {
  return { uri: `file:///cache/${name}.jpg`, width: 600, height: 800 };
}

export function createFakePhotoService(cameraStatus: CameraStatus = "ready"): PhotoService {
  function FakeCameraPreview({ ref, onStatusChange }: CameraPreviewProps) {
    useImperativeHandle(ref, () => ({ takePhoto: async () => buildPhoto("camera") }));
    useEffect(() => onStatusChange(cameraStatus), [onStatusChange]);
    return null;
  }

  return {
    CameraPreview: FakeCameraPreview,
    pickPhoto: async () => buildPhoto("gallery"),
    rotatePhoto: async () => buildPhoto("rotated"),
    cropPhoto: async () => ({ ...buildPhoto("cropped"), base64: "AQID" }),
    deletePhoto: () => undefined,
  };
}
