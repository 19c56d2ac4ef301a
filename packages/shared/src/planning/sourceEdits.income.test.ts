import { describe, expect, it } from "vitest";

import { getIncomeEvent, listDatedAmounts } from "@test/budgetQueries";
import { buildBudgetData, buildIncomeSource, buildRoster, TODAY } from "@test/builders";

import { findPrimaryIncomeSource, getCurrentPayCycle } from "../forecast";
import { applyRecordChanges, type BudgetData, type IncomeSource } from "../model";
import { planSourceSave, type SourceSaveInput } from ".";

const today = TODAY;

function saveWages(
  data: BudgetData,
  fields: Partial<IncomeSource>,
  options: Pick<SourceSaveInput, "today" | "scope"> = { today },
) {
  return applyRecordChanges(
    data,
    planSourceSave(data, {
      recordType: "incomeSource",
      sourceId: "wages",
      fields,
      ...options,
    }),
  );
}

describe("a change of payday", () => {
  it.each([
    [
      "does not pay twice in the month",
      "2026-12-08",
      14,
      ["2026-12-08", "2027-01-08", "2027-02-14"],
    ],
    ["does not lose the month's pay", "2026-12-14", 8, ["2026-12-14", "2027-01-14", "2027-02-08"]],
  ])("%s", (_, anchorDate, dayOfMonth, expected) => {
    const budgetData = buildBudgetData({
      incomeSources: [buildIncomeSource({ frequency: "monthly", anchorDate })],
    });

    const changedData = saveWages(budgetData, { dayOfMonth });

    expect(listDatedAmounts(changedData, "2027-02-28").map(([date]) => date)).toEqual(expected);
  });

  it("stretches the current cycle to the new payday", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildIncomeSource({ anchorDate: "2027-01-08" })],
    });

    const changedData = saveWages(budgetData, { anchorDate: "2027-01-19" });

    expect(getCurrentPayCycle(changedData, { today })).toMatchObject({
      startDate: "2027-01-08",
      endDate: "2027-01-18",
    });
  });
});

describe("a roster", () => {
  const budgetData = buildBudgetData({ incomeSources: [buildRoster()] });
  const options = { today: "2027-01-28" };

  it("pays shifts already worked at the old rate", () => {
    const changedData = saveWages(budgetData, { ratePerShift: 70_000 }, options);

    expect(getIncomeEvent(changedData, "wages_2027-02-04").roster?.shiftsByRate).toEqual([
      { ratePerShift: 65_000, shiftCount: 3 },
      { ratePerShift: 70_000, shiftCount: 4 },
    ]);
  });

  it("pays shifts already worked after a pause", () => {
    expect(
      listDatedAmounts(saveWages(budgetData, { active: false }, options), "2027-12-31"),
    ).toEqual([
      ["2027-01-21", 910_000],
      ["2027-02-04", 195_000],
    ]);
  });

  it("is unchanged by a pause and a resume on one day", () => {
    const resumedData = saveWages(
      saveWages(budgetData, { active: false }, options),
      { active: true },
      options,
    );

    expect(listDatedAmounts(resumedData, "2027-06-30")).toEqual(
      listDatedAmounts(budgetData, "2027-06-30"),
    );
  });

  it("keeps the shifts worked before its first pay through a pause and a resume", () => {
    const resumedData = saveWages(saveWages(budgetData, { active: false }), { active: true });

    expect(getIncomeEvent(resumedData, "wages_2027-01-21").amount).toBe(910_000);
  });
});

describe("a roster with earlier terms", () => {
  const fromToday = { today: "2027-01-28" };
  const correctPast = { ...fromToday, scope: "correctPast" } as const;
  const nightBlock = { onDays: 7, offDays: 7, ratePerShift: 70_000 };
  const roster = buildRoster({
    rosterOnDays: 7,
    rosterOffDays: 0,
    extraRosterBlocks: [nightBlock],
  });
  const budgetData = saveWages(
    buildBudgetData({ incomeSources: [roster] }),
    { ratePerShift: 66_000 },
    fromToday,
  );

  it("corrects the rate of a later block in past pays", () => {
    const extraRosterBlocks = [{ ...nightBlock, ratePerShift: 75_000 }];

    const changedData = saveWages(budgetData, { extraRosterBlocks }, correctPast);

    expect(getIncomeEvent(changedData, "wages_2027-01-21").amount).toBe(980_000);
  });

  it("corrects the first shift date in past pays", () => {
    const changedData = saveWages(budgetData, { firstShiftDate: "2027-01-11" }, correctPast);

    expect(getIncomeEvent(changedData, "wages_2027-01-21").amount).toBe(490_000);
  });

  it("keeps an earlier job's pays when a later job's first shift date is corrected", () => {
    const newJobData = saveWages(budgetData, { firstShiftDate: "2027-02-15" }, fromToday);

    const changedData = saveWages(newJobData, { firstShiftDate: "2027-02-16" }, correctPast);

    expect(getIncomeEvent(changedData, "wages_2027-01-21").amount).toBe(945_000);
  });
});

describe("the primary income source", () => {
  it.each([
    ["weekly", "wages"],
    ["once", null],
  ] as const)("after adding a first %s source is %s", (frequency, expected) => {
    expect(
      saveWages(buildBudgetData(), buildIncomeSource({ frequency })).budget.primaryIncomeSourceId,
    ).toBe(expected);
  });

  it("passes to another source during a pause", () => {
    const budgetData = buildBudgetData({
      incomeSources: [
        buildIncomeSource({ anchorDate: "2027-01-01" }),
        buildIncomeSource({ id: "cafe" }),
      ],
    });

    expect(findPrimaryIncomeSource(saveWages(budgetData, { active: false }), { today })?.id).toBe(
      "cafe",
    );
  });
});
