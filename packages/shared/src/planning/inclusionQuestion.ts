import { getLatestBalance, listCashflowEvents, type CashflowEvent } from "../forecast";
import {
  applyRecordChanges,
  type BudgetData,
  type Cents,
  type IsoDate,
  type RecordChange,
} from "../model";
import { planIncludedOccurrences } from "./balanceUpdate";
import { findEnteredBalance, planInclusion } from "./inclusion";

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
  const dates = [getLatestBalance(budgetData, { today }).date, ...changes.flatMap(listEventDates)];
  for (const date of new Set(dates)) {
    const enteredBalance = findEnteredBalance(budgetData, date);
    if (!enteredBalance) {
      continue;
    }
    const query = { today, startDate: date, endDate: date };
    const events = selectNewEvents(
      listCashflowEvents(budgetData, query),
      listCashflowEvents(changedData, query),
    );
    if (events.length === 0) {
      continue;
    }
    const eventIds = events.map(({ id }) => id);
    const occurrences = events.filter((event) => event.eventType !== "transaction");
    return {
      date,
      balance: enteredBalance.balance,
      events,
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
