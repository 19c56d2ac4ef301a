import { toDayNumber } from "../calendar";
import type { BudgetData, IsoDate } from "../model";
import {
  listRecordedBalances,
  type RecordedBalance,
  type RecordedBalances,
} from "./recordedBalances";
import { indexBillSources, indexPaySources, type BillSource, type PaySource } from "./sources";

/** `budgetData` indexed for the calculations of one call. */
export interface Ledger {
  budgetData: BudgetData;
  today: IsoDate;
  billSources: Map<string, BillSource>;
  paySources: Map<string, PaySource>;
  recordedBalances: RecordedBalances;
  recordedBalancesByDay: Map<number, RecordedBalance>;
}

export function buildLedger(budgetData: BudgetData, today: IsoDate): Ledger {
  const recordedBalances = listRecordedBalances(budgetData);
  return {
    budgetData,
    today,
    billSources: indexBillSources(budgetData),
    paySources: indexPaySources(budgetData),
    recordedBalances,
    recordedBalancesByDay: new Map(
      recordedBalances.map((balance) => [toDayNumber(balance.date), balance]),
    ),
  };
}

export function isInRecordedBalance(ledger: Ledger, occurrenceId: string, date: IsoDate): boolean {
  const recordedBalance = ledger.recordedBalancesByDay.get(toDayNumber(date));
  return recordedBalance?.includedEventIds.includes(occurrenceId) ?? false;
}
