import { expect, it } from "vitest";

import { buildBalanceChartGeometry } from "./buildBalanceChartGeometry";

const size = { width: 200, height: 60 };

it("draws the line across the full width, with higher balances nearer the top", () => {
  const { linePath } = buildBalanceChartGeometry({ balances: [0, 600_000, 300_000], ...size });

  expect(linePath).toBe("M0.0 60.0L100.0 0.0L200.0 30.0");
});

it("extends the axis below $0 for a negative balance", () => {
  const { ticks } = buildBalanceChartGeometry({ balances: [-45_000, 190_000], ...size });

  expect(ticks).toEqual([-80_000, 0, 80_000, 160_000, 240_000]);
});

it("extends the axis to a buffer above every balance", () => {
  const { ticks } = buildBalanceChartGeometry({ balances: [100], bufferAmount: 60_000, ...size });

  expect(ticks).toEqual([0, 20_000, 40_000, 60_000]);
});

it("gives an empty budget an axis with a non-zero span", () => {
  const { ticks } = buildBalanceChartGeometry({ balances: [0, 0], ...size });

  expect(ticks).toEqual([0, 4_000, 8_000, 12_000]);
});
