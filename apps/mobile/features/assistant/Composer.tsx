import { noteSchema } from "@paytide/shared";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { TextBox } from "@/components/forms";
import { AppText, Column, Icon, Row, Touchable } from "@/components/ui";
import { useIsOnline } from "@/store";
import { colors, radius } from "@/theme";

import type { ChatSession } from "./ChatSession";

interface ComposerProps {
  session: ChatSession;
  onSend: () => void;
}

export function Composer({ session, onSend }: ComposerProps): ReactElement {
  const draft = useStore(session.store, (state) => state.draft);
  const isReplyPending = useStore(session.store, (state) => state.pendingMessageId !== null);
  const isOnline = useIsOnline();
  const { data: text, error } = noteSchema.safeParse(draft);

  return (
    <Column gap="xs">
      <Row align="flex-end">
        <Column fill>
          <TextBox
            label="Message"
            placeholder="Ask a question"
            multiline
            numberOfLines={draft === "" ? 1 : undefined}
            value={draft}
            isInvalid={error !== undefined}
            onChangeText={(value) => session.setDraft(value)}
            style={styles.input}
          />
        </Column>
        <Touchable
          aria-label="Send"
          disabled={!text || !isOnline || isReplyPending}
          onPress={onSend}
          style={styles.sendButton}
        >
          <Icon name="arrow-up" size={18} color="background" />
        </Touchable>
      </Row>
      {error && (
        <AppText role="alert" variant="caption" color="red">
          {error.issues[0]?.message}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 46, maxHeight: 120 },
  sendButton: {
    width: 48,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.md,
    backgroundColor: colors.accent,
  },
});
