import { describe, expect, it } from "vitest";

import { buildLogbook, buildTrip } from "@test/garageBuilders";

import { getLogbookEndDate, listRecentPurposes } from "./logbooks";
import {
  computeLogbookSummary,
  getLogbookWeekNumber,
  isLogbookDue,
  listLogbookWeeks,
} from "./logbookSummary";

describe("computeLogbookSummary", () => {
  it("counts unlogged kilometres as private", () => {
    const logbook = buildLogbook({ status: "complete", endOdo: 56_000 });
    const trips = [
      buildTrip({ startOdo: 50_000, endOdo: 54_200 }),
      buildTrip({ startOdo: 54_200, endOdo: 54_500, business: false }),
    ];

    const summary = computeLogbookSummary(logbook, trips);

    expect(summary).toEqual({
      closingOdo: 56_000,
      totalKm: 6_000,
      businessKm: 4_200,
      privateKm: 300,
      unloggedKm: 1_500,
      businessPercent: 70,
    });
  });

  it("closes an active logbook at its last trip", () => {
    expect(computeLogbookSummary(buildLogbook(), [buildTrip()])).toMatchObject({
      totalKm: 200,
      businessPercent: 50,
    });
  });

  it("accepts records that omit their optional fields", () => {
    const logbook = {
      id: "logbook",
      vehicleId: "ute",
      startDate: "2027-01-04",
      endDate: "2027-03-28",
      startOdo: 50_000,
      status: "active",
    } as const;
    const trip = {
      id: "trip",
      logbookId: "logbook",
      date: "2027-01-06",
      startOdo: 50_100,
      endOdo: 50_400,
      purpose: "Site visit",
      business: true,
    };

    const summary = computeLogbookSummary(logbook, [trip]);

    expect(summary).toMatchObject({ totalKm: 400, businessKm: 300, businessPercent: 75 });
  });

  it("does not round the percentage", () => {
    const summary = computeLogbookSummary(buildLogbook({ endOdo: 50_300 }), [buildTrip()]);

    expect(summary.businessPercent).toBeCloseTo(33.333_333, 5);
  });

  it("is 0% without a trip", () => {
    expect(computeLogbookSummary(buildLogbook(), []).businessPercent).toBe(0);
  });

  it("ignores the trips of another logbook", () => {
    expect(computeLogbookSummary(buildLogbook(), [buildTrip({ logbookId: "other" })]).totalKm).toBe(
      0,
    );
  });
});

describe("the period", () => {
  it("ends 83 days after it starts", () => {
    expect(getLogbookEndDate("2028-01-03")).toBe("2028-03-26");
  });

  it.each([
    ["2027-01-10", 1],
    ["2027-01-11", 2],
    ["2027-03-28", 12],
    ["2027-06-01", 12],
  ])("puts %s in week %i", (today, expectedWeekNumber) => {
    expect(getLogbookWeekNumber(buildLogbook(), today)).toBe(expectedWeekNumber);
  });

  it.each([
    ["2027-03-27", false],
    ["2027-03-28", true],
  ])("can be completed on %s: %s", (today, isExpected) => {
    expect(isLogbookDue(buildLogbook(), today)).toBe(isExpected);
  });

  it("counts a trip in the week in which it starts", () => {
    const weeks = listLogbookWeeks(buildLogbook(), [
      buildTrip({ date: "2027-01-17", endDate: "2027-01-18" }),
    ]);

    expect(weeks.map((week) => week.businessKm)).toEqual([0, 100, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
  });
});

it("lists recent purposes once each, newest first", () => {
  const trips = ["Bank", "Depot", "site visit", "", "Site visit"].map((purpose) =>
    buildTrip({ purpose }),
  );

  expect(listRecentPurposes(trips, 2)).toEqual(["Site visit", "Depot"]);
});
