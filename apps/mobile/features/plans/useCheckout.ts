import { TIER_LABELS, type PaidTier } from "@paytide/shared";
import { useMutation, useQuery } from "@tanstack/react-query";

import { useConfirmation } from "@/components/ui";
import type { TierPrices } from "@/services/billing/Billing";
import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";
import { useIsOnline, useOwnSubscription } from "@/store";

import { describePurchaseOutcome } from "./planContent";

/** A tier to buy, or one of the store's other tasks. */
type CheckoutRequest = PaidTier | "restore" | "manage";

export interface Checkout {
  prices: TierPrices | undefined;
  isLoadingPrices: boolean;
  pendingRequest: CheckoutRequest | null;
  error: Error | null;
  sendRequest: (request: CheckoutRequest) => void;
  retryRequest: () => void;
}

/** Loads the store's prices, and runs one store request at a time. */
export function useCheckout(): Checkout {
  const { billing } = useServices();
  const subscription = useOwnSubscription();
  const requestConfirmation = useConfirmation();
  const priceQuery = useQuery({
    queryKey: ["tierPrices"],
    queryFn: () => billing.getPrices(),
    enabled: useIsOnline(),
  });

  async function purchaseTier(tier: PaidTier): Promise<void> {
    const storeTier = await billing.getTier();
    const isBilledElsewhere =
      storeTier === "free" && subscription.tier !== "free" && subscription.expiresAt !== null;
    if (isBilledElsewhere && !(await confirmSecondSubscription())) {
      return;
    }
    // The store already has the tier when this retries a purchase whose verification failed.
    const outcome =
      storeTier === tier ? ({ status: "verified", tier } as const) : await billing.purchase(tier);
    const message = describePurchaseOutcome(tier, outcome);
    if (message) {
      showToast({ type: outcome.status === "verified" ? "success" : "info", message });
    }
  }

  function confirmSecondSubscription(): Promise<boolean> {
    return requestConfirmation({
      title: "Start a second subscription?",
      message: `You pay for ${TIER_LABELS[subscription.tier]} through another store account. Change it there, or you'll be charged for both.`,
      confirmLabel: "Subscribe",
    });
  }

  async function restorePurchases(): Promise<void> {
    const tier = await billing.restore();
    showToast(
      tier === "free"
        ? { type: "info", message: `No current subscription was found in ${billing.storeName}.` }
        : { type: "success", message: `Paytide ${TIER_LABELS[tier]} is restored.` },
    );
  }

  const { mutate, variables, isPending, error } = useMutation({
    mutationFn(request: CheckoutRequest) {
      if (request === "manage") {
        return billing.openSubscriptionSettings();
      }
      return request === "restore" ? restorePurchases() : purchaseTier(request);
    },
  });

  return {
    prices: priceQuery.data,
    isLoadingPrices: priceQuery.isLoading,
    pendingRequest: isPending ? variables : null,
    error: error ?? priceQuery.error,
    sendRequest: mutate,
    retryRequest: () => (error ? mutate(variables) : void priceQuery.refetch()),
  };
}
