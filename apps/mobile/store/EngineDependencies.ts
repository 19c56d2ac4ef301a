import type { AuthService } from "@/services/auth/AuthService";
import type { NetworkMonitor } from "@/services/network/NetworkMonitor";
import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";
import type { SyncTransport } from "@/services/sync/SyncTransport";

import type { Clock } from "./clock";
import type { LocalDatabase } from "./local/LocalDatabase";

export interface EngineDependencies {
  auth: AuthService;
  network: NetworkMonitor;
  storage: KeyValueStorage;
  syncTransport: SyncTransport;
  clock: Clock;
  /** Returns a random id that starts with at least eight letters or digits. */
  createId: () => string;
  /** Tells the user about a failure, in their words. */
  showError: (userMessage: string) => void;
}

/** The dependencies together with the signed-in user's data. */
export interface SessionContext extends EngineDependencies {
  database: LocalDatabase;
}
