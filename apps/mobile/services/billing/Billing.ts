import type { PaidTier, Tier } from "@paytide/shared";

/** The monthly prices, as the store formats them for the user's country. */
export type TierPrices = Record<PaidTier, string>;

export type PurchaseOutcome =
  /** After a downgrade, `tier` stays the higher one until the next renewal. */
  | { status: "verified"; tier: Tier }
  /** The store awaits a parent's approval or a slow payment method. */
  | { status: "pending" }
  | { status: "cancelled" };

/** The pages that both stores require beside a subscription offer. */
export interface LegalUrls {
  termsUrl: string;
  privacyUrl: string;
}

/**
 * The phone's app store. A purchase takes effect only through the server, which verifies it and
 * writes the tier. A request rejects with a `BackendError` or with the store's own error.
 */
export interface Billing extends LegalUrls {
  /** The store's name within a sentence, such as "the App Store". */
  storeName: string;
  getPrices(): Promise<TierPrices>;
  /** Verifies the subscriptions of the phone's store account. Returns "free" when it has none. */
  getTier(): Promise<Tier>;
  purchase(tier: PaidTier): Promise<PurchaseOutcome>;
  /** Like `getTier`, after a refresh for which the store may ask the user to sign in. */
  restore(): Promise<Tier>;
  /** Verifies and finishes each purchase that was interrupted or approved later. */
  completePurchases(): Promise<void>;
  /** Reports each new transaction. Returns the function that unsubscribes. */
  observePurchases(listener: () => void): () => void;
  /** Opens the store's page for cancelling a subscription or changing its payment method. */
  openSubscriptionSettings(): Promise<void>;
}
