import { getUsageDay, MESSAGE_LIMIT_REASON, usageDaySchema, type ChatUsage } from "@paytide/shared";
import type { Firestore } from "firebase-admin/firestore";

import { createRefusal } from "../callable/refusal";
import { loadBudgetData } from "../database/budgets";
import { getUserReference } from "../database/references";
import { consumeUsage, readUsage, refundUsage, type UsageCounter } from "../database/usageCounter";
import type { ThreadKey } from "./chatMessages";

/** A failed model call can still be billed, so a user's refunds in one day are bounded. */
const MAX_REFUNDS_PER_DAY = 30;

/** Returns today's counter, which all of a user's budgets share. `period` is when it resets. */
export async function getMessageCounter(
  firestore: Firestore,
  { userId, budgetId }: ThreadKey,
  now: Date,
): Promise<UsageCounter> {
  const { budget } = await loadBudgetData(firestore, budgetId, []);
  const reference = getUserReference(firestore, userId).collection("chatUsage").doc("day");
  const { endsAt } = await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedDay = snapshot.exists ? usageDaySchema.parse(snapshot.data()) : null;
    const day = getUsageDay(storedDay, budget.timezone, now);
    if (day !== storedDay) {
      transaction.set(reference, day);
    }
    return day;
  });
  return { key: `chatMessages:${userId}`, period: endsAt, userId };
}

export async function readChatUsage(
  firestore: Firestore,
  counter: UsageCounter,
): Promise<ChatUsage> {
  return { messageCount: await readUsage(firestore, counter), resetsAt: counter.period };
}

export async function countMessage(
  firestore: Firestore,
  counter: UsageCounter,
  limit: number,
): Promise<void> {
  const { isAllowed } = await consumeUsage(firestore, counter, limit);
  if (!isAllowed) {
    const userMessage = `You've used today's ${limit} messages. You'll have more tomorrow.`;
    throw createRefusal({ reason: MESSAGE_LIMIT_REASON, userMessage }, "resource-exhausted");
  }
}

export async function refundMessage(firestore: Firestore, counter: UsageCounter): Promise<void> {
  const refundCounter = { ...counter, key: `${counter.key}:refunds` };
  const { isAllowed } = await consumeUsage(firestore, refundCounter, MAX_REFUNDS_PER_DAY);
  if (isAllowed) {
    await refundUsage(firestore, counter);
  }
}
