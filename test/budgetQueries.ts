import {
  findOccurrence,
  listCashflowEvents,
  listDailyBalances,
  type BudgetData,
} from "@paytide/shared";

import { TODAY } from "./builders";

export function getBalance(budgetData: BudgetData, date: string, today = TODAY) {
  return listDailyBalances(budgetData, { today, startDate: date, endDate: date })[0].balance;
}

/** Lists every event up to `endDate` as a `[date, amount]` pair. */
export function listDatedAmounts(budgetData: BudgetData, endDate: string, today = TODAY) {
  const events = listCashflowEvents(budgetData, { today, startDate: "2026-01-01", endDate });
  return events.map(({ date, amount }) => [date, amount] as const);
}

export function getBillEvent(budgetData: BudgetData, occurrenceId: string, today = TODAY) {
  const occurrence = findOccurrence(budgetData, { today, occurrenceId });
  if (occurrence?.eventType !== "bill") {
    throw new Error(`occurrenceId ${occurrenceId} is not a bill occurrence`);
  }
  return occurrence;
}

export function getIncomeEvent(budgetData: BudgetData, occurrenceId: string, today = TODAY) {
  const occurrence = findOccurrence(budgetData, { today, occurrenceId });
  if (occurrence?.eventType !== "income") {
    throw new Error(`occurrenceId ${occurrenceId} is not an income occurrence`);
  }
  return occurrence;
}
