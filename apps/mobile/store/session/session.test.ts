import { describe, expect, it } from "vitest";

import { OWNER, PARTNER, TEST_PASSWORD } from "@test/fakes/createSyncServices";
import { flushPromises } from "@test/fakes/FakeClock";
import { buildExpenseChange, buildRentChange } from "@test/sync/changeBuilders";
import { TestDevice, TestEnvironment } from "@test/sync/TestDevice";

import { getBudgetKeyPrefix, getUserKeyPrefix } from "../local/storageKeys";
import { MESSAGES } from "../messages";

const NEW_USER = { id: "newUser", email: "new@example.com", isEmailVerified: true };

async function startPartnerDevice() {
  const environment = new TestEnvironment({ tier: "pro" });
  environment.server.setPartners(OWNER.id, [PARTNER.id]);
  return { environment, device: await environment.startDevice(PARTNER) };
}

describe("Setup", () => {
  it("opens after registration without waiting for the server", async () => {
    const device = await new TestEnvironment().startDevice(null);
    await device.setOnline(false);

    await device.engine.sessionActions.register("New@example.com", TEST_PASSWORD);
    await flushPromises();

    expect(device.getState()).toMatchObject({ status: "needsSetup", access: { isOwner: true } });
  });

  it("resumes after a restart", async () => {
    const device = await new TestEnvironment().startDevice(NEW_USER);
    await device.saveChanges([buildExpenseChange("coffee")]);

    await device.restartApp();

    expect(device.getState().status).toBe("needsSetup");
  });

  it("does not open on a second device after every step was skipped on the first", async () => {
    const environment = new TestEnvironment();
    const firstDevice = await environment.startDevice(NEW_USER);
    await firstDevice.engine.sessionActions.completeSetup();

    const secondDevice = await environment.startDevice(NEW_USER);

    expect(secondDevice.getState().status).toBe("ready");
  });

  it("does not open on a new device that cannot reach the server", async () => {
    const device = new TestDevice(new TestEnvironment(), OWNER);
    await device.setOnline(false);

    await device.restartApp();

    expect(device.getState().status).toBe("firstSync");
  });

  it("ends when the user joins a shared budget", async () => {
    const environment = new TestEnvironment({ tier: "pro" });
    const device = await environment.startDevice(NEW_USER);

    environment.server.setPartners(OWNER.id, [NEW_USER.id]);
    await flushPromises();

    expect(device.getState()).toMatchObject({ status: "ready", access: { budgetId: "owner" } });
  });

  it("opens again when a user who joined instead of finishing it is revoked", async () => {
    const environment = new TestEnvironment({ tier: "pro" });
    const device = await environment.startDevice(NEW_USER);
    environment.server.setPartners(OWNER.id, [NEW_USER.id]);
    await flushPromises();

    environment.server.setPartners(OWNER.id, []);
    await flushPromises();

    expect(device.getState().status).toBe("needsSetup");
  });

  it("keeps the real budget fields when another device sends its defaults later", async () => {
    const environment = new TestEnvironment();
    const firstDevice = await environment.startDevice(NEW_USER);
    await environment.clock.advanceTime(60_000);
    const secondDevice = await environment.startDevice(NEW_USER);
    await secondDevice.setOnline(false);
    const fields = { name: "Household", timezone: "Australia/Perth" };
    await firstDevice.saveChanges([{ recordType: "budget", recordId: NEW_USER.id, fields }]);

    await secondDevice.engine.sessionActions.completeSetup();
    await secondDevice.setOnline(true);

    expect(environment.server.getBudgetData(NEW_USER.id)?.budget).toMatchObject(fields);
  });
});

describe("the session", () => {
  it("opens offline with the confirmed data and the unsent edits", async () => {
    const device = await new TestEnvironment().startDevice();
    await device.setOnline(false);
    await device.saveChanges([buildRentChange({ amount: 31_000 })]);
    await device.saveSettings({ bufferAmount: 10_000 });

    await device.restartApp();

    expect(device.getState()).toMatchObject({
      status: "ready",
      budgetData: { bills: [{ name: "Rent", amount: 31_000 }] },
      settings: { bufferAmount: 10_000 },
      syncStatus: { isOnline: false, unsentCount: 2 },
    });
  });

  it("removes all of the user's keys on sign-out", async () => {
    const device = await new TestEnvironment().startDevice();
    await device.storage.setItem(`${getUserKeyPrefix(OWNER.id)}draft`, "Can I afford a ute?");

    await device.engine.sessionActions.signOut();

    expect(device.getState().status).toBe("signedOut");
    expect(device.storage.items.size).toBe(0);
  });

  it("sends unsent edits after the user signs in again when the server ended the sign-in", async () => {
    const environment = new TestEnvironment();
    const device = await environment.startDevice();
    await device.setOnline(false);
    await device.saveChanges([buildRentChange({ amount: 31_000 })]);
    device.auth.setUser(null);
    await flushPromises();

    device.auth.setUser(OWNER);
    await device.setOnline(true);

    expect(device.shownErrors).toEqual([MESSAGES.sessionEnded]);
    expect(environment.server.getBudgetData(OWNER.id)?.bills).toMatchObject([{ amount: 31_000 }]);
  });

  it("removes the downloaded records when the server ends the sign-in", async () => {
    const device = await new TestEnvironment().startDevice();

    device.auth.setUser(null);
    await flushPromises();

    expect([...device.storage.items.values()].join()).not.toContain("Rent");
  });

  it("downloads the records again after the server ended the sign-in", async () => {
    const device = await new TestEnvironment().startDevice();
    device.auth.setUser(null);
    await flushPromises();

    device.auth.setUser(OWNER);
    await flushPromises();

    expect(device.getState().budgetData.bills).toMatchObject([{ id: "rent" }]);
  });

  it("clears the device when the account is deleted elsewhere", async () => {
    const environment = new TestEnvironment();
    const device = await environment.startDevice();

    environment.server.deleteAccount(OWNER.id);
    await flushPromises();

    expect(device.getState().status).toBe("signedOut");
    expect(device.storage.items.size).toBe(0);
  });
});

