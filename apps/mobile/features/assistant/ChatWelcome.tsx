import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { Logo } from "@/components/brand";
import {
  AppText,
  Column,
  Icon,
  IconCircle,
  RowGroup,
  TextButton,
  Touchable,
} from "@/components/ui";
import { spacing } from "@/theme";

import { SUGGESTED_PROMPTS } from "./suggestedPrompts";

interface ChatWelcomeProps {
  onSelectPrompt: (text: string) => void;
  onOpenDataSheet: () => void;
}

export function ChatWelcome({ onSelectPrompt, onOpenDataSheet }: ChatWelcomeProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <Column align="center">
        <Logo size={52} />
        <AppText variant="subtitle" align="center" role="heading" style={styles.title}>
          Ask about your money
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          Your question, and the budget figures needed to answer it, go to an AI model.
        </AppText>
        <TextButton label="See what's shared" onPress={onOpenDataSheet} />
      </Column>
      <RowGroup>
        {SUGGESTED_PROMPTS.map(({ icon, text }) => (
          <Touchable key={text} onPress={() => onSelectPrompt(text)} style={styles.prompt}>
            <IconCircle name={icon} size={32} />
            <Column fill>
              <AppText variant="label">{text}</AppText>
            </Column>
            <Icon name="chevron-right" size={12} color="muted" />
          </Touchable>
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, padding: spacing.lg },
  title: { marginVertical: spacing.xs },
  prompt: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});
