import {
  formatCentsForInput,
  formatDateFromToday,
  getLatestBalance,
  type Cents,
  type IncomeEvent,
  type IsoDate,
} from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { AmountField, DateField, SwitchInput, TextField } from "@/components/forms";
import { Badge, Column, Notice, useFormatAmount } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import {
  adjustAmountText,
  listShiftRates,
  toggleReceived,
  type OverrideFormInput,
  type OverrideFormValues,
} from "./overrideForm";
import { OverridePreviewCard } from "./OverridePreviewCard";
import { OverrideShortcuts } from "./OverrideShortcuts";
import { describeOverrideEffect, getFieldText } from "./overrideText";
import { useOverridePreview } from "./useOverridePreview";

const USER_EDIT_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** The longest amount text that fits beside the badge on a 320-point screen. */
const MAX_LENGTH_BESIDE_BADGE = 8;

interface OverrideFieldsProps {
  form: UseFormReturn<OverrideFormInput, unknown, OverrideFormValues>;
  pay: IncomeEvent;
  previewEndDate?: IsoDate;
}

export function OverrideFields({ form, pay, previewEndDate }: OverrideFieldsProps): ReactElement {
  const { control } = form;
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const [isMovingDate, setIsMovingDate] = useState(pay.date !== pay.scheduledDate);
  const [adjustedAmount, setAdjustedAmount] = useState<string | null>(null);
  const [amount, date, isReceived] = useWatch({ control, name: ["amount", "date", "isReceived"] });
  const { before, after } = useOverridePreview(pay, { amount, date, isReceived }, previewEndDate);

  const isOneOff = pay.frequency === "once";
  const fieldText = getFieldText(pay);
  const isDateVisible = isOneOff || isMovingDate || isReceived || date !== pay.scheduledDate;
  const isDifferenceVisible =
    after.pay.status !== "late" && amount.length <= MAX_LENGTH_BESIDE_BADGE;
  const scheduleHint = `Scheduled for ${formatDateFromToday(pay.scheduledDate, today)}`;
  const latestBalance = getLatestBalance(budgetData, { today });
  const effectText = describeOverrideEffect(after.pay, latestBalance, { today, formatAmount });

  function adjustPay(difference: Cents): void {
    const amountText = adjustAmountText(form.getValues(), { pay, difference });
    form.setValue("amount", amountText, USER_EDIT_OPTIONS);
    setAdjustedAmount(amountText);
  }

  function switchReceived(): void {
    const isAmountAdjusted = amount === adjustedAmount;
    const input = toggleReceived(form.getValues(), { pay, today, isAmountAdjusted });
    setAdjustedAmount(isAmountAdjusted ? input.amount : null);
    form.setValue("isReceived", input.isReceived, USER_EDIT_OPTIONS);
    form.setValue("amount", input.amount, USER_EDIT_OPTIONS);
    form.setValue("date", input.date, USER_EDIT_OPTIONS);
  }

  return (
    <Column gap="md">
      <AmountField
        isLarge
        control={control}
        name="amount"
        label={isReceived ? fieldText.receivedAmount : fieldText.amount}
        trailing={
          isDifferenceVisible && (
            <DifferenceBadge difference={after.pay.amount - pay.expectedAmount} />
          )
        }
      />
      {!isOneOff && (
        <OverrideShortcuts
          shiftRates={listShiftRates(budgetData, pay)}
          onAdjustPay={adjustPay}
          onClearPay={() => form.setValue("amount", formatCentsForInput(0), USER_EDIT_OPTIONS)}
          onMoveDate={isDateVisible ? undefined : () => setIsMovingDate(true)}
        />
      )}
      {effectText !== null && <Notice tone="amber" icon="info-circle" message={effectText} />}
      <SwitchInput label={fieldText.isReceived} value={isReceived} onChange={switchReceived} />
      {isDateVisible && (
        <DateField
          control={control}
          name="date"
          label={isReceived ? fieldText.receivedDate : fieldText.date}
          hint={date === pay.scheduledDate ? undefined : scheduleHint}
          initialDate={pay.date}
          maxDate={isReceived ? today : undefined}
        />
      )}
      <OverridePreviewCard before={before} after={after} />
      <TextField
        control={control}
        name="note"
        label="Note"
        placeholder={fieldText.notePlaceholder}
      />
    </Column>
  );
}

function DifferenceBadge({ difference }: { difference: Cents }): ReactElement | null {
  const formatAmount = useFormatAmount();
  if (difference === 0) {
    return null;
  }
  const label = formatAmount(difference, { showPlusSign: true });
  return <Badge label={label} tone={difference > 0 ? "green" : "amber"} />;
}
