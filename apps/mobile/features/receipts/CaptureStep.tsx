import { useMutation } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { EmptyState, Notice, Screen, SpacedRow, TextButton } from "@/components/ui";
import type { CameraHandle, CameraStatus, Photo } from "@/services/photos/PhotoService";
import { useServices } from "@/services/ServicesProvider";
import { colors, radius, spacing } from "@/theme";

import { CameraControls } from "./CameraControls";

const FAILURE_MESSAGES = {
  camera: "The camera couldn't take that photo. Try again, or choose one from your gallery.",
  gallery: "That file isn't a photo Paytide can open. Choose another.",
};
type PhotoSource = keyof typeof FAILURE_MESSAGES;

const NO_CAMERA_TEXTS = {
  denied: {
    title: "Camera access is off",
    message: "Choose a photo of the receipt from your gallery, or allow the camera in Settings.",
  },
  unavailable: {
    title: "The camera didn't start",
    message: "Another app may be using it. You can still choose a photo from your gallery.",
  },
};

export function CaptureStep({ onCapture }: { onCapture: (photo: Photo) => void }): ReactElement {
  const { photos } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>("starting");
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useMutation({
    mutationFn: async (source: PhotoSource) =>
      source === "camera" ? cameraRef.current?.takePhoto() : photos.pickPhoto(),
    onSuccess: (photo) => photo && onCapture(photo),
  });
  const errorNotice = capture.isError && (
    <Notice tone="red" message={FAILURE_MESSAGES[capture.variables]} />
  );

  if (cameraStatus === "denied" || cameraStatus === "unavailable") {
    return (
      <Screen title="Scan receipt">
        <EmptyState
          icon="camera"
          {...NO_CAMERA_TEXTS[cameraStatus]}
          action={{ label: "Choose from gallery", onPress: () => capture.mutate("gallery") }}
        />
        {errorNotice}
        <SpacedRow justify="space-evenly">
          {cameraStatus === "denied" && <TextButton label="Open Settings" onPress={openSettings} />}
          <TextButton label="Try the camera again" onPress={() => setCameraStatus("starting")} />
        </SpacedRow>
      </Screen>
    );
  }

  return (
    <Screen
      title="Scan receipt"
      subtitle="Lay it flat and fill the frame"
      isScrollable={false}
      footer={
        <>
          {errorNotice}
          <CameraControls
            isReady={cameraStatus === "ready"}
            isBusy={capture.isPending}
            isTorchOn={isTorchOn}
            onPickPhoto={() => capture.mutate("gallery")}
            onTakePhoto={() => capture.mutate("camera")}
            onToggleTorch={() => setIsTorchOn(!isTorchOn)}
          />
        </>
      }
    >
      <View style={styles.viewfinder}>
        <photos.CameraPreview
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onStatusChange={setCameraStatus}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    marginHorizontal: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
});
