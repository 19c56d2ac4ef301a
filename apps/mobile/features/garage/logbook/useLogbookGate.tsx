import { hasPaidFeature } from "@paytide/shared";
import { useState, type ReactNode } from "react";

import { PaywallSheet } from "@/features/plans";
import { useBudgetAccess } from "@/store";

interface LogbookGate {
  isUnlocked: boolean;
  openPaywall: () => void;
  /** Runs `action` now or, when the budget's tier lacks the logbook, after a purchase. */
  runIfUnlocked: (action: () => void) => void;
  /** The caller must render it. */
  paywall: ReactNode;
}

export function useLogbookGate(): LogbookGate {
  const isUnlocked = hasPaidFeature(useBudgetAccess().tier, "logbook");
  const [paywallRequest, setPaywallRequest] = useState<{ action?: () => void } | null>(null);

  function closePaywall(): void {
    setPaywallRequest(null);
    if (isUnlocked) {
      paywallRequest?.action?.();
    }
  }

  return {
    isUnlocked,
    openPaywall: () => setPaywallRequest({}),
    runIfUnlocked: (action) => (isUnlocked ? action() : setPaywallRequest({ action })),
    paywall: paywallRequest && <PaywallSheet feature="logbook" onClose={closePaywall} />,
  };
}
