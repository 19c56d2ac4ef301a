import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Chip, ChipScroller } from "@/components/ui";
import { spacing } from "@/theme";

import { SUGGESTED_PROMPTS } from "./suggestedPrompts";

export function PromptChips({ onSelect }: { onSelect: (text: string) => void }): ReactElement {
  return (
    <ChipScroller style={styles.prompts}>
      {SUGGESTED_PROMPTS.map(({ icon, label, text }) => (
        <Chip
          key={label}
          icon={icon}
          label={label}
          accessibilityHint={text}
          onPress={() => onSelect(text)}
        />
      ))}
    </ChipScroller>
  );
}

const styles = StyleSheet.create({
  prompts: { marginTop: spacing.md },
});
