import { describe, expect, it } from "vitest";

import { formatCents, formatCompactCents, groupInputDigits } from ".";

describe("formatCents", () => {
  it.each([
    [120_050, {}, "$1,200.50"],
    [-2_000, {}, "−$20.00"],
    [5, { showPlusSign: true }, "+$0.05"],
    [100_000_000, { hideZeroCents: true }, "$1,000,000"],
  ])("formats %i with %j as %s", (amount, options, expected) => {
    expect(formatCents(amount, options)).toBe(expected);
  });
});

describe("formatCompactCents", () => {
  it.each([
    [63_200, "$632"],
    [180_000, "$1.8k"],
    [-1_200_000, "−$12k"],
    [99_960_000, "$1m"],
  ])("formats %i as %s", (amount, expected) => {
    expect(formatCompactCents(amount)).toBe(expected);
  });
});

describe("groupInputDigits", () => {
  it.each([
    ["3690.00", "3,690.00"],
    ["99999999.99", "99,999,999.99"],
    ["999.00", "999.00"],
    ["1200,50", "1200,50"],
    ["", ""],
  ])("formats %j as %j", (text, expectedText) => {
    expect(groupInputDigits(text)).toBe(expectedText);
  });
});
