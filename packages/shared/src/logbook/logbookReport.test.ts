import { describe, expect, it } from "vitest";

import {
  buildCompleteLogbookData,
  buildFuelEntry,
  buildGarageData,
  buildLogbook,
  buildYearEndReport,
  UTE,
} from "@test/garageBuilders";

import { applyRecordChanges } from "../model";
import { getYearReadings, listServedIncomeYears } from "./incomeYears";
import { listMissingDetails } from "./logbookReport";
import { planVehicleDeletion } from "./vehicleEntries";

describe("costs", () => {
  it("counts only the vehicle's entries from 1 July to 30 June", () => {
    const fuelEntries = [
      buildFuelEntry({ date: "2026-06-30", cost: 1 }),
      buildFuelEntry({ date: "2026-07-01", cost: 20 }),
      buildFuelEntry({ date: "2027-06-30", cost: 300 }),
      buildFuelEntry({ date: "2027-07-01", cost: 4_000 }),
      buildFuelEntry({ vehicleId: "other", cost: 50_000 }),
    ];

    expect(buildYearEndReport(buildGarageData({ fuelEntries })).costs.total).toBe(320);
  });

  it("applies the unrounded percentage", () => {
    const budgetData = buildGarageData({
      logbooks: [buildLogbook({ endOdo: 50_300 })],
      fuelEntries: [buildFuelEntry({ cost: 900_000 })],
    });

    expect(buildYearEndReport(budgetData).costs.businessShare).toBe(300_000);
  });
});

describe("income years", () => {
  it.each([
    ["2027-06-30", [2026]],
    ["2027-07-01", [2026, 2027]],
    ["2035-01-01", [2026, 2027, 2028, 2029, 2030]],
  ])("lists the served years that have begun by %s", (today, expectedYears) => {
    expect(listServedIncomeYears(buildLogbook(), today)).toEqual(expectedYears);
  });

  it("opens a year at the previous year's closing reading", () => {
    const readings = getYearReadings(buildCompleteLogbookData(4), {
      vehicleId: "ute",
      incomeYear: 2027,
    });

    expect(readings).toEqual({ openingOdo: 66_900, closingOdo: null });
  });
});

describe("listMissingDetails", () => {
  it("names each detail that is not entered", () => {
    const budgetData = buildGarageData({ vehicles: [{ ...UTE, engineCapacityCc: null }] });

    expect(listMissingDetails(buildYearEndReport(budgetData))).toEqual([
      "engine size",
      "the odometer on 1 July",
      "the odometer on 30 June",
    ]);
  });

  it("needs no engine size for an electric car", () => {
    const vehicles = [{ ...UTE, fuelType: "Electric", engineCapacityCc: null }];

    expect(
      listMissingDetails(buildYearEndReport({ ...buildCompleteLogbookData(4), vehicles })),
    ).toEqual([]);
  });
});

it("deletes a vehicle with all of its logs", () => {
  const budgetData = buildCompleteLogbookData(4);

  const remainingData = applyRecordChanges(budgetData, planVehicleDeletion(budgetData, "ute"));

  expect(remainingData).toEqual(buildGarageData({ vehicles: [], logbooks: [], trips: [] }));
});
