import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { Button, IconButton, Notice, Row, Screen } from "@/components/ui";
import { useBackOverride } from "@/features/transactions";
import type { EncodedPhoto, Photo } from "@/services/photos/PhotoService";
import { useServices } from "@/services/ServicesProvider";

import { WHOLE_PHOTO } from "./cropBounds";
import { CropEditor } from "./CropEditor";

interface CropStepProps {
  photo: Photo;
  onRotate: (photo: Photo) => void;
  onCrop: (photo: EncodedPhoto) => void;
  onRetake: () => void;
}

export function CropStep({ photo, onRotate, onCrop, onRetake }: CropStepProps): ReactElement {
  const { photos } = useServices();
  const [bounds, setBounds] = useState(WHOLE_PHOTO);
  const rotation = useMutation({ mutationFn: () => photos.rotatePhoto(photo) });
  const crop = useMutation({ mutationFn: () => photos.cropPhoto(photo, bounds) });
  const isBusy = rotation.isPending || crop.isPending;
  useBackOverride(onRetake);

  // A callback that is passed to `mutate` does not run once Back has unmounted this step.
  const rotatePhoto = (): void => rotation.mutate(undefined, { onSuccess: onRotate });
  const cropPhoto = (): void => crop.mutate(undefined, { onSuccess: onCrop });

  return (
    <Screen
      title="Crop"
      subtitle="Keep the name, date and total"
      onBack={onRetake}
      isScrollable={false}
      actions={
        <IconButton
          icon="rotate-right"
          label="Rotate photo"
          isDisabled={isBusy}
          onPress={rotatePhoto}
        />
      }
      footer={
        <>
          {(rotation.isError || crop.isError) && (
            <Notice tone="red" message="That photo couldn't be edited. Try again, or retake it." />
          )}
          <Row gap="md" align="stretch">
            <Button
              fill
              variant="secondary"
              label="Retake"
              isDisabled={isBusy}
              onPress={onRetake}
            />
            <Button
              fill
              label="Read receipt"
              isLoading={crop.isPending}
              isDisabled={isBusy}
              onPress={cropPhoto}
            />
          </Row>
        </>
      }
    >
      <CropEditor photo={photo} bounds={bounds} onChange={setBounds} />
    </Screen>
  );
}
