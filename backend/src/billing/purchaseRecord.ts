import {
  DAY_MS,
  getEffectiveTier,
  HOUR_MS,
  PAID_TIERS,
  purchaseProofSchema,
  tierSchema,
  type PurchaseProof,
} from "@paytide/shared";
import { z } from "zod";

import type { StoreSubscription } from "./PurchaseVerifier";

/** Keeps a renewing subscription active until `refreshSubscriptions` has seen its renewal. */
const RENEWAL_MARGIN_MS = HOUR_MS;
/** The longest time for which a refund goes unnoticed. */
const CHECK_INTERVAL_MS = 6 * HOUR_MS;
/** The stores retry a failed payment for up to 60 days. */
const RECOVERY_PERIOD_MS = 60 * DAY_MS;

/** The document `purchases/{id}`, which binds one store subscription to one user. */
export const purchaseRecordSchema = z.object({
  userId: z.string(),
  proof: purchaseProofSchema,
  tier: z.enum(PAID_TIERS),
  expiresAt: z.iso.datetime(),
  /** Null once the subscription can no longer recover by itself. */
  nextCheckAt: z.iso.datetime().nullable(),
});
export type PurchaseRecord = z.infer<typeof purchaseRecordSchema>;

export function getNextCheckTime(expiresAt: string, now: Date): string | null {
  const remainingMs = Date.parse(expiresAt) - now.getTime();
  if (remainingMs < -RECOVERY_PERIOD_MS) {
    return null;
  }
  const delayMs =
    remainingMs > 0
      ? Math.min(remainingMs - RENEWAL_MARGIN_MS, CHECK_INTERVAL_MS)
      : CHECK_INTERVAL_MS;
  return new Date(now.getTime() + delayMs).toISOString();
}

export function buildPurchaseRecord(
  { token, tier, expiresAt: periodEnd, willRenew }: StoreSubscription,
  { userId, store, now }: { userId: string; store: PurchaseProof["store"]; now: Date },
): PurchaseRecord {
  const expiresAt = new Date(
    periodEnd.getTime() + (willRenew ? RENEWAL_MARGIN_MS : 0),
  ).toISOString();
  return {
    userId,
    proof: { store, token },
    tier,
    expiresAt,
    nextCheckAt: getNextCheckTime(expiresAt, now),
  };
}

/** Returns the purchase with the higher effective tier or, between equals, the later expiry. */
export function selectBetterPurchase(
  first: PurchaseRecord,
  second: PurchaseRecord,
  now: Date,
): PurchaseRecord {
  const getRank = ({ tier, expiresAt }: PurchaseRecord): number =>
    tierSchema.options.indexOf(getEffectiveTier(tier, expiresAt, now));
  const difference =
    getRank(first) - getRank(second) || Date.parse(first.expiresAt) - Date.parse(second.expiresAt);
  return difference >= 0 ? first : second;
}
