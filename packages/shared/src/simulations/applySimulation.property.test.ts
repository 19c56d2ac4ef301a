import fc from "fast-check";
import { expect, it } from "vitest";

import {
  amountArbitrary,
  billTermsArbitrary,
  budgetDataArbitrary,
  createDateArbitrary,
  incomeTermsArbitrary,
} from "@test/arbitraries";
import { buildBill, buildIncomeSource, TODAY } from "@test/builders";
import { buildAddition, buildEdit, buildPurchase, buildStop } from "@test/simulationBuilders";

import { listDailyBalances } from "../forecast";
import type { BudgetData } from "../model";
import { applySimulation } from "./applySimulation";
import { compareSimulation, computeEndDifference } from "./compareSimulation";
import { postponeChanges } from "./postponeChanges";

const QUERY = { today: TODAY, endDate: "2027-06-30", bufferAmount: 0 };

function createChangeArbitrary({ bills: [bill], incomeSources: [income] }: BudgetData) {
  return fc.tuple(createDateArbitrary(-30, 60), fc.uuid()).chain(([date, id]) =>
    fc.oneof(
      amountArbitrary.map((amount) => buildPurchase(amount, date)),
      billTermsArbitrary.map((terms) => buildEdit(bill, terms, date)),
      incomeTermsArbitrary.map((terms) => buildEdit(income, terms, date)),
      billTermsArbitrary.map((terms) => buildAddition(buildBill({ ...terms, id }), date)),
      incomeTermsArbitrary.map((terms) => buildAddition(buildIncomeSource({ ...terms, id }), date)),
      fc.constantFrom(buildStop(bill, date), buildStop(income, date)),
    ),
  );
}

const scenarioArbitrary = budgetDataArbitrary.chain((budgetData) =>
  fc.record({
    budgetData: fc.constant(budgetData),
    changes: fc.array(createChangeArbitrary(budgetData), { minLength: 1, maxLength: 4 }),
  }),
);

it("changes no balance before today", () => {
  const pastDays = { today: TODAY, startDate: "2026-10-01", endDate: "2027-01-10" };
  fc.assert(
    fc.property(scenarioArbitrary, ({ budgetData, changes }) => {
      const result = applySimulation(budgetData, { changes: postponeChanges(changes, TODAY) });

      expect(listDailyBalances(result.budgetData, pastDays)).toEqual(
        listDailyBalances(budgetData, pastDays),
      );
    }),
  );
});

it("does not mutate the real budget", () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ budgetData, changes }) => {
      const original = structuredClone(budgetData);

      applySimulation(budgetData, { changes });

      expect(budgetData).toEqual(original);
    }),
  );
});

it("changes no balance when an edit only renames a source", () => {
  fc.assert(
    fc.property(budgetDataArbitrary, createDateArbitrary(0, 60), (budgetData, date) => {
      const sources = [...budgetData.bills, ...budgetData.incomeSources];
      const changes = sources.map((source) => buildEdit(source, { name: "Renamed" }, date));

      const { real, simulated } = compareSimulation(budgetData, { changes }, QUERY);

      expect(simulated.days).toEqual(real.days);
    }),
  );
});

it("gives the same end difference with and without the unchanged bills", () => {
  fc.assert(
    fc.property(scenarioArbitrary, ({ budgetData, changes }) => {
      const endDifference = computeEndDifference(budgetData, { changes }, QUERY);

      expect(endDifference).toBe(compareSimulation(budgetData, { changes }, QUERY).endDifference);
    }),
  );
});
