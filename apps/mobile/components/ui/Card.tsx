import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { colors, radius, spacing } from "@/theme";

import { Touchable } from "./Touchable";

interface CardProps extends Pick<ViewProps, "children" | "style" | "testID" | "aria-label"> {
  /** Makes the whole card a button, so it must not contain other controls. */
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: CardProps): ReactElement {
  return onPress ? (
    <Touchable onPress={onPress} style={[styles.card, style]} {...props} />
  ) : (
    <View style={[styles.card, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
});
