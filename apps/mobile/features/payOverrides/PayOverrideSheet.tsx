import { planOverrideReset, type IncomeEvent, type IsoDate } from "@paytide/shared";
import { useMemo, type ReactElement } from "react";

import { FormSheet, useZodForm } from "@/components/forms";
import { AppText, Button, Sheet, useFormatAmount } from "@/components/ui";
import { useSaveEventChanges } from "@/features/schedules";
import { useBudgetData, useToday } from "@/store";

import { OverrideFields } from "./OverrideFields";
import {
  buildOverrideFormInput,
  overrideFormSchema,
  planOverrideFromForm,
  type OverrideFormValues,
} from "./overrideForm";
import { findPay } from "./overridePreview";
import { getSheetHeading } from "./overrideText";

interface OverrideSheetOptions {
  /** The chart reaches at least this date. It defaults to four weeks from today. */
  previewEndDate?: IsoDate;
  onClose: () => void;
}

export function PayOverrideSheet({
  occurrenceId,
  ...options
}: OverrideSheetOptions & { occurrenceId: string }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const pay = useMemo(
    () => findPay(budgetData, { today, occurrenceId }),
    [budgetData, today, occurrenceId],
  );

  if (!pay) {
    return (
      <Sheet title="This pay is no longer scheduled" onClose={options.onClose}>
        <AppText color="secondary">Its income was changed or deleted on another phone.</AppText>
      </Sheet>
    );
  }
  return <PayOverrideFormSheet key={pay.id} pay={pay} {...options} />;
}

function PayOverrideFormSheet({
  pay,
  previewEndDate,
  onClose,
}: OverrideSheetOptions & { pay: IncomeEvent }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const saveChanges = useSaveEventChanges();
  const form = useZodForm(overrideFormSchema, buildOverrideFormInput(pay));
  const isOneOff = pay.frequency === "once";
  const { isDirty } = form.formState;
  // With no edit to save, the main button settles an outstanding invoice in one tap.
  const canMarkReceived = isOneOff && pay.status !== "received" && !isDirty;

  function saveOverride(values: OverrideFormValues): Promise<boolean> {
    const changes = planOverrideFromForm(budgetData, { pay, today, values });
    const oneOffMessage = `${pay.name} ${values.isReceived ? "received" : "updated"}`;
    const successMessage = isOneOff ? oneOffMessage : "Pay updated";
    return saveChanges(changes, { successMessage, canUndo: true });
  }

  function markReceived(values: OverrideFormValues): Promise<boolean> {
    return saveOverride({ ...values, isReceived: true, date: today });
  }

  async function resetOverride(): Promise<void> {
    const changes = planOverrideReset(budgetData, { occurrence: pay, today });
    const successMessage = `${isOneOff ? pay.name : "Pay"} reset to expected`;
    if (await saveChanges(changes, { successMessage, canUndo: true })) {
      onClose();
    }
  }

  return (
    <FormSheet
      {...getSheetHeading(pay, { today, formatAmount })}
      form={form}
      submitLabel={canMarkReceived ? "Received today" : "Save"}
      onSubmit={canMarkReceived ? markReceived : saveOverride}
      onClose={onClose}
      secondaryButton={
        (!isOneOff || pay.isOverridden) && (
          <Button
            fill
            variant="secondary"
            label="Reset to expected"
            onPress={pay.isOverridden ? resetOverride : form.reset}
          />
        )
      }
    >
      <OverrideFields form={form} pay={pay} previewEndDate={previewEndDate} />
    </FormSheet>
  );
}
