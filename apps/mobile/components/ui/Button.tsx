import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, MIN_TOUCH_SIZE, radius, spacing, type ColorName } from "@/theme";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface ButtonAction {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
}

type ButtonVariant = "primary" | "secondary" | "outline" | "destructive";

interface ButtonProps extends ButtonAction {
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a `Row` equally with its siblings. */
  fill?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: "background",
  secondary: "text",
  outline: "secondary",
  destructive: "red",
};

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = "primary",
  icon,
  isLoading = false,
  isDisabled = false,
  fill,
}: ButtonProps): ReactElement {
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], fill && styles.fill]}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} />}
      <AppText
        variant={variant === "outline" ? "captionStrong" : "bodyStrong"}
        color={color}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.raised },
  destructive: { backgroundColor: colors.redFill },
  outline: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
});
