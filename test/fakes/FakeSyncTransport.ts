import type {
  ApplyEditsRequest,
  BudgetHeader,
  TimestampedFields,
  UserProfile,
} from "@paytide/shared";

import { BackendError, type BackendErrorKind } from "@/services/backend/BackendClient";
import type { ServerObserver, SyncTransport } from "@/services/sync/SyncTransport";

import type { FakeAuthService } from "./FakeAuthService";
import type { FakeNetworkMonitor } from "./FakeNetworkMonitor";
import type { FakeSyncServer } from "./FakeSyncServer";

/** One device's connection to a `FakeSyncServer`. */
export class FakeSyncTransport implements SyncTransport {
  /** While set, every request rejects with this kind. */
  failureKind: BackendErrorKind | null = null;
  /** How many connections in a row, from the current one, never answer an observer. */
  stalledConnectionCount = 0;
  connectionResetCount = 0;
  applyEditsCallCount = 0;
  fetchedPageCount = 0;
  fetchedRecordCount = 0;
  private readonly resetListeners = new Set<() => void>();

  constructor(
    protected readonly server: FakeSyncServer,
    private readonly auth: FakeAuthService,
    private readonly network: FakeNetworkMonitor,
  ) {}

  observeBudgets(userId: string, observer: ServerObserver<BudgetHeader[]>) {
    return this.observeValue(() => this.server.listHeaders(userId), observer);
  }

  observeProfile(userId: string, observer: ServerObserver<UserProfile>) {
    return this.observeValue(() => this.server.getProfile(userId), observer);
  }

  resetConnection() {
    this.connectionResetCount += 1;
    this.stalledConnectionCount = Math.max(this.stalledConnectionCount - 1, 0);
    this.resetListeners.forEach((listener) => listener());
  }

  applyEdits(request: ApplyEditsRequest) {
    this.applyEditsCallCount += 1;
    return this.sendRequest((userId) => this.server.applyEdits(userId, request));
  }

  fetchRecords(budgetId: string, afterRevision: number, pageSize: number) {
    return this.sendRequest((userId) => {
      if (!this.server.listHeaders(userId).some(({ id }) => id === budgetId)) {
        throw new BackendError("failed");
      }
      const records = this.server.listRecords(budgetId, afterRevision, pageSize);
      this.fetchedPageCount += 1;
      this.fetchedRecordCount += records.length;
      return records;
    });
  }

  mergeSettings(userId: string, settings: TimestampedFields) {
    return this.sendRequest(() => this.server.mergeSettings(userId, settings));
  }

  protected async sendRequest<Result>(handleRequest: (userId: string) => Result): Promise<Result> {
    if (!this.network.isOnline || this.failureKind) {
      throw new BackendError(this.failureKind ?? "unreachable");
    }
    if (!this.auth.user) {
      throw new BackendError("unauthenticated");
    }
    return handleRequest(this.auth.user.id);
  }

  protected observeValue<Value>(readValue: () => Value, observer: ServerObserver<Value>) {
    const emitValue = () =>
      this.network.isOnline && this.stalledConnectionCount === 0
        ? observer.onValue(readValue())
        : observer.onDisconnect();
    const unsubscribeServer = this.server.observeChanges(emitValue);
    const unsubscribeNetwork = this.network.observeConnection(emitValue);
    this.resetListeners.add(emitValue);
    return () => {
      this.resetListeners.delete(emitValue);
      unsubscribeServer();
      unsubscribeNetwork();
    };
  }
}
