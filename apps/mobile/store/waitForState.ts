import type { StoreApi } from "zustand/vanilla";

/** Resolves to true once the state of `store` satisfies `predicate`, or to false after `timeoutMs`. */
export function waitForState<State>(
  store: StoreApi<State>,
  predicate: (state: State) => boolean,
  timeoutMs: number,
): Promise<boolean> {
  if (predicate(store.getState())) {
    return Promise.resolve(true);
  }
  return new Promise((resolve) => {
    const timer = setTimeout(() => {
      unsubscribe();
      resolve(false);
    }, timeoutMs);
    const unsubscribe = store.subscribe((state) => {
      if (predicate(state)) {
        clearTimeout(timer);
        unsubscribe();
        resolve(true);
      }
    });
  });
}
