import NetInfo from "@react-native-community/netinfo";

import type { NetworkMonitor } from "./NetworkMonitor";

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability probe calls a third party. Sync detects an unreachable server itself.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    observeConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
