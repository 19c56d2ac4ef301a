import { computeContribution, isoDateSchema } from "@paytide/shared";
import { useMemo, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";

import { AmountField, ChoiceField, DateField, TextField } from "@/components/forms";
import { optionalAmountTextSchema } from "@/components/forms/formSchemas";
import { Notice, useFormatAmount } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { SetAsideBillField } from "./SetAsideBillField";
import { describeContribution } from "./setAsideDisplay";
import {
  findBillOccurrence,
  SAVED_LOCATION_OPTIONS,
  type SetAsideFormOutput,
  type SetAsideFormValues,
} from "./setAsideForm";

interface SetAsideFieldsProps {
  form: UseFormReturn<SetAsideFormValues, unknown, SetAsideFormOutput>;
}

function parseAmountOrZero(text: string): number {
  return optionalAmountTextSchema.catch(0).parse(text);
}

export function SetAsideFields({ form }: SetAsideFieldsProps): ReactElement {
  const { control } = form;
  const budgetData = useBudgetData();
  const today = useToday();
  const formatAmount = useFormatAmount();
  const [target, saved, savedLocation, billId, dueDate] = useWatch({
    control,
    name: ["target", "saved", "savedLocation", "billId", "dueDate"],
  });
  const linkedBill = useMemo(
    () => findBillOccurrence(budgetData, { billId, dueDate }, today),
    [budgetData, billId, dueDate, today],
  );

  const savedAmount = parseAmountOrZero(saved);
  const amount = parseAmountOrZero(target) - savedAmount;
  const effectiveDueDate = linkedBill?.date ?? isoDateSchema.safeParse(dueDate).data;
  const contribution =
    effectiveDueDate !== undefined && amount > 0
      ? computeContribution(budgetData, { today, amount, dueDate: effectiveDueDate })
      : null;

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="Car rego, Christmas, a holiday"
      />
      <SetAsideBillField form={form} linkedBill={linkedBill} />
      <AmountField isLarge control={control} name="target" label="Target" />
      {!linkedBill && (
        <DateField
          control={control}
          name="dueDate"
          label="Due date"
          initialDate={today}
          minDate={today}
        />
      )}
      <AmountField control={control} name="saved" label="Put aside so far" />
      {savedAmount > 0 && (
        <ChoiceField
          control={control}
          name="savedLocation"
          label="Where is that money kept?"
          hint="Money in this account is part of your balance, so it comes off what's safe to spend."
          options={SAVED_LOCATION_OPTIONS}
        />
      )}
      {savedAmount > 0 && savedLocation === "both" && (
        <AmountField control={control} name="savedInAccount" label="Part in this account" />
      )}
      {contribution && (
        <Notice
          tone="accent"
          icon="tint"
          title="To get there"
          message={describeContribution(contribution, formatAmount)}
        />
      )}
    </>
  );
}
