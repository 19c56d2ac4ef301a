import {
  applyRecordChanges,
  planBillOverride,
  planOverrideReset,
  planPayOverride,
  planSourceSave,
  type Bill,
  type BudgetData,
  type IncomeSource,
} from "@paytide/shared";

import { getBillEvent, getIncomeEvent } from "../budgetQueries";

export type SourceEdit = Partial<Bill & IncomeSource>;

/** Saves each of `edits` in turn to the budget's only bill or income source. */
export function saveEdits(budgetData: BudgetData, today: string, edits: readonly SourceEdit[]) {
  const [bill] = budgetData.bills;
  const source = bill
    ? { recordType: "bill" as const, sourceId: bill.id }
    : { recordType: "incomeSource" as const, sourceId: budgetData.incomeSources[0].id };
  return edits.reduce<BudgetData>(
    (data, fields) => applyRecordChanges(data, planSourceSave(data, { ...source, fields, today })),
    budgetData,
  );
}

export function moveOccurrence(budgetData: BudgetData, today: string, id: string, date: string) {
  const occurrence = getOccurrence(budgetData, today, id);
  const changes =
    occurrence.eventType === "bill"
      ? planBillOverride(budgetData, { bill: occurrence, today, date })
      : planPayOverride(budgetData, { pay: occurrence, today, date });
  return applyRecordChanges(budgetData, changes);
}

/** Marks an occurrence paid or received on `today`. */
export function settleOccurrence(budgetData: BudgetData, today: string, id: string) {
  const occurrence = getOccurrence(budgetData, today, id);
  const changes =
    occurrence.eventType === "bill"
      ? planBillOverride(budgetData, { bill: occurrence, today, date: today, status: "paid" })
      : planPayOverride(budgetData, { pay: occurrence, today, date: today, isReceived: true });
  return applyRecordChanges(budgetData, changes);
}

export function resetOccurrence(budgetData: BudgetData, today: string, id: string) {
  const occurrence = getOccurrence(budgetData, today, id);
  return applyRecordChanges(budgetData, planOverrideReset(budgetData, { occurrence, today }));
}

function getOccurrence(budgetData: BudgetData, today: string, id: string) {
  return budgetData.bills.length > 0
    ? getBillEvent(budgetData, id, today)
    : getIncomeEvent(budgetData, id, today);
}
