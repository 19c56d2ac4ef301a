import { findOccurrence } from "../forecast";
import {
  getOccurrenceId,
  type BudgetData,
  type RecordChange,
  type SimulatedSourceChange,
  type SimulationChange,
} from "../model";
import { getAnchorDate } from "../schedules";
import { findChangedSource } from "./sourceTerms";

/** Returns whether `change` adds a one-off payment, or gives a real one another date. */
export function hasSimulatedOneOffDate(change: SimulatedSourceChange): boolean {
  const { action, terms, editedFields } = change;
  const dateField = change.type === "bill" ? "nextDue" : "anchorDate";
  const isDateEdited = action === "edit" && editedFields?.includes(dateField) === true;
  return terms.frequency === "once" && (action === "add" || isDateEdited);
}

/** Returns whether `change` concerns a real one-off that is paid, and would count twice if moved. */
export function isAlreadyPaid(budgetData: BudgetData, change: SimulationChange): boolean {
  if (change.type === "purchase" || change.terms.frequency !== "once") {
    return false;
  }
  const source = findChangedSource(budgetData, change);
  if (source?.frequency !== "once") {
    return false;
  }
  const occurrenceId = getOccurrenceId(source.id, getAnchorDate(source));
  const status = findOccurrence(budgetData, { today: change.date, occurrenceId })?.status;
  return status === "paid" || status === "replaced" || status === "received";
}

/** From its date on, one-off income counts only if received, and nobody can mark a simulated one. */
export function planReceivedOverride(change: SimulatedSourceChange): RecordChange[] {
  if (change.type !== "incomeSource" || !hasSimulatedOneOffDate(change)) {
    return [];
  }
  const { sourceId, terms } = change;
  return [
    {
      recordType: "payOverride",
      recordId: getOccurrenceId(sourceId, terms.anchorDate),
      fields: { incomeSourceId: sourceId, payDate: terms.anchorDate, isReceived: true },
    },
  ];
}
