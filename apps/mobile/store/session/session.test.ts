import { describe, expect, it } from "vitest";

import { OWNER } from "@test/fakes/createSyncServices";
import { flushPromises } from "@test/fakes/FakeClock";
import { buildRentChange } from "@test/sync/changeBuilders";
import { TestEnvironment } from "@test/sync/TestDevice";

import { getUserKeyPrefix } from "../local/storageKeys";
import { MESSAGES } from "../messages";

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
