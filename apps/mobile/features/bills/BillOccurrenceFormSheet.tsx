import { formatDateFromToday, planOverrideReset, type BillEvent } from "@paytide/shared";
import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { AmountField, DateField, FormSheet, useZodForm } from "@/components/forms";
import { Button, ChipGroup, Notice, useFormatAmount } from "@/components/ui";
import { useSaveEventChanges } from "@/features/schedules";
import { useBudgetData, useToday } from "@/store";

import {
  billOccurrenceFormSchema,
  buildBillOccurrenceFormValues,
  getSubmitText,
  planBillOccurrenceEdit,
  type BillOccurrenceEdit,
} from "./billOccurrenceForm";
import { BillOccurrencePreview } from "./BillOccurrencePreview";

const STATUS_OPTIONS = [
  { value: "paid", label: "Paid" },
  { value: "due", label: "Change date or amount" },
  { value: "skipped", label: "Skip" },
] as const;

interface BillOccurrenceFormSheetProps {
  bill: BillEvent;
  initialStatus?: BillOccurrenceEdit["status"];
  onClose: () => void;
}

export function BillOccurrenceFormSheet({
  bill,
  initialStatus,
  onClose,
}: BillOccurrenceFormSheetProps): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const saveChanges = useSaveEventChanges();
  const form = useZodForm(
    billOccurrenceFormSchema,
    buildBillOccurrenceFormValues(bill, today, initialStatus),
  );
  const { control } = form;
  const { field: statusField } = useController({ control, name: "status" });
  const status = statusField.value;
  const { label: submitLabel, successMessage } = getSubmitText(bill, status);

  function selectStatus(newStatus: BillOccurrenceEdit["status"]): void {
    // Skipping hides these fields, so their input must neither block the save nor be saved.
    if (newStatus === "skipped") {
      form.resetField("amount");
      form.resetField("dueDate");
    }
    statusField.onChange(newStatus);
  }

  function saveEdit(edit: BillOccurrenceEdit): Promise<boolean> {
    const changes = planBillOccurrenceEdit(budgetData, { bill, edit, today });
    return saveChanges(changes, { successMessage, canUndo: true });
  }

  async function resetOccurrence(): Promise<void> {
    const changes = planOverrideReset(budgetData, { occurrence: bill, today });
    if (await saveChanges(changes, { successMessage: `${bill.name} reset`, canUndo: true })) {
      onClose();
    }
  }

  return (
    <FormSheet
      title={bill.name}
      subtitle={`Scheduled for ${formatDateFromToday(bill.scheduledDate, today)} · ${formatAmount(bill.expectedAmount)}`}
      form={form}
      onSubmit={saveEdit}
      onClose={onClose}
      submitLabel={submitLabel}
      secondaryButton={
        bill.isOverridden && (
          <Button fill variant="secondary" label="Reset" onPress={resetOccurrence} />
        )
      }
    >
      <ChipGroup
        label="This payment"
        options={STATUS_OPTIONS}
        value={status}
        onChange={selectStatus}
      />
      {status === "skipped" ? (
        <Notice
          icon="step-forward"
          message="Nothing comes out this time. No other payment changes."
        />
      ) : (
        <AmountField
          isLarge
          control={control}
          name="amount"
          label={bill.isShared ? "Whole bill" : "Amount"}
        />
      )}
      {status === "paid" && (
        <DateField
          control={control}
          name="paidDate"
          label="Paid on"
          initialDate={today}
          maxDate={today}
        />
      )}
      {status === "due" && (
        <DateField
          control={control}
          name="dueDate"
          label="Due date"
          hint="Only this payment changes."
          initialDate={today}
        />
      )}
      <BillOccurrencePreview bill={bill} control={control} />
    </FormSheet>
  );
}
