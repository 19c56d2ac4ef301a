import { expect, it } from "vitest";

import { OWNER } from "@test/fakes/createSyncServices";
import { flushPromises } from "@test/fakes/FakeClock";
import { TestEnvironment } from "@test/sync/TestDevice";

async function startFirstSync({ stalledConnectionCount }: { stalledConnectionCount: number }) {
  const environment = new TestEnvironment();
  const device = await environment.startDevice(null);
  device.transport.stalledConnectionCount = stalledConnectionCount;
  device.auth.setUser(OWNER);
  await flushPromises();
  return { clock: environment.clock, device };
}

it("replaces a stalled connection after two seconds", async () => {
  const { clock, device } = await startFirstSync({ stalledConnectionCount: 1 });

  await clock.advanceTime(2_000);

  expect(device.getState().status).toBe("ready");
});

it("does not report an interruption of under two seconds", async () => {
  const { clock, device } = await startFirstSync({ stalledConnectionCount: Infinity });

  await clock.advanceTime(1_999);

  expect(device.getState().syncStatus.isServerUnreachable).toBe(false);
});

it("gives each later connection more time", async () => {
  const { clock, device } = await startFirstSync({ stalledConnectionCount: Infinity });

  await clock.advanceTime(2_000 + 15_000 + 30_000 + 60_000 + 60_000);

  expect(device.transport.connectionResetCount).toBe(5);
});

it("replaces a stalled connection at once on a retry", async () => {
  const { device } = await startFirstSync({ stalledConnectionCount: 1 });

  device.engine.syncActions.retrySync();
  await flushPromises();

  expect(device.getState().status).toBe("ready");
});

it("replaces a stalled connection at once when the network returns", async () => {
  const { device } = await startFirstSync({ stalledConnectionCount: 1 });
  await device.setOnline(false);

  await device.setOnline(true);

  expect(device.getState().status).toBe("ready");
});

it("keeps a connection that has answered", async () => {
  const { clock, device } = await startFirstSync({ stalledConnectionCount: 1 });
  await clock.advanceTime(120_000);

  device.engine.syncActions.retrySync();

  expect(device.transport.connectionResetCount).toBe(1);
});

it("opens no connection while the device is offline", async () => {
  const { clock, device } = await startFirstSync({ stalledConnectionCount: Infinity });
  await device.setOnline(false);

  await clock.advanceTime(120_000);

  expect(device.transport.connectionResetCount).toBe(0);
});

it("opens no connection after a sign-out", async () => {
  const { clock, device } = await startFirstSync({ stalledConnectionCount: Infinity });
  await device.engine.sessionActions.signOut();

  await clock.advanceTime(120_000);

  expect(device.transport.connectionResetCount).toBe(0);
});
