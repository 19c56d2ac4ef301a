import type { DataServices } from "./AppServices";
import { createAuthService } from "./auth/createAuthService";
import { createBackendClient } from "./backend/createBackendClient";
import type { FirebaseClient } from "./firebase/createFirebaseClient";
import { createNetworkMonitor } from "./network/createNetworkMonitor";
import { createKeyValueStorage } from "./storage/createKeyValueStorage";
import { createSyncTransport } from "./sync/createSyncTransport";

export function createDataServices(firebase: FirebaseClient): DataServices {
  const storage = createKeyValueStorage();
  const backend = createBackendClient(firebase.functions);
  return {
    auth: createAuthService(firebase.auth, storage),
    backend,
    syncTransport: createSyncTransport(firebase.firestore, backend),
    storage,
    network: createNetworkMonitor(),
  };
}
