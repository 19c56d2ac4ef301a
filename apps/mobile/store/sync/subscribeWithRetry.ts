import type { ServerObserver } from "@/services/sync/SyncTransport";

import type { Clock } from "../clock";
import { Backoff } from "./Backoff";

interface SubscriptionOptions<Value> {
  clock: Clock;
  subscribe: (observer: ServerObserver<Value>) => () => void;
  storeValue: (value: Value) => Promise<void>;
  onSuccess: () => void;
  onDisconnect: () => void;
  onFailure: (error: unknown) => void;
}

/**
 * Keeps a server listener running. After an error, or a value that could not be stored, it
 * subscribes again, which delivers the current value. Returns the function that stops it.
 */
export function subscribeWithRetry<Value>(options: SubscriptionOptions<Value>): () => void {
  const { clock, subscribe, storeValue, onSuccess, onDisconnect, onFailure } = options;
  const backoff = new Backoff(clock);
  let isStopped = false;

  function handleSuccess(): void {
    backoff.resetDelay();
    onSuccess();
  }

  function handleError(error: unknown): void {
    if (isStopped) {
      return;
    }
    onFailure(error);
    backoff.scheduleRetry(() => {
      unsubscribe();
      unsubscribe = subscribe(observer);
    });
  }

  const observer: ServerObserver<Value> = {
    onValue: (value) => void storeValue(value).then(handleSuccess, handleError),
    onDisconnect,
    onError: handleError,
  };
  let unsubscribe = subscribe(observer);

  return () => {
    isStopped = true;
    backoff.cancelRetry();
    unsubscribe();
  };
}
