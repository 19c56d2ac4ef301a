import { describe, expect, it } from "vitest";

import { listDatedAmounts } from "@test/budgetQueries";
import { buildBill, buildBudgetData, buildScheduleVersion } from "@test/builders";

describe("schedule versions", () => {
  const bill = buildBill({ nextDue: "2026-12-31" });
  const earlierTerms = { name: "Rent", amount: 25_000, frequency: "weekly", nextDue: "2026-12-31" };

  it.each([
    ["all", earlierTerms],
    ["only the changed", { amount: 25_000 }],
  ])("applies a version that holds %s fields", (_, fields) => {
    const budgetData = buildBudgetData({
      bills: [bill],
      scheduleVersions: [buildScheduleVersion({ fields })],
    });

    expect(listDatedAmounts(budgetData, "2027-01-14")).toEqual([
      ["2026-12-31", -25_000],
      ["2027-01-07", -25_000],
      ["2027-01-14", -30_000],
    ]);
  });

  it("keeps the past of a deleted bill through its versions", () => {
    const budgetData = buildBudgetData({
      scheduleVersions: [
        buildScheduleVersion({ fields: earlierTerms }),
        buildScheduleVersion({ endDate: "2027-01-01", fields: { amount: 20_000 } }),
      ],
    });

    expect(listDatedAmounts(budgetData, "2027-12-31")).toEqual([
      ["2026-12-31", -20_000],
      ["2027-01-07", -25_000],
    ]);
  });
});
