import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { LIMITS } from "../model";
import { formatCents, formatCentsForInput, parseCents } from ".";

describe("parseCents", () => {
  it.each([
    ["1,200", 120_000],
    ["$1200.5", 120_050],
    [" 1 200.50 ", 120_050],
    [".5", 50],
    ["\u221220", -2_000],
    ["12,50", 1_250],
    ["1.200,50", 120_050],
    ["A$ 19.99", 1_999],
    ["-$0.00", 0],
    ["99,999,999.99", 9_999_999_999],
  ])("parses %j as %i cents", (text, amount) => {
    expect(parseCents(text)).toEqual({ ok: true, amount });
  });

  it.each([
    ["12.345", "two decimal places"],
    ["1.2.3", "one decimal point"],
    ["abc", "numbers only"],
    ["1e3", "numbers only"],
    ["", "Enter an amount"],
    ["1,20,000", "comma or space"],
    ["100000000", "$99,999,999.99"],
  ])("refuses %j and names the cause", (text, cause) => {
    expect(parseCents(text)).toEqual({ ok: false, reason: expect.stringContaining(cause) });
  });

  it("parses any formatted amount back to its value", () => {
    fc.assert(
      fc.property(fc.integer({ min: -LIMITS.maxAmount, max: LIMITS.maxAmount }), (amount) => {
        expect(parseCents(formatCents(amount))).toEqual({ ok: true, amount });
        expect(parseCents(formatCentsForInput(amount))).toEqual({ ok: true, amount });
      }),
    );
  });
});
