import { listNextPays } from "@paytide/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useFormSubmit, useZodForm } from "@/components/forms";
import { Button, RowGroup } from "@/components/ui";
import {
  buildIncomeFormValues,
  IncomeFields,
  incomeFormSchema,
  IncomeRow,
} from "@/features/income";
import { useSaveSource } from "@/features/schedules";
import { createRecordId, useBudgetData, useToday } from "@/store";

import { hasStepData } from "./setupSteps";
import { StepFrame, type StepProps } from "./StepFrame";

function FirstIncomeStep({ flow }: StepProps): ReactElement {
  const saveSource = useSaveSource();
  const form = useZodForm(incomeFormSchema, buildIncomeFormValues(undefined, useToday()));
  const { submitForm, hasUnsavedInput } = useFormSubmit({
    form,
    onSubmit: (fields) =>
      saveSource({ recordType: "incomeSource", sourceId: createRecordId(), fields }),
  });
  return (
    <StepFrame
      flow={flow}
      initialAction={{ label: "Save", onPress: submitForm }}
      hasUnsavedInput={hasUnsavedInput}
    >
      <IncomeFields form={form} />
    </StepFrame>
  );
}

function IncomeListStep({ flow }: StepProps): ReactElement {
  const budgetData = useBudgetData();
  const nextPays = listNextPays(budgetData, { today: useToday() });
  return (
    <StepFrame flow={flow}>
      <RowGroup>
        {budgetData.incomeSources.map((source) => (
          <IncomeRow
            key={source.id}
            source={source}
            next={nextPays.find(({ sourceId }) => sourceId === source.id)}
            onPress={() => router.navigate(`/income/${source.id}`)}
          />
        ))}
      </RowGroup>
      <Button
        variant="secondary"
        icon="plus"
        label="Add another income"
        onPress={() => router.navigate("/income/new")}
      />
    </StepFrame>
  );
}

export function IncomeStep({ flow }: StepProps): ReactElement {
  const hasIncome = hasStepData(useBudgetData(), "income");
  return hasIncome ? <IncomeListStep flow={flow} /> : <FirstIncomeStep flow={flow} />;
}
