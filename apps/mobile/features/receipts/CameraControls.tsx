import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { AppText, IconCircle, Row, Touchable } from "@/components/ui";
import { colors, radius, spacing } from "@/theme";

interface CameraControlsProps {
  isReady: boolean;
  isBusy: boolean;
  isTorchOn: boolean;
  onPickPhoto: () => void;
  onTakePhoto: () => void;
  onToggleTorch: () => void;
}

export function CameraControls(props: CameraControlsProps): ReactElement {
  return (
    <Row justify="space-around">
      <Touchable
        aria-label="Choose from gallery"
        disabled={props.isBusy}
        onPress={props.onPickPhoto}
        style={styles.sideButton}
      >
        <IconCircle name="picture-o" size={44} color="text" />
        <AppText variant="caption" color="muted">
          Gallery
        </AppText>
      </Touchable>
      <Touchable
        aria-label="Take photo"
        disabled={!props.isReady || props.isBusy}
        onPress={props.onTakePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter}>
          {props.isBusy && <ActivityIndicator color={colors.background} />}
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label="Torch"
        aria-checked={props.isTorchOn}
        disabled={!props.isReady}
        onPress={props.onToggleTorch}
        style={styles.sideButton}
      >
        <IconCircle name="bolt" size={44} color={props.isTorchOn ? "accent" : "text"} />
        <AppText variant="caption" color="muted">
          {props.isTorchOn ? "Torch on" : "Torch"}
        </AppText>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  sideButton: { minWidth: 80, alignItems: "center", gap: spacing.xs },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.full,
  },
  shutter: {
    width: 60,
    height: 60,
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.text,
  },
});
