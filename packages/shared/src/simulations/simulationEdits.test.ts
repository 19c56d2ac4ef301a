import { expect, it } from "vitest";

import { buildBill, buildBudgetData, buildRoster } from "@test/builders";
import { listDatedAmounts } from "@test/budgetQueries";
import { buildEdit, buildPurchase, buildStop } from "@test/simulationBuilders";

import { simulationSchema } from "../model";
import { applySimulation } from "./applySimulation";
import { raiseTerms } from "./raiseTerms";
import { buildPurchaseSimulation, upsertSimulationChange } from "./simulationEdits";

const rent = buildBill();
const budgetData = buildBudgetData({ bills: [rent] });

it("builds a valid simulation of one purchase", () => {
  const purchase = { name: "Fridge", amount: 120_000, date: "2027-03-01" };

  const fields = buildPurchaseSimulation(purchase, "2027-01-11T00:00:00.000Z");

  expect(simulationSchema.parse(fields)).toMatchObject({ name: "Fridge", changes: [purchase] });
});

it("replaces the change that has the same id", () => {
  const changes = upsertSimulationChange(budgetData, [buildPurchase(100)], buildPurchase(200));

  expect(changes).toMatchObject([{ amount: 200 }]);
});

it("records only the fields that an edit changes", () => {
  const changes = upsertSimulationChange(
    budgetData,
    [],
    buildEdit(rent, { name: "Rent", amount: 35_000 }),
  );

  expect(changes).toMatchObject([{ editedFields: ["amount"] }]);
});

it("records the whole schedule when one of its fields changes", () => {
  const changes = upsertSimulationChange(budgetData, [], buildEdit(rent, { frequency: "monthly" }));

  expect(changes).toMatchObject([
    { editedFields: ["frequency", "nextDue", "dayOfMonth", "businessDayAdjustment"] },
  ]);
});

it("resumes a stopped bill with a later edit", () => {
  const stop = buildStop(rent);

  const changes = upsertSimulationChange(budgetData, [stop], buildEdit(rent, {}, "2027-01-25"));

  const simulatedData = applySimulation(budgetData, { changes }).budgetData;
  expect(listDatedAmounts(simulatedData, "2027-01-28")).toEqual([["2027-01-28", -30_000]]);
});

it("raises every shift rate of a roster", () => {
  const roster = buildRoster({
    extraRosterBlocks: [{ onDays: 7, offDays: 7, ratePerShift: 78_010 }],
  });

  const terms = raiseTerms(roster, 5);

  expect(terms).toMatchObject({
    ratePerShift: 68_250,
    extraRosterBlocks: [{ ratePerShift: 81_911 }],
  });
});
