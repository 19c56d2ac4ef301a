import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { Button, IconButton, Notice, Row, Screen } from "@/components/ui";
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
  const rotation = useMutation({
    mutationFn: () => photos.rotatePhoto(photo),
    onSuccess: onRotate,
  });
  const crop = useMutation({
    mutationFn: () => photos.cropPhoto(photo, bounds),
    onSuccess: onCrop,
  });
  const isBusy = rotation.isPending || crop.isPending;

  return (
    <Screen
      title="Crop"
      subtitle="Keep the name, date and total"
      isScrollable={false}
      actions={
        <IconButton
          icon="rotate-right"
          label="Rotate photo"
          isDisabled={isBusy}
          onPress={rotation.mutate}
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
              onPress={crop.mutate}
            />
          </Row>
        </>
      }
    >
      <CropEditor photo={photo} bounds={bounds} onChange={setBounds} />
    </Screen>
  );
}
