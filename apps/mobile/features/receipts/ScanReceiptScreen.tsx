import { router } from "expo-router";
import type { ReactElement } from "react";

import type { EncodedPhoto, Photo } from "@/services/photos/PhotoService";
import { useIsOnline } from "@/store";

import { CaptureStep } from "./CaptureStep";
import { ConnectionRequired } from "./ConnectionRequired";
import { CropStep } from "./CropStep";
import { ReadStep } from "./ReadStep";
import { useTemporaryPhoto } from "./useTemporaryPhoto";

export function ScanReceiptScreen(): ReactElement {
  const isOnline = useIsOnline();
  const [photo, setPhoto] = useTemporaryPhoto<Photo>();
  const [croppedPhoto, setCroppedPhoto] = useTemporaryPhoto<EncodedPhoto>();

  if (croppedPhoto) {
    return <ReadStep photo={croppedPhoto} />;
  }
  if (photo) {
    return (
      <CropStep
        key={photo.uri}
        photo={photo}
        onRotate={setPhoto}
        onCrop={setCroppedPhoto}
        onRetake={() => setPhoto(null)}
      />
    );
  }
  if (!isOnline) {
    return <ConnectionRequired onEnterManually={() => router.replace("/transaction/new")} />;
  }
  return <CaptureStep onCapture={setPhoto} />;
}
