import { describe, expect, it } from "vitest";

import { buildFuelEntry, buildGarageData, buildLogbook } from "@test/garageBuilders";

import {
  findEntryReadingViolation,
  findPeriodReadingViolation,
  findYearReadingViolation,
  listEntryReadings,
  listLogbookReadings,
} from "./odometerReadings";

const completeLogbook = buildLogbook({ status: "complete", endOdo: 56_000 });

function listFuelReadings(date: string, odometer: number) {
  const fuelEntries = [buildFuelEntry({ date, odometer })];
  return listEntryReadings(buildGarageData({ fuelEntries }), "ute");
}

it("accepts two entries of one date in either order", () => {
  const readings = listFuelReadings("2027-02-01", 52_000);

  expect(findEntryReadingViolation({ date: "2027-02-01", odometer: 51_500 }, readings)).toBeNull();
});

describe("a logbook from 50,000 km on 4 Jan to 56,000 km on 28 Mar", () => {
  it.each([
    ["2027-01-03", 50_001, "startOdo"],
    ["2027-01-04", 49_999, "startOdo"],
    ["2027-03-28", 56_001, "endOdo"],
    ["2027-03-29", 55_999, "endOdo"],
  ])("conflicts with a fill-up on %s at %i km", (date, odometer, field) => {
    const readings = listFuelReadings(date, odometer);

    expect(findPeriodReadingViolation(completeLogbook, readings)).toMatchObject({ field });
  });

  it.each([
    ["2027-01-03", 50_000],
    ["2027-01-04", 50_010],
    ["2027-03-28", 55_990],
    ["2027-03-29", 56_000],
  ])("agrees with a fill-up on %s at %i km", (date, odometer) => {
    const readings = listFuelReadings(date, odometer);

    expect(findPeriodReadingViolation(completeLogbook, readings)).toBeNull();
  });
});

describe("an income year that closes below a logbook's closing reading", () => {
  const year = { incomeYear: 2026, openingOdo: 38_200, closingOdo: 55_000 };

  it("names the reading that it conflicts with", () => {
    const readings = listLogbookReadings(buildGarageData({ logbooks: [completeLogbook] }), "ute");

    expect(findYearReadingViolation(year, readings)).toEqual({
      field: "closingOdo",
      message:
        "The odometer was already 56,000 km at the logbook's end on 28 Mar 2027. Check both readings.",
    });
  });

  it("is accepted when that logbook is abandoned", () => {
    const logbooks = [buildLogbook({ status: "abandoned", endOdo: 56_000 })];

    const readings = listLogbookReadings(buildGarageData({ logbooks }), "ute");

    expect(findYearReadingViolation(year, readings)).toBeNull();
  });
});
