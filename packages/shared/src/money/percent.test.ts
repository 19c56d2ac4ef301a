import { describe, expect, it } from "vitest";

import { applyPercent, applyRatio } from ".";

describe("applyPercent", () => {
  it("rounds half a cent up", () => {
    expect(applyPercent(10_001, 50)).toBe(5_001);
  });
});

describe("applyRatio", () => {
  it("rounds less than half a cent down", () => {
    expect(applyRatio(100, 1, 3)).toBe(33);
  });

  it("rounds half up when the product exceeds 2^53", () => {
    expect(applyRatio(9_999_999_999, 499_999_999_999, 999_999_999_998)).toBe(5_000_000_000);
  });
});
