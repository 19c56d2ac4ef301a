import {
  LIMITS,
  parseBudgetData,
  userSettingsSchema,
  type BudgetAccess,
  type BudgetData,
  type IsoDate,
  type Tier,
  type UserSettings,
} from "@paytide/shared";
import isEqual from "fast-deep-equal";

import type { AuthUser } from "@/services/auth/AuthService";

export type SessionStatus = "loading" | "signedOut" | "firstSync" | "needsSetup" | "ready";

export interface OwnSubscription {
  /** The effective tier: "free" once `expiresAt` has passed. */
  tier: Tier;
  /** The tier that the user last paid for, lapsed or not. */
  purchasedTier: Tier;
  expiresAt: string | null;
}

export interface BudgetListItem {
  id: string;
  name: string;
  isOwner: boolean;
  isActive: boolean;
}

export interface SyncStatus {
  isOnline: boolean;
  /** The device has a connection, but the server does not answer or does not accept the token. */
  isServerUnreachable: boolean;
  /** User actions that the server has not confirmed. */
  unsentCount: number;
  /** User actions that were refused after a subscription lapsed, and can be retried. */
  heldCount: number;
  /** Set during the first sync, once the size of the budget is known. */
  firstSyncProgress: { loadedCount: number; totalCount: number } | null;
}

export interface SessionState {
  status: SessionStatus;
  user: AuthUser | null;
  budgetData: BudgetData;
  access: BudgetAccess;
  today: IsoDate;
  settings: UserSettings;
  subscription: OwnSubscription;
  budgets: BudgetListItem[];
  syncStatus: SyncStatus;
}

const NO_BUDGET_ID = "none";

/** Holds an empty budget, because screens still render while they animate out after a sign-out. */
export const INITIAL_STATE: SessionState = {
  status: "loading",
  user: null,
  budgetData: parseBudgetData({ budget: { id: NO_BUDGET_ID, balanceDate: LIMITS.minDate } }),
  access: {
    budgetId: NO_BUDGET_ID,
    ownerId: NO_BUDGET_ID,
    memberIds: [],
    isOwner: false,
    tier: "free",
    isReadOnly: false,
  },
  today: LIMITS.minDate,
  settings: userSettingsSchema.parse({}),
  subscription: { tier: "free", purchasedTier: "free", expiresAt: null },
  budgets: [],
  syncStatus: {
    isOnline: true,
    isServerUnreachable: false,
    unsentCount: 0,
    heldCount: 0,
    firstSyncProgress: null,
  },
};

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

/** Keeps the identity of each unchanged part, so that its hook causes no render. */
export function reuseUnchangedParts(previous: SessionState, next: SessionState): SessionState {
  return {
    ...next,
    user: reuseIfEqual(previous.user, next.user),
    access: reuseIfEqual(previous.access, next.access),
    settings: reuseIfEqual(previous.settings, next.settings),
    subscription: reuseIfEqual(previous.subscription, next.subscription),
    budgets: reuseIfEqual(previous.budgets, next.budgets),
    syncStatus: reuseIfEqual(previous.syncStatus, next.syncStatus),
  };
}
