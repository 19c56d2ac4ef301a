import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { billTermsArbitrary, budgetDataArbitrary, incomeTermsArbitrary } from "@test/arbitraries";
import { listDatedAmounts } from "@test/budgetQueries";
import { buildBudgetData, buildRoster, TODAY } from "@test/builders";

import { addDays } from "../calendar";
import { listCashflowEvents, listDailyBalances, listPayCycles } from "../forecast";
import {
  applyRecordChanges,
  businessDayAdjustmentSchema,
  rosterPayFrequencySchema,
  type BudgetData,
} from "../model";
import { sumCents } from "../money";
import { hasPastOccurrences, planSourceDeletion, planSourceSave } from ".";

/** Yields any subset of the fields of `termsArbitrary`, or a pause or resume. */
function createFieldsArbitrary<Terms extends object>(termsArbitrary: fc.Arbitrary<Terms>) {
  const subsets = termsArbitrary.chain((terms) =>
    fc.subarray(Object.entries(terms)).map(Object.fromEntries),
  );
  return fc.oneof({ arbitrary: subsets, weight: 3 }, fc.record({ active: fc.boolean() }));
}

const editArbitrary = fc.oneof(
  createFieldsArbitrary(billTermsArbitrary).map((fields) => ({
    recordType: "bill" as const,
    sourceId: "bill-0",
    fields,
  })),
  createFieldsArbitrary(incomeTermsArbitrary).map((fields) => ({
    recordType: "incomeSource" as const,
    sourceId: "income-0",
    fields,
  })),
);
const stepArbitrary = fc.record({
  edit: editArbitrary,
  dayCount: fc.nat(9),
  isDeletion: fc.nat(5).map((value) => value === 5),
});

function describePast(budgetData: BudgetData, today: string) {
  const query = { today, startDate: "2026-10-01", endDate: addDays(today, -1) };
  return {
    balances: listDailyBalances(budgetData, query),
    events: listCashflowEvents(budgetData, query)
      .filter(({ amount }) => amount !== 0)
      .map(({ id, date, amount }) => `${id} ${date} ${amount}`)
      .sort(),
    cycleStartDates: listPayCycles(budgetData, query).map(({ startDate }) => startDate),
  };
}

describe("edits from today", () => {
  it("change no past balance, event or pay cycle", () => {
    fc.assert(
      fc.property(
        budgetDataArbitrary,
        fc.array(stepArbitrary, { minLength: 1, maxLength: 5 }),
        (initialData, steps) => {
          let budgetData = initialData;
          let today = TODAY;
          for (const { edit, dayCount, isDeletion } of steps) {
            today = addDays(today, dayCount);
            const input = { ...edit, today };
            const isLive = [...budgetData.bills, ...budgetData.incomeSources].some(
              ({ id }) => id === edit.sourceId,
            );
            if (!isLive || !hasPastOccurrences(budgetData, input)) {
              continue;
            }
            const expected = describePast(budgetData, today);

            budgetData = applyRecordChanges(
              budgetData,
              isDeletion
                ? planSourceDeletion(budgetData, input)
                : planSourceSave(budgetData, input),
            );

            expect(describePast(budgetData, today)).toEqual(expected);
          }
        },
      ),
      { numRuns: 300 },
    );
  });

  it("pay every roster shift exactly once across changes of payday", () => {
    const paydayChanges = fc.array(
      fc.record({
        dayCount: fc.nat(20),
        daysUntilPay: fc.nat(30),
        payLagDays: fc.nat(14),
        payFrequency: fc.constantFrom(...rosterPayFrequencySchema.options),
        businessDayAdjustment: fc.constantFrom(...businessDayAdjustmentSchema.options),
      }),
      { minLength: 1, maxLength: 3 },
    );

    fc.assert(
      fc.property(paydayChanges, (changes) => {
        // Eight swings of 14 shifts at $650.
        let budgetData = buildBudgetData({
          incomeSources: [buildRoster({ endDate: "2027-06-13" })],
        });
        let today = "2027-01-22";
        for (const { dayCount, daysUntilPay, ...terms } of changes) {
          today = addDays(today, dayCount);
          const fields = { ...terms, anchorDate: addDays(today, daysUntilPay) };
          budgetData = applyRecordChanges(
            budgetData,
            planSourceSave(budgetData, {
              recordType: "incomeSource",
              sourceId: "wages",
              fields,
              today,
            }),
          );
        }

        expect(
          sumCents(listDatedAmounts(budgetData, "2027-12-31", today), ([, amount]) => amount),
        ).toBe(7_280_000);
      }),
    );
  });
});
