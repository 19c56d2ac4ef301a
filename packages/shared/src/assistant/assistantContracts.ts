import { z } from "zod";

import type { CallableContract } from "../api";
import { idSchema, noteSchema } from "../model";
import { chatMessageSchema } from "./chatMessage";
import { chatUsageSchema } from "./chatUsage";

const threadRequestSchema = z.object({ budgetId: idSchema });
const messagesResponseSchema = z.object({
  /** Oldest first. */
  messages: z.array(chatMessageSchema),
  usage: chatUsageSchema,
});

/** Returns the stored question and its reply. Repeating a `messageId` returns the same pair. */
export const assistantReplyContract = {
  name: "assistantReply",
  requestSchema: threadRequestSchema.extend({ messageId: z.uuid(), text: noteSchema.min(1) }),
  responseSchema: messagesResponseSchema,
} satisfies CallableContract;

export const getChatThreadContract = {
  name: "getChatThread",
  requestSchema: threadRequestSchema,
  responseSchema: messagesResponseSchema,
} satisfies CallableContract;

export const clearChatThreadContract = {
  name: "clearChatThread",
  requestSchema: threadRequestSchema,
  responseSchema: z.object({}),
} satisfies CallableContract;
