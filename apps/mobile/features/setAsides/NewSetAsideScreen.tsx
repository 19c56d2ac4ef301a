import { planSetAsideSave } from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { FormScreen, useZodForm } from "@/components/forms";
import { createRecordId, useBudgetData, useSaveChanges, useToday } from "@/store";

import { SetAsideFields } from "./SetAsideFields";
import { getNewFormValues, setAsideFormSchema } from "./setAsideForm";

/** The optional route parameters `name`, `target` (cents), `dueDate` and `billId` prefill the form. */
export function NewSetAsideScreen(): ReactElement {
  const params = useLocalSearchParams();
  const budgetData = useBudgetData();
  const today = useToday();
  const saveChanges = useSaveChanges();
  const [initialValues] = useState(() => getNewFormValues(budgetData, { params, today }));
  const form = useZodForm(setAsideFormSchema, initialValues);

  return (
    <FormScreen
      title="New set-aside"
      form={form}
      onSubmit={(fields) =>
        saveChanges(planSetAsideSave(budgetData, { setAsideId: createRecordId(), fields }))
      }
    >
      <SetAsideFields form={form} />
    </FormScreen>
  );
}
