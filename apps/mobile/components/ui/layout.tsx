import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { colors, spacing } from "@/theme";

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({ gap, align, justify, fill, style, ...props }: FlexProps): ReactElement {
  const flexStyle = { gap: gap && spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[flexStyle, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = "sm", align = "center", style, ...props }: FlexProps): ReactElement {
  return <Column gap={gap} align={align} style={[styles.row, style]} {...props} />;
}

/** Pushes its children apart, and wraps them onto a second line when they do not fit. */
export function SpacedRow({ style, ...props }: FlexProps): ReactElement {
  return <Row justify="space-between" style={[styles.wrap, style]} {...props} />;
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: "row" },
  wrap: { flexWrap: "wrap", rowGap: spacing.xs },
  divider: { height: 1, backgroundColor: colors.border },
});
