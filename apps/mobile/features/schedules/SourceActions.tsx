import {
  hasPastOccurrences,
  planSourceDeletion,
  planSourceSave,
  type Bill,
  type IncomeSource,
  type SourceFields,
} from "@paytide/shared";
import type { ReactElement } from "react";

import { Button, navigateBack, Row, useChoiceDialog } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { buildDeletionDialog } from "./dialogs";
import { useSaveEventChanges } from "./useSaveEventChanges";

interface SourceActionsProps {
  recordType: SourceFields["recordType"];
  source: Bill | IncomeSource;
}

/** Pause, Resume and Delete for the detail screen of a bill or income source. */
export function SourceActions({ recordType, source }: SourceActionsProps): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const requestChoice = useChoiceDialog();
  const saveChanges = useSaveEventChanges();
  const { id: sourceId, name, active } = source;

  async function toggleActive(): Promise<void> {
    const changes = planSourceSave(budgetData, {
      recordType,
      sourceId,
      fields: { active: !active },
      today,
    });
    await saveChanges(changes, {
      successMessage: `${name} ${active ? "paused" : "resumed"}`,
      canUndo: true,
    });
  }

  async function deleteSource(): Promise<void> {
    const hasHistory = hasPastOccurrences(budgetData, { sourceId, today });
    const scope = await requestChoice(buildDeletionDialog(name, hasHistory));
    if (scope === null) {
      return;
    }
    const changes = planSourceDeletion(budgetData, { recordType, sourceId, today, scope });
    // Before the save, so that this screen does not slide away in its "deleted" state.
    navigateBack();
    await saveChanges(changes, { successMessage: `${name} deleted`, canUndo: true });
  }

  return (
    <Row gap="md" align="stretch">
      {(source.frequency !== "once" || !active) && (
        <Button
          fill
          variant="secondary"
          icon={active ? "pause" : "play"}
          label={active ? "Pause" : "Resume"}
          onPress={toggleActive}
        />
      )}
      <Button fill variant="destructive" icon="trash-o" label="Delete" onPress={deleteSource} />
    </Row>
  );
}
