import type { Cents } from "../model";
import { listAxisTicks } from "./listAxisTicks";
import { selectExtremeIndexes } from "./selectExtremeIndexes";

const MAX_POINT_COUNT = 240;

interface BalanceChartInput {
  /** One balance per day. */
  balances: readonly Cents[];
  /** A second series over the same days. */
  comparisonBalances?: readonly Cents[];
  /** An amount that the vertical axis must include. */
  bufferAmount?: Cents;
  width: number;
  height: number;
}

/** Coordinates have their origin at the top left of the plot area. */
export interface BalanceChartGeometry {
  ticks: Cents[];
  linePath: string;
  areaPath: string;
  comparisonPath: string;
  getX: (dayIndex: number) => number;
  getY: (amount: Cents) => number;
}

/** Returns the scales and SVG paths of a balance chart, for the screen and for the PDF. */
export function buildBalanceChartGeometry({
  balances,
  comparisonBalances = [],
  bufferAmount = 0,
  width,
  height,
}: BalanceChartInput): BalanceChartGeometry {
  const amounts = [...balances, ...comparisonBalances, bufferAmount];
  const ticks = listAxisTicks(Math.min(...amounts), Math.max(...amounts));
  const minTick = Math.min(...ticks);
  const maxTick = Math.max(...ticks);

  function getX(dayIndex: number): number {
    return (dayIndex / Math.max(balances.length - 1, 1)) * width;
  }

  function getY(amount: Cents): number {
    return ((maxTick - amount) / (maxTick - minTick)) * height;
  }

  function buildLinePath(series: readonly Cents[]): string {
    const points = selectExtremeIndexes(series, MAX_POINT_COUNT).map(
      (dayIndex) => `${getX(dayIndex).toFixed(1)} ${getY(series[dayIndex] ?? 0).toFixed(1)}`,
    );
    return points.length === 0 ? "" : `M${points.join("L")}`;
  }

  const linePath = buildLinePath(balances);
  return {
    ticks,
    linePath,
    areaPath: linePath && `${linePath}V${getY(0).toFixed(1)}H0Z`,
    comparisonPath: buildLinePath(comparisonBalances),
    getX,
    getY,
  };
}
