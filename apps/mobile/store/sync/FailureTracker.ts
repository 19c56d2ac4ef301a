import { BackendError } from "@/services/backend/BackendClient";

import { StorageWriteError } from "../local/storedValues";
import { MESSAGES } from "../messages";

export type FailureSource = "requests" | "connection" | "budgetListener" | "profileListener";
type FailureKind = "storage" | "token" | "server";

/** A server failure has no toast, because the banner shows it for as long as it lasts. */
const MESSAGES_BY_KIND: Partial<Record<FailureKind, string>> = {
  storage: MESSAGES.syncFailedOnFullDisk,
  token: MESSAGES.tokenRejected,
};

function getFailureKind(error: unknown): FailureKind {
  if (error instanceof StorageWriteError) {
    return "storage";
  }
  if (error instanceof BackendError) {
    return error.kind === "unauthenticated" ? "token" : "server";
  }
  console.warn("Sync failed with an unexpected error", error);
  return "server";
}

/** Tracks what is failing now, and tells the user once per outage instead of once per retry. */
export class FailureTracker {
  private readonly kindsBySource = new Map<FailureSource, FailureKind>();

  constructor(
    private readonly showError: (userMessage: string) => void,
    private readonly onChange: () => void,
  ) {}

  isServerUnreachable(): boolean {
    return this.hasFailure("server") || this.hasFailure("token");
  }

  recordFailure(source: FailureSource, error: unknown): void {
    const kind = getFailureKind(error);
    const userMessage = MESSAGES_BY_KIND[kind];
    if (userMessage && !this.hasFailure(kind)) {
      this.showError(userMessage);
    }
    this.kindsBySource.set(source, kind);
    this.onChange();
  }

  recordSuccess(source: FailureSource): void {
    if (this.kindsBySource.delete(source)) {
      this.onChange();
    }
  }

  private hasFailure(kind: FailureKind): boolean {
    return [...this.kindsBySource.values()].includes(kind);
  }
}
