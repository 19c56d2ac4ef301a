import { describe, expect, it } from "vitest";

import { OWNER, PARTNER } from "@test/fakes/createSyncServices";
import { flushPromises } from "@test/fakes/FakeClock";
import { buildExpenseChange } from "@test/sync/changeBuilders";
import { TestEnvironment } from "@test/sync/TestDevice";

import { getBudgetKeyPrefix } from "../local/storageKeys";

async function startPartnerDevice() {
  const environment = new TestEnvironment({ tier: "pro" });
  environment.server.setPartners(OWNER.id, [PARTNER.id]);
  return { environment, device: await environment.startDevice(PARTNER) };
}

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
