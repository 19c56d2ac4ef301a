import { pickEditedFields, type IncomeSource } from "@paytide/shared";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactElement } from "react";

import { FormScreen, useZodForm } from "@/components/forms";
import { DeletedRecordScreen } from "@/components/ui";
import { useSaveSource } from "@/features/schedules";
import { createRecordId, useBudgetData, useToday } from "@/store";

import { IncomeFields } from "./IncomeFields";
import { buildIncomeFormValues, getDefaultIncomeType, incomeFormSchema } from "./incomeForm";

/** Edits the income source that the route's `id` names, or adds one when the route has none. */
export function IncomeEditorScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const source = useBudgetData().incomeSources.find((record) => record.id === id);
  return id !== undefined && !source ? (
    <DeletedRecordScreen title="Income" />
  ) : (
    <IncomeEditor source={source} />
  );
}

function IncomeEditor({ source }: { source: IncomeSource | undefined }): ReactElement {
  const { incomeSources } = useBudgetData();
  const today = useToday();
  const saveSource = useSaveSource();
  const [sourceId] = useState(() => source?.id ?? createRecordId());
  const [openedSource] = useState(source);
  const values = buildIncomeFormValues(source, today);
  const incomeType = source ? values.incomeType : getDefaultIncomeType(incomeSources);
  const form = useZodForm(incomeFormSchema, { ...values, incomeType });
  return (
    <FormScreen
      title={source ? "Edit income" : "Add income"}
      form={form}
      onSubmit={(fields) =>
        saveSource({
          recordType: "incomeSource",
          sourceId,
          fields: pickEditedFields(openedSource, fields),
        })
      }
    >
      <IncomeFields form={form} sourceId={sourceId} />
    </FormScreen>
  );
}
