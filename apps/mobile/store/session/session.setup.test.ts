import { describe, expect, it } from "vitest";

import { TEST_PASSWORD } from "@test/credentials";
import { OWNER } from "@test/fakes/createSyncServices";
import { flushPromises } from "@test/fakes/FakeClock";
import { buildExpenseChange } from "@test/sync/changeBuilders";
import { TestDevice, TestEnvironment } from "@test/sync/TestDevice";

const NEW_USER = { id: "newUser", email: "new@example.com", isEmailVerified: true };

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
