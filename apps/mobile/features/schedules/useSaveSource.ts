import {
  backdateSchedule,
  hasPastOccurrences,
  listOrphanedOverrides,
  planSourceSave,
  type EditScope,
  type SourceFields,
} from "@paytide/shared";

import { useChoiceDialog } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { buildOrphanDialog, EDIT_SCOPE_DIALOG } from "./dialogs";
import { useSaveEventChanges } from "./useSaveEventChanges";

/**
 * Returns the function that adds or edits a bill or income source, after asking each question that
 * the change raises. It resolves to false when the user cancels one.
 */
export function useSaveSource(): (source: SourceFields) => Promise<boolean> {
  const budgetData = useBudgetData();
  const today = useToday();
  const requestChoice = useChoiceDialog();
  const saveChanges = useSaveEventChanges();

  async function requestScope({ sourceId, fields }: SourceFields): Promise<EditScope | null> {
    if (!hasPastOccurrences(budgetData, { sourceId, today })) {
      return "fromToday";
    }
    const savedSource = [...budgetData.bills, ...budgetData.incomeSources].find(
      ({ id }) => id === sourceId,
    );
    const hasEarlierTerms = budgetData.scheduleVersions.some(
      (version) => version.sourceId === sourceId,
    );
    // A settled one-off has no future, so its edit can only be a correction.
    const isOneOff = savedSource?.frequency === "once" && (fields.frequency ?? "once") === "once";
    return isOneOff && !hasEarlierTerms ? "correctPast" : requestChoice(EDIT_SCOPE_DIALOG);
  }

  return async (source) => {
    if (planSourceSave(budgetData, { ...source, today }).length === 0) {
      return true;
    }

    const scope = await requestScope(source);
    if (scope === null) {
      return false;
    }

    const scopedSource =
      scope === "correctPast" ? backdateSchedule(budgetData, source, today) : source;
    const input = { ...scopedSource, today, scope };
    const orphans = listOrphanedOverrides(budgetData, input);
    const orphanedOverrideAction =
      orphans.length > 0 ? await requestChoice(buildOrphanDialog(orphans, today)) : "move";
    if (orphanedOverrideAction === null) {
      return false;
    }

    const changes = planSourceSave(budgetData, { ...input, orphanedOverrideAction });
    const successMessage = source.recordType === "bill" ? "Bill saved" : "Income saved";
    return saveChanges(changes, { successMessage, canUndo: true });
  };
}
