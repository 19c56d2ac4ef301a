import { toDayNumber, type FuelInterval } from "@paytide/shared";

interface EconomyChartGeometry {
  /** Whole litres per 100 km at the top, middle and bottom of the plot. */
  ticks: number[];
  points: { x: number; y: number }[];
}

/** The axis does not start at 0, where a change of one litre would be invisible. */
export function buildEconomyChartGeometry(
  intervals: readonly Pick<FuelInterval, "date" | "litresPer100Km">[],
  { width, height }: { width: number; height: number },
): EconomyChartGeometry {
  const values = intervals.map((interval) => interval.litresPer100Km);
  const minTick = Math.floor(Math.min(...values));
  const step = Math.max(Math.ceil((Math.max(...values) - minTick) / 2), 1);
  const days = intervals.map((interval) => toDayNumber(interval.date));
  const firstDay = Math.min(...days);
  const dayCount = Math.max(Math.max(...days) - firstDay, 1);
  return {
    ticks: [minTick + 2 * step, minTick + step, minTick],
    points: intervals.map(({ date, litresPer100Km }) => ({
      x: ((toDayNumber(date) - firstDay) / dayCount) * width,
      y: (1 - (litresPer100Km - minTick) / (2 * step)) * height,
    })),
  };
}
