import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from "react";

import { useServices } from "@/services/ServicesProvider";
import { showToast } from "@/services/toast";

import { systemClock } from "./clock";
import { createRecordId } from "./createRecordId";
import { createSyncEngine, type SyncEngine } from "./createSyncEngine";
import { useForegroundEffect } from "./useForegroundEffect";

const EngineContext = createContext<SyncEngine | null>(null);

export function StoreProvider({ children }: PropsWithChildren): ReactElement {
  const { auth, network, storage, syncTransport } = useServices();
  const [fatalError, setFatalError] = useState<unknown>(null);
  const [engine] = useState(() =>
    createSyncEngine({
      auth,
      network,
      storage,
      syncTransport,
      clock: systemClock,
      createId: createRecordId,
      showError: (message) => showToast({ type: "error", message }),
    }),
  );

  useEffect(() => engine.start(setFatalError), [engine]);

  // Timers do not run in the background, so the date can be stale on return.
  useForegroundEffect(engine.syncActions.retrySync);

  if (fatalError) {
    throw fatalError;
  }
  return <EngineContext value={engine}>{children}</EngineContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = useContext(EngineContext);
  if (!engine) {
    throw new Error("A store hook was called outside StoreProvider");
  }
  return engine;
}
