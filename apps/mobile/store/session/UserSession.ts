import type { AuthUser } from "@/services/auth/AuthService";

import { createOwnBudget } from "../edits/createOwnBudget";
import type { EngineDependencies, SessionContext } from "../EngineDependencies";
import { DEFAULT_PROFILE, LocalDatabase } from "../local/LocalDatabase";
import { MESSAGES } from "../messages";
import { SyncLoop } from "../sync/SyncLoop";
import { buildSessionState } from "./buildSessionState";
import type { SessionState } from "./SessionState";

/** Each field's timestamp repeats the device id, which only has to break ties. */
const DEVICE_ID_LENGTH = 8;

interface SessionCallbacks {
  isOnline: () => boolean;
  onChange: () => void;
  onAccountDeleted: () => void;
}

/** The local data and the sync loop of one signed-in user. */
export class UserSession {
  private readonly context: SessionContext;
  private readonly syncLoop: SyncLoop;

  constructor(
    dependencies: EngineDependencies,
    public user: AuthUser,
    private readonly callbacks: SessionCallbacks,
  ) {
    const { isOnline, onChange, onAccountDeleted } = callbacks;
    const newDeviceId = dependencies.createId().slice(0, DEVICE_ID_LENGTH);
    const database = new LocalDatabase(dependencies.storage, user.id, newDeviceId, onChange);
    this.context = { ...dependencies, database };
    this.syncLoop = new SyncLoop(this.context, {
      isOnline,
      onStatusChange: onChange,
      onAccountDeleted,
    });
  }

  /** Resolves as soon as the stored data is in memory, without waiting for the network. */
  async open({ isNewAccount }: { isNewAccount: boolean }): Promise<void> {
    const { database, showError } = this.context;
    const { isQueueIntact, isCacheIntact } = await database.loadData();
    if (!isCacheIntact) {
      showError(MESSAGES.cacheCorrupt);
    }
    if (!isQueueIntact) {
      showError(MESSAGES.queueCorrupt);
    }
    if (isNewAccount) {
      // After a failure, the sync loop starts Setup once the server confirms there is no budget.
      await this.startSetup().catch(() => showError(MESSAGES.syncFailedOnFullDisk));
    }
    this.syncLoop.start();
    this.syncLoop.requestSync();
  }

  close(): Promise<void> {
    this.syncLoop.stop();
    return this.context.database.close();
  }

  /** Closes the session, and removes the records that the next sign-in can download again. */
  async closeAndClearRecords(): Promise<void> {
    await this.close();
    for (const budget of this.context.database.budgets.values()) {
      await budget.clearRecords();
    }
  }

  /** Runs `task` as one local update, then sends whatever it queued. */
  async runUpdate<Result>(task: (context: SessionContext) => Promise<Result>): Promise<Result> {
    const result = await this.context.database.runUpdate(() => task(this.context));
    this.syncLoop.requestSync();
    return result;
  }

  retrySync(): void {
    this.syncLoop.retrySync();
  }

  /** Runs `sendRequest`, which ends the user's membership, without reporting a loss of access. */
  async leaveBudget(budgetId: string, sendRequest: () => Promise<unknown>): Promise<void> {
    const budget = this.context.database.budgets.get(budgetId);
    if (!budget) {
      return;
    }
    // Set first, because the listener can report the removal before the response arrives.
    budget.isRemovalExpected = true;
    try {
      await sendRequest();
    } catch (error) {
      budget.isRemovalExpected = false;
      throw error;
    }
  }

  buildState(): SessionState {
    const isOnline = this.callbacks.isOnline();
    const isServerUnreachable = isOnline && this.syncLoop.failures.isServerUnreachable();
    return buildSessionState(this.context.database, {
      user: this.user,
      connection: { isOnline, isServerUnreachable },
      now: new Date(this.context.clock.getTimeMs()),
    });
  }

  private startSetup(): Promise<void> {
    const { database } = this.context;
    return database.runUpdate(async () => {
      await database.saveAccount({ isSetupPending: true, profile: DEFAULT_PROFILE });
      await createOwnBudget(this.context);
    });
  }
}
