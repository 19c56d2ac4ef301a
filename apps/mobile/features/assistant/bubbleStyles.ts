import { StyleSheet } from "react-native";

import { colors, radius, spacing } from "@/theme";

const bubble = {
  paddingHorizontal: spacing.lg,
  paddingVertical: spacing.md,
  borderRadius: radius.lg,
};

export const bubbleStyles = StyleSheet.create({
  user: {
    ...bubble,
    maxWidth: "85%",
    alignSelf: "flex-end",
    borderBottomRightRadius: radius.sm,
    backgroundColor: colors.deepAccent,
  },
  assistant: {
    ...bubble,
    maxWidth: "94%",
    alignSelf: "flex-start",
    borderWidth: 1,
    borderColor: colors.border,
    borderBottomLeftRadius: radius.sm,
    backgroundColor: colors.surface,
  },
});
