import { toDayNumber } from "../calendar";
import { groupBy, type CashflowEvent } from "../forecast";
import { listLedgerEvents } from "../forecast/cashflowEvents";
import { buildLedger, type Ledger } from "../forecast/ledger";
import { selectBaseBalance } from "../forecast/recordedBalances";
import {
  applyRecordChanges,
  type BudgetData,
  type Cents,
  type IsoDate,
  type RecordChange,
} from "../model";
import { planIncludedOccurrences } from "./balanceUpdate";
import { planInclusion } from "./inclusion";

/** "Does the `balance` that you entered on `date` already include `events`?" */
export interface InclusionQuestion {
  date: IsoDate;
  balance: Cents;
  events: CashflowEvent[];
  /** The whole action to save for each answer, the original changes included. */
  changesIfIncluded: RecordChange[];
  changesIfNotIncluded: RecordChange[];
}

/**
 * Returns the question to ask before saving `changes`, when they put an event on the date of an
 * entered balance. It serves every action that adds, moves or settles an event.
 */
export function findInclusionQuestion(
  budgetData: BudgetData,
  { changes, today }: { changes: readonly RecordChange[]; today: IsoDate },
): InclusionQuestion | null {
  const changedData = applyRecordChanges(budgetData, changes);
  const oldLedger = buildLedger(budgetData, today);
  const newLedger = buildLedger(changedData, today);
  const latestDate = selectBaseBalance(oldLedger.recordedBalances, today).date;
  const otherDates = changes.flatMap(listEventDates).filter((date) => date !== latestDate);
  // Two searches, so that a backdated event does not list every day up to `latestDate`.
  const affectedBalance =
    findAffectedBalance(oldLedger, newLedger, [latestDate]) ??
    findAffectedBalance(oldLedger, newLedger, otherDates);
  if (!affectedBalance) {
    return null;
  }
  const { date, events } = affectedBalance;
  const eventIds = events.map(({ id }) => id);
  const occurrences = events.filter((event) => event.eventType !== "transaction");
  return {
    ...affectedBalance,
    changesIfIncluded: [
      ...changes,
      ...planInclusion(changedData, { date, eventIds, isIncluded: true }),
      ...planIncludedOccurrences(changedData, occurrences, date),
    ],
    changesIfNotIncluded: [
      ...changes,
      ...planInclusion(changedData, { date, eventIds, isIncluded: false }),
    ],
  };
}

/** Returns the first of `dates` that has an entered balance and gains events in `newLedger`. */
function findAffectedBalance(
  oldLedger: Ledger,
  newLedger: Ledger,
  dates: readonly IsoDate[],
): Pick<InclusionQuestion, "date" | "balance" | "events"> | null {
  const enteredBalances = [...new Set(dates)]
    .flatMap((date) => oldLedger.recordedBalancesByDay.get(toDayNumber(date)) ?? [])
    .filter(({ snapshotId }) => snapshotId !== null);
  const sortedDates = enteredBalances.map(({ date }) => date).sort();
  const startDate = sortedDates[0];
  const endDate = sortedDates.at(-1);
  if (!startDate || !endDate) {
    return null;
  }
  const range = { startDate, endDate };
  const oldEventsByDate = groupBy(listLedgerEvents(oldLedger, range), (event) => event.date);
  const newEventsByDate = groupBy(listLedgerEvents(newLedger, range), (event) => event.date);
  for (const { date, balance } of enteredBalances) {
    const events = selectNewEvents(
      oldEventsByDate.get(date) ?? [],
      newEventsByDate.get(date) ?? [],
    );
    if (events.length > 0) {
      return { date, balance, events };
    }
  }
  return null;
}

function selectNewEvents(
  previousEvents: readonly CashflowEvent[],
  events: readonly CashflowEvent[],
): CashflowEvent[] {
  const previousIds = new Set<string | null>(previousEvents.map(({ id }) => id));
  const newEvents = events.filter(({ id }) => !previousIds.has(id));
  const newTransactions = newEvents.filter((event) => event.eventType === "transaction");
  if (newTransactions.length === 0) {
    return newEvents;
  }
  // A linked transaction inherits the answer for its bill, and its remainder is unpaid by definition.
  return newTransactions.filter(
    ({ transaction }) => !previousIds.has(transaction.billOccurrenceId),
  );
}

function listEventDates(change: RecordChange): IsoDate[] {
  switch (change.recordType) {
    case "transaction":
      return change.fields.date ? [change.fields.date] : [];
    case "billOverride":
    case "payOverride":
      return change.fields.actualDate ? [change.fields.actualDate] : [];
    default:
      return [];
  }
}
