import { z } from "zod";

export const tierSchema = z.enum(["free", "plus", "pro"]);
export type Tier = z.infer<typeof tierSchema>;

export type PaidFeature = "fullAssistant" | "logbook" | "sharing";

const FEATURES_BY_TIER: Record<Tier, readonly PaidFeature[]> = {
  free: [],
  plus: ["fullAssistant", "logbook"],
  pro: ["fullAssistant", "logbook", "sharing"],
};

export function hasPaidFeature(tier: Tier, feature: PaidFeature): boolean {
  return FEATURES_BY_TIER[tier].includes(feature);
}

/** Returns `tier`, or "free" once the ISO instant `expiresAt` has passed. Null never expires. */
export function getEffectiveTier(tier: Tier, expiresAt: string | null, now: Date): Tier {
  const hasLapsed = expiresAt !== null && Date.parse(expiresAt) <= now.getTime();
  return hasLapsed ? "free" : tier;
}
