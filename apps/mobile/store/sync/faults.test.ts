import { beforeEach, describe, expect, it } from "vitest";

import { buildBill, buildBudgetData } from "@test/builders";
import { OWNER } from "@test/fakes/createSyncServices";
import { buildExpenseChange, buildRentChange } from "@test/sync/changeBuilders";
import { TestEnvironment, type TestDevice } from "@test/sync/TestDevice";

import {
  getAccountKey,
  getActionKeyPrefix,
  getCursorKey,
  getRecordKeyPrefix,
} from "../local/storageKeys";
import { MESSAGES } from "../messages";

const RENT_KEY = `${getRecordKeyPrefix(OWNER.id, OWNER.id)}bill:rent`;
const budgetData = buildBudgetData({ bills: [buildBill(), buildBill({ id: "power" })] });

let environment: TestEnvironment;
let device: TestDevice;

beforeEach(async () => {
  environment = new TestEnvironment({ budgetData });
  device = await environment.startDevice();
});

describe("a full disk", () => {
  it("fails a save and leaves the data unchanged", async () => {
    device.storage.isFull = true;

    const result = await device.saveChanges([buildRentChange({ amount: 1 })]);

    expect(result).toEqual({ ok: false, userMessage: MESSAGES.saveFailedOnFullDisk });
    expect(device.getState().budgetData).toEqual(budgetData);
  });

  it("is reported once, and a download resumes when there is space", async () => {
    const otherDevice = await environment.startDevice();
    device.storage.isFull = true;
    await otherDevice.saveChanges([buildExpenseChange("coffee")]);
    await environment.clock.advanceTime(30_000);

    device.storage.isFull = false;
    await environment.clock.advanceTime(60_000);

    expect(device.shownErrors).toEqual([MESSAGES.syncFailedOnFullDisk]);
    expect(device.getState().budgetData.transactions).toMatchObject([{ id: "coffee" }]);
  });
});

describe("corrupt storage", () => {
  it.each([
    ["truncated JSON", (json: string) => json.slice(0, 40)],
    ["an invalid field", (json: string) => json.replace("30000", '"lots"')],
    [
      "an unknown format version",
      (json: string) => json.replace('"formatVersion":1', '"formatVersion":9'),
    ],
  ])("hides only the record with %s, and tells the user", async (_, corruptJson) => {
    await device.storage.setItem(RENT_KEY, corruptJson(device.storage.items.get(RENT_KEY) ?? ""));
    await device.setOnline(false);

    await device.restartApp();

    expect(device.getState().budgetData.bills).toMatchObject([{ id: "power" }]);
    expect(device.shownErrors).toEqual([MESSAGES.cacheCorrupt]);
  });

  it.each([RENT_KEY, getAccountKey(OWNER.id), getCursorKey(OWNER.id, OWNER.id)])(
    "repairs %s from the server",
    async (key) => {
      await device.storage.setItem(key, "{");
      await device.restartApp();
      await device.setOnline(false);

      await device.restartApp();

      expect(device.getState().budgetData).toEqual(budgetData);
      expect(device.shownErrors).toEqual([MESSAGES.cacheCorrupt]);
    },
  );

  it("keeps the other unsent actions when one is corrupt", async () => {
    await device.setOnline(false);
    await device.saveChanges([buildExpenseChange("coffee")]);
    await device.saveChanges([buildExpenseChange("lunch")]);
    const [firstKey] = await device.storage.listKeys(getActionKeyPrefix(OWNER.id));
    await device.storage.setItem(firstKey, "{");

    await device.restartApp();

    expect(device.getState().budgetData.transactions).toMatchObject([{ id: "lunch" }]);
    expect(device.shownErrors).toEqual([MESSAGES.queueCorrupt]);
  });
});

describe("a failing server", () => {
  it.each(["unreachable", "timeout", "failed", "unauthenticated"] as const)(
    "keeps an edit through %s errors and sends it afterwards",
    async (failureKind) => {
      device.transport.failureKind = failureKind;
      await device.saveChanges([buildExpenseChange("coffee")]);
      const statusDuringFailure = device.getState().syncStatus;

      device.transport.failureKind = null;
      await environment.clock.advanceTime(1_000);

      expect(statusDuringFailure).toMatchObject({ isServerUnreachable: true, unsentCount: 1 });
      expect(device.getState().syncStatus).toMatchObject({
        isServerUnreachable: false,
        unsentCount: 0,
      });
      expect(environment.server.getBudgetData(OWNER.id)?.transactions).toHaveLength(1);
    },
  );

  it("doubles the delay between retries", async () => {
    device.transport.failureKind = "unreachable";
    await device.saveChanges([buildExpenseChange("coffee")]);

    await environment.clock.advanceTime(1_000 + 2_000 + 4_000 + 8_000);

    expect(device.transport.applyEditsCallCount).toBe(5);
  });

  it("reports an expired token once", async () => {
    device.transport.failureKind = "unauthenticated";
    await device.saveChanges([buildExpenseChange("coffee")]);

    await environment.clock.advanceTime(60_000);

    expect(device.shownErrors).toEqual([MESSAGES.tokenRejected]);
  });
});
