import type { SourceTerms } from "../forecast";
import type { Bill, BudgetData, IncomeSource, SimulatedSourceChange } from "../model";
import { pickFields } from "../sync/diffChange";

export function findChangedSource(
  budgetData: BudgetData,
  { type, sourceId }: Pick<SimulatedSourceChange, "type" | "sourceId">,
): Bill | IncomeSource | undefined {
  const sources = type === "bill" ? budgetData.bills : budgetData.incomeSources;
  return sources.find(({ id }) => id === sourceId);
}

/** Returns the terms that `source` has once `change` takes effect. */
export function getSimulatedTerms(source: SourceTerms, change: SimulatedSourceChange): SourceTerms {
  switch (change.action) {
    case "add":
      return change.terms;
    case "edit":
      return change.editedFields
        ? { ...source, ...pickFields(change.terms, change.editedFields) }
        : change.terms;
    case "stop":
      // Unlike a deletion, a pause still pays the roster shifts that were already worked.
      return { ...source, active: false };
  }
}
