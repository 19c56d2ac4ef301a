import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { MIN_TOUCH_SIZE, type ColorName } from "@/theme";

import { Icon, IconCircle, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  hasCircle?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  hasCircle = true,
  isDisabled,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      {hasCircle ? <IconCircle name={icon} color={color} /> : <Icon name={icon} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
});
