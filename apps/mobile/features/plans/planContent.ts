import { LIMITS, TIER_LABELS, type PaidFeature, type PaidTier, type Tier } from "@paytide/shared";

import type { PurchaseOutcome } from "@/services/billing/Billing";

export const TIER_SUMMARIES: Record<Tier, string> = {
  free: "Everything you need to budget from pay to pay",
  plus: "Full assistant and tax logbook",
  pro: "All of Plus, shared with a partner",
};

export const PAYWALL_CONTENT: Record<
  PaidFeature,
  { title: string; reason: string; benefits: string[] }
> = {
  fullAssistant: {
    title: "Keep the conversation going",
    reason: `Free includes ${LIMITS.freeAssistantMessagesPerDay} assistant messages a day.`,
    benefits: [
      `Up to ${LIMITS.paidAssistantMessagesPerDay} messages a day`,
      "Answers from your own pays and bills",
    ],
  },
  logbook: {
    title: "Keep a logbook for tax time",
    reason: "The vehicle logbook comes with Plus and Pro.",
    benefits: ["12 weeks of trips, with business use worked out", "An export for your accountant"],
  },
  sharing: {
    title: "Budget together",
    reason: "Sharing a budget comes with Pro.",
    benefits: [
      "The same bills and forecast on every phone",
      `Invite up to ${LIMITS.maxMembersPerBudget - 1} people, who pay nothing`,
    ],
  },
};

/** Returns what to tell a user who chose `chosenTier`, or null when they backed out. */
export function describePurchaseOutcome(
  chosenTier: PaidTier,
  outcome: PurchaseOutcome,
): string | null {
  const label = TIER_LABELS[chosenTier];
  if (outcome.status === "cancelled") {
    return null;
  }
  if (outcome.status === "verified" && outcome.tier === chosenTier) {
    return `You're on Paytide ${label}.`;
  }
  if (outcome.status === "verified" && outcome.tier === "pro") {
    return `You keep Pro until your next renewal, then move to ${label}.`;
  }
  return `${label} starts as soon as your payment is approved.`;
}
