import { describe, expect, it } from "vitest";

import { buildSetAside } from "@test/builders";

import { parseBudgetData } from ".";

const budget = { id: "owner", balanceDate: "2027-01-11" };

describe("parseBudgetData", () => {
  it("applies defaults to a bill that has only its required fields", () => {
    const bill = {
      id: "rent",
      name: "Rent",
      amount: 1,
      frequency: "weekly",
      nextDue: "2027-01-14",
    };

    const { bills } = parseBudgetData({ budget, bills: [bill] });

    expect(bills).toMatchObject([
      { active: true, endDate: null, shared: false, businessDayAdjustment: "none" },
    ]);
  });

  it("derives the id of an override from its occurrence", () => {
    const payOverrides = [{ incomeSourceId: "wages", payDate: "2027-01-15" }];

    expect(parseBudgetData({ budget, payOverrides }).payOverrides[0].id).toBe("wages_2027-01-15");
  });

  it("clamps the savings of a set-aside to its target", () => {
    const setAsides = [{ ...buildSetAside(), target: 100, saved: 300, savedInAccountAmount: 200 }];

    expect(parseBudgetData({ budget, setAsides }).setAsides).toMatchObject([
      { saved: 100, savedInAccountAmount: 100 },
    ]);
  });

  it("names the field of a date that does not exist", () => {
    expect(() => parseBudgetData({ budget: { ...budget, balanceDate: "2027-02-29" } })).toThrow(
      "balanceDate",
    );
  });
});
