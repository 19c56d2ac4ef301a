import type {
  BudgetData,
  RecordFields,
  SimulatedPurchase,
  SimulatedSourceChange,
  SimulationChange,
} from "../model";
import { listChangedFields } from "../sync/diffChange";
import { FIELD_GROUPS } from "../sync/recordPolicies";
import { applySimulation } from "./applySimulation";
import { findChangedSource } from "./sourceTerms";

type EditedFields = SimulatedSourceChange["editedFields"];

/** Returns the record fields of a simulation that holds one purchase and is named after it. */
export function buildPurchaseSimulation(
  { name, amount, date }: Pick<SimulatedPurchase, "name" | "amount" | "date">,
  createdAt: string,
): RecordFields<"simulation"> {
  const purchase: SimulatedPurchase = { type: "purchase", id: "purchase", name, amount, date };
  return { name, createdAt, changes: [purchase], notes: null };
}

/** Adds `change`, or replaces the change with its id. An edit gets its `editedFields` here. */
export function upsertSimulationChange(
  budgetData: BudgetData,
  changes: readonly SimulationChange[],
  change: SimulationChange,
): SimulationChange[] {
  const otherChanges = changes.filter(({ id }) => id !== change.id);
  if (change.type === "purchase" || change.action !== "edit") {
    return [...otherChanges, change];
  }
  // Comparing with the simulated terms lets a later edit restore the real ones.
  const earlierChanges = otherChanges.filter(({ date }) => date <= change.date);
  const earlierData = applySimulation(budgetData, { changes: earlierChanges }).budgetData;
  return [...otherChanges, { ...change, editedFields: listEditedFields(earlierData, change) }];
}

/** Fields that are valid only as a set, such as a schedule's, are edited together. */
function listEditedFields(budgetData: BudgetData, change: SimulatedSourceChange): EditedFields {
  const names = listChangedFields(findChangedSource(budgetData, change) ?? {}, change.terms);
  const groups: string[][] = FIELD_GROUPS[change.type] ?? [];
  const groupedNames = names.flatMap(
    (name) => groups.find((group) => group.includes(name)) ?? name,
  );
  return [...new Set(groupedNames)] as EditedFields;
}
