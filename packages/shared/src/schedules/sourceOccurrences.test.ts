import { describe, expect, it } from "vitest";

import {
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildRoster,
  TODAY,
} from "@test/builders";

import { listSourceOccurrences, previewSourceSave } from "./sourceOccurrences";

describe("listSourceOccurrences", () => {
  it("lists a bill paid early as recent, latest first", () => {
    const budgetData = buildBudgetData({
      bills: [
        buildBill({ nextDue: "2027-01-07" }),
        buildBill({ id: "gym", nextDue: "2027-01-08" }),
      ],
      billOverrides: [buildBillOverride({ status: "paid", actualDate: TODAY })],
    });

    const { recent } = listSourceOccurrences(budgetData, { sourceId: "rent", today: TODAY });

    expect(recent.map(({ id }) => id)).toEqual(["rent_2027-01-14", "rent_2027-01-07"]);
  });

  it("passes over a skipped occurrence for the next one", () => {
    const budgetData = buildBudgetData({
      bills: [buildBill()],
      billOverrides: [buildBillOverride({ status: "skipped" })],
    });

    const { next } = listSourceOccurrences(budgetData, { sourceId: "rent", today: TODAY });

    expect(next?.date).toBe("2027-01-21");
  });

  it("finds an invoice that is years late", () => {
    const incomeSources = [buildIncomeSource({ frequency: "once", anchorDate: "2023-05-01" })];

    const { next } = listSourceOccurrences(buildBudgetData({ incomeSources }), {
      sourceId: "wages",
      today: TODAY,
    });

    expect(next?.status).toBe("late");
  });
});

describe("previewSourceSave", () => {
  it("pays the seven shifts already worked at the old rate", () => {
    const budgetData = previewSourceSave(
      buildBudgetData({ incomeSources: [buildRoster({ anchorDate: "2027-01-07" })] }),
      { recordType: "incomeSource", sourceId: "wages", fields: { ratePerShift: 70_000 } },
      TODAY,
    );

    const { next } = listSourceOccurrences(budgetData, { sourceId: "wages", today: TODAY });

    expect(next?.amount).toBe(945_000);
  });
});
