import { addDays } from "../calendar";
import {
  isBillUnpaid,
  listCashflowEvents,
  listNextPays,
  summarizePeriod,
  type CashflowEvent,
  type Occurrence,
} from "../forecast";
import {
  applyRecordChanges,
  type BudgetData,
  type Cents,
  type IsoDate,
  type RecordChange,
} from "../model";
import { planSettlement } from "./overrides";

const UPCOMING_DAY_COUNT = 3;

/** A pay or bill that the balance being entered may already reflect. */
export interface BalanceChecklistItem {
  event: Occurrence;
  group: "overdue" | "today" | "upcoming";
  isPreselected: boolean;
}

export interface BalanceUpdateInput {
  balance: Cents;
  /** The ids of the checklist events that `balance` reflects. */
  selectedEventIds: readonly string[];
  today: IsoDate;
  snapshotId: string;
  createdAt: string;
}

/** Lists what to ask about when the user enters a balance, in date order. */
export function listBalanceChecklist(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): BalanceChecklistItem[] {
  const endDate = addDays(today, UPCOMING_DAY_COUNT);
  const latePays = listNextPays(budgetData, { today }).filter((pay) => pay.date < today);
  const occurrences = listCashflowEvents(budgetData, { today, startDate: today, endDate })
    .filter((event) => event.eventType !== "transaction")
    .filter((event) => event.date > today || !isConfirmed(event));
  return [...latePays, ...occurrences].map((event) => ({
    event,
    group: getGroup(event, today),
    isPreselected: isRegularPayOn(event, today),
  }));
}

/** Records today's balance, and moves the selected pays and bills to today. */
export function planBalanceUpdate(
  budgetData: BudgetData,
  input: BalanceUpdateInput,
): RecordChange[] {
  const { balance, today, snapshotId } = input;
  const selectedEventIds = new Set(input.selectedEventIds);
  const confirmedEvents = listCashflowEvents(budgetData, {
    today,
    startDate: today,
    endDate: today,
  }).filter(isConfirmed);
  const selectedEvents = listBalanceChecklist(budgetData, { today })
    .map(({ event }) => event)
    .filter(({ id }) => selectedEventIds.has(id));
  const includedEventIds = [...confirmedEvents, ...selectedEvents].map(({ id }) => id);
  const createdAt = getOrderedCreatedAt(budgetData, input);
  return [
    {
      recordType: "balanceSnapshot",
      recordId: snapshotId,
      fields: { date: today, balance, includedEventIds, createdAt },
    },
    ...planIncludedOccurrences(budgetData, selectedEvents, today),
  ];
}

/** Compares a balance being entered with the one computed for the same moment. */
export function computeBalanceDifference(
  budgetData: BudgetData,
  input: Pick<BalanceUpdateInput, "balance" | "selectedEventIds" | "today">,
): { expectedBalance: Cents; difference: Cents } {
  const { today } = input;
  const changes = planBalanceUpdate(budgetData, {
    ...input,
    snapshotId: "preview",
    createdAt: `${today}T00:00:00Z`,
  });
  const settlements = changes.filter(({ recordType }) => recordType !== "balanceSnapshot");
  const difference =
    getClosingBalance(applyRecordChanges(budgetData, changes), today) -
    getClosingBalance(applyRecordChanges(budgetData, settlements), today);
  return { expectedBalance: input.balance - difference, difference };
}

/** Settles the occurrences that a balance of `date` reflects. That day's regular pay needs no mark. */
export function planIncludedOccurrences(
  budgetData: BudgetData,
  occurrences: readonly Occurrence[],
  date: IsoDate,
): RecordChange[] {
  return occurrences
    .filter((occurrence) => !isRegularPayOn(occurrence, date))
    .flatMap((occurrence) => planSettlement(budgetData, occurrence, date));
}

function getClosingBalance(budgetData: BudgetData, today: IsoDate): Cents {
  return summarizePeriod(budgetData, { today, startDate: today, endDate: today }).closingBalance;
}

/** The new snapshot must sort last, even when another device's clock is ahead of this one's. */
function getOrderedCreatedAt(
  { balanceSnapshots }: BudgetData,
  { today, createdAt }: BalanceUpdateInput,
): string {
  const minTimes = balanceSnapshots
    .filter((snapshot) => snapshot.date === today)
    .map((snapshot) => Date.parse(snapshot.createdAt) + 1);
  return new Date(Math.max(Date.parse(createdAt), ...minTimes)).toISOString();
}

function isConfirmed(event: CashflowEvent): boolean {
  switch (event.eventType) {
    case "transaction":
      return true;
    case "bill":
      return !isBillUnpaid(event);
    case "income":
      return event.status === "received";
  }
}

function isRegularPayOn(event: Occurrence, date: IsoDate): boolean {
  return event.eventType === "income" && event.frequency !== "once" && event.date === date;
}

function getGroup(event: Occurrence, today: IsoDate): BalanceChecklistItem["group"] {
  if (event.status === "overdue" || event.date < today) {
    return "overdue";
  }
  return event.date === today ? "today" : "upcoming";
}
