import { describe, expect, it } from "vitest";

import { buildBill, buildBudgetData, buildSetAside, TODAY } from "@test/builders";

import { listDueTransfers, listSetAsideSuggestions, listSettledSetAsides } from "./setAsidePrompts";

const REGO = buildBill({ id: "rego", amount: 86_000, frequency: "yearly", nextDue: "2027-02-01" });
const REGO_SET_ASIDE = buildSetAside({ billId: "rego", dueDate: "2027-02-01", saved: 20_000 });

describe("listSetAsideSuggestions", () => {
  it.each([
    ["a large yearly bill", {}, 1],
    ["a $200 quarterly bill", { frequency: "quarterly", amount: 20_000 }, 1],
    ["a small yearly bill", { amount: 9_900 }, 0],
    ["a large monthly bill", { frequency: "monthly" }, 0],
    ["a small share of a large bill", { shared: true, myShare: 10 }, 0],
  ] as const)("handles %s", (_description, fields, expectedCount) => {
    const budgetData = buildBudgetData({ bills: [{ ...REGO, ...fields }] });

    expect(listSetAsideSuggestions(budgetData, { today: TODAY })).toHaveLength(expectedCount);
  });

  it("leaves out a bill that has a set-aside", () => {
    const budgetData = buildBudgetData({ bills: [REGO], setAsides: [REGO_SET_ASIDE] });

    expect(listSetAsideSuggestions(budgetData, { today: TODAY })).toEqual([]);
  });
});

describe("listSettledSetAsides", () => {
  it("pairs a set-aside with the next occurrence once its bill is assumed paid", () => {
    const budgetData = buildBudgetData({ bills: [REGO], setAsides: [REGO_SET_ASIDE] });

    const settled = listSettledSetAsides(budgetData, { today: "2027-02-02" });

    expect(settled).toMatchObject([{ nextBill: { id: "rego_2028-02-01" } }]);
  });

  it("has no next occurrence for a bill that has ended", () => {
    const bills = [{ ...REGO, endDate: "2027-02-01" }];
    const budgetData = buildBudgetData({ bills, setAsides: [REGO_SET_ASIDE] });

    expect(listSettledSetAsides(budgetData, { today: "2027-02-02" })).toMatchObject([
      { nextBill: null },
    ]);
  });
});

describe("listDueTransfers", () => {
  it.each([
    ["2027-01-24", 0],
    ["2027-01-25", 1],
    ["2027-02-01", 1],
    ["2027-02-02", 0],
  ])("on %s lists %i for a bill due on 1 February", (today, expectedCount) => {
    const budgetData = buildBudgetData({ bills: [REGO], setAsides: [REGO_SET_ASIDE] });

    expect(listDueTransfers(budgetData, { today })).toHaveLength(expectedCount);
  });

  it("lists none when the money is in this account", () => {
    const setAsides = [{ ...REGO_SET_ASIDE, savedInAccountAmount: 20_000 }];
    const budgetData = buildBudgetData({ bills: [REGO], setAsides });

    expect(listDueTransfers(budgetData, { today: "2027-01-30" })).toEqual([]);
  });
});
