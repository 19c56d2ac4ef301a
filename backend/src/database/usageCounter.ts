import { DAY_MS, getLocalDate } from "@paytide/shared";
import type { DocumentReference, DocumentSnapshot, Firestore } from "firebase-admin/firestore";

import { createHashedId, getUsageCollection } from "./references";

/** Longer than any period. Firestore's TTL policy on `expiresAt` then deletes the counter. */
const COUNTER_LIFETIME_MS = 3 * DAY_MS;
/** Fixed, so that changing a budget's time zone cannot reset a daily limit. */
const DAILY_PERIOD_TIME_ZONE = "Australia/Sydney";

export interface UsageCounter {
  /** What is counted and for whom, such as `scans:${userId}`. */
  key: string;
  /** The window that the count belongs to, such as "2027-01-11" or "2027-01-11T09". */
  period: string;
  /** Lets account deletion find the counter. */
  userId?: string;
}

/** Returns the `period` of a daily counter at the instant `now`. */
export function getDailyPeriod(now: Date): string {
  return getLocalDate(now, DAILY_PERIOD_TIME_ZONE);
}

function getCounterReference(firestore: Firestore, counter: UsageCounter): DocumentReference {
  return getUsageCollection(firestore).doc(createHashedId(counter.key, counter.period));
}

function getCount(snapshot: DocumentSnapshot): number {
  return snapshot.get("count") ?? 0;
}

export async function readUsage(firestore: Firestore, counter: UsageCounter): Promise<number> {
  return getCount(await getCounterReference(firestore, counter).get());
}

/** Counts one use in a transaction, unless the count has reached `limit`. */
export function consumeUsage(
  firestore: Firestore,
  counter: UsageCounter,
  limit: number,
): Promise<{ isAllowed: boolean; remainingCount: number }> {
  const reference = getCounterReference(firestore, counter);
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const count = getCount(snapshot) + 1;
    if (count > limit) {
      return { isAllowed: false, remainingCount: 0 };
    }
    const expiresAt = new Date(snapshot.readTime.toMillis() + COUNTER_LIFETIME_MS);
    transaction.set(reference, { count, expiresAt, userId: counter.userId ?? null });
    return { isAllowed: true, remainingCount: limit - count };
  });
}

/** Gives back one use, after the work that `consumeUsage` allowed has failed. */
export function refundUsage(firestore: Firestore, counter: UsageCounter): Promise<void> {
  const reference = getCounterReference(firestore, counter);
  return firestore.runTransaction(async (transaction) => {
    const count = getCount(await transaction.get(reference));
    if (count > 0) {
      transaction.update(reference, { count: count - 1 });
    }
  });
}
