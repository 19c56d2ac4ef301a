import type { z } from "zod";

import { getLatestBalance } from "../forecast";
import {
  applyRecordChanges,
  LIMITS,
  simulationSchema,
  type BudgetData,
  type RecordChange,
  type SimulatedPurchase,
  type SimulatedSourceChange,
} from "../model";
import { planSourceSave, type SourceFields } from "../planning";
import { selectSourceData } from "../schedules";
import { isAlreadyPaid, planReceivedOverride } from "./oneOffPayments";
import { postponeChanges } from "./postponeChanges";
import { findChangedSource, getSimulatedTerms } from "./sourceTerms";

const simulationInputSchema = simulationSchema.pick({ changes: true });

interface AppliedSimulation {
  budgetData: BudgetData;
  /** The changes to bills and income sources that have since been deleted. */
  droppedChanges: SimulatedSourceChange[];
}

/**
 * Returns a copy of `budgetData` with each change in effect from its date, and never before the
 * latest entered balance. To forecast from a later day, first apply `postponeChanges`.
 * Throws a `ZodError` that names each invalid field of a change.
 */
export function applySimulation(
  budgetData: BudgetData,
  simulation: z.input<typeof simulationInputSchema>,
): AppliedSimulation {
  const { changes } = simulationInputSchema.parse(simulation);
  const latestBalance = getLatestBalance(budgetData, { today: LIMITS.maxDate });
  const pendingChanges = postponeChanges(changes, latestBalance.date).filter(
    (change) => !isAlreadyPaid(budgetData, change),
  );
  const droppedChanges: SimulatedSourceChange[] = [];
  const purchases: RecordChange[] = [];
  // Applied last, because a received pay is protected from any further change.
  const receivedOverrides: RecordChange[] = [];
  let simulatedData = budgetData;
  for (const [index, change] of pendingChanges.entries()) {
    if (change.type === "purchase") {
      purchases.push(planPurchase(change, index));
    } else if (change.action === "add" || findChangedSource(simulatedData, change)) {
      simulatedData = applySourceChange(simulatedData, change);
      receivedOverrides.push(...planReceivedOverride(change));
    } else {
      droppedChanges.push(change);
    }
  }
  simulatedData = applyRecordChanges(simulatedData, [...purchases, ...receivedOverrides]);
  return { budgetData: simulatedData, droppedChanges };
}

function planPurchase({ date, name, amount }: SimulatedPurchase, index: number): RecordChange {
  return {
    recordType: "transaction",
    recordId: `simulated-${index}`,
    fields: { date, vendor: name, amount },
  };
}

/** Saves the new terms as an edit made on `change.date` would. */
function applySourceChange(budgetData: BudgetData, change: SimulatedSourceChange): BudgetData {
  const { type: recordType, sourceId, date } = change;
  const fields = getSimulatedTerms(findChangedSource(budgetData, change) ?? change.terms, change);
  // TypeScript cannot correlate `recordType` with `fields`, although both come from `change`.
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
