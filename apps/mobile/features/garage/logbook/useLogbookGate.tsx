import { hasPaidFeature } from "@paytide/shared";
import { useState, type ReactNode } from "react";

import { PaywallSheet } from "@/features/plans";
import { useBudgetAccess } from "@/store";

interface LogbookGate {
  isUnlocked: boolean;
  openPaywall: () => void;
  /** Runs `action`, or opens the paywall when the budget's tier lacks the logbook. */
  runIfUnlocked: (action: () => void) => void;
  /** The caller must render it. */
  paywall: ReactNode;
}

export function useLogbookGate(): LogbookGate {
  const isUnlocked = hasPaidFeature(useBudgetAccess().tier, "logbook");
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  const openPaywall = (): void => setIsPaywallOpen(true);

  return {
    isUnlocked,
    openPaywall,
    runIfUnlocked: (action) => (isUnlocked ? action() : openPaywall()),
    paywall: isPaywallOpen && (
      <PaywallSheet feature="logbook" onClose={() => setIsPaywallOpen(false)} />
    ),
  };
}
