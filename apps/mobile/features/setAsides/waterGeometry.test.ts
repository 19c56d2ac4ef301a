import { describe, expect, it } from "vitest";

import { buildWaterPath, getAmountAtLevel, getDragStep } from "./waterGeometry";

describe("getDragStep", () => {
  it.each([
    [50, 100],
    [10_000, 100],
    [30_000, 500],
    [86_000, 1_000],
    [240_000, 5_000],
    [100_000_000, 1_000_000],
  ])("divides a target of %i cents into steps of %i", (target, expectedStep) => {
    expect(getDragStep(target)).toBe(expectedStep);
  });
});

describe("getAmountAtLevel", () => {
  it("rounds to the nearest step", () => {
    expect(getAmountAtLevel(0.5, 21_240, 500)).toBe(10_500);
  });

  it("reaches a target that is not a multiple of the step", () => {
    expect(getAmountAtLevel(1, 21_240, 500)).toBe(21_240);
  });

  it("does not round above the target", () => {
    expect(getAmountAtLevel(0.999, 21_490, 500)).toBe(21_490);
  });
});

describe("buildWaterPath", () => {
  it.each([0, 0.01, 0.5, 0.99, 1])("stays inside the bar at level %f", (level) => {
    const path = buildWaterPath(80, 100, level, 0.25);

    const yValues = [...path.matchAll(/ (-?[\d.]+)/g)].map(([, y]) => Number(y));
    expect(Math.min(...yValues)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...yValues)).toBe(100);
  });
});
