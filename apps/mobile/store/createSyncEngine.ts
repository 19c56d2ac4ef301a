import type { RecordChange, UserSettings } from "@paytide/shared";
import type { StoreApi } from "zustand/vanilla";

import { createOwnBudget } from "./edits/createOwnBudget";
import { queueChanges } from "./edits/queueChanges";
import { queueSettings } from "./edits/queueSettings";
import { describeSaveError, type SaveResult } from "./edits/SaveResult";
import type { EngineDependencies, SessionContext } from "./EngineDependencies";
import { MESSAGES } from "./messages";
import { SessionManager } from "./session/SessionManager";
import type { SessionState } from "./session/SessionState";
import type { UserSession } from "./session/UserSession";
import { waitForState } from "./waitForState";

export interface SessionActions {
  /** Rejects with an `AuthError`. On success the status becomes "needsSetup". */
  register: (email: string, password: string) => Promise<void>;
  /** Rejects with an `AuthError`. */
  signIn: (email: string, password: string) => Promise<void>;
  /** Removes the user's data from this device, unsent edits included. */
  signOut: () => Promise<void>;
  completeSetup: () => Promise<void>;
}

export interface SyncActions {
  /** Recomputes today's date, and syncs without waiting for the next retry. */
  retrySync: () => void;
  /** Resolves to true once no edit is unsent, or to false after `timeoutMs`. */
  waitForSync: (timeoutMs: number) => Promise<boolean>;
  retryHeldEdits: () => Promise<void>;
  discardHeldEdits: () => Promise<void>;
}

export interface SyncEngine {
  store: StoreApi<SessionState>;
  sessionActions: SessionActions;
  syncActions: SyncActions;
  /** Returns the function that stops the engine. */
  start: (onFatalError: (error: unknown) => void) => () => void;
  saveChanges: (budgetId: string, changes: readonly RecordChange[]) => Promise<SaveResult>;
  saveSettings: (changes: Partial<UserSettings>) => Promise<SaveResult<Partial<UserSettings>>>;
  /** Takes effect once the server lists `budgetId`, so it can follow an accepted invite at once. */
  switchBudget: (budgetId: string) => Promise<void>;
  leaveBudget: UserSession["leaveBudget"];
}

async function selectBudget(context: SessionContext, budgetId: string): Promise<void> {
  const { database } = context;
  if (budgetId === database.userId && !database.budgets.has(budgetId)) {
    await createOwnBudget(context);
  }
  await database.saveAccount({ selectedBudgetId: budgetId });
}

/** Creates the local store and its sync, with no dependency on React or on a native module. */
export function createSyncEngine(dependencies: EngineDependencies): SyncEngine {
  const manager = new SessionManager(dependencies);

  async function runSave<Undo>(
    task: (context: SessionContext) => Promise<SaveResult<Undo>>,
  ): Promise<SaveResult<Undo>> {
    if (!manager.session) {
      return { ok: false, userMessage: MESSAGES.sessionEnded };
    }
    try {
      return await manager.session.runUpdate(task);
    } catch (error) {
      return { ok: false, userMessage: describeSaveError(error) };
    }
  }

  async function runCommand(task: (context: SessionContext) => Promise<void>): Promise<void> {
    try {
      await manager.session?.runUpdate(task);
    } catch (error) {
      dependencies.showError(describeSaveError(error));
    }
  }

  return {
    store: manager.store,
    start: (onFatalError) => manager.start(onFatalError),
    saveChanges: (budgetId, changes) =>
      runSave((context) => queueChanges(context, budgetId, changes)),
    saveSettings: (changes) => runSave((context) => queueSettings(context, changes)),
    switchBudget: (budgetId) => runCommand((context) => selectBudget(context, budgetId)),
    leaveBudget: async (budgetId, sendRequest) =>
      manager.session?.leaveBudget(budgetId, sendRequest),
    sessionActions: {
      register: (email, password) => manager.register(email, password),
      signIn: (email, password) => dependencies.auth.signInWithPassword(email, password),
      signOut: () => manager.signOut(),
      completeSetup: () =>
        runCommand(({ database }) => database.saveAccount({ isSetupPending: false })),
    },
    syncActions: {
      retrySync: () => manager.refreshState(),
      waitForSync: (timeoutMs) =>
        waitForState(manager.store, (state) => state.syncStatus.unsentCount === 0, timeoutMs),
      retryHeldEdits: () =>
        runCommand(({ database: { queue } }) =>
          queue.replaceActions(
            queue.listHeldActions().map((action) => ({ ...action, isHeld: false })),
          ),
        ),
      discardHeldEdits: () =>
        runCommand(({ database: { queue } }) => queue.removeActions(queue.listHeldActions())),
    },
  };
}
