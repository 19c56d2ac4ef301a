import { hasPaidFeature, type PaidFeature, type Tier } from "../model";

/** From the lowest to the highest. */
export const PAID_TIERS = ["plus", "pro"] as const;
export type PaidTier = (typeof PAID_TIERS)[number];

export const TIER_LABELS: Record<Tier, string> = { free: "Free", plus: "Plus", pro: "Pro" };

/** The monthly subscriptions, which have the same ids in the App Store and in Google Play. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  plus: "paytide_plus_monthly",
  pro: "paytide_pro_monthly",
};

export function findProductTier(productId: string | null | undefined): PaidTier | undefined {
  return PAID_TIERS.find((tier) => PRODUCT_IDS[tier] === productId);
}

/** Returns the lowest tier that has `feature`. */
export function getRequiredTier(feature: PaidFeature): PaidTier {
  return hasPaidFeature("plus", feature) ? "plus" : "pro";
}
