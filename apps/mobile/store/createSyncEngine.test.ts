import { describe, expect, it } from "vitest";

import { buildRentChange } from "@test/sync/changeBuilders";
import { TestEnvironment } from "@test/sync/TestDevice";

async function startDeviceWithUnsentEdit() {
  const device = await new TestEnvironment().startDevice();
  await device.setOnline(false);
  await device.saveChanges([buildRentChange({ amount: 31_000 })]);
  return device;
}

describe("waitForSync", () => {
  it("resolves to true once the unsent edit is sent", async () => {
    const device = await startDeviceWithUnsentEdit();
    const isSynced = device.engine.syncActions.waitForSync(60_000);

    await device.setOnline(true);

    expect(await isSynced).toBe(true);
  });

  it("resolves to false when an edit is still unsent at the timeout", async () => {
    const device = await startDeviceWithUnsentEdit();

    expect(await device.engine.syncActions.waitForSync(1)).toBe(false);
  });
});
