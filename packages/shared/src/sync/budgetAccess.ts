import { getEffectiveTier, hasPaidFeature, type Tier } from "../model";
import type { BudgetHeader } from "./documents";

export interface BudgetAccess {
  budgetId: string;
  ownerId: string;
  memberIds: string[];
  isOwner: boolean;
  /** The owner's effective tier, which decides the budget's features for every member. */
  tier: Tier;
  /** True for a partner while the owner's tier lacks sharing. */
  isReadOnly: boolean;
}

/** Returns what the member `userId` may do in the budget at the instant `now`. */
export function getBudgetAccess(header: BudgetHeader, userId: string, now: Date): BudgetAccess {
  const { id: budgetId, ownerId, memberIds } = header;
  const isOwner = ownerId === userId;
  const tier = getEffectiveTier(header.ownerTier, header.ownerTierExpiresAt, now);
  const isReadOnly = !isOwner && !hasPaidFeature(tier, "sharing");
  return { budgetId, ownerId, memberIds, isOwner, tier, isReadOnly };
}