describe("today", () => {
  const MILLISECONDS_TO_SYDNEY_MIDNIGHT = 13 * 3_600_000;

  it("rolls over at midnight in the budget's time zone", async () => {
    const environment = new TestEnvironment();
    const device = await environment.startDevice();

    await environment.clock.advanceTime(MILLISECONDS_TO_SYDNEY_MIDNIGHT - 1);
    const dateBeforeMidnight = device.getState().today;
    await environment.clock.advanceTime(1);

    expect([dateBeforeMidnight, device.getState().today]).toEqual(["2027-01-11", "2027-01-12"]);
  });

  it("catches up on returning to the app, although no timer ran", async () => {
    const environment = new TestEnvironment();
    const device = await environment.startDevice();
    environment.clock.timeMs += MILLISECONDS_TO_SYDNEY_MIDNIGHT;

    device.engine.syncActions.retrySync();

    expect(device.getState().today).toBe("2027-01-12");
  });
});

describe("a partner", () => {
  it("gets the shared budget and no Setup", async () => {
    const { device } = await startPartnerDevice();

    expect(device.getState()).toMatchObject({
      status: "ready",
      access: { budgetId: "owner", isOwner: false, tier: "pro", isReadOnly: false },
      subscription: { tier: "free" },
      budgetData: { bills: [{ id: "rent" }] },
    });
  });

  it("loses the budget's data and keys on revocation, and is told", async () => {
    const { environment, device } = await startPartnerDevice();
    const keyPrefix = getBudgetKeyPrefix(PARTNER.id, OWNER.id);
    await device.storage.setItem(`${keyPrefix}uploads`, "[]");

    environment.server.setPartners(OWNER.id, []);
    await flushPromises();

    expect(await device.storage.listKeys(keyPrefix)).toEqual([]);
    expect(device.getState()).toMatchObject({ status: "needsSetup", budgetData: { bills: [] } });
    expect(device.shownErrors).toEqual([
      "You no longer have access to the shared budget “My budget”, so it was removed from this phone.",
    ]);
  });

  it("is not told of a loss of access after leaving", async () => {
    const { environment, device } = await startPartnerDevice();

    await device.engine.leaveBudget(OWNER.id, async () =>
      environment.server.setPartners(OWNER.id, []),
    );
    await flushPromises();

    expect(device.getState().budgets).toMatchObject([{ id: "partner" }]);
    expect(device.shownErrors).toEqual([]);
  });

  it("is told of a revocation after a failed attempt to leave", async () => {
    const { environment, device } = await startPartnerDevice();
    await Promise.allSettled([
      device.engine.leaveBudget(OWNER.id, () => Promise.reject(new Error("Timeout"))),
    ]);

    environment.server.setPartners(OWNER.id, []);
    await flushPromises();

    expect(device.shownErrors).toEqual([expect.stringMatching(/^You no longer have access/)]);
  });

  it("gets an empty budget on first switching to their own", async () => {
    const { device } = await startPartnerDevice();

    await device.engine.switchBudget(PARTNER.id);
    await flushPromises();

    expect(device.getState()).toMatchObject({
      status: "ready",
      access: { budgetId: "partner", isOwner: true, tier: "free" },
      budgetData: { bills: [] },
    });
  });

  it("returns to their own budget, without Setup, on revocation", async () => {
    const { environment, device } = await startPartnerDevice();
    await device.engine.switchBudget(PARTNER.id);
    await device.saveChanges([buildExpenseChange("coffee")]);
    await device.engine.switchBudget(OWNER.id);

    environment.server.setPartners(OWNER.id, []);
    await flushPromises();

    expect(device.getState()).toMatchObject({ status: "ready", access: { budgetId: "partner" } });
  });

  it("keeps the selected budget across a restart", async () => {
    const environment = new TestEnvironment({ tier: "pro" });
    const device = await environment.startDevice(PARTNER);
    await device.saveChanges([buildExpenseChange("coffee")]);
    await device.engine.sessionActions.completeSetup();
    environment.server.setPartners(OWNER.id, [PARTNER.id]);

    await device.engine.switchBudget(OWNER.id);
    await device.restartApp();

    expect(device.getState().budgets).toMatchObject([
      { id: "partner", isActive: false },
      { id: "owner", isActive: true },
    ]);
  });
});
