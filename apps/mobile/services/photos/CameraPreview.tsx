import { CameraView, useCameraPermissions } from "expo-camera";
import { useEffect, useImperativeHandle, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { openPhoto } from "./editPhoto";
import type { CameraPreviewProps } from "./PhotoService";

export function CameraPreview({
  ref,
  isTorchOn,
  onStatusChange,
}: CameraPreviewProps): ReactElement | null {
  const cameraRef = useRef<CameraView>(null);
  const [permission] = useCameraPermissions({ request: true });

  useEffect(() => {
    if (permission && !permission.granted) {
      onStatusChange("denied");
    }
  }, [permission, onStatusChange]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!cameraRef.current) {
        throw new Error("takePhoto was called while CameraView was not mounted");
      }
      const { uri } = await cameraRef.current.takePictureAsync();
      return openPhoto(uri);
    },
  }));

  if (!permission?.granted) {
    return null;
  }
  return (
    <CameraView
      ref={cameraRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={() => onStatusChange("ready")}
      onMountError={() => onStatusChange("unavailable")}
      style={StyleSheet.absoluteFill}
    />
  );
}
