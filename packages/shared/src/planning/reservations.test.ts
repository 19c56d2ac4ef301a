import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { amountArbitrary, budgetDataArbitrary } from "@test/arbitraries";
import {
  buildBalanceSnapshot,
  buildBill,
  buildBudgetData,
  buildIncomeSource,
  buildSetAside,
  TODAY,
} from "@test/builders";

import { computeSafeToSpend, listNextBills } from "../forecast";
import { applyRecordChanges } from "../model";
import { planReservation, planShortfallSetAside } from ".";

const query = { today: TODAY, bufferAmount: 10_000 };

describe("planReservation", () => {
  const setAside = buildSetAside({ saved: 20_000, savedInAccountAmount: 5_000 });

  it.each([
    [30_000, { saved: 30_000, savedInAccountAmount: 15_000 }],
    [10_000, { saved: 10_000, savedInAccountAmount: 0 }],
    [99_000, { saved: 60_000, savedInAccountAmount: 45_000 }],
  ])("moves both amounts together for a request of %i", (savedAmount, fields) => {
    expect(planReservation(setAside, savedAmount)).toMatchObject([{ fields }]);
  });

  it("never raises safe-to-spend by reserving money", () => {
    const amounts = fc.record({
      target: amountArbitrary,
      saved: amountArbitrary,
      savedInAccountAmount: amountArbitrary,
    });

    fc.assert(
      fc.property(
        budgetDataArbitrary,
        amounts,
        amountArbitrary,
        fc.nat(3),
        (randomData, fields, increase, billIndex) => {
          const bill = listNextBills(randomData, query).at(billIndex);
          const randomSetAside = buildSetAside({
            ...fields,
            ...(bill && { billId: bill.sourceId, dueDate: bill.unadjustedDate }),
          });
          const data = { ...randomData, setAsides: [randomSetAside] };

          const reservedData = applyRecordChanges(
            data,
            planReservation(randomSetAside, randomSetAside.saved + increase),
          );

          expect(computeSafeToSpend(reservedData, query).amount).toBeLessThanOrEqual(
            computeSafeToSpend(data, query).amount,
          );
        },
      ),
    );
  });
});

describe("planShortfallSetAside", () => {
  it.each([
    ["no set-aside", []],
    [
      "a set-aside that is too small",
      [buildSetAside({ billId: "rent", dueDate: "2027-01-20", target: 10_000 })],
    ],
  ])("lowers safe-to-spend to the projected surplus for a bill with %s", (_, setAsides) => {
    const budgetData = buildBudgetData({
      balanceSnapshots: [buildBalanceSnapshot()],
      incomeSources: [buildIncomeSource()],
      bills: [buildBill({ frequency: "yearly", nextDue: "2027-01-20", amount: 150_000 })],
      setAsides,
    });

    const changes = planShortfallSetAside(budgetData, {
      safeToSpend: computeSafeToSpend(budgetData, query),
      setAsideId: "new",
      today: TODAY,
    });

    expect(computeSafeToSpend(applyRecordChanges(budgetData, changes), query)).toMatchObject({
      amount: 20_000,
      minProjectedSurplus: 20_000,
    });
  });
});
