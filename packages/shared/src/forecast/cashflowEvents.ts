import { toDayRange } from "../calendar";
import type { BudgetData, DateRange, IsoDate } from "../model";
import { isBillCounted } from "./billEvents";
import { groupBy } from "./groupBy";
import { buildLedger, type Ledger } from "./ledger";
import { collectBills, collectPays, findLedgerBill, findLedgerOccurrence } from "./occurrences";
import { collectTransactions } from "./transactionEvents";
import type { BillEvent, CashflowEvent, IncomeEvent, Occurrence, RangeQuery } from "./types";

/** Lists what moves the balance, in date order. Within a day: pays, bills, then transactions. */
export function listCashflowEvents(budgetData: BudgetData, query: RangeQuery): CashflowEvent[] {
  return listLedgerEvents(buildLedger(budgetData, query.today), query);
}

/** Lists bill occurrences in date order, skipped and replaced ones included. */
export function listBillOccurrences(budgetData: BudgetData, query: RangeQuery): BillEvent[] {
  return sortByDate(collectBills(buildLedger(budgetData, query.today), toDayRange(query)));
}

/** Lists pays and one-off income in date order. */
export function listPays(budgetData: BudgetData, query: RangeQuery): IncomeEvent[] {
  return sortByDate(collectPays(buildLedger(budgetData, query.today), toDayRange(query)));
}

export function findOccurrence(
  budgetData: BudgetData,
  { today, occurrenceId }: { today: IsoDate; occurrenceId: string },
): Occurrence | null {
  return findLedgerOccurrence(buildLedger(budgetData, today), occurrenceId);
}

export function findBillEvent(
  budgetData: BudgetData,
  { today, occurrenceId }: { today: IsoDate; occurrenceId: string },
): BillEvent | null {
  return findLedgerBill(buildLedger(budgetData, today), occurrenceId);
}

export function listLedgerEvents(ledger: Ledger, dateRange: DateRange): CashflowEvent[] {
  const range = toDayRange(dateRange);
  return sortByDate([
    ...collectPays(ledger, range),
    ...collectBills(ledger, range).filter(isBillCounted),
    ...collectTransactions(ledger, dateRange),
  ]);
}

/** A stable bucket sort: there are far fewer dates than events. */
function sortByDate<Event extends CashflowEvent>(events: readonly Event[]): Event[] {
  const eventsByDate = groupBy(events, (event) => event.date);
  return [...eventsByDate.keys()].sort().flatMap((date) => eventsByDate.get(date) ?? []);
}
