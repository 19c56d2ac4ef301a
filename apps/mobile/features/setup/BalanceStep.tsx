import { getLatestBalance } from "@paytide/shared";
import { useState, type ReactElement } from "react";

import { useFormSubmit } from "@/components/forms";
import { Button, ItemRow, MoneyText, RowGroup } from "@/components/ui";
import {
  BalanceChecklist,
  BalanceFields,
  BufferField,
  UpdateBalanceSheet,
  useBalanceForm,
} from "@/features/balance";
import { SharingNotices } from "@/features/sharing";
import { useBudgetData, useToday, useUserSettings } from "@/store";

import { hasStepData } from "./setupSteps";
import { StepFrame, type StepProps } from "./StepFrame";

function FirstBalanceStep({ flow }: StepProps): ReactElement {
  const { form, checklist, saveBalance } = useBalanceForm();
  const { submitForm, hasUnsavedInput } = useFormSubmit({
    form,
    onSubmit: saveBalance,
    onSaved: flow.completeStep,
  });
  return (
    <StepFrame
      flow={flow}
      initialAction={{ label: "Continue", onPress: submitForm }}
      hasUnsavedInput={hasUnsavedInput}
    >
      <SharingNotices />
      <BalanceFields form={form} />
      <BalanceChecklist form={form} checklist={checklist} />
      <BufferField form={form} />
    </StepFrame>
  );
}

function EnteredBalanceStep({ flow }: StepProps): ReactElement {
  const { balance } = getLatestBalance(useBudgetData(), { today: useToday() });
  const { bufferAmount } = useUserSettings();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <StepFrame flow={flow}>
      <RowGroup>
        <ItemRow icon="bank" title="Bank balance" trailing={<MoneyText amount={balance} />} />
        <ItemRow icon="life-ring" title="Buffer" trailing={<MoneyText amount={bufferAmount} />} />
      </RowGroup>
      <Button variant="secondary" label="Update balance" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <UpdateBalanceSheet onClose={() => setIsSheetOpen(false)} />}
    </StepFrame>
  );
}

export function BalanceStep({ flow }: StepProps): ReactElement {
  // Decided once, so that the form stays mounted until its own save has moved the flow on.
  const [hasBalance] = useState(hasStepData(useBudgetData(), "balance"));
  return hasBalance ? <EnteredBalanceStep flow={flow} /> : <FirstBalanceStep flow={flow} />;
}
