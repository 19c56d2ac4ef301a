import {
  applyEditsContract,
  budgetHeaderSchema,
  mergeRecord,
  syncRecordSchema,
  userProfileSchema,
  type BudgetHeader,
  type UserProfile,
} from "@paytide/shared";
import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
} from "firebase/firestore";

import { awaitBackendRequest } from "../backend/awaitBackendRequest";
import type { BackendClient } from "../backend/BackendClient";
import type { ServerObserver, SyncTransport } from "./SyncTransport";

/** Without metadata changes, the SDK is silent when the server confirms a cached result. */
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function parseProfile(snapshot: DocumentSnapshot): UserProfile {
  return userProfileSchema.parse(snapshot.data() ?? {});
}

function parseHeaders({ docs }: QuerySnapshot): BudgetHeader[] {
  return docs.map((snapshot) => budgetHeaderSchema.parse({ ...snapshot.data(), id: snapshot.id }));
}

function createSnapshotObserver<Snapshot extends DocumentSnapshot | QuerySnapshot, Value>(
  observer: ServerObserver<Value>,
  parseSnapshot: (snapshot: Snapshot) => Value,
): { next: (snapshot: Snapshot) => void; error: (error: unknown) => void } {
  return {
    next(snapshot) {
      // Offline, the SDK reports its empty cache as a result, which would look like a revocation.
      if (snapshot.metadata.fromCache) {
        observer.onDisconnect();
        return;
      }
      try {
        observer.onValue(parseSnapshot(snapshot));
      } catch (error) {
        observer.onError(error);
      }
    },
    error: (error) => observer.onError(error),
  };
}

export function createSyncTransport(firestore: Firestore, backend: BackendClient): SyncTransport {
  return {
    observeBudgets: (userId, observer) =>
      onSnapshot(
        query(collection(firestore, "budgets"), where("memberIds", "array-contains", userId)),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, parseHeaders),
      ),

    observeProfile: (userId, observer) =>
      onSnapshot(
        doc(firestore, "users", userId),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, parseProfile),
      ),

    resetConnection() {
      // The SDK queues both calls in order. Awaiting the first would let two resets interleave.
      void disableNetwork(firestore);
      void enableNetwork(firestore);
    },

    applyEdits: (request) => backend.callFunction(applyEditsContract, request),

    async fetchRecords(budgetId, afterRevision, pageSize) {
      const pageQuery = query(
        collection(firestore, "budgets", budgetId, "records"),
        where("revision", ">", afterRevision),
        orderBy("revision"),
        limit(pageSize),
      );
      const { docs } = await awaitBackendRequest(getDocsFromServer(pageQuery));
      return docs.map((snapshot) => syncRecordSchema.parse(snapshot.data()));
    },

    mergeSettings: (userId, incomingSettings) =>
      awaitBackendRequest(
        runTransaction(firestore, async (transaction) => {
          const userReference = doc(firestore, "users", userId);
          const profile = parseProfile(await transaction.get(userReference));
          const settings = mergeRecord(profile.settings, incomingSettings);
          transaction.set(userReference, { settings }, { mergeFields: ["settings"] });
          return settings;
        }),
      ),
  };
}
