import {
  buildDeleteChange,
  listVehicleLogbooks,
  planYearReadings,
  type BudgetData,
  type RecordChange,
} from "@paytide/shared";
import { describe, expect, it } from "vitest";

import {
  buildGarageData,
  buildLogbook,
  buildTrip,
  buildYearEndReport,
  toLogbookChange,
  toTripChange,
} from "@test/garageBuilders";
import { TestEnvironment } from "@test/sync/TestDevice";

/** Two offline devices each save their changes one by one, then reconnect in order. */
async function syncOfflineChanges(budgetData: BudgetData, ...changesByDevice: RecordChange[][]) {
  const environment = new TestEnvironment({ tier: "plus", budgetData });
  const devices = [await environment.startDevice(), await environment.startDevice()];
  for (const [index, device] of devices.entries()) {
    await device.setOnline(false);
    for (const change of changesByDevice[index]) {
      expect(await device.saveChanges([change])).toMatchObject({ ok: true });
    }
  }
  for (const device of devices) {
    await device.setOnline(true);
  }
  expect(devices[1].getState().budgetData).toEqual(devices[0].getState().budgetData);
  return { device: devices[1], budgetData: devices[1].getState().budgetData };
}

describe("overlapping trips from two offline devices", () => {
  const changesByDevice = [
    [toTripChange(buildTrip({ id: "first", startOdo: 50_200, endOdo: 50_260 }))],
    [toTripChange(buildTrip({ id: "second", startOdo: 50_240, endOdo: 50_300 }))],
  ];

  it("are both kept and flagged", async () => {
    const { budgetData } = await syncOfflineChanges(buildGarageData(), ...changesByDevice);

    expect(buildYearEndReport(budgetData)).toMatchObject({
      trips: { length: 3 },
      flaggedTripCount: 2,
    });
  });

  it.each<[string, RecordChange]>([
    ["correcting", { recordType: "trip", recordId: "second", fields: { startOdo: 50_260 } }],
    ["deleting", buildDeleteChange("trip", "second")],
  ])("are settled by %s one", async (_description, change) => {
    const { device } = await syncOfflineChanges(buildGarageData(), ...changesByDevice);

    await device.saveChanges([change]);

    expect(buildYearEndReport(device.getState().budgetData).flaggedTripCount).toBe(0);
  });
});

it("keeps and flags a trip beyond a closing reading that another device entered", async () => {
  const { budgetData } = await syncOfflineChanges(
    buildGarageData(),
    [toLogbookChange(buildLogbook({ status: "complete", endOdo: 50_250 }))],
    [toTripChange(buildTrip({ id: "late", startOdo: 50_200, endOdo: 50_300 }))],
  );

  expect(buildYearEndReport(budgetData)).toMatchObject({
    trips: { length: 2 },
    flaggedTripCount: 1,
  });
});

describe("logbooks started on two offline devices", () => {
  function startBothLogbooks(secondPeriod: { startDate: string; endDate: string }) {
    const secondTrip = buildTrip({
      id: "secondTrip",
      logbookId: "second",
      date: secondPeriod.startDate,
      startOdo: 50_200,
      endOdo: 50_300,
    });
    return syncOfflineChanges(
      buildGarageData({ logbooks: [], trips: [] }),
      [toLogbookChange(buildLogbook()), toTripChange(buildTrip())],
      [toLogbookChange(buildLogbook({ id: "second", ...secondPeriod })), toTripChange(secondTrip)],
    );
  }

  it("become one active logbook with the trips of both", async () => {
    const { budgetData } = await startBothLogbooks({
      startDate: "2027-01-11",
      endDate: "2027-04-04",
    });

    expect(listVehicleLogbooks(budgetData.logbooks, "ute")).toMatchObject([
      { id: "logbook", status: "active" },
    ]);
    expect(buildYearEndReport(budgetData)).toMatchObject({
      summary: { businessKm: 200 },
      flaggedTripCount: 0,
    });
  });

  it("stay separate, with one active, when their periods do not overlap", async () => {
    const { budgetData } = await startBothLogbooks({
      startDate: "2026-07-06",
      endDate: "2026-09-27",
    });

    expect(listVehicleLogbooks(budgetData.logbooks, "ute")).toMatchObject([
      { status: "active" },
      { status: "abandoned" },
    ]);
    expect(budgetData.trips).toHaveLength(2);
  });
});

it("merges one year's opening and closing readings from two devices", async () => {
  const vehicleYear = { vehicleId: "ute", incomeYear: 2026 };
  const noReadings = { openingOdo: null, closingOdo: null };

  const { budgetData } = await syncOfflineChanges(
    buildGarageData(),
    planYearReadings(vehicleYear, noReadings, { ...noReadings, openingOdo: 38_200 }),
    planYearReadings(vehicleYear, noReadings, { ...noReadings, closingOdo: 66_900 }),
  );

  expect(budgetData.odometerYears).toMatchObject([{ openingOdo: 38_200, closingOdo: 66_900 }]);
});
