import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button, Screen } from "@/components/ui";

import { useBackOverride } from "./useBackOverride";
import { ZoomableImage } from "./ZoomableImage";

interface ReceiptViewerProps {
  uri: string;
  onRemove: () => void;
  onClose: () => void;
}

/** Covers its parent. A native `Modal` would show the receipt above the app-switcher cover. */
export function ReceiptViewer({ uri, onRemove, onClose }: ReceiptViewerProps): ReactElement {
  useBackOverride(onClose);
  return (
    <View onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Screen
        title="Receipt"
        subtitle="Pinch or double-tap to zoom"
        onBack={onClose}
        isScrollable={false}
        footer={
          <Button variant="secondary" icon="trash-o" label="Remove photo" onPress={onRemove} />
        }
      >
        <ZoomableImage uri={uri} label="Receipt photo" />
      </Screen>
    </View>
  );
}
