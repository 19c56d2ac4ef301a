import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, type ColorName } from "@/theme";

import { AppText } from "./AppText";
import type { ButtonAction } from "./Button";
import { Touchable } from "./Touchable";

interface TextButtonProps extends ButtonAction {
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({
  label,
  accessibilityLabel = label,
  onPress,
  color = "accent",
  isDisabled,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
