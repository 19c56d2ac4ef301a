import { expect, it } from "vitest";

import { buildFuelEntry } from "@test/garageBuilders";

import type { FuelEntry } from "../model";
import { computeFuelEconomy } from "./fuelEconomy";

/** The first entry is always a full tank at 50,000 km. */
function computeAverage(...laterEntries: Partial<FuelEntry>[]) {
  return computeFuelEconomy([...laterEntries.map(buildFuelEntry), buildFuelEntry()]).average;
}

it("has no average for one fill-up", () => {
  expect(computeAverage()).toBeNull();
});

it("excludes the fuel of the first full tank", () => {
  const average = computeAverage({ odometer: 50_500, litres: 40, cost: 8_000 });

  expect(average).toMatchObject({ litresPer100Km: 8, centsPerKm: 16 });
});

it("weights the average by distance", () => {
  const average = computeAverage(
    { odometer: 50_100, litres: 20 },
    { odometer: 51_000, litres: 70 },
  );

  expect(average?.litresPer100Km).toBe(9);
});

it("adds a part fill to the next full tank", () => {
  const average = computeAverage(
    { odometer: 50_300, litres: 10, isFullTank: false },
    { odometer: 50_500, litres: 35 },
  );

  expect(average?.litresPer100Km).toBe(9);
});

it("ignores a part fill after the last full tank", () => {
  expect(computeAverage({ odometer: 50_300, isFullTank: false })).toBeNull();
});

it("skips an interval that contains an unrecorded fill-up", () => {
  const average = computeAverage(
    { odometer: 52_000, followsMissedFill: true },
    { odometer: 52_500, litres: 40 },
  );

  expect(average?.litresPer100Km).toBe(8);
});

it("carries a top-up at the same reading into the next interval", () => {
  const entries = [{}, { litres: 5 }, { odometer: 50_500, litres: 40 }].map(buildFuelEntry);

  expect(computeFuelEconomy(entries).intervals).toMatchObject([{ litresPer100Km: 9 }]);
});
