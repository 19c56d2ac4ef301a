import type { androidpublisher_v3 } from "@googleapis/androidpublisher";
import { findProductTier } from "@paytide/shared";
import { z } from "zod";

import type { PurchaseVerifier, StoreSubscription } from "./PurchaseVerifier";

const ACTIVE_STATE = "SUBSCRIPTION_STATE_ACTIVE";

/** Google's answers to a malformed, an unknown and a long-expired token. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

/** Google moves `expiryTime` forward for a grace period, and into the past for a hold or a refund. */
function parseSubscription(
  token: string,
  { lineItems = [], subscriptionState }: androidpublisher_v3.Schema$SubscriptionPurchaseV2,
): StoreSubscription | null {
  const willRenew =
    subscriptionState === ACTIVE_STATE &&
    lineItems.some((item) => item.autoRenewingPlan?.autoRenewEnabled);
  // A downgrade lists both products. An item that is not paid for yet has no `expiryTime`.
  const subscriptions = lineItems.flatMap(({ productId, expiryTime }) => {
    const tier = findProductTier(productId);
    return tier && expiryTime
      ? [{ id: token, token, tier, expiresAt: new Date(expiryTime), willRenew }]
      : [];
  });
  subscriptions.sort((first, second) => second.expiresAt.getTime() - first.expiresAt.getTime());
  const isUnpaid = subscriptionState?.startsWith("SUBSCRIPTION_STATE_PENDING");
  return isUnpaid ? null : (subscriptions[0] ?? null);
}

export function createPlayStoreVerifier(
  client: androidpublisher_v3.Androidpublisher,
  packageName: string,
): PurchaseVerifier {
  return {
    async fetchSubscription(token) {
      try {
        const { data } = await client.purchases.subscriptionsv2.get({ packageName, token });
        return parseSubscription(token, data);
      } catch (error) {
        if (invalidTokenErrorSchema.safeParse(error).success) {
          return null;
        }
        throw error;
      }
    },
  };
}
