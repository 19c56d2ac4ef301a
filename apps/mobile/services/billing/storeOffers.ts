import { PRODUCT_IDS, type PaidTier } from "@paytide/shared";
import { fetchProducts, type MutationRequestPurchaseArgs, type Purchase } from "expo-iap";

interface StoreOffer {
  tier: PaidTier;
  price: string;
  /** Only Google Play has one. */
  offerToken?: string | null;
}

export async function fetchOffer(tier: PaidTier): Promise<StoreOffer> {
  const productId = PRODUCT_IDS[tier];
  const product = (await fetchProducts({ skus: [productId], type: "subs" }))?.[0];
  if (product?.type !== "subs") {
    throw new Error(`The store has no subscription with product id ${productId}`);
  }
  if (product.platform === "ios") {
    return { tier, price: product.displayPrice };
  }

  // The base plan is the offer without an introductory phase.
  for (const { pricingPhasesAndroid, offerTokenAndroid } of product.subscriptionOffers) {
    const [phase, ...laterPhases] = pricingPhasesAndroid?.pricingPhaseList ?? [];
    if (phase?.billingPeriod === "P1M" && laterPhases.length === 0) {
      return { tier, price: phase.formattedPrice, offerToken: offerTokenAndroid };
    }
  }
  throw new Error(`Product ${productId} has no base plan with billing period P1M`);
}

/**
 * Google Play would bill both tiers unless the request names the purchase that it replaces. The
 * App Store replaces it by itself, because the products share a subscription group.
 */
export function buildPurchaseRequest(
  { tier, offerToken }: StoreOffer,
  activePurchases: readonly Purchase[],
): MutationRequestPurchaseArgs {
  const sku = PRODUCT_IDS[tier];
  const replacedPurchase = activePurchases.find(({ productId }) => productId !== sku);
  return {
    type: "subs",
    request: {
      apple: { sku },
      google: {
        skus: [sku],
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
        purchaseToken: replacedPurchase?.purchaseToken,
        subscriptionProductReplacementParams: replacedPurchase && {
          oldProductId: replacedPurchase.productId,
          replacementMode: tier === "pro" ? "charge-prorated-price" : "deferred",
        },
      },
    },
  };
}
