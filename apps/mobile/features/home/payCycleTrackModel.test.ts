import { computeSafeToSpend } from "@paytide/shared";
import { expect, it } from "vitest";

import {
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildLeavePeriod,
  TODAY,
} from "@test/builders";

import { buildPayCycleTrack } from "./payCycleTrackModel";

function buildTrack(records: Parameters<typeof buildBudgetData>[0]) {
  const budgetData = buildBudgetData({ incomeSources: [buildIncomeSource()], ...records });
  const safeToSpend = computeSafeToSpend(budgetData, { today: TODAY, bufferAmount: 0 });
  return buildPayCycleTrack(budgetData, { safeToSpend, today: TODAY });
}

it("runs from the last payday to the next", () => {
  expect(buildTrack({})).toMatchObject({
    title: "4 days to payday",
    startDate: "2027-01-08",
    endDate: "2027-01-15",
    todayPosition: 3 / 7,
    paydayPosition: null,
  });
});

it("has one dot for the bills of one day", () => {
  const track = buildTrack({ bills: [buildBill(), buildBill({ id: "phone" })] });

  expect(track.billPositions).toEqual([6 / 7]);
});

it("marks a second income's payday inside the cycle", () => {
  const track = buildTrack({
    budget: { primaryIncomeSourceId: "wages" },
    incomeSources: [
      buildIncomeSource(),
      buildIncomeSource({ id: "cafe", anchorDate: "2027-01-12" }),
    ],
  });

  expect(track).toMatchObject({
    title: "Payday is tomorrow",
    endDate: "2027-01-15",
    paydayPosition: 4 / 7,
  });
});

it("extends past a $0 pay to the next real payday", () => {
  const track = buildTrack({ leavePeriods: [buildLeavePeriod()] });

  expect(track).toMatchObject({ title: "11 days to payday", endDate: "2027-01-22" });
});

it("covers the calendar month when there is no income", () => {
  const track = buildTrack({ incomeSources: [] });

  expect(track).toMatchObject({
    title: "21 days left in this cycle",
    startDate: "2027-01-01",
    endDate: "2027-02-01",
  });
});
