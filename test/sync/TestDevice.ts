import type { RecordChange, UserSettings } from "@paytide/shared";

import type { AuthUser } from "@/services/auth/AuthService";
import { createSyncEngine, type SyncEngine } from "@/store/createSyncEngine";
import type { AccountContent } from "@dev/seed/buildServerDocuments";

import { buildBill, buildBudgetData } from "../builders";
import { OWNER } from "../fakes/createSyncServices";
import { FakeAuthService } from "../fakes/FakeAuthService";
import { FakeClock, flushPromises } from "../fakes/FakeClock";
import { FakeNetworkMonitor } from "../fakes/FakeNetworkMonitor";
import { FakeSyncServer } from "../fakes/FakeSyncServer";
import { FakeSyncTransport } from "../fakes/FakeSyncTransport";
import { MemoryStorage } from "../fakes/MemoryStorage";

/** 11:00 on Monday 2027-01-11 in Sydney. */
const START_TIME_MS = Date.parse("2027-01-11T00:00:00Z");

/** A server and a clock that several devices share. By default `OWNER` has one bill, "rent". */
export class TestEnvironment {
  readonly clock = new FakeClock(START_TIME_MS);
  readonly server = new FakeSyncServer(() => this.clock.getTimeMs());
  private idCount = 0;

  constructor(content: AccountContent = {}) {
    const budgetData = buildBudgetData({ bills: [buildBill()] });
    this.server.addAccount(OWNER.id, { budgetData, ...content });
  }

  createId() {
    this.idCount += 1;
    return String(this.idCount).padStart(8, "0");
  }

  async startDevice(user: AuthUser | null = OWNER) {
    const device = new TestDevice(this, user);
    await device.restartApp();
    return device;
  }
}

/** The real sync engine on in-memory services. Each method waits until the engine is idle. */
export class TestDevice {
  readonly auth = new FakeAuthService();
  readonly network = new FakeNetworkMonitor();
  readonly shownErrors: string[] = [];
  storage = new MemoryStorage();
  transport: FakeSyncTransport;
  clockSkewMs = 0;
  engine: SyncEngine;
  private stopEngine: (() => void) | null = null;

  constructor(
    private readonly environment: TestEnvironment,
    user: AuthUser | null,
  ) {
    this.auth.setUser(user);
    this.transport = new FakeSyncTransport(environment.server, this.auth, this.network);
    this.engine = this.createEngine();
  }

  getState() {
    return this.engine.store.getState();
  }

  /** Ends the process without warning: a write that has not reached storage yet is lost. */
  async restartApp() {
    this.storage = new MemoryStorage(this.storage.items);
    this.stopEngine?.();
    this.engine = this.createEngine();
    this.stopEngine = this.engine.start((error) => {
      throw error;
    });
    await flushPromises();
  }

  async setOnline(isOnline: boolean) {
    this.network.setOnline(isOnline);
    await flushPromises();
  }

  async saveChanges(changes: readonly RecordChange[]) {
    const result = await this.engine.saveChanges(this.getState().access.budgetId, changes);
    await flushPromises();
    return result;
  }

  async saveSettings(changes: Partial<UserSettings>) {
    const result = await this.engine.saveSettings(changes);
    await flushPromises();
    return result;
  }

  private createEngine() {
    const { clock } = this.environment;
    return createSyncEngine({
      auth: this.auth,
      network: this.network,
      storage: this.storage,
      syncTransport: this.transport,
      clock: {
        getTimeMs: () => clock.getTimeMs() + this.clockSkewMs,
        startTimer: (callback, delayMs) => clock.startTimer(callback, delayMs),
      },
      createId: () => this.environment.createId(),
      showError: (userMessage) => this.shownErrors.push(userMessage),
    });
  }
}
