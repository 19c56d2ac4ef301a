import { pickChangedFields } from "../planning";
import {
  getOdometerYearId,
  type BudgetData,
  type Cents,
  type IsoDate,
  type Logbook,
  type OdometerYear,
  type RecordChange,
} from "../model";
import { sumCents } from "../money";

export type VehicleYear = Pick<OdometerYear, "vehicleId" | "incomeYear">;
export type YearReadings = Pick<OdometerYear, "openingOdo" | "closingOdo">;

const FOLLOWING_YEAR_COUNT = 4;

/** Returns the calendar year of the 1 July on or before `date`. */
export function getIncomeYear(date: IsoDate): number {
  const calendarYear = Number(date.slice(0, 4));
  return date < `${calendarYear}-07-01` ? calendarYear - 1 : calendarYear;
}

/** Returns "2026–27". */
export function formatIncomeYear(incomeYear: number): string {
  return `${incomeYear}–${String(incomeYear + 1).slice(2)}`;
}

/** Lists the income years that `logbook` serves and that have begun by `today`. */
export function listServedIncomeYears(logbook: Logbook, today: IsoDate): number[] {
  const firstYear = getIncomeYear(logbook.startDate);
  const elapsedYearCount = Math.max(getIncomeYear(today) - firstYear, 0);
  const length = Math.min(elapsedYearCount, FOLLOWING_YEAR_COUNT) + 1;
  return Array.from({ length }, (_year, index) => firstYear + index);
}

/** Returns the conditions of the logbook method, as sentences for the screen and the exports. */
export function listLogbookConditions(logbook: Logbook): string[] {
  const firstYear = getIncomeYear(logbook.startDate);
  const lastYear = firstYear + FOLLOWING_YEAR_COUNT;
  return [
    `A completed logbook serves its income year and the next four (${formatIncomeYear(firstYear)} to ${formatIncomeYear(lastYear)}), unless the car's use changes. Each of those years needs its own opening and closing odometer readings.`,
    "The logbook method is for cars that carry under one tonne and fewer than nine passengers.",
  ];
}

/** One year closes where the next opens, so a missing reading is taken from the adjacent year. */
export function getYearReadings(
  { odometerYears }: Pick<BudgetData, "odometerYears">,
  { vehicleId, incomeYear }: VehicleYear,
): YearReadings {
  const findYear = (offset: number): OdometerYear | undefined =>
    odometerYears.find(({ id }) => id === getOdometerYearId(vehicleId, incomeYear + offset));
  return {
    openingOdo: findYear(0)?.openingOdo ?? findYear(-1)?.closingOdo ?? null,
    closingOdo: findYear(0)?.closingOdo ?? findYear(1)?.openingOdo ?? null,
  };
}

/** Writes only the readings that changed, so that another device's other reading survives. */
export function planYearReadings(
  { vehicleId, incomeYear }: VehicleYear,
  previousReadings: YearReadings,
  readings: YearReadings,
): RecordChange[] {
  const fields = { vehicleId, incomeYear, ...pickChangedFields(previousReadings, readings) };
  return [
    { recordType: "odometerYear", recordId: getOdometerYearId(vehicleId, incomeYear), fields },
  ];
}

export function sumYearCosts(
  entries: readonly { vehicleId: string; date: IsoDate; cost: Cents }[],
  { vehicleId, incomeYear }: VehicleYear,
): Cents {
  const yearEntries = entries.filter(
    (entry) => entry.vehicleId === vehicleId && getIncomeYear(entry.date) === incomeYear,
  );
  return sumCents(yearEntries, (entry) => entry.cost);
}
