import type { ReactElement } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import { colors, MAX_FONT_SCALE, textVariants, type ColorName, type TextVariant } from "@/theme";

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps only if it may shrink.
  text: { flexShrink: 1 },
});
