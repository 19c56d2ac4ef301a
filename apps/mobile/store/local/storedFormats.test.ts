import { budgetHeaderSchema, syncRecordSchema, userProfileSchema } from "@paytide/shared";
import { expect, it } from "vitest";

import { OWNER } from "@test/fakes/createSyncServices";
import localFixture from "@test/fixtures/localFormatV1.json";
import serverFixture from "@test/fixtures/serverFormatV1.json";
import { TestDevice, TestEnvironment } from "@test/sync/TestDevice";

// The fixtures stand for data that users already have. A new format adds a fixture and keeps these.

function buildExpectedState(rentAmount: number) {
  return {
    status: "ready",
    access: { tier: "plus" },
    settings: { bufferAmount: 10_000, reminderLeadDays: 3 },
    budgetData: {
      budget: { name: "Household", timezone: "Australia/Perth" },
      bills: [{ id: "rent", amount: rentAmount, myShare: 100 }],
      transactions: [],
    },
  };
}

it("opens version 1 of the local format, with its unsent edit", async () => {
  const device = new TestDevice(new TestEnvironment(), OWNER);
  await device.setOnline(false);
  await device.storage.setItems(
    Object.entries(localFixture).map(([key, value]) => [key, JSON.stringify(value)]),
  );

  await device.restartApp();

  expect(device.getState()).toMatchObject(buildExpectedState(32_000));
  expect(device.shownErrors).toEqual([]);
});

it("opens version 1 of the server format", async () => {
  const environment = new TestEnvironment({ budgetData: undefined });
  const { header, records, profile } = serverFixture;
  environment.server.commitRecords(
    budgetHeaderSchema.parse(header),
    syncRecordSchema.array().parse(records),
  );
  environment.server.mergeSettings(OWNER.id, userProfileSchema.parse(profile).settings);

  const device = await environment.startDevice();

  expect(device.getState()).toMatchObject(buildExpectedState(30_000));
});
