import { hasPaidFeature } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { Column, IconButton, Notice, Screen } from "@/components/ui";
import { PaywallSheet } from "@/features/plans";
import { showToast } from "@/services/toast";
import { useBudgetAccess, useCurrentUser, useIsOnline } from "@/store";
import { spacing } from "@/theme";

import { describeRemainingMessages } from "./chatDisplay";
import { ChatStatusNotice, LIMIT_MESSAGE } from "./ChatStatusNotice";
import { ChatWelcome } from "./ChatWelcome";
import { ClearChatButton } from "./ClearChatButton";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";
import { PromptChips } from "./PromptChips";
import { SharedDataSheet } from "./SharedDataSheet";
import { useChatSession } from "./useChatSession";
import { useMessageSender } from "./useMessageSender";

type SheetName = "paywall" | "sharedData";

export function AssistantScreen(): ReactElement | null {
  const user = useCurrentUser();
  return user && <ChatScreen userId={user.id} />;
}

function ChatScreen({ userId }: { userId: string }): ReactElement {
  const { tier } = useBudgetAccess();
  const isOnline = useIsOnline();
  const session = useChatSession(userId);
  const isRestored = useStore(session.store, (state) => state.isRestored);
  const hasMessages = useStore(
    session.store,
    (state) => state.messages.length + state.unansweredMessages.length > 0,
  );
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const sender = useMessageSender(session, showLimit);
  const canUpgrade = !hasPaidFeature(tier, "fullAssistant");
  const isLimitReached = sender.remainingCount === 0;

  function showLimit(): void {
    if (canUpgrade) {
      setSheetName("paywall");
    } else {
      showToast({ type: "info", message: LIMIT_MESSAGE });
    }
  }

  return (
    <Screen
      isTab
      isScrollable={false}
      title="Assistant"
      subtitle={describeRemainingMessages(sender.remainingCount, tier)}
      actions={
        <>
          {hasMessages && <ClearChatButton session={session} />}
          <IconButton
            icon="shield"
            label="What the assistant sees"
            onPress={() => setSheetName("sharedData")}
          />
        </>
      }
    >
      <View style={styles.disclaimer}>
        <Notice icon="info-circle" message="General info, not financial advice." />
      </View>
      {isRestored && (
        // The view pads by its overlap with the keyboard, which excludes the tab bar's height.
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.thread}>
          {hasMessages ? (
            <MessageList
              session={session}
              suggestions={
                isOnline && !isLimitReached ? <PromptChips onSelect={sender.sendPrompt} /> : null
              }
              onRetry={sender.retryMessage}
            />
          ) : (
            <ChatWelcome
              onSelectPrompt={sender.sendPrompt}
              onOpenDataSheet={() => setSheetName("sharedData")}
            />
          )}
          <Column gap="sm" style={styles.footer}>
            <ChatStatusNotice
              session={session}
              isLimitReached={isLimitReached}
              onUpgrade={canUpgrade ? showLimit : undefined}
            />
            <Composer session={session} onSend={sender.sendDraft} />
          </Column>
        </KeyboardAvoidingView>
      )}
      {sheetName === "paywall" && (
        <PaywallSheet feature="fullAssistant" onClose={() => setSheetName(null)} />
      )}
      {sheetName === "sharedData" && <SharedDataSheet onClose={() => setSheetName(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  disclaimer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  thread: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
