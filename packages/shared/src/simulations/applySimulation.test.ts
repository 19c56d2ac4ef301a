import { expect, it } from "vitest";

import {
  buildBalanceSnapshot,
  buildBill,
  buildBillOverride,
  buildBudgetData,
  buildIncomeSource,
  buildRoster,
  buildTransaction,
} from "@test/builders";
import { getBillEvent, listDatedAmounts } from "@test/budgetQueries";
import { buildAddition, buildEdit, buildPurchase, buildStop } from "@test/simulationBuilders";

import type { BudgetData, SimulationChange } from "../model";
import { applySimulation } from "./applySimulation";

const rent = buildBill();
const roster = buildRoster();

function listSimulatedAmounts(
  budgetData: BudgetData,
  changes: SimulationChange[],
  endDate: string,
) {
  return listDatedAmounts(applySimulation(budgetData, { changes }).budgetData, endDate);
}

it("adds a purchase on its date", () => {
  const changes = [buildPurchase(500_000, "2027-02-01")];

  const amounts = listSimulatedAmounts(buildBudgetData(), changes, "2027-12-31");

  expect(amounts).toEqual([["2027-02-01", -500_000]]);
});

it("changes a bill from the date of the edit", () => {
  const changes = [buildEdit(rent, { amount: 35_000 }, "2027-01-21")];

  const amounts = listSimulatedAmounts(buildBudgetData({ bills: [rent] }), changes, "2027-01-21");

  expect(amounts).toEqual([
    ["2027-01-14", -30_000],
    ["2027-01-21", -35_000],
  ]);
});

it("applies the edits of one bill in date order", () => {
  const changes = [
    buildEdit(rent, { amount: 40_000 }, "2027-01-25"),
    buildEdit(rent, { amount: 35_000 }, "2027-01-18"),
  ];

  const amounts = listSimulatedAmounts(buildBudgetData({ bills: [rent] }), changes, "2027-01-28");

  expect(amounts.map(([, amount]) => amount)).toEqual([-30_000, -35_000, -40_000]);
});

it("follows a real edit to a field that the simulation leaves alone", () => {
  const budgetData = buildBudgetData({ bills: [buildBill({ shared: true, myShare: 50 })] });

  const amounts = listSimulatedAmounts(
    budgetData,
    [buildEdit(rent, { amount: 40_000 })],
    "2027-01-14",
  );

  expect(amounts).toEqual([["2027-01-14", -20_000]]);
});

it("keeps the price of a bill that was paid early", () => {
  const billOverrides = [buildBillOverride({ status: "paid", actualDate: "2027-01-08" })];
  const budgetData = buildBudgetData({ bills: [rent], billOverrides });

  const amounts = listSimulatedAmounts(
    budgetData,
    [buildEdit(rent, { amount: 40_000 })],
    "2027-01-21",
  );

  expect(amounts).toEqual([
    ["2027-01-08", -30_000],
    ["2027-01-21", -40_000],
  ]);
});

it("keeps the occurrence that a receipt replaces when its bill stops", () => {
  const receipt = buildTransaction({ billOccurrenceId: "rent_2027-01-14" });
  const budgetData = buildBudgetData({ bills: [rent], transactions: [receipt] });

  const result = applySimulation(budgetData, { changes: [buildStop(rent)] });

  expect(getBillEvent(result.budgetData, "rent_2027-01-14").status).toBe("replaced");
});

it("starts an added bill with an earlier first date on the date of the change", () => {
  const changes = [buildAddition(buildBill({ nextDue: "2026-12-03" }))];

  const amounts = listSimulatedAmounts(buildBudgetData(), changes, "2027-01-14");

  expect(amounts).toEqual([["2027-01-14", -30_000]]);
});

it("pays a new roster rate only for shifts from the date of the edit", () => {
  const changes = [buildEdit(roster, { ratePerShift: 70_000 })];

  const amounts = listSimulatedAmounts(
    buildBudgetData({ incomeSources: [roster] }),
    changes,
    "2027-01-21",
  );

  // 7 shifts at $650 and 7 at $700.
  expect(amounts).toEqual([["2027-01-21", 945_000]]);
});

it("still pays the shifts worked before a roster stops", () => {
  const changes = [buildStop(roster)];

  const amounts = listSimulatedAmounts(
    buildBudgetData({ incomeSources: [roster] }),
    changes,
    "2027-12-31",
  );

  expect(amounts).toEqual([["2027-01-21", 455_000]]);
});

it("ends a regular pay on the date that it stops", () => {
  const wages = buildIncomeSource();
  const changes = [buildStop(wages, "2027-01-22")];

  const amounts = listSimulatedAmounts(
    buildBudgetData({ incomeSources: [wages] }),
    changes,
    "2027-12-31",
  );

  expect(amounts).toEqual([["2027-01-15", 80_000]]);
});

it("moves a change from before the latest entered balance to that balance's date", () => {
  const budgetData = buildBudgetData({ balanceSnapshots: [buildBalanceSnapshot()] });

  const amounts = listSimulatedAmounts(
    budgetData,
    [buildPurchase(500_000, "2026-12-01")],
    "2027-12-31",
  );

  expect(amounts).toEqual([["2027-01-11", -500_000]]);
});

it("drops the change to a deleted bill and applies the others", () => {
  const rentRise = buildEdit(rent, { amount: 35_000 });

  const result = applySimulation(buildBudgetData(), { changes: [rentRise, buildPurchase(100)] });

  expect(result.droppedChanges).toEqual([rentRise]);
  expect(listDatedAmounts(result.budgetData, "2027-12-31")).toEqual([["2027-01-11", -100]]);
});

it("counts each of two purchases without ids", () => {
  const purchase = { type: "purchase", name: "Tyre", amount: 20_000, date: "2027-02-01" } as const;

  const result = applySimulation(buildBudgetData(), { changes: [purchase, purchase] });

  expect(listDatedAmounts(result.budgetData, "2027-12-31")).toEqual([
    ["2027-02-01", -20_000],
    ["2027-02-01", -20_000],
  ]);
});

it("applies all the terms of an edit without editedFields", () => {
  const changes = [{ ...buildEdit(rent, { amount: 35_000 }), editedFields: undefined }];

  const result = applySimulation(buildBudgetData({ bills: [rent] }), { changes });

  expect(listDatedAmounts(result.budgetData, "2027-01-14")).toEqual([["2027-01-14", -35_000]]);
});

it("rejects a change with an invalid field by name", () => {
  const changes = [{ ...buildPurchase(100), date: "1/2/2027" }];

  expect(() => applySimulation(buildBudgetData(), { changes })).toThrow(/"changes",\s+0,\s+"date"/);
});
