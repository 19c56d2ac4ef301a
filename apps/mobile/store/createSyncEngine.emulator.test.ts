import { randomUUID } from "node:crypto";

import { disableNetwork } from "firebase/firestore";
import { expect, it, onTestFinished } from "vitest";

import { createAuthService } from "@/services/auth/createAuthService";
import { createSyncTransport } from "@/services/sync/createSyncTransport";
import { getEmulatorAdmin } from "@dev/seed/emulatorAdmin";
import { addBudgetMember } from "@dev/seed/writeBudget";
import { buildBill, buildBudgetData } from "@test/builders";
import { createUniqueEmail, TEST_PASSWORD } from "@test/credentials";
import { createEmulatorClient, createSignedInClient } from "@test/emulator/createEmulatorClient";
import { FakeNetworkMonitor } from "@test/fakes/FakeNetworkMonitor";
import { MemoryStorage } from "@test/fakes/MemoryStorage";
import { buildRentChange, RENT_FIELDS } from "@test/sync/changeBuilders";

import { systemClock } from "./clock";
import { createSyncEngine, type SyncEngine } from "./createSyncEngine";

const { firestore: adminFirestore } = getEmulatorAdmin();
const budgetData = buildBudgetData({ bills: [buildBill()] });

function startEngine({ auth, firestore, backend } = createEmulatorClient()) {
  const storage = new MemoryStorage();
  const engine = createSyncEngine({
    auth: createAuthService(auth, storage),
    network: new FakeNetworkMonitor(),
    storage,
    syncTransport: createSyncTransport(firestore, backend),
    clock: systemClock,
    createId: randomUUID,
    showError: () => undefined,
  });
  onTestFinished(engine.start((error) => expect.unreachable(String(error))));
  return engine;
}

async function startSignedInEngine(email: string) {
  const engine = startEngine();
  await engine.sessionActions.signIn(email, TEST_PASSWORD);
  return engine;
}

async function expectState(engine: SyncEngine, expectedState: object) {
  await expect
    .poll(() => engine.store.getState(), { timeout: 40_000 })
    .toMatchObject(expectedState);
}

it("carries a new user's bill and settings to a second device", async () => {
  const email = createUniqueEmail();
  const phone = startEngine();
  await phone.sessionActions.register(email, TEST_PASSWORD);
  await expectState(phone, { status: "needsSetup" });
  await phone.saveChanges(phone.store.getState().access.budgetId, [buildRentChange(RENT_FIELDS)]);
  await phone.saveSettings({ bufferAmount: 10_000 });
  await expectState(phone, { syncStatus: { unsentCount: 0 } });

  const tablet = await startSignedInEngine(email);

  await expectState(tablet, {
    status: "ready",
    budgetData: { bills: [RENT_FIELDS] },
    settings: { bufferAmount: 10_000 },
  });
});

it("delivers an edit to a device that is already open", async () => {
  const { email, userId } = await createSignedInClient({ budgetData });
  const phone = await startSignedInEngine(email);
  const tablet = await startSignedInEngine(email);
  await expectState(phone, { status: "ready" });
  await expectState(tablet, { status: "ready" });

  await phone.saveChanges(userId, [buildRentChange({ amount: 32_000 })]);

  await expectState(tablet, { budgetData: { bills: [{ amount: 32_000 }] } });
});

it("removes a budget from a revoked partner's device", async () => {
  const owner = await createSignedInClient({ tier: "pro", budgetData });
  const partner = await createSignedInClient();
  await addBudgetMember(owner.userId, partner.userId);
  const engine = await startSignedInEngine(partner.email);
  await expectState(engine, { budgetData: { bills: [{ id: "rent" }] } });

  await adminFirestore.doc(`budgets/${owner.userId}`).update({ memberIds: [owner.userId] });

  await expectState(engine, { status: "needsSetup", budgetData: { bills: [] } });
});

it("ends Setup when the user joins a budget", async () => {
  const owner = await createSignedInClient({ tier: "pro", budgetData });
  const partner = await createSignedInClient();
  const engine = await startSignedInEngine(partner.email);
  await expectState(engine, { status: "needsSetup" });

  await addBudgetMember(owner.userId, partner.userId);

  await expectState(engine, { status: "ready", access: { budgetId: owner.userId } });
});

it("reconnects instead of taking the empty offline cache for an account without a budget", async () => {
  const client = await createSignedInClient({ budgetData });
  await disableNetwork(client.firestore);
  const statuses = new Set<string>();

  const engine = startEngine(client);
  engine.store.subscribe(({ status }) => statuses.add(status));

  await expectState(engine, { status: "ready" });
  expect(statuses).not.toContain("needsSetup");
});
