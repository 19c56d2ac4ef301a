import type { PaidTier } from "@paytide/shared";

/** A subscription's current state, according to its store. */
export interface StoreSubscription {
  /** Stays the same across renewals. */
  id: string;
  /** The token for the next look-up. */
  token: string;
  tier: PaidTier;
  /** The end of the paid period or of its grace period, or the time of a refund. */
  expiresAt: Date;
  willRenew: boolean;
}

export interface PurchaseVerifier {
  /**
   * Resolves to null unless `token` proves a paid Paytide subscription, current or past. Rejects
   * when the store cannot answer.
   */
  fetchSubscription(token: string): Promise<StoreSubscription | null>;
}
