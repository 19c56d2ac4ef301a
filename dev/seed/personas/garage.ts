import {
  addDays,
  countDaysBetween,
  getIncomeYear,
  getLogbookEndDate,
  parseBudgetData,
  type BudgetData,
  type FuelEntry,
  type IsoDate,
  type ServiceEntry,
  type Trip,
} from "@paytide/shared";

const VEHICLE = {
  id: "prado",
  name: "The Prado",
  plate: "1HKT482",
  fuelType: "Diesel",
  make: "Toyota",
  model: "Prado GXL",
  engineCapacityCc: 2_755,
};
const LOGBOOK_ID = "prado-logbook";
const LOGBOOK_AGE_DAYS = 52;
const CURRENT_ODOMETER = 68_420;
const KM_PER_DAY = 62;
const DIESEL_CENTS_PER_LITRE = 189;

/** No journey exceeds `KM_PER_DAY`, so one journey a day never overlaps the next. */
const JOURNEYS = [
  { purpose: "Parts from Welshpool", distanceKm: 54, business: true },
  { purpose: "Tools to Kewdale", distanceKm: 61, business: true },
  { purpose: "Beach", distanceKm: 38, business: false },
  { purpose: "Training at Jandakot", distanceKm: 58, business: true },
  { purpose: "Pump job, Kwinana", distanceKm: 62, business: true },
  { purpose: "Tools to Kewdale", distanceKm: 47, business: true },
  null,
  { purpose: "Parts from Welshpool", distanceKm: 56, business: true },
  { purpose: "Groceries", distanceKm: 14, business: false },
  { purpose: "Pump job, Kwinana", distanceKm: 60, business: true },
];

const SERVICES = [
  { ageDays: 135, cost: 48_900, notes: "60,000 km service" },
  { ageDays: 178, cost: 126_000, notes: "Four all-terrain tyres" },
  { ageDays: 297, cost: 71_450, notes: "50,000 km service and front brake pads" },
];

/** Returns the reading at the start of `date`. */
function getOdometer(date: IsoDate, today: IsoDate): number {
  return CURRENT_ODOMETER - countDaysBetween(date, today) * KM_PER_DAY;
}

function buildTrips(startDate: IsoDate, today: IsoDate): Trip[] {
  return Array.from({ length: LOGBOOK_AGE_DAYS }).flatMap((_day, index) => {
    const journey = JOURNEYS[index % JOURNEYS.length];
    if (!journey) {
      return [];
    }
    const { distanceKm, ...fields } = journey;
    const date = addDays(startDate, index);
    const startOdo = getOdometer(date, today);
    return {
      ...fields,
      id: `trip-${index}`,
      logbookId: LOGBOOK_ID,
      date,
      endDate: null,
      startOdo,
      endOdo: startOdo + distanceKm,
    };
  });
}

function buildFuelEntries(today: IsoDate): Partial<FuelEntry>[] {
  return Array.from({ length: 12 }, (_entry, index) => {
    const date = addDays(today, -3 - index * 10);
    const litres = Math.round(575 + 45 * Math.sin(index * 1.1) + index * 3) / 10;
    const cost = Math.round(litres * DIESEL_CENTS_PER_LITRE);
    return {
      id: `fill-${index}`,
      vehicleId: VEHICLE.id,
      date,
      litres,
      cost,
      odometer: getOdometer(date, today),
    };
  });
}

function buildServiceEntries(today: IsoDate): ServiceEntry[] {
  return SERVICES.map(({ ageDays, ...fields }, index) => {
    const date = addDays(today, -ageDays);
    return {
      ...fields,
      id: `service-${index}`,
      vehicleId: VEHICLE.id,
      date,
      odometer: getOdometer(date, today),
    };
  });
}

/** Adds a car with fuel and service history, and a logbook in its eighth week. */
export function addGarage(budgetData: BudgetData, today: IsoDate): BudgetData {
  const vehicleId = VEHICLE.id;
  const startDate = addDays(today, -LOGBOOK_AGE_DAYS);
  const incomeYear = getIncomeYear(startDate);
  return parseBudgetData({
    ...budgetData,
    vehicles: [VEHICLE],
    odometerYears: [
      { vehicleId, incomeYear, openingOdo: getOdometer(`${incomeYear}-07-01`, today) },
    ],
    fuelEntries: buildFuelEntries(today),
    serviceEntries: buildServiceEntries(today),
    logbooks: [
      {
        id: LOGBOOK_ID,
        vehicleId,
        startDate,
        endDate: getLogbookEndDate(startDate),
        startOdo: getOdometer(startDate, today),
      },
    ],
    trips: buildTrips(startDate, today),
  });
}
