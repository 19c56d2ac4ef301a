import { DAY_MS, PAID_TIERS } from "@paytide/shared";

import type { PurchaseVerifier } from "../../backend/src/billing/PurchaseVerifier";

const PERIOD_MS = 30 * DAY_MS;

/** Accepts the tokens of `FakeBilling`, "<tier>:<id>", as paid for the next 30 days. */
export const devPurchaseVerifier: PurchaseVerifier = {
  async fetchSubscription(token) {
    const tier = PAID_TIERS.find((paidTier) => token.startsWith(`${paidTier}:`));
    const expiresAt = new Date(Date.now() + PERIOD_MS);
    return tier ? { id: token, token, tier, expiresAt, willRenew: true } : null;
  },
};
