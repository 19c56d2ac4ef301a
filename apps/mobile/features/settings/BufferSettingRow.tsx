import { computeSafeToSpend, formatCentsForInput, type Cents } from "@paytide/shared";
import { useMemo, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";

import { AmountField, FormSheet, useZodForm } from "@/components/forms";
import { optionalAmountTextSchema } from "@/components/forms/formSchemas";
import { AmountChangeRow, Card, ChipGroup, useFormatAmount } from "@/components/ui";
import {
  useBudgetAccess,
  useBudgetData,
  useSaveUserSettings,
  useToday,
  useUserSettings,
} from "@/store";

import { SheetRow } from "./SheetRow";

const SUGGESTED_AMOUNTS = [0, 10_000, 25_000, 50_000];
const SHARED_BUDGET_HINT = "Only for you. Everyone who shares this budget sets their own.";

const bufferFormSchema = z.object({ bufferAmount: optionalAmountTextSchema });

function useSafeToSpendAmount(bufferAmount: Cents): Cents {
  const budgetData = useBudgetData();
  const today = useToday();
  return useMemo(
    () => computeSafeToSpend(budgetData, { today, bufferAmount }).amount,
    [budgetData, today, bufferAmount],
  );
}

function BufferSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { bufferAmount } = useUserSettings();
  const isShared = useBudgetAccess().memberIds.length > 1;
  const saveSettings = useSaveUserSettings();
  const formatAmount = useFormatAmount();
  const form = useZodForm(bufferFormSchema, { bufferAmount: formatCentsForInput(bufferAmount) });
  const typedText = useWatch({ control: form.control, name: "bufferAmount" });
  const typedAmount = optionalAmountTextSchema.safeParse(typedText).data ?? null;
  const amountBefore = useSafeToSpendAmount(bufferAmount);
  const amountAfter = useSafeToSpendAmount(typedAmount ?? bufferAmount);

  function selectAmount(amount: Cents): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue("bufferAmount", formatCentsForInput(amount), options);
  }

  return (
    <FormSheet
      title="Buffer"
      subtitle="A cushion for surprises. It's never counted as safe to spend."
      form={form}
      onSubmit={(values) => saveSettings(values, { successMessage: "Buffer saved" })}
      onClose={onClose}
    >
      <AmountField
        control={form.control}
        name="bufferAmount"
        label="Buffer amount"
        hint={isShared ? SHARED_BUDGET_HINT : undefined}
        isLarge
      />
      <ChipGroup
        label="Suggested buffers"
        options={SUGGESTED_AMOUNTS.map((value) => ({
          value,
          label: value === 0 ? "None" : formatAmount(value, { hideZeroCents: true }),
        }))}
        value={typedAmount}
        onChange={selectAmount}
      />
      <Card>
        <AmountChangeRow label="Safe to spend" before={amountBefore} after={amountAfter} />
      </Card>
    </FormSheet>
  );
}

export function BufferSettingRow(): ReactElement {
  const { bufferAmount } = useUserSettings();
  const formatAmount = useFormatAmount();
  return (
    <SheetRow
      icon="shield"
      title="Buffer"
      caption={`${formatAmount(bufferAmount, { hideZeroCents: true })} kept back for surprises`}
      renderSheet={(closeSheet) => <BufferSheet onClose={closeSheet} />}
    />
  );
}
