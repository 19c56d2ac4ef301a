import { z } from "zod";

import { centsSchema, idSchema, instantSchema, isoDateSchema, nameSchema } from "../model";
import { GENERAL_INFORMATION_NOTICE } from "../text";

/** A set-aside or simulated purchase that a reply proposes. Only the user's tap creates it. */
const chatOfferSchema = z.object({
  type: z.enum(["setAside", "simulation"]),
  name: nameSchema,
  amount: centsSchema,
  date: isoDateSchema,
});
export type ChatOffer = z.infer<typeof chatOfferSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  createdAt: instantSchema,
  offers: z.array(chatOfferSchema).default([]),
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** How many of a thread's latest messages the app downloads and keeps. */
export const MAX_THREAD_MESSAGE_COUNT = 200;

/** Returns `text` with the footer exactly once, even if the model wrote it too. */
export function appendReplyFooter(text: string): string {
  return `${removeReplyFooter(text)}\n\n${GENERAL_INFORMATION_NOTICE}`;
}

export function removeReplyFooter(text: string): string {
  return text.replaceAll(GENERAL_INFORMATION_NOTICE, "").trim();
}
