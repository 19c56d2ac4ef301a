import assert from "node:assert/strict";

import {
  buildDeleteChange,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Edit,
  type RecordChange,
} from "@paytide/shared";

import { OWNER, PARTNER } from "../fakes/createSyncServices";
import { createRandomIntegerSource, type RandomIntegerSource } from "../randomIntegers";
import { buildExpenseChange, buildRentChange } from "./changeBuilders";
import { TestEnvironment, type TestDevice } from "./TestDevice";
import { UnreliableTransport } from "./UnreliableTransport";

const STEP_COUNT = 60;
const YEAR_MS = 365 * DAY_MS;
const CLOCK_SKEWS_MS = [0, HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS];
const SETTLING_TIME_MS = 4 * MINUTE_MS;

/**
 * Runs two of an owner's devices and a partner's through random edits and faults. Throws unless
 * they all converge on the server's data, and that data holds every saved edit.
 */
export async function runSyncSimulation(seed: number): Promise<void> {
  // Consecutive seeds would otherwise start with correlated values, and 0 would yield only zeros.
  const getRandomInteger = createRandomIntegerSource(seed * 7_919 + 1);
  const environment = new TestEnvironment({ tier: "pro" });
  environment.server.setPartners(OWNER.id, [PARTNER.id]);
  const devices: TestDevice[] = [];
  const transports: UnreliableTransport[] = [];
  for (const user of [OWNER, OWNER, PARTNER]) {
    const device = await environment.startDevice(user);
    const transport = new UnreliableTransport(environment, device, getRandomInteger);
    device.transport = transport;
    device.clockSkewMs = CLOCK_SKEWS_MS[getRandomInteger(CLOCK_SKEWS_MS.length)];
    await device.restartApp();
    devices.push(device);
    transports.push(transport);
  }

  // Each action also creates one expense of its own, which shows whether the action arrived.
  const savedExpenseIds: string[] = [];
  for (let step = 0; step < STEP_COUNT; step += 1) {
    const device = devices[getRandomInteger(devices.length)];
    const expenseId = `expense${step}`;
    const result = await device.saveChanges([
      buildExpenseChange(expenseId),
      buildRandomChange(step, getRandomInteger),
    ]);
    if (result.ok) {
      savedExpenseIds.push(expenseId);
    }
    await applyRandomEvent(device, getRandomInteger);
    await environment.clock.advanceTime(getRandomInteger(8_000));
  }

  transports.forEach((transport) => (transport.hasFaults = false));
  for (const device of devices) {
    device.storage.isFull = false;
    await device.setOnline(true);
  }
  await environment.clock.advanceTime(SETTLING_TIME_MS);

  devices.forEach((device) => assertConverged(environment, device));
  assertActionsArrived(environment, savedExpenseIds);
  assertLatestWritesWon(
    environment,
    transports.flatMap(({ acceptedEdits }) => acceptedEdits),
  );
}

function buildRandomChange(step: number, getRandomInteger: RandomIntegerSource): RecordChange {
  const sharedExpenseId = `shared${getRandomInteger(4)}`;
  const overrideFields = { billId: "rent", dueDate: "2027-01-14", amount: step };
  const changes: RecordChange[] = [
    buildRentChange({ amount: step }),
    buildRentChange({ name: `Rent ${step}` }),
    buildExpenseChange(sharedExpenseId, step),
    buildDeleteChange("transaction", sharedExpenseId),
    { recordType: "billOverride", recordId: "rent_2027-01-14", fields: overrideFields },
    buildDeleteChange("billOverride", "rent_2027-01-14"),
  ];
  return changes[getRandomInteger(changes.length)];
}

async function applyRandomEvent(device: TestDevice, getRandomInteger: RandomIntegerSource) {
  const events = [
    () => device.restartApp(),
    () => device.setOnline(getRandomInteger(3) > 0),
    () => device.saveSettings({ bufferAmount: getRandomInteger(100_000) }),
    () => (device.clockSkewMs = CLOCK_SKEWS_MS[getRandomInteger(CLOCK_SKEWS_MS.length)]),
    () => (device.storage.isFull = getRandomInteger(5) === 0),
  ];
  await events[getRandomInteger(events.length)]();
}

function assertConverged({ server }: TestEnvironment, device: TestDevice) {
  const { budgetData, settings, syncStatus, user } = device.getState();
  assert.equal(syncStatus.unsentCount, 0);
  assert.deepEqual(budgetData, server.getBudgetData(OWNER.id));
  assert.deepEqual(settings, server.getSettings(user?.id ?? ""));
}

function assertActionsArrived({ server }: TestEnvironment, savedExpenseIds: string[]) {
  const recordIds = server.listRecords(OWNER.id).map(({ id }) => id);
  assert.deepEqual(
    new Set(recordIds.filter((id) => id.startsWith("expense"))),
    new Set(savedExpenseIds),
  );
}

/** Recomputes every field from the log of accepted edits, without the engine's merge function. */
function assertLatestWritesWon({ server }: TestEnvironment, acceptedEdits: Edit[]) {
  const sortedEdits = [...acceptedEdits].sort((first, second) =>
    first.timestamp < second.timestamp ? -1 : 1,
  );
  for (const { id, fields } of server.listRecords(OWNER.id)) {
    const writes = sortedEdits.filter(({ recordId }) => recordId === id).map((edit) => edit.fields);
    assert.deepEqual(fields, Object.assign({}, fields, ...writes));
  }
}
