import {
  getBudgetAccess,
  getEffectiveTier,
  getLocalDate,
  userSettingsSchema,
} from "@paytide/shared";

import type { AuthUser } from "@/services/auth/AuthService";

import { isDefaultBudgetAction } from "../local/EditQueue";
import { DEFAULT_PROFILE, type LocalDatabase } from "../local/LocalDatabase";
import { getActiveBudgetId } from "../sync/reconcileBudgets";
import {
  INITIAL_STATE,
  type BudgetListItem,
  type SessionState,
  type SyncStatus,
} from "./SessionState";

interface SessionInputs {
  user: AuthUser;
  connection: Pick<SyncStatus, "isOnline" | "isServerUnreachable">;
  now: Date;
}

/** Derives everything that screens read from the signed-in user's local data. */
export function buildSessionState(
  database: LocalDatabase,
  { user, connection, now }: SessionInputs,
): SessionState {
  const { profile, isSetupPending } = database.account;
  const { tier, tierExpiresAt: expiresAt } = profile ?? DEFAULT_PROFILE;
  const budgetId = getActiveBudgetId(database);
  const budget = database.budgets.get(budgetId);
  // Safe-to-spend depends on the buffer in the profile as well as on every record.
  const budgetData =
    profile && budget?.cursor.hasCompletedFirstSync && budget.replica.getBudgetData();

  const accountState = {
    user,
    settings: userSettingsSchema.parse(database.getSettings().fields),
    subscription: { tier: getEffectiveTier(tier, expiresAt, now), purchasedTier: tier, expiresAt },
    budgets: listBudgets(database, budgetId),
    syncStatus: {
      ...connection,
      ...countActions(database),
      firstSyncProgress: budgetData ? null : getFirstSyncProgress(database, budgetId),
    },
  };
  if (!budgetData) {
    return { ...INITIAL_STATE, ...accountState, status: "firstSync" };
  }
  return {
    ...accountState,
    status: isSetupPending ? "needsSetup" : "ready",
    budgetData,
    access: getBudgetAccess(database.getHeader(budgetId), user.id, now),
    today: getLocalDate(now, budgetData.budget.timezone),
  };
}

/** Starts with the user's own budget, which `switchBudget` creates if a partner has none yet. */
function listBudgets(database: LocalDatabase, activeBudgetId: string): BudgetListItem[] {
  const budgetIds = new Set([database.userId, ...database.budgets.keys()]);
  return [...budgetIds].map((id) => {
    const name = database.budgets.get(id)?.replica.getRecord("budget", id)?.fields.name;
    return {
      id,
      name: typeof name === "string" ? name : database.getHeader(id).name,
      isOwner: id === database.userId,
      isActive: id === activeBudgetId,
    };
  });
}

function countActions({ queue }: LocalDatabase): Pick<SyncStatus, "unsentCount" | "heldCount"> {
  const userActions = queue.listActions().filter((action) => !isDefaultBudgetAction(action));
  const heldCount = queue.listHeldActions().length;
  return { unsentCount: userActions.length - heldCount, heldCount };
}

function getFirstSyncProgress(
  database: LocalDatabase,
  budgetId: string,
): SyncStatus["firstSyncProgress"] {
  const totalCount = database.getHeader(budgetId).recordCount;
  const loadedCount = database.budgets.get(budgetId)?.replica.getCounts().recordCount ?? 0;
  return totalCount > 0 ? { loadedCount: Math.min(loadedCount, totalCount), totalCount } : null;
}
