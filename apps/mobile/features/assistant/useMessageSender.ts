import { countRemainingMessages, type ChatMessage } from "@paytide/shared";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";

import { createRecordId, useBudgetAccess, useSyncStatus } from "@/store";

import type { ChatSession } from "./ChatSession";

interface MessageSender {
  /** Null until the server has reported the day's usage. */
  remainingCount: number | null;
  sendDraft: () => void;
  sendPrompt: (text: string) => void;
  retryMessage: (message: ChatMessage) => void;
}

export function useMessageSender(session: ChatSession, onLimitReached: () => void): MessageSender {
  const { tier } = useBudgetAccess();
  const { isOnline, unsentCount, retrySync } = useSyncStatus();
  const usage = useStore(session.store, (state) => state.usage);

  function getRemainingCount(): number | null {
    return usage && countRemainingMessages(usage, tier, new Date());
  }

  async function sendMessage(message: ChatMessage): Promise<void> {
    if (unsentCount > 0) {
      retrySync();
    }
    const outcome = await session.sendMessage(message);
    if (outcome === "limitReached") {
      onLimitReached();
    } else if (outcome === "answered") {
      AccessibilityInfo.announceForAccessibility("The assistant replied");
    }
  }

  /** Text that cannot be sent now goes to the draft. */
  function sendText(text: string): void {
    const createdAt = new Date().toISOString();
    const message: ChatMessage = {
      id: createRecordId(),
      role: "user",
      text,
      createdAt,
      offers: [],
    };
    if (!isOnline) {
      session.moveToDraft(message);
    } else if (getRemainingCount() === 0) {
      session.moveToDraft(message);
      onLimitReached();
    } else {
      void sendMessage(message);
    }
  }

  function sendDraft(): void {
    const { draft, pendingMessageId } = session.store.getState();
    if (pendingMessageId === null) {
      session.setDraft("");
      sendText(draft.trim());
    }
  }

  return {
    remainingCount: getRemainingCount(),
    sendDraft,
    sendPrompt: sendText,
    // A retry skips the local limit check, because the server may have counted it already.
    retryMessage: (message) => void sendMessage(message),
  };
}
