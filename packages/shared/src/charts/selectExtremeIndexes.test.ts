import fc from "fast-check";
import { expect, it } from "vitest";

import { selectExtremeIndexes } from "./selectExtremeIndexes";

const longSeries = fc.array(fc.integer(), { minLength: 21, maxLength: 400, size: "max" });

it("keeps every index of a short series", () => {
  expect(selectExtremeIndexes([5, 3, 8], 20)).toEqual([0, 1, 2]);
});

it("returns at most maxCount indexes", () => {
  fc.assert(
    fc.property(longSeries, (values) => {
      expect(selectExtremeIndexes(values, 20).length).toBeLessThanOrEqual(20);
    }),
  );
});

it("keeps the first index of the minimum", () => {
  fc.assert(
    fc.property(longSeries, (values) => {
      expect(selectExtremeIndexes(values, 20)).toContain(values.indexOf(Math.min(...values)));
    }),
  );
});

it("keeps each one-day low of a five-year series", () => {
  const lowIndexes = [100, 465, 830, 1195, 1560];
  const values = Array.from({ length: 1827 }, (_, index) => (lowIndexes.includes(index) ? 1 : 9));

  expect(selectExtremeIndexes(values, 240)).toEqual(expect.arrayContaining(lowIndexes));
});
