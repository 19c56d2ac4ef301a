import type { BudgetAccess, BudgetData, IsoDate, UserSettings } from "@paytide/shared";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import type { AuthUser } from "@/services/auth/AuthService";

import type { SessionActions, SyncActions, SyncEngine } from "./createSyncEngine";
import type {
  BudgetListItem,
  OwnSubscription,
  SessionState,
  SessionStatus,
  SyncStatus,
} from "./session/SessionState";
import { useSyncEngine } from "./StoreProvider";

/** The collections that no balance, bill or pay depends on. */
const NON_CASHFLOW_COLLECTIONS: Partial<BudgetData> = {
  categoryCaps: [],
  simulations: [],
  reports: [],
  vehicles: [],
  odometerYears: [],
  fuelEntries: [],
  serviceEntries: [],
  logbooks: [],
  trips: [],
};

function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useSyncEngine().store, selectValue);
}

export function useSessionStatus(): SessionStatus {
  return useSessionState((state) => state.status);
}

export function useSessionActions(): SessionActions {
  return useSyncEngine().sessionActions;
}

export function useCurrentUser(): AuthUser | null {
  return useSessionState((state) => state.user);
}

/** The active budget with the unsent edits applied. Unchanged collections keep their identity. */
export function useBudgetData(): BudgetData {
  return useSessionState((state) => state.budgetData);
}

/** `useBudgetData` with `NON_CASHFLOW_COLLECTIONS` empty, so an edit of those causes no render. */
export function useCashflowData(): BudgetData {
  return useSessionState(
    useShallow((state) => ({ ...state.budgetData, ...NON_CASHFLOW_COLLECTIONS })),
  );
}

/** The current date in the active budget's time zone. */
export function useToday(): IsoDate {
  return useSessionState((state) => state.today);
}

export function useUserSettings(): UserSettings {
  return useSessionState((state) => state.settings);
}

export function useBudgetAccess(): BudgetAccess {
  return useSessionState((state) => state.access);
}

/** What the user pays for. A budget's features follow `useBudgetAccess().tier` instead. */
export function useOwnSubscription(): OwnSubscription {
  return useSessionState((state) => state.subscription);
}

interface BudgetList extends Pick<SyncEngine, "switchBudget" | "leaveBudget"> {
  budgets: BudgetListItem[];
}

export function useBudgetList(): BudgetList {
  const { switchBudget, leaveBudget } = useSyncEngine();
  return { budgets: useSessionState((state) => state.budgets), switchBudget, leaveBudget };
}

export function useSyncStatus(): SyncStatus & SyncActions {
  const { syncActions } = useSyncEngine();
  return { ...useSessionState((state) => state.syncStatus), ...syncActions };
}

export function useIsOnline(): boolean {
  return useSessionState((state) => state.syncStatus.isOnline);
}
