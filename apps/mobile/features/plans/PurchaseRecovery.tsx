import { useEffect } from "react";

import type { Billing } from "@/services/billing/Billing";
import { useServices } from "@/services/ServicesProvider";
import { useForegroundEffect, useIsOnline } from "@/store";

/** After a failure the store keeps the unfinished purchase, so the next call retries it. */
function recoverPurchases(billing: Billing): void {
  billing
    .completePurchases()
    .catch((error: unknown) => console.warn("completePurchases failed", error));
}

/** Delivers the purchases that were interrupted, or approved after their sheet closed. */
export function PurchaseRecovery(): null {
  const { billing } = useServices();
  const isOnline = useIsOnline();

  useForegroundEffect(() => recoverPurchases(billing));
  useEffect(() => billing.observePurchases(() => recoverPurchases(billing)), [billing]);
  useEffect(() => {
    if (isOnline) {
      recoverPurchases(billing);
    }
  }, [billing, isOnline]);

  return null;
}
