import { compareDates } from "../calendar";
import { getLatestBalance } from "../forecast";
import {
  applyRecordChanges,
  LIMITS,
  type BudgetData,
  type IsoDate,
  type RecordChange,
  type SimulatedPurchase,
  type SimulatedSourceChange,
  type Simulation,
  type SimulationChange,
} from "../model";
import { planSourceSave, type SourceFields } from "../planning";
import { selectSourceData } from "../schedules";
import { findChangedSource, getSimulatedTerms } from "./sourceTerms";

interface AppliedSimulation {
  budgetData: BudgetData;
  /** The changes to bills and income sources that have since been deleted. */
  droppedChanges: SimulatedSourceChange[];
}

/**
 * Returns a copy of `budgetData` with each change in effect from its date, and never before the
 * latest entered balance. To forecast from a later day, first apply `postponeChanges`.
 */
export function applySimulation(
  budgetData: BudgetData,
  simulation: Pick<Simulation, "changes">,
): AppliedSimulation {
  const latestBalance = getLatestBalance(budgetData, { today: LIMITS.maxDate });
  const droppedChanges: SimulatedSourceChange[] = [];
  let simulatedData = budgetData;
  for (const change of postponeChanges(simulation.changes, latestBalance.date)) {
    if (change.type === "purchase") {
      simulatedData = applyRecordChanges(simulatedData, [planPurchase(change)]);
    } else if (change.action === "add" || findChangedSource(simulatedData, change)) {
      simulatedData = applySourceChange(simulatedData, change);
    } else {
      droppedChanges.push(change);
    }
  }
  return { budgetData: simulatedData, droppedChanges };
}

/** Returns `changes` in date order, with those before `minDate` moved to that date. */
export function postponeChanges(
  changes: readonly SimulationChange[],
  minDate: IsoDate,
): SimulationChange[] {
  return [...changes]
    .sort((first, second) => compareDates(first.date, second.date))
    .map((change) => (change.date < minDate ? { ...change, date: minDate } : change));
}

function planPurchase({ id, date, name, amount }: SimulatedPurchase): RecordChange {
  return {
    recordType: "transaction",
    recordId: `simulated-${id}`,
    fields: { date, vendor: name, amount },
  };
}

/** Saves the new terms as an edit made on `change.date` would. */
function applySourceChange(budgetData: BudgetData, change: SimulatedSourceChange): BudgetData {
  const { type: recordType, sourceId, date } = change;
  const fields = getSimulatedTerms(findChangedSource(budgetData, change) ?? change.terms, change);
  const source = { recordType, sourceId, fields } as SourceFields;
  const baseData = applyRecordChanges(budgetData, [planInitialTerms(change)]);
  // Planning indexes its input several times, so it receives only what concerns this source.
  const sourceData = {
    ...selectSourceData(baseData, sourceId),
    transactions: baseData.transactions.filter((item) =>
      item.billOccurrenceId?.startsWith(sourceId),
    ),
  };
  const edits = planSourceSave(sourceData, { ...source, today: date });
  // Planned without the other sources, an edit to the budget would name the wrong primary income.
  return applyRecordChanges(
    baseData,
    edits.filter((edit) => edit.recordType !== "budget"),
  );
}

/**
 * `planSourceSave` protects earlier days only for a source with a history. So an added source
 * starts out paused, and a real one gets an empty first version.
 */
function planInitialTerms({ type, action, sourceId, terms }: SimulatedSourceChange): RecordChange {
  if (action === "add") {
    const fields = { ...terms, active: false };
    return { recordType: type, recordId: sourceId, fields } as RecordChange;
  }
  return {
    recordType: "scheduleVersion",
    recordId: `${sourceId}_initial`,
    fields: { sourceId, endDate: LIMITS.minDate, fields: {} },
  };
}
