import { describe, expect, it } from "vitest";

import { getIncomeEvent, listDatedAmounts } from "@test/budgetQueries";
import {
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  buildPayOverride,
  buildRoster,
} from "@test/builders";

import { listShifts } from ".";

const FRIDAY_PAY_ID = "wages_2027-01-15";

describe("fixed pay", () => {
  const incomeSources = [buildIncomeSource()];
  const halfPayLeave = buildLeavePeriod({ kind: "partial", paidPct: 50 });

  it.each([
    ["unpaid", 0],
    ["partial", 48_000],
    ["paid", 80_000],
  ] as const)("is scaled by %s leave", (kind, expected) => {
    const budgetData = buildBudgetData({
      incomeSources,
      leavePeriods: [buildLeavePeriod({ kind, paidPct: 60 })],
    });

    expect(getIncomeEvent(budgetData, FRIDAY_PAY_ID).amount).toBe(expected);
  });

  it("takes the lowest percentage of overlapping leave", () => {
    const budgetData = buildBudgetData({
      incomeSources,
      leavePeriods: [halfPayLeave, buildLeavePeriod({ id: "annual", kind: "paid" })],
    });

    expect(getIncomeEvent(budgetData, FRIDAY_PAY_ID).amount).toBe(40_000);
  });

  it("ignores leave from another job", () => {
    const budgetData = buildBudgetData({
      incomeSources,
      leavePeriods: [buildLeavePeriod({ incomeSourceIds: ["cafe"] })],
    });

    expect(getIncomeEvent(budgetData, FRIDAY_PAY_ID).amount).toBe(80_000);
  });

  it("scales an override by leave", () => {
    const budgetData = buildBudgetData({
      incomeSources,
      leavePeriods: [halfPayLeave],
      payOverrides: [buildPayOverride({ override: 120_000 })],
    });

    expect(getIncomeEvent(budgetData, FRIDAY_PAY_ID)).toMatchObject({
      amount: 60_000,
      expectedAmount: 40_000,
      leaveReduction: 60_000,
      isOverridden: true,
    });
  });

  it("never scales a received amount", () => {
    const budgetData = buildBudgetData({
      incomeSources,
      leavePeriods: [halfPayLeave],
      payOverrides: [buildPayOverride({ override: 120_000, isReceived: true })],
    });

    expect(getIncomeEvent(budgetData, FRIDAY_PAY_ID).amount).toBe(120_000);
  });
});

describe("one-off income", () => {
  const incomeSources = [buildIncomeSource({ frequency: "once" })];

  it("counts in full before its date, even inside leave", () => {
    const budgetData = buildBudgetData({ incomeSources, leavePeriods: [buildLeavePeriod()] });

    expect(getIncomeEvent(budgetData, FRIDAY_PAY_ID)).toMatchObject({
      status: "expected",
      amount: 80_000,
    });
  });

  it("is late and worth 0 from its date", () => {
    expect(
      getIncomeEvent(buildBudgetData({ incomeSources }), FRIDAY_PAY_ID, "2027-01-15"),
    ).toMatchObject({ status: "late", amount: 0 });
  });

  it("counts once it is received", () => {
    const budgetData = buildBudgetData({
      incomeSources,
      payOverrides: [buildPayOverride({ isReceived: true })],
    });

    expect(getIncomeEvent(budgetData, FRIDAY_PAY_ID, "2027-01-20").amount).toBe(80_000);
  });
});

describe("roster pay", () => {
  const incomeSources = [buildRoster()];

  it("pays the shifts of each fortnight in arrears", () => {
    expect(listDatedAmounts(buildBudgetData({ incomeSources }), "2027-03-04")).toEqual([
      ["2027-01-21", 910_000],
      ["2027-02-04", 455_000],
      ["2027-02-18", 455_000],
      ["2027-03-04", 910_000],
    ]);
  });

  it("applies leave to shifts and not to pay dates", () => {
    const budgetData = buildBudgetData({
      incomeSources,
      leavePeriods: [buildLeavePeriod({ start: "2027-02-15", end: "2027-02-28" })],
    });

    expect(listDatedAmounts(budgetData, "2027-03-04").slice(2)).toEqual([
      ["2027-02-18", 455_000],
      ["2027-03-04", 0],
    ]);
  });

  it("rounds partial leave once for the whole pay", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildRoster({ ratePerShift: 10_001 })],
      leavePeriods: [
        buildLeavePeriod({ start: "2027-01-01", end: "2027-01-31", kind: "partial", paidPct: 50 }),
      ],
    });

    expect(getIncomeEvent(budgetData, "wages_2027-01-21").amount).toBe(70_007);
  });

  it("scales an override by the fraction of earnings left after leave", () => {
    const budgetData = buildBudgetData({
      incomeSources,
      leavePeriods: [buildLeavePeriod()],
      payOverrides: [buildPayOverride({ payDate: "2027-01-21", override: 1_400_000 })],
    });

    expect(getIncomeEvent(budgetData, "wages_2027-01-21").amount).toBe(1_300_000);
  });

  it("continues until the last shift is paid", () => {
    const budgetData = buildBudgetData({ incomeSources: [buildRoster({ endDate: "2027-01-26" })] });

    expect(listDatedAmounts(budgetData, "2027-12-31")).toEqual([
      ["2027-01-21", 910_000],
      ["2027-02-04", 130_000],
    ]);
  });

  it("explains a pay for a whole pattern of days and nights", () => {
    const roster = buildRoster({
      rosterOnDays: 7,
      rosterOffDays: 0,
      extraRosterBlocks: [{ onDays: 7, offDays: 7, ratePerShift: 70_000 }],
      payFrequency: "perRoster",
    });

    const pay = getIncomeEvent(buildBudgetData({ incomeSources: [roster] }), "wages_2027-02-11");

    expect(pay.roster).toEqual({
      coveredDates: { startDate: "2027-01-18", endDate: "2027-02-07" },
      shiftCount: 14,
      leaveShiftCount: 0,
      shiftsByRate: [
        { ratePerShift: 65_000, shiftCount: 7 },
        { ratePerShift: 70_000, shiftCount: 7 },
      ],
    });
  });

  it("leaves the days before the first shift out of a new job's first pay", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildRoster({ rosterStartDate: "2027-01-14", firstShiftDate: "2027-01-14" })],
    });

    expect(listDatedAmounts(budgetData, "2027-02-04")).toEqual([
      ["2027-01-21", 260_000],
      ["2027-02-04", 650_000],
    ]);
  });

  it("lists no shift before the first shift date", () => {
    const budgetData = buildBudgetData({
      incomeSources: [buildRoster({ firstShiftDate: "2027-01-16" })],
    });

    const shifts = listShifts(budgetData, { startDate: "2026-12-01", endDate: "2027-01-25" });

    expect(shifts.map(({ date }) => date)).toEqual(["2027-01-16", "2027-01-17", "2027-01-25"]);
  });

  it("repeats the shifts before the roster's start date", () => {
    const shifts = listShifts(buildBudgetData({ incomeSources }), {
      startDate: "2026-12-26",
      endDate: "2027-01-04",
    });

    expect(shifts.map(({ date }) => date)).toEqual(["2026-12-26", "2026-12-27", "2027-01-04"]);
  });
});
