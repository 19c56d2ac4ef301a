import { formatDayHeading, getLocalDate, type ChatMessage } from "@paytide/shared";
import { memo, useEffect, useRef, useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { AppText, Column, Icon, Row, TextButton } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";
import { spacing } from "@/theme";

import { bubbleStyles } from "./bubbleStyles";
import { describeSendFailure } from "./chatDisplay";
import type { ChatSession } from "./ChatSession";
import { ReplyBubble } from "./ReplyBubble";
import { TypingIndicator } from "./TypingIndicator";

interface DayHeadingProps {
  createdAt: string;
  previousCreatedAt: string | undefined;
}

/** Renders only above a day's first message. Memoised, because zone conversion is slow on Hermes. */
const DayHeading = memo(function DayHeading({ createdAt, previousCreatedAt }: DayHeadingProps) {
  const { timezone } = useBudgetData().budget;
  const today = useToday();
  const date = getLocalDate(new Date(createdAt), timezone);
  if (previousCreatedAt && getLocalDate(new Date(previousCreatedAt), timezone) === date) {
    return null;
  }
  return (
    <AppText variant="captionStrong" color="muted" align="center">
      {formatDayHeading(date, today)}
    </AppText>
  );
});

interface MessageListProps {
  session: ChatSession;
  /** Shown under the latest message while no reply is pending. */
  suggestions: ReactElement | null;
  onRetry: (message: ChatMessage) => void;
}

export function MessageList({ session, suggestions, onRetry }: MessageListProps): ReactElement {
  const messages = useStore(session.store, (state) => state.messages);
  const unansweredMessages = useStore(session.store, (state) => state.unansweredMessages);
  const pendingMessageId = useStore(session.store, (state) => state.pendingMessageId);
  const errorsByMessageId = useStore(session.store, (state) => state.errorsByMessageId);
  const newestFirstMessages = [...messages, ...unansweredMessages].reverse();

  const listRef = useRef<FlatList<ChatMessage>>(null);
  useEffect(() => {
    if (pendingMessageId !== null) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [pendingMessageId]);

  // A reply that is taller than the list opens at its first line.
  const [measuredReplyId, setMeasuredReplyId] = useState<string | null>(null);
  useEffect(() => {
    if (measuredReplyId !== null) {
      listRef.current?.scrollToIndex({ index: 0, viewPosition: 1, animated: false });
    }
  }, [measuredReplyId]);

  function recordLayout(message: ChatMessage): void {
    if (message.role === "assistant" && message === newestFirstMessages[0]) {
      setMeasuredReplyId(message.id);
    }
  }

  function renderStatus(message: ChatMessage): ReactElement {
    if (message.id === pendingMessageId) {
      return <TypingIndicator />;
    }
    return (
      <Row justify="flex-end" style={styles.failure}>
        <Icon name="exclamation-circle" size={14} color="red" />
        <AppText role="alert" variant="caption" color="red">
          {describeSendFailure(errorsByMessageId[message.id])}
        </AppText>
        <TextButton label="Edit" color="secondary" onPress={() => session.moveToDraft(message)} />
        <TextButton
          label="Retry"
          isDisabled={pendingMessageId !== null}
          onPress={() => onRetry(message)}
        />
      </Row>
    );
  }

  // An inverted list stays on its latest message while the keyboard resizes it. FlashList has none.
  return (
    <FlatList
      ref={listRef}
      inverted
      data={newestFirstMessages}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponent={pendingMessageId === null ? suggestions : null}
      renderItem={({ item: message, index }) => (
        <Column gap="md" onLayout={() => recordLayout(message)} style={styles.item}>
          <DayHeading
            createdAt={message.createdAt}
            previousCreatedAt={newestFirstMessages[index + 1]?.createdAt}
          />
          {message.role === "assistant" ? (
            <ReplyBubble message={message} />
          ) : (
            <View style={bubbleStyles.user}>
              <AppText selectable>{message.text}</AppText>
            </View>
          )}
          {unansweredMessages.includes(message) && renderStatus(message)}
        </Column>
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so "flex-end" starts a short thread at the top.
  content: { flexGrow: 1, justifyContent: "flex-end" },
  item: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  failure: { marginTop: -spacing.md },
});
