import { listDates, toDayNumber } from "../calendar";
import type { BudgetData, Cents, IsoDate } from "../model";
import { listLedgerEvents } from "./cashflowEvents";
import { computeDailyFigures } from "./dailyFigures";
import { groupBy } from "./groupBy";
import { buildLedger } from "./ledger";
import { isEventIncluded } from "./recordedBalances";
import type { CashflowEvent, RangeQuery } from "./types";

export interface BalanceUpdateEvent {
  eventType: "balanceUpdate";
  /** The id of the snapshot. */
  id: string;
  date: IsoDate;
  name: string;
  /** The entered balance less the balance computed for that moment. */
  amount: Cents;
}

export interface TimelineEntry {
  event: CashflowEvent | BalanceUpdateEvent;
  /** The running balance after `event`. */
  balance: Cents;
}

/** Lists events and balance updates. An update follows the events of its day that it includes. */
export function listTimelineEntries(budgetData: BudgetData, query: RangeQuery): TimelineEntry[] {
  const ledger = buildLedger(budgetData, query.today);
  const eventsByDate = groupBy(listLedgerEvents(ledger, query), (event) => event.date);
  const entries: TimelineEntry[] = [];
  let balance = computeDailyFigures(ledger, { ...query, endDate: query.startDate }).openingBalance;

  function addEntry(event: TimelineEntry["event"]): void {
    balance += event.amount;
    entries.push({ event, balance });
  }

  for (const date of listDates(query)) {
    const events = eventsByDate.get(date) ?? [];
    const recordedBalance = ledger.recordedBalancesByDay.get(toDayNumber(date));
    if (!recordedBalance?.snapshotId) {
      events.forEach(addEntry);
      continue;
    }
    events.filter((event) => isEventIncluded(recordedBalance, event)).forEach(addEntry);
    addEntry({
      eventType: "balanceUpdate",
      id: recordedBalance.snapshotId,
      date,
      name: "Balance update",
      amount: recordedBalance.balance - balance,
    });
    events.filter((event) => !isEventIncluded(recordedBalance, event)).forEach(addEntry);
  }
  return entries;
}
