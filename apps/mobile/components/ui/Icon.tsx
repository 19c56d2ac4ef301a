import FontAwesome from "@expo/vector-icons/FontAwesome";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, radius, type ColorName } from "@/theme";

export type IconName = keyof typeof FontAwesome.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({ name, size = 16, color = "accent" }: IconProps): ReactElement {
  return <FontAwesome name={name} size={size} color={colors[color]} aria-hidden />;
}

/** `size` is the diameter of the circle. */
export function IconCircle({ name, size = 36, color }: IconProps): ReactElement {
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * 0.44)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.raised,
  },
});
