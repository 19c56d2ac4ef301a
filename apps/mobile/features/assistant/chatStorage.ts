import { chatMessageSchema, chatUsageSchema } from "@paytide/shared";
import { z } from "zod";

import type { KeyValueStorage, StorageEntry } from "@/services/storage/KeyValueStorage";
import { readStoredJson } from "@/services/storage/readStoredJson";

/** Each field has its own key, so that typing does not rewrite the thread. A corrupt one resets. */
const storedChatSchema = z.object({
  messages: z.array(chatMessageSchema).catch([]),
  /** Sent by the user, with no reply yet. */
  unansweredMessages: z.array(chatMessageSchema).catch([]),
  usage: chatUsageSchema.nullable().catch(null),
  draft: z.string().catch(""),
});
export type StoredChat = z.infer<typeof storedChatSchema>;

export const EMPTY_CHAT: StoredChat = {
  messages: [],
  unansweredMessages: [],
  usage: null,
  draft: "",
};

const FIELD_NAMES = storedChatSchema.keyof().options;

export async function readStoredChat(
  storage: KeyValueStorage,
  keyPrefix: string,
): Promise<StoredChat> {
  const entries = await Promise.all(
    FIELD_NAMES.map(async (name) => [name, await readField(storage, keyPrefix + name)]),
  );
  return storedChatSchema.parse(Object.fromEntries(entries));
}

function readField(storage: KeyValueStorage, key: string): Promise<unknown> {
  return readStoredJson(storage, key).catch(() => null);
}

export function listChangedEntries(
  keyPrefix: string,
  chat: StoredChat,
  previousChat: StoredChat,
): StorageEntry[] {
  return FIELD_NAMES.filter((name) => chat[name] !== previousChat[name]).map((name) => [
    keyPrefix + name,
    JSON.stringify(chat[name]),
  ]);
}
