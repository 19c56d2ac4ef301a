import {
  addDays,
  applySimulation,
  computeForecast,
  computeSafeToSpend,
  listDates,
  parseBudgetData,
  userSettingsSchema,
  type IsoDate,
} from "@paytide/shared";
import { describe, expect, it } from "vitest";

import { buildCoupleAccount, buildFifoWorkerAccount, buildStudentAccount } from ".";
import type { AccountContent } from "../buildServerDocuments";

/** A leap year, so that every day of every month is a start date. */
const START_DATES = listDates({ startDate: "2028-01-01", endDate: "2028-12-31" });

function computeMeter(buildAccount: (today: IsoDate) => AccountContent, today: IsoDate) {
  const { budgetData, settings } = buildAccount(today);
  const { bufferAmount } = userSettingsSchema.parse(settings);
  return computeSafeToSpend(parseBudgetData(budgetData), { today, bufferAmount });
}

describe.each([
  { name: "fly-in fly-out worker", buildAccount: buildFifoWorkerAccount, statusLevel: "green" },
  { name: "couple", buildAccount: buildCoupleAccount, statusLevel: "green" },
  { name: "student", buildAccount: buildStudentAccount, statusLevel: "amber" },
])("the $name, on any start date", ({ buildAccount, statusLevel }) => {
  it("has a valid budget that stays above $0 from its first day until a year ahead", () => {
    const failingDates = START_DATES.filter((today) => {
      const budgetData = parseBudgetData(buildAccount(today).budgetData);
      const range = { today: budgetData.budget.balanceDate, endDate: addDays(today, 365) };
      return computeForecast(budgetData, range).minBalancePoint.balance <= 0;
    });

    expect(failingDates).toEqual([]);
  });

  it(`has a meter that is ${statusLevel}`, () => {
    const failingDates = START_DATES.filter(
      (today) => computeMeter(buildAccount, today).statusLevel !== statusLevel,
    );

    expect(failingDates).toEqual([]);
  });
});

describe("the couple", () => {
  it("has a later shortfall on any start date", () => {
    const failingDates = START_DATES.filter(
      (today) => computeMeter(buildCoupleAccount, today).laterShortfallAmount === 0,
    );

    expect(failingDates).toEqual([]);
  });

  it("has two simulations whose changes all apply", () => {
    const budgetData = parseBudgetData(buildCoupleAccount("2027-01-08").budgetData);

    const results = budgetData.simulations.map((item) => applySimulation(budgetData, item));

    expect(results.map(({ droppedChanges }) => droppedChanges)).toEqual([[], []]);
  });
});
