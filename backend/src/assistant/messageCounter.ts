import { getUsageDay, usageDaySchema, type ChatUsage } from "@paytide/shared";
import type { Firestore } from "firebase-admin/firestore";

import { loadBudgetData } from "../database/budgets";
import { getUserReference } from "../database/references";
import { readUsage, type UsageCounter } from "../database/usageCounter";
import type { ThreadKey } from "./chatMessages";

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
