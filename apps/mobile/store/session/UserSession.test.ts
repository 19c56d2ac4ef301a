import { expect, it, vi } from "vitest";

import { buildRentChange } from "@test/sync/changeBuilders";
import { TestEnvironment } from "@test/sync/TestDevice";

it("opens the stored budget before any timer runs when the server never answers", async () => {
  const device = await new TestEnvironment().startDevice();
  const pendingResponse = new Promise<never>(() => undefined);
  vi.spyOn(device.transport, "applyEdits").mockReturnValue(pendingResponse);
  vi.spyOn(device.transport, "fetchRecords").mockReturnValue(pendingResponse);
  vi.spyOn(device.transport, "observeBudgets").mockReturnValue(vi.fn());
  vi.spyOn(device.transport, "observeProfile").mockReturnValue(vi.fn());
  await device.saveChanges([buildRentChange({ amount: 31_000 })]);

  await device.restartApp();

  expect(device.getState()).toMatchObject({
    status: "ready",
    budgetData: { bills: [{ amount: 31_000 }] },
  });
});
