import type { Firestore } from "firebase-admin/firestore";

import { consumeUsage, refundUsage, type UsageCounter } from "../database/usageCounter";
import { createAccountRefusal } from "./accountRefusals";

/** Runs `task` if each key is under its limit in this clock hour. Only a success is counted. */
export async function runWithinHourlyLimits(
  firestore: Firestore,
  { limitsByKey, now }: { limitsByKey: Record<string, number>; now: Date },
  task: () => Promise<void>,
): Promise<void> {
  const period = now.toISOString().slice(0, "YYYY-MM-DDTHH".length);
  const consumedCounters: UsageCounter[] = [];
  try {
    for (const [key, limit] of Object.entries(limitsByKey)) {
      const { isAllowed } = await consumeUsage(firestore, { key, period }, limit);
      if (!isAllowed) {
        throw createAccountRefusal("hourlyLimitReached");
      }
      consumedCounters.push({ key, period });
    }
    await task();
  } catch (error) {
    await Promise.all(consumedCounters.map((counter) => refundUsage(firestore, counter)));
    throw error;
  }
}
