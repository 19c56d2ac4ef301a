import { beforeAll, describe, expect, it } from "vitest";

import {
  buildCompleteLogbookData,
  buildGarageData,
  buildTrip,
  buildYearEndReport,
} from "@test/garageBuilders";
import { printPdf } from "@test/printPdf";

import type { Trip } from "../model";
import { renderLogbookCsv } from "./renderLogbookCsv";
import { renderLogbookHtml } from "./renderLogbookHtml";

const PRINT_TIMEOUT_MS = 120_000;
const completeReport = buildYearEndReport(buildCompleteLogbookData(300));

function buildReportOfTrips(...trips: Partial<Trip>[]) {
  return buildYearEndReport(buildGarageData({ trips: trips.map(buildTrip) }));
}

describe("the printed PDF of 300 trips", () => {
  let pageTexts: string[];

  beforeAll(async () => {
    ({ pageTexts } = await printPdf(renderLogbookHtml(completeReport)));
  }, PRINT_TIMEOUT_MS);

  it.each([
    "First day 4 Jan 2027",
    "Last day 28 Mar 2027",
    "Opening odometer (km) 50,000",
    "Closing odometer (km) 59,000",
    "Total kilometres 9,000",
    "Business kilometres 6,300",
    "Business-use percentage 70%",
    "Make Toyota",
    "Model HiLux",
    "Engine capacity (cc) 2,755",
    "Registration 1ABC234",
    "Opening, 1 Jul 2026 (km) 38,200",
    "Closing, 30 Jun 2027 (km) 66,900",
    "Kilometres in the year 28,700",
    "Estimated business kilometres 20,090",
    "Business share (6,300 of 9,000 km) $2,800.00",
    "its income year and the next four",
    "under one tonne and fewer than nine passengers",
  ])("states %j on the first page", (expectedText) => {
    expect(pageTexts[0]).toContain(expectedText);
  });

  it("has both dates, a reason, both readings and the kilometres of every journey", () => {
    const journeyPattern = /\d+ \w{3} 2027 \d+ \w{3} 2027 [A-Z][^\d]+ 5\d,\d{3} 5\d,\d{3} 28/g;

    expect(pageTexts.join(" ").match(journeyPattern)).toHaveLength(300);
  });

  it("repeats the column headings on every page", () => {
    expect(pageTexts.filter((text) => !text.includes("Reason for the journey"))).toEqual([]);
  });
});

describe("the CSV", () => {
  it.each([
    "Total kilometres,9000",
    "Business-use percentage,70%",
    "Registration,1ABC234",
    "Total recorded costs,4000.00",
  ])("has the row %s", (expectedRow) => {
    expect(renderLogbookCsv(completeReport).split("\r\n")).toContain(expectedRow);
  });

  it("has both dates of an overnight journey", () => {
    const csv = renderLogbookCsv(buildReportOfTrips({ endDate: "2027-01-07" }));

    expect(csv).toContain("2027-01-06,2027-01-07,50100,50200,100,Business,Site visit");
  });

  it("keeps a purpose that resembles a formula as text", () => {
    expect(renderLogbookCsv(buildReportOfTrips({ purpose: "=1+1" }))).toContain(`"'=1+1"`);
  });
});

it("escapes a purpose in the PDF", () => {
  expect(renderLogbookHtml(buildReportOfTrips({ purpose: "<b>B&Q" }))).toContain(
    "&lt;b&gt;B&amp;Q",
  );
});

describe.each([
  ["PDF", renderLogbookHtml],
  ["CSV", renderLogbookCsv],
])("the %s", (_format, renderLogbook) => {
  it("says when the logbook is not complete", () => {
    expect(renderLogbook(buildReportOfTrips({}))).toContain("This logbook has not been completed");
  });

  it("is refused while trips overlap", () => {
    const report = buildReportOfTrips({}, { id: "duplicate" });

    expect(() => renderLogbook(report)).toThrow("flaggedTripCount 2");
  });
});
