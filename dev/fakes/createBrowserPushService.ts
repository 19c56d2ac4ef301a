import { FakePushService } from "./FakePushService";

/** Publishes the fake as a global, for the browser's console and the end-to-end tests. */
export function createBrowserPushService(): FakePushService {
  const fakePushService = new FakePushService();
  Object.assign(globalThis, { fakePushService });
  return fakePushService;
}
