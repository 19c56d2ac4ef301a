import { listEntryReadings } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import { TODAY } from "@test/builders";
import { buildFuelEntry, buildGarageData, buildLogbook, buildTrip } from "@test/garageBuilders";

import { addOdometerOrderCheck, fuelFormSchema, serviceFormSchema } from "./entries/entryForms";
import { createYearFormSchema } from "./logbook/logbookForms";
import { createTripFormSchema, getTripFormValues, suggestStartOdo } from "./logbook/tripForm";
import { vehicleFormSchema } from "./vehicles/vehicleForm";

describe("litres", () => {
  it.each([
    ["52.4", 52.4],
    ["52,4", 52.4],
    [" 41.237 L", 41.237],
    ["60 litres", 60],
    [".5", 0.5],
  ])("parses %j", (text, expectedLitres) => {
    expect(fuelFormSchema.shape.litres.parse(text)).toBe(expectedLitres);
  });

  it.each(["", "0", "-5", "1,200", "1.2.3", "2001", "full"])("refuses %j", (text) => {
    expect(fuelFormSchema.shape.litres.safeParse(text).success).toBe(false);
  });
});

it.each([
  ["2755", 2_755],
  ["2,755 cc", 2_755],
  ["2.8", 2_800],
  ["3L", 3_000],
  [" ", null],
])("parses the engine size %j", (text, expectedCc) => {
  expect(vehicleFormSchema.shape.engineCapacityCc.parse(text)).toBe(expectedCc);
});

describe("a reading below that of an earlier fill-up", () => {
  const fuelEntry = buildFuelEntry({ date: "2027-01-02", odometer: 50_000 });
  const readings = listEntryReadings(buildGarageData({ fuelEntries: [fuelEntry] }), "ute");
  const values = { date: TODAY, odometer: "5060", cost: "90", isExpense: false };

  it("is refused for a service", () => {
    const schema = addOdometerOrderCheck(serviceFormSchema, readings);

    const result = schema.safeParse({ ...values, notes: "" });

    expect(result.error?.issues).toMatchObject([
      {
        path: ["odometer"],
        message:
          "The odometer was already 50,000 km at the fill-up on 2 Jan 2027. Check both readings.",
      },
    ]);
  });

  it("is accepted as a correction of that fill-up", () => {
    const schema = addOdometerOrderCheck(fuelFormSchema, readings, fuelEntry);

    const result = schema.safeParse({ ...fuelEntry, ...values, litres: "50" });

    expect(result.data?.odometer).toBe(5_060);
  });
});

it("refuses an income year that closes below its opening reading", () => {
  const schema = createYearFormSchema(2026, []);

  const result = schema.safeParse({ openingOdo: "38,200", closingOdo: "3820" });

  expect(result.error?.issues).toMatchObject([{ path: ["closingOdo"] }]);
});

describe("the trip form", () => {
  const context = { logbook: buildLogbook(), trips: [buildTrip({ date: "2027-01-06" })] };
  const schema = createTripFormSchema(context);
  const values = { ...getTripFormValues(context, TODAY), endOdo: "50,240 km", purpose: "Depot" };

  it.each([
    ["2027-01-05", 50_000],
    ["2027-01-06", 50_200],
  ])("suggests the last reading up to %s", (date, expectedOdo) => {
    expect(suggestStartOdo(context, date)).toBe(expectedOdo);
  });

  it("needs only an end reading and a purpose", () => {
    expect(schema.parse(values)).toMatchObject({ date: TODAY, startOdo: 50_200, endOdo: 50_240 });
  });

  it("refuses a purpose of only spaces", () => {
    expect(schema.safeParse({ ...values, purpose: "  " }).error?.issues).toMatchObject([
      { path: ["purpose"] },
    ]);
  });

  it("asks for a missing reading before it compares trips", () => {
    expect(schema.safeParse({ ...values, endOdo: "" }).error?.issues).toMatchObject([
      { message: "Enter the odometer reading." },
    ]);
  });
});
