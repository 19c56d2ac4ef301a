import { compareDates, getLaterDate } from "../calendar";
import type { IsoDate, SimulationChange } from "../model";
import { hasSimulatedOneOffDate } from "./oneOffPayments";

/** Returns `changes` in date order, with those before `minDate` moved to that date. */
export function postponeChanges(
  changes: readonly SimulationChange[],
  minDate: IsoDate,
): SimulationChange[] {
  return [...changes]
    .sort((first, second) => compareDates(first.date, second.date))
    .map((change) => postponeChange(change, getLaterDate(change.date, minDate)));
}

/** A simulated one-off date moves with its change, since one before `date` would not count. */
function postponeChange(change: SimulationChange, date: IsoDate): SimulationChange {
  if (change.type === "purchase" || !hasSimulatedOneOffDate(change)) {
    return { ...change, date };
  }
  if (change.type === "bill") {
    const nextDue = getLaterDate(change.terms.nextDue, date);
    return { ...change, date, terms: { ...change.terms, nextDue } };
  }
  const anchorDate = getLaterDate(change.terms.anchorDate, date);
  return { ...change, date, terms: { ...change.terms, anchorDate } };
}
