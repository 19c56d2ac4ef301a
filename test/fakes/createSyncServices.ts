import type { AuthUser } from "@/services/auth/AuthService";
import type { AccountContent } from "@dev/seed/buildServerDocuments";

import { buildBudgetData } from "../builders";
import { TEST_PASSWORD } from "../credentials";
import { FakeAuthService } from "./FakeAuthService";
import { FakeBackendClient } from "./FakeBackendClient";
import { FakeNetworkMonitor } from "./FakeNetworkMonitor";
import { FakeSyncServer } from "./FakeSyncServer";
import { FakeSyncTransport } from "./FakeSyncTransport";
import { MemoryStorage } from "./MemoryStorage";

/** The id is also that of the budget from `buildBudgetData`. */
export const OWNER: AuthUser = { id: "owner", email: "sam@example.com", isEmailVerified: true };
export const PARTNER: AuthUser = {
  id: "partner",
  email: "alex@example.com",
  isEmailVerified: true,
};

export interface SyncServicesOptions extends AccountContent {
  isSignedIn?: boolean;
  /** As "partner", `PARTNER` signs in as a member of `OWNER`'s budget. `tier` stays the owner's. */
  role?: "owner" | "partner";
}

/** Returns the services of one device, and a server that holds `OWNER`'s budget. */
export function createSyncServices(options: SyncServicesOptions = {}) {
  const { isSignedIn = true, role = "owner", budgetData = buildBudgetData(), ...content } = options;
  const server = new FakeSyncServer();
  server.addAccount(OWNER.id, { ...content, budgetData });
  if (role === "partner") {
    server.addAccount(PARTNER.id, { settings: content.settings });
    server.setPartners(OWNER.id, [PARTNER.id]);
  }

  const user = role === "owner" ? OWNER : PARTNER;
  const auth = new FakeAuthService();
  auth.addAccount(user, TEST_PASSWORD);
  auth.setUser(isSignedIn ? user : null);

  const network = new FakeNetworkMonitor();
  return {
    auth,
    backend: new FakeBackendClient(network),
    network,
    storage: new MemoryStorage(),
    syncTransport: new FakeSyncTransport(server, auth, network),
    server,
  };
}
