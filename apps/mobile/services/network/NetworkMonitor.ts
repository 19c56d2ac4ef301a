export interface NetworkMonitor {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  observeConnection(listener: (isOnline: boolean) => void): () => void;
}
