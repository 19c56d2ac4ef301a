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
  applyEditsCallCount = 0;
  fetchedPageCount = 0;
  fetchedRecordCount = 0;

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
      this.network.isOnline ? observer.onValue(readValue()) : observer.onDisconnect();
    const unsubscribeServer = this.server.observeChanges(emitValue);
    const unsubscribeNetwork = this.network.observeConnection(emitValue);
    return () => {
      unsubscribeServer();
      unsubscribeNetwork();
    };
  }
}
