import type { Transaction } from "../model";

/** Returns the line of a summary that `event` counts under: a linked transaction is a bill there. */
export function getSummaryType<EventType extends string>(event: {
  eventType: EventType;
  transaction?: Transaction;
}): EventType | "bill" {
  return event.transaction?.billOccurrenceId ? "bill" : event.eventType;
}
