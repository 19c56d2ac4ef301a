import type { Cents, FuelEntry, IsoDate } from "../model";

interface FuelUse {
  distanceKm: number;
  litres: number;
  cost: Cents;
}

export interface FuelRates {
  litresPer100Km: number;
  /** Unrounded. */
  centsPerKm: number;
}

/** The driving between two full tanks. `entryId` and `date` are those of the second. */
export interface FuelInterval extends FuelUse, FuelRates {
  entryId: string;
  date: IsoDate;
}

export interface FuelEconomy {
  /** Oldest first. */
  intervals: FuelInterval[];
  /** Weighted by distance. Null without an interval. */
  average: FuelRates | null;
}

function sumField<Name extends string>(items: readonly Record<Name, number>[], name: Name): number {
  return items.reduce((total, item) => total + item[name], 0);
}

function computeRates(
  purchases: readonly Omit<FuelUse, "distanceKm">[],
  distanceKm: number,
): FuelUse & FuelRates {
  const litres = sumField(purchases, "litres");
  const cost = sumField(purchases, "cost");
  return {
    distanceKm,
    litres,
    cost,
    litresPer100Km: (litres * 100) / distanceKm,
    centsPerKm: cost / distanceKm,
  };
}

/** Measures from full tank to full tank, the only span over which fuel bought equals fuel used. */
export function computeFuelEconomy(entries: readonly FuelEntry[]): FuelEconomy {
  const intervals: FuelInterval[] = [];
  let fullTankOdo: number | null = null;
  let purchases: FuelEntry[] = [];

  for (const entry of [...entries].sort((first, second) => first.odometer - second.odometer)) {
    purchases.push(entry);
    if (entry.followsMissedFill) {
      fullTankOdo = null;
    }
    if (!entry.isFullTank || entry.odometer === fullTankOdo) {
      continue;
    }
    if (fullTankOdo !== null) {
      const rates = computeRates(purchases, entry.odometer - fullTankOdo);
      intervals.push({ entryId: entry.id, date: entry.date, ...rates });
    }
    fullTankOdo = entry.odometer;
    purchases = [];
  }

  const distanceKm = sumField(intervals, "distanceKm");
  return { intervals, average: distanceKm === 0 ? null : computeRates(intervals, distanceKm) };
}
