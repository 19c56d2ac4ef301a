import {
  formatDateFromToday,
  planOverrideReset,
  type IncomeEvent,
  type IsoDate,
} from "@paytide/shared";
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
import { describeExpectedPay } from "./overrideText";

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
  return <OverrideFormSheet key={pay.id} pay={pay} {...options} />;
}

function OverrideFormSheet({
  pay,
  previewEndDate,
  onClose,
}: OverrideSheetOptions & { pay: IncomeEvent }): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const saveChanges = useSaveEventChanges();
  const form = useZodForm(overrideFormSchema, buildOverrideFormInput(pay));

  function saveOverride(values: OverrideFormValues): Promise<boolean> {
    const changes = planOverrideFromForm(budgetData, { pay, today, values });
    return saveChanges(changes, { successMessage: "Pay updated", canUndo: true });
  }

  async function resetOverride(): Promise<void> {
    const changes = planOverrideReset(budgetData, { occurrence: pay, today });
    if (await saveChanges(changes, { successMessage: "Pay reset to expected", canUndo: true })) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={`Pay on ${formatDateFromToday(pay.date, today)}`}
      subtitle={describeExpectedPay(pay, { today, formatAmount })}
      form={form}
      onSubmit={saveOverride}
      onClose={onClose}
      secondaryButton={
        <Button
          fill
          variant="secondary"
          label="Reset to expected"
          onPress={pay.isOverridden ? resetOverride : form.reset}
        />
      }
    >
      <OverrideFields form={form} pay={pay} previewEndDate={previewEndDate} />
    </FormSheet>
  );
}
