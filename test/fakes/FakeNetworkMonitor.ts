import type { NetworkMonitor } from "@/services/network/NetworkMonitor";

export class FakeNetworkMonitor implements NetworkMonitor {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  observeConnection(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
