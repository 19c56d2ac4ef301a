import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText, Icon, Touchable } from "@/components/ui";
import { colors, MIN_TOUCH_SIZE, radius, spacing } from "@/theme";

import { SUGGESTED_PROMPTS } from "./suggestedPrompts";

export function PromptChips({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {SUGGESTED_PROMPTS.map(({ icon, label, text }) => (
        <Touchable
          key={label}
          accessibilityHint={text}
          onPress={() => onSelect(text)}
          style={styles.chip}
        >
          <Icon name={icon} size={13} />
          <AppText variant="captionStrong" color="secondary">
            {label}
          </AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
  },
});
