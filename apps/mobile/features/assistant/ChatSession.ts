import {
  assistantReplyContract,
  clearChatThreadContract,
  getChatThreadContract,
  MAX_THREAD_MESSAGE_COUNT,
  MESSAGE_LIMIT_REASON,
  type ChatMessage,
} from "@paytide/shared";
import { createStore } from "zustand/vanilla";

import { BackendError, type BackendClient } from "@/services/backend/BackendClient";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";

import { EMPTY_CHAT, listChangedEntries, readStoredChat, type StoredChat } from "./chatStorage";

/** Longer than the server's own timeout for a reply. */
const REPLY_TIMEOUT_MS = 70_000;
const SYNC_TIMEOUT_MS = 20_000;

export class UnsentEditsError extends Error {
  override name = "UnsentEditsError";
}

interface ChatState extends StoredChat {
  isRestored: boolean;
  /** The unanswered message whose request is in flight. */
  pendingMessageId: string | null;
  hasRefreshFailed: boolean;
  /** The cause of each unanswered message's last failure since the app started. */
  errorsByMessageId: Record<string, unknown>;
}

interface ChatDependencies {
  backend: BackendClient;
  storage: KeyValueStorage;
  keyPrefix: string;
  budgetId: string;
  waitForSync: (timeoutMs: number) => Promise<boolean>;
}

type SendOutcome = "answered" | "failed" | "limitReached" | "busy";

function excludeMessages(messages: ChatMessage[], excluded: ChatMessage[]): ChatMessage[] {
  return messages.filter(({ id }) => !excluded.some((message) => message.id === id));
}

/** One user's thread about one budget: the server's messages, with a copy on the phone. */
export class ChatSession {
  readonly store = createStore<ChatState>(() => ({
    ...EMPTY_CHAT,
    isRestored: false,
    pendingMessageId: null,
    hasRefreshFailed: false,
    errorsByMessageId: {},
  }));

  constructor(private readonly dependencies: ChatDependencies) {}

  async restoreState(): Promise<void> {
    const { storage, keyPrefix } = this.dependencies;
    this.store.setState({ ...(await readStoredChat(storage, keyPrefix)), isRestored: true });
  }

  /** Stores each change until the returned function is called. */
  persistChanges(): () => void {
    const { storage, keyPrefix } = this.dependencies;
    return this.store.subscribe((state, previousState) => {
      const entries = listChangedEntries(keyPrefix, state, previousState);
      if (previousState.isRestored && entries.length > 0) {
        storage.setItems(entries).catch((error) => console.warn("Could not store the chat", error));
      }
    });
  }

  setDraft(draft: string): void {
    this.store.setState({ draft });
  }

  async refreshThread(): Promise<void> {
    const { backend, budgetId } = this.dependencies;
    const initialMessages = this.store.getState().messages;
    try {
      const { messages, usage } = await backend.callFunction(getChatThreadContract, { budgetId });
      const state = this.store.getState();
      // A response is stale if the thread changed while it was in flight.
      if (state.messages === initialMessages) {
        const unansweredMessages = excludeMessages(state.unansweredMessages, messages);
        this.store.setState({ messages, usage, unansweredMessages, hasRefreshFailed: false });
      }
    } catch {
      this.store.setState({ hasRefreshFailed: true });
    }
  }

  /** Sends a new message, or retries an unanswered one. The server answers each id once. */
  async sendMessage(message: ChatMessage): Promise<SendOutcome> {
    const { pendingMessageId, unansweredMessages } = this.store.getState();
    if (pendingMessageId !== null) {
      return "busy";
    }
    this.store.setState({
      pendingMessageId: message.id,
      unansweredMessages: [...excludeMessages(unansweredMessages, [message]), message],
    });
    try {
      await this.requireSyncedBudget();
      await this.requestReply(message);
      return "answered";
    } catch (error) {
      if (error instanceof BackendError && error.refusal?.reason === MESSAGE_LIMIT_REASON) {
        this.moveToDraft(message);
        void this.refreshThread();
        return "limitReached";
      }
      this.store.setState((state) => ({
        errorsByMessageId: { ...state.errorsByMessageId, [message.id]: error },
      }));
      return "failed";
    } finally {
      this.store.setState({ pendingMessageId: null });
    }
  }

  /** Takes an unanswered message out of the thread, and puts its text before the draft's. */
  moveToDraft(message: ChatMessage): void {
    this.store.setState(({ unansweredMessages, draft }) => ({
      unansweredMessages: excludeMessages(unansweredMessages, [message]),
      draft: draft.includes(message.text) ? draft : `${message.text}\n${draft}`.trim(),
    }));
  }

  async clearThread(): Promise<void> {
    const { backend, budgetId } = this.dependencies;
    await backend.callFunction(clearChatThreadContract, { budgetId });
    this.store.setState({ messages: [], unansweredMessages: [] });
  }

  /** The server answers from its own copy of the budget, which must match this phone's first. */
  private async requireSyncedBudget(): Promise<void> {
    if (!(await this.dependencies.waitForSync(SYNC_TIMEOUT_MS))) {
      throw new UnsentEditsError(`Edits were still unsent after ${SYNC_TIMEOUT_MS} ms`);
    }
  }

  private async requestReply({ id: messageId, text }: ChatMessage): Promise<void> {
    const { backend, budgetId } = this.dependencies;
    const { messages: exchange, usage } = await backend.callFunction(
      assistantReplyContract,
      { budgetId, messageId, text },
      { timeoutMs: REPLY_TIMEOUT_MS },
    );
    this.store.setState(({ messages, unansweredMessages }) => ({
      usage,
      messages: [...excludeMessages(messages, exchange), ...exchange].slice(
        -MAX_THREAD_MESSAGE_COUNT,
      ),
      unansweredMessages: excludeMessages(unansweredMessages, exchange),
    }));
  }
}
