import type {
  ApplyEditsRequest,
  ApplyEditsResponse,
  BudgetHeader,
  SyncRecord,
  TimestampedFields,
  UserProfile,
} from "@paytide/shared";

export interface ServerObserver<Value> {
  /** Receives only values that the server has confirmed, never cached ones. */
  onValue(value: Value): void;
  /** The connection dropped. The subscription resumes by itself with another `onValue`. */
  onDisconnect(): void;
  /** The subscription has ended. */
  onError(error: unknown): void;
}

/** The server as the sync engine sees it. A request rejects with a `BackendError`. */
export interface SyncTransport {
  /** Observes the budgets that `userId` is a member of. Returns the function that unsubscribes. */
  observeBudgets(userId: string, observer: ServerObserver<BudgetHeader[]>): () => void;
  observeProfile(userId: string, observer: ServerObserver<UserProfile>): () => void;
  /** Replaces the connection that the observers and `fetchRecords` share. Observers stay subscribed. */
  resetConnection(): void;
  applyEdits(request: ApplyEditsRequest): Promise<ApplyEditsResponse>;
  /** Returns up to `pageSize` records with a revision above `afterRevision`, in revision order. */
  fetchRecords(budgetId: string, afterRevision: number, pageSize: number): Promise<SyncRecord[]>;
  /** Merges `settings` into the stored settings per field, and returns the result. */
  mergeSettings(userId: string, settings: TimestampedFields): Promise<TimestampedFields>;
}
