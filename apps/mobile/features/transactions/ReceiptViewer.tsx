import type { ReactElement } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Button, Screen } from "@/components/ui";
import { colors } from "@/theme";

import { ZoomableImage } from "./ZoomableImage";

interface ReceiptViewerProps {
  uri: string;
  onRemove: () => void;
  onClose: () => void;
}

export function ReceiptViewer({ uri, onRemove, onClose }: ReceiptViewerProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* On Android, a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={[styles.root, { paddingTop: insets.top }]}>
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
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
