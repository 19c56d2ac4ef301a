import { listShifts, type IncomeSource, type LeavePeriod } from "@paytide/shared";
import { describe, expect, it } from "vitest";

import { buildBudgetData, buildLeavePeriod, buildRoster, TODAY } from "@test/builders";

import { getPreviewRange, listShiftSummaries } from "./rosterDisplay";

function listSummaryTexts(source: IncomeSource, leavePeriods: LeavePeriod[] = []) {
  const budgetData = buildBudgetData({ incomeSources: [source], leavePeriods });
  const shifts = listShifts(budgetData, getPreviewRange(TODAY));
  return listShiftSummaries(source, shifts, TODAY).map(({ text }) => text);
}

describe("listShiftSummaries", () => {
  it("separates days from nights", () => {
    const source = buildRoster({
      rosterOnDays: 7,
      rosterOffDays: 0,
      extraRosterBlocks: [{ onDays: 7, offDays: 7, ratePerShift: 78_000 }],
    });

    expect(listSummaryTexts(source)).toEqual([
      "Days: 25 – 31 Jan",
      "Nights: 11 – 17 Jan, 1 – 7 Feb",
    ]);
  });

  it("lists shifts inside leave as leave", () => {
    const leave = buildLeavePeriod({ start: "2027-01-25", end: "2027-01-31" });

    expect(listSummaryTexts(buildRoster(), [leave])).toEqual([
      "On shift: 11 – 17 Jan, 1 – 7 Feb",
      "Leave: 25 – 31 Jan",
    ]);
  });
});
