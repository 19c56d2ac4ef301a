import {
  addDays,
  buildLogbookReport,
  type BudgetData,
  type FuelEntry,
  type Logbook,
  type RecordChange,
  type Trip,
  type Vehicle,
} from "@paytide/shared";

import { buildBudgetData, TODAY } from "./builders";

export const UTE: Vehicle = {
  id: "ute",
  name: "Work ute",
  plate: "1ABC234",
  fuelType: "Diesel",
  make: "Toyota",
  model: "HiLux",
  engineCapacityCc: 2_755,
};

/** Starts a week before `TODAY`, at 50,000 km. */
export function buildLogbook(fields: Partial<Logbook> = {}): Logbook {
  return {
    id: "logbook",
    vehicleId: UTE.id,
    startDate: "2027-01-04",
    endDate: "2027-03-28",
    startOdo: 50_000,
    endOdo: null,
    status: "active",
    mergedIntoId: null,
    ...fields,
  };
}

export function buildTrip(fields: Partial<Trip> = {}): Trip {
  return {
    id: "siteVisit",
    logbookId: "logbook",
    date: "2027-01-06",
    endDate: null,
    startOdo: 50_100,
    endOdo: 50_200,
    purpose: "Site visit",
    business: true,
    ...fields,
  };
}

export function buildFuelEntry(fields: Partial<FuelEntry> = {}): FuelEntry {
  return {
    id: "fill",
    vehicleId: UTE.id,
    date: TODAY,
    litres: 50,
    cost: 10_000,
    odometer: 50_000,
    isFullTank: true,
    followsMissedFill: false,
    ...fields,
  };
}

export function toTripChange({ id, ...fields }: Trip): RecordChange {
  return { recordType: "trip", recordId: id, fields };
}

export function toLogbookChange({ id, ...fields }: Logbook): RecordChange {
  return { recordType: "logbook", recordId: id, fields };
}

/** Returns a budget with `UTE`, an active logbook and one trip. */
export function buildGarageData(collections: Partial<BudgetData> = {}) {
  return buildBudgetData({
    budget: { balanceDate: "2027-01-04" },
    vehicles: [UTE],
    logbooks: [buildLogbook()],
    trips: [buildTrip()],
    ...collections,
  });
}

const PURPOSES = [
  "Quote for the Nguyens, Penrith",
  "Timber from the supplier",
  "Site inspection, Katoomba",
  "",
];

/** A trip of 28 km starts every 30 km, and three in four are for business: 70% business use. */
export function buildCompleteLogbookData(tripCount: number) {
  const logbook = buildLogbook({ status: "complete", endOdo: 50_000 + tripCount * 30 });
  const trips = Array.from({ length: tripCount }, (_trip, index) => {
    const purpose = PURPOSES[index % PURPOSES.length];
    const date = addDays(logbook.startDate, Math.floor((index * 84) / tripCount));
    const startOdo = logbook.startOdo + index * 30;
    return buildTrip({
      id: `trip${index}`,
      date,
      startOdo,
      endOdo: startOdo + 28,
      purpose,
      business: purpose !== "",
    });
  });
  return buildGarageData({
    logbooks: [logbook],
    trips,
    fuelEntries: [buildFuelEntry({ cost: 312_000 })],
    serviceEntries: [
      { id: "service", vehicleId: UTE.id, date: TODAY, odometer: 50_000, cost: 88_000, notes: "" },
    ],
    odometerYears: [
      {
        id: "ute_2026",
        vehicleId: UTE.id,
        incomeYear: 2026,
        openingOdo: 38_200,
        closingOdo: 66_900,
      },
    ],
  });
}

/** Returns the first logbook's report for 2026–27, just after that year has ended. */
export function buildYearEndReport(budgetData: BudgetData) {
  const { vehicles, logbooks } = budgetData;
  return buildLogbookReport(budgetData, {
    vehicle: vehicles[0],
    logbook: logbooks[0],
    incomeYear: 2026,
    today: "2027-07-05",
  });
}
