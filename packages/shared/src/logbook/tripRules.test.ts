import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { buildLogbook, buildTrip } from "@test/garageBuilders";

import { addDays } from "../calendar";
import type { Logbook, Trip } from "../model";
import { flagTrips } from "./flagTrips";
import { findLogbookViolation } from "./logbookRules";
import { findTripViolation, isTripUnusuallyLong } from "./tripRules";

const logbook = buildLogbook({ endOdo: 51_000 });
const savedTrip = buildTrip({ date: "2027-01-06", startOdo: 50_100, endOdo: 50_200 });

function checkNewTrip(fields: Partial<Trip>) {
  const trip = buildTrip({
    id: "new",
    date: "2027-01-07",
    startOdo: 50_200,
    endOdo: 50_240,
    ...fields,
  });
  return findTripViolation(trip, logbook, [savedTrip]);
}

describe("findTripViolation", () => {
  it.each<[string, Partial<Trip>]>([
    ["starts where the previous one ended", {}],
    ["is on the last day", { date: "2027-03-28" }],
    ["is backdated into a gap", { date: "2027-01-04", startOdo: 50_000, endOdo: 50_100 }],
    ["precedes another on the same day", { date: "2027-01-06", startOdo: 50_050, endOdo: 50_090 }],
    ["is private and has no purpose", { business: false, purpose: "" }],
    ["overlaps only its own saved version", { id: savedTrip.id, startOdo: 50_150 }],
  ])("accepts a trip that %s", (_description, fields) => {
    expect(checkNewTrip(fields)).toBeNull();
  });

  it.each<[string, Partial<Trip>, string]>([
    ["ends below its start", { endOdo: 50_199 }, "endOdo"],
    ["has no distance", { endOdo: 50_200 }, "endOdo"],
    ["is for business and has no purpose", { purpose: "" }, "purpose"],
    ["starts before the period", { date: "2027-01-03" }, "date"],
    ["starts after the period", { date: "2027-03-29" }, "date"],
    ["ends after the period", { endDate: "2027-03-29" }, "endDate"],
    ["ends before it starts", { endDate: "2027-01-06" }, "endDate"],
    [
      "starts below the opening reading",
      { date: "2027-01-04", startOdo: 49_999, endOdo: 50_010 },
      "startOdo",
    ],
    ["ends above the closing reading", { endOdo: 51_001 }, "endOdo"],
    ["is later with lower readings", { startOdo: 50_010, endOdo: 50_020 }, "startOdo"],
    ["is backdated with higher readings", { date: "2027-01-05" }, "startOdo"],
    [
      "is backdated and runs into the next trip",
      { date: "2027-01-05", startOdo: 50_050, endOdo: 50_101 },
      "endOdo",
    ],
    [
      "spans the day of another trip",
      { date: "2027-01-05", endDate: "2027-01-07", startOdo: 50_000, endOdo: 50_050 },
      "startOdo",
    ],
  ])("refuses a trip that %s", (_description, fields, expectedField) => {
    expect(checkNewTrip(fields)?.field).toBe(expectedField);
  });

  it("names the conflicting trip", () => {
    expect(checkNewTrip({ startOdo: 50_199 })?.message).toBe(
      "This overlaps the trip “Site visit” on Wed 6 Jan (50,100 – 50,200 km).",
    );
  });
});

describe("findLogbookViolation", () => {
  it.each<[string, Partial<Logbook>, string]>([
    ["is a day short of 12 weeks", { endDate: "2027-03-27" }, "startDate"],
    ["starts after a trip", { startDate: "2027-01-11", endDate: "2027-04-04" }, "startDate"],
    ["opens above its first trip", { startOdo: 50_101 }, "startOdo"],
    ["is complete without a closing reading", { status: "complete" }, "endOdo"],
    ["closes below its last trip", { status: "complete", endOdo: 50_199 }, "endOdo"],
  ])("refuses a logbook that %s", (_description, fields, expectedField) => {
    expect(findLogbookViolation(buildLogbook(fields), [savedTrip])?.field).toBe(expectedField);
  });
});

describe("flagTrips", () => {
  const tripSpanArbitrary = fc.record({
    dayOffset: fc.nat(3),
    nightCount: fc.nat(1),
    kmOffset: fc.nat(30),
    distanceKm: fc.integer({ min: 1, max: 8 }),
  });

  it("flags the same trips as a comparison of every pair", () => {
    fc.assert(
      fc.property(fc.array(tripSpanArbitrary, { maxLength: 7 }), (spans) => {
        const trips = spans
          .map(({ dayOffset, nightCount, kmOffset, distanceKm }, index) => {
            const date = addDays(logbook.startDate, dayOffset);
            const startOdo = logbook.startOdo + kmOffset;
            return buildTrip({
              id: `trip${index}`,
              date,
              endDate: addDays(date, nightCount),
              startOdo,
              endOdo: startOdo + distanceKm,
            });
          })
          .sort((first, second) => first.startOdo - second.startOdo);
        const expectedIds = trips
          .filter((trip) => findTripViolation(trip, logbook, trips))
          .map(({ id }) => id);

        expect([...flagTrips(logbook, trips).keys()]).toEqual(expectedIds);
      }),
      { numRuns: 500 },
    );
  });
});

it.each([
  [{ endOdo: 51_100 }, false],
  [{ endOdo: 51_101 }, true],
  [{ endOdo: 52_100, endDate: "2027-01-07" }, false],
])("judges a trip from 50,100 km on 6 Jan with %j as unusually long: %s", (fields, isExpected) => {
  expect(isTripUnusuallyLong(buildTrip(fields))).toBe(isExpected);
});
