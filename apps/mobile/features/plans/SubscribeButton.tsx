import { TIER_LABELS, type PaidTier, type Tier } from "@paytide/shared";
import type { ReactElement } from "react";

import { Button, Notice, OfflineNotice } from "@/components/ui";
import { RequestFailureNotice } from "@/features/auth";
import { BackendError } from "@/services/backend/BackendClient";
import { useServices } from "@/services/ServicesProvider";
import { useIsOnline, useOwnSubscription } from "@/store";

import type { Checkout } from "./useCheckout";

function getButtonLabel(tier: PaidTier, currentTier: Tier): string {
  const label = TIER_LABELS[tier];
  if (currentTier === "free") {
    return `Subscribe to ${label}`;
  }
  return tier === currentTier ? `${label} is your plan` : `Switch to ${label}`;
}

function CheckoutFailure({ checkout }: { checkout: Checkout }): ReactElement {
  const { storeName } = useServices().billing;
  const { error, retryRequest } = checkout;
  if (!useIsOnline()) {
    return <OfflineNotice message="Go online to change your plan." />;
  }
  if (error === null || error instanceof BackendError) {
    return <RequestFailureNotice error={error} onRetry={retryRequest} />;
  }
  return (
    <Notice
      tone="red"
      icon="exclamation-circle"
      message={`There was a problem with ${storeName}. Check that you're signed in to it.`}
      action={{ label: "Retry", onPress: retryRequest }}
    />
  );
}

/** The main button, under whatever stops it from working. */
export function SubscribeButton({
  checkout,
  tier,
}: {
  checkout: Checkout;
  tier: PaidTier;
}): ReactElement {
  const { tier: currentTier } = useOwnSubscription();
  const isOnline = useIsOnline();
  const { prices, pendingRequest, sendRequest } = checkout;
  return (
    <>
      <CheckoutFailure checkout={checkout} />
      <Button
        label={getButtonLabel(tier, currentTier)}
        variant={tier === currentTier ? "secondary" : "primary"}
        isLoading={pendingRequest === tier}
        isDisabled={!isOnline || !prices || pendingRequest !== null || tier === currentTier}
        onPress={() => sendRequest(tier)}
      />
    </>
  );
}
