import { z } from "zod";

import { hasPaidFeature, instantSchema, LIMITS, type Tier } from "../model";

export const chatUsageSchema = z.object({ messageCount: z.int(), resetsAt: instantSchema });
export type ChatUsage = z.infer<typeof chatUsageSchema>;

/** The `reason` of the refusal that follows a day's last message. */
export const MESSAGE_LIMIT_REASON = "dailyLimitReached";

export function getDailyMessageLimit(tier: Tier): number {
  return hasPaidFeature(tier, "fullAssistant")
    ? LIMITS.paidAssistantMessagesPerDay
    : LIMITS.freeAssistantMessagesPerDay;
}

export function countRemainingMessages(usage: ChatUsage, tier: Tier, now: Date): number {
  const messageCount = now.getTime() < Date.parse(usage.resetsAt) ? usage.messageCount : 0;
  return Math.max(0, getDailyMessageLimit(tier) - messageCount);
}
