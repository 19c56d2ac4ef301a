import {
  buildDeleteChange,
  listSetAsideStates,
  planSetAsideSave,
  type SetAsideState,
} from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";
import { useMemo, useState, type ReactElement } from "react";

import { FormScreen, useZodForm } from "@/components/forms";
import { DeletedRecordScreen, ItemRow, navigateBack, RowGroup } from "@/components/ui";
import { useBudgetData, useSaveChanges, useToday } from "@/store";

import { SetAsideFields } from "./SetAsideFields";
import { getEditFormValues, setAsideFormSchema } from "./setAsideForm";
import { useSetClosed } from "./useSetClosed";

const TITLE = "Edit set-aside";

function EditSetAsideForm({ state }: { state: SetAsideState }): ReactElement {
  const { id: setAsideId, name, isClosed } = state.setAside;
  const saveChanges = useSaveChanges();
  const setClosed = useSetClosed();
  // Comparing with the data that the form opened on keeps another device's edits to other fields.
  const [initialData] = useState(useBudgetData());
  const form = useZodForm(setAsideFormSchema, getEditFormValues(state));

  async function toggleClosed(): Promise<void> {
    if (await setClosed(state.setAside, !isClosed)) {
      navigateBack();
    }
  }

  async function deleteSetAside(): Promise<void> {
    const changes = [buildDeleteChange("setAside", setAsideId)];
    if (await saveChanges(changes, { successMessage: `${name} deleted`, canUndo: true })) {
      navigateBack();
    }
  }

  return (
    <FormScreen
      title={TITLE}
      form={form}
      onSubmit={(fields) => saveChanges(planSetAsideSave(initialData, { setAsideId, fields }))}
    >
      <SetAsideFields form={form} />
      <RowGroup>
        <ItemRow
          icon={isClosed ? "undo" : "archive"}
          title={isClosed ? "Reopen set-aside" : "Close set-aside"}
          caption={isClosed ? "Hold this money back again" : "Stop holding this money back"}
          onPress={toggleClosed}
        />
        <ItemRow
          icon="trash"
          iconColor="red"
          title="Delete set-aside"
          titleColor="red"
          onPress={deleteSetAside}
        />
      </RowGroup>
    </FormScreen>
  );
}

export function EditSetAsideScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const budgetData = useBudgetData();
  const today = useToday();
  const state = useMemo(
    () => listSetAsideStates(budgetData, { today }).find(({ setAside }) => setAside.id === id),
    [budgetData, today, id],
  );

  return state ? (
    <EditSetAsideForm key={id} state={state} />
  ) : (
    <DeletedRecordScreen title={TITLE} />
  );
}
