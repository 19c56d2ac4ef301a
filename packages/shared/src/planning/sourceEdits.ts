import { listCyclePeriods } from "../forecast/cyclePeriods";
import {
  applyRecordChanges,
  buildDeleteChange,
  type BudgetData,
  type IsoDate,
  type RecordChange,
} from "../model";
import { listOrphans, type OrphanedOccurrence } from "./orphans";
import { planPastCorrection } from "./pastCorrection";
import {
  planOrphanedOverrides,
  planPaymentRelinking,
  planSetAsideRelinking,
  type OrphanedOverrideAction,
} from "./relinking";
import { planPastPreservation } from "./scheduleVersions";
import { buildSourceChange, isPauseChange, type SourceFields } from "./sourceChange";

export type EditScope = "fromToday" | "correctPast";

interface ScopedInput {
  today: IsoDate;
  /** Defaults to "fromToday". Ask when `hasPastOccurrences` is true. */
  scope?: EditScope;
}

export type SourceSaveInput = SourceFields &
  ScopedInput & {
    /** Defaults to "move". Ask when `listOrphanedOverrides` is not empty. */
    orphanedOverrideAction?: OrphanedOverrideAction;
  };

export type SourceDeletionInput = Pick<SourceFields, "recordType" | "sourceId"> & ScopedInput;

/** Adds a bill or income source, edits it, or pauses and resumes it through `fields.active`. */
export function planSourceSave(budgetData: BudgetData, input: SourceSaveInput): RecordChange[] {
  const { changes, orphans } = planTermsChange(
    budgetData,
    buildSourceChange(budgetData, input),
    input,
  );
  return [
    ...changes,
    ...planOrphanedOverrides(budgetData, orphans, input.orphanedOverrideAction ?? "move"),
    ...planPaymentRelinking(budgetData, orphans),
  ];
}

/** Lists the overridden occurrences whose dates `planSourceSave` would remove. */
export function listOrphanedOverrides(
  budgetData: BudgetData,
  input: SourceSaveInput,
): OrphanedOccurrence[] {
  const { orphans } = planTermsChange(budgetData, buildSourceChange(budgetData, input), input);
  return orphans.filter(({ occurrence }) => occurrence.isOverridden);
}

export function planSourceDeletion(
  budgetData: BudgetData,
  input: SourceDeletionInput,
): RecordChange[] {
  return planTermsChange(budgetData, buildDeleteChange(input.recordType, input.sourceId), input)
    .changes;
}

function planTermsChange(
  budgetData: BudgetData,
  change: RecordChange,
  { today, scope }: ScopedInput,
): { changes: RecordChange[]; orphans: OrphanedOccurrence[] } {
  if (Object.keys(change.fields).length === 0) {
    return { changes: [], orphans: [] };
  }
  const canChangePast = scope === "correctPast";
  const versionChanges = canChangePast
    ? planPastCorrection(budgetData, change)
    : planPastPreservation(budgetData, change, today);
  const changes = [...versionChanges, change];
  // A paused source keeps its overrides and set-asides for when it resumes.
  const orphans = isPauseChange(change)
    ? []
    : listOrphans(budgetData, { sourceId: change.recordId, changes, canChangePast, today });
  return {
    changes: [
      ...changes,
      ...(change.recordType === "bill"
        ? planSetAsideRelinking(budgetData, orphans, today)
        : planPrimarySource(budgetData, changes)),
    ],
    orphans,
  };
}

/** The primary source stays recorded for as long as it defines any pay cycle, past ones included. */
function planPrimarySource(
  budgetData: BudgetData,
  changes: readonly RecordChange[],
): RecordChange[] {
  const oldPrimaryId = listCyclePeriods(budgetData)[0]?.sourceId;
  const sourceIds = listCyclePeriods(applyRecordChanges(budgetData, changes)).map(
    ({ sourceId }) => sourceId,
  );
  const primaryIncomeSourceId = sourceIds.find((id) => id === oldPrimaryId) ?? sourceIds[0] ?? null;
  return primaryIncomeSourceId === budgetData.budget.primaryIncomeSourceId
    ? []
    : [{ recordType: "budget", recordId: budgetData.budget.id, fields: { primaryIncomeSourceId } }];
}
