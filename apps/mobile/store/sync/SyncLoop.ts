import type { BudgetHeader, UserProfile } from "@paytide/shared";

import { BackendError } from "@/services/backend/BackendClient";
import type { ServerObserver } from "@/services/sync/SyncTransport";

import type { SessionContext } from "../EngineDependencies";
import { Backoff } from "./Backoff";
import { FailureTracker, type FailureSource } from "./FailureTracker";
import { pullRecords } from "./pullRecords";
import { pushEdits } from "./pushEdits";
import { pushSettings, saveProfile } from "./pushSettings";
import { ensureAnyBudget, isAccountDeleted, reconcileBudgets } from "./reconcileBudgets";
import { ReconnectTimer } from "./ReconnectTimer";
import { subscribeWithRetry } from "./subscribeWithRetry";

interface SyncLoopCallbacks {
  isOnline: () => boolean;
  onStatusChange: () => void;
  onAccountDeleted: () => void;
}

/** Listens to the server and runs one sync pass at a time, retrying a failed pass with backoff. */
export class SyncLoop {
  readonly failures: FailureTracker;
  private readonly backoff: Backoff;
  private readonly reconnectTimer: ReconnectTimer;
  private unsubscribeCallbacks: (() => void)[] = [];
  private isBudgetListConfirmed = false;
  private isPassRequested = false;
  private isPassRunning = false;
  private isStopped = false;

  constructor(
    private readonly context: SessionContext,
    private readonly callbacks: SyncLoopCallbacks,
  ) {
    this.failures = new FailureTracker(context.showError, callbacks.onStatusChange);
    this.backoff = new Backoff(context.clock);
    this.reconnectTimer = new ReconnectTimer(context.clock, () => this.resetConnection());
  }

  start(): void {
    const { database, syncTransport } = this.context;
    this.startListener<BudgetHeader[]>(
      "budgetListener",
      (observer) => syncTransport.observeBudgets(database.userId, observer),
      (headers) => this.storeHeaders(headers),
    );
    this.startListener<UserProfile>(
      "profileListener",
      (observer) => syncTransport.observeProfile(database.userId, observer),
      (profile) => saveProfile(database, profile),
    );
  }

  stop(): void {
    this.isStopped = true;
    this.backoff.cancelRetry();
    this.reconnectTimer.stop();
    this.unsubscribeCallbacks.forEach((unsubscribe) => unsubscribe());
  }

  /** Reconnects and starts a pass without waiting for their timers. */
  retrySync(): void {
    this.reconnectTimer.skipDelay();
    this.requestSync();
  }

  /** Starts a pass now, or once the running pass has ended. */
  requestSync(): void {
    this.isPassRequested = true;
    if (!this.isPassRunning) {
      void this.runRequestedPasses();
    }
  }

  private startListener<Value>(
    source: FailureSource,
    subscribe: (observer: ServerObserver<Value>) => () => void,
    storeValue: (value: Value) => Promise<void>,
  ): void {
    const unsubscribe = subscribeWithRetry({
      clock: this.context.clock,
      subscribe,
      storeValue: (value) => {
        this.reconnectTimer.stop();
        this.failures.recordSuccess("connection");
        return this.context.database.runUpdate(() => storeValue(value));
      },
      onDisconnect: () => this.reconnectTimer.start(),
      onFailure: (error) => this.failures.recordFailure(source, error),
      onSuccess: () => {
        this.failures.recordSuccess(source);
        this.requestSync();
      },
    });
    this.unsubscribeCallbacks.push(unsubscribe);
  }

  private resetConnection(): void {
    if (this.callbacks.isOnline()) {
      this.failures.recordFailure("connection", new BackendError("unreachable"));
      this.context.syncTransport.resetConnection();
    }
  }

  private async storeHeaders(headers: BudgetHeader[]): Promise<void> {
    if (isAccountDeleted(this.context.database, headers)) {
      this.stop();
      this.callbacks.onAccountDeleted();
      return;
    }
    await reconcileBudgets(this.context, headers);
    this.isBudgetListConfirmed = true;
  }

  private async runRequestedPasses(): Promise<void> {
    this.isPassRunning = true;
    while (this.isPassRequested && !this.isStopped && this.callbacks.isOnline()) {
      this.isPassRequested = false;
      this.backoff.cancelRetry();
      const results = await this.runPass();
      if (!this.isStopped) {
        this.handlePassResults(results);
      }
    }
    this.isPassRunning = false;
  }

  /** The settings and each budget sync independently, so one failure does not block the rest. */
  private runPass(): Promise<PromiseSettledResult<void>[]> {
    const { context } = this;
    const tasks = [...context.database.budgets.values()].map((budget) =>
      pushEdits(context, budget).finally(() => pullRecords(context, budget)),
    );
    tasks.push(pushSettings(context));
    if (this.isBudgetListConfirmed) {
      tasks.push(ensureAnyBudget(context));
    }
    return Promise.allSettled(tasks);
  }

  private handlePassResults(results: PromiseSettledResult<void>[]): void {
    const failure = results.find((result) => result.status === "rejected");
    if (failure) {
      this.failures.recordFailure("requests", failure.reason);
      this.backoff.scheduleRetry(() => this.requestSync());
    } else {
      this.failures.recordSuccess("requests");
      this.backoff.resetDelay();
    }
  }
}
