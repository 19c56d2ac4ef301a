import type { ReactElement } from "react";
import { FormProvider, useWatch, type UseFormReturn } from "react-hook-form";

import { AmountField, ChoiceField, DateField, TextField } from "@/components/forms";
import { DRAFT_SOURCE_ID } from "@/features/schedules";
import { useToday } from "@/store";

import type { IncomeFormFields, IncomeFormValues } from "./incomeForm";
import { IncomePreview } from "./IncomePreview";
import { RegularPayFields } from "./RegularPayFields";
import { RosterFields } from "./RosterFields";

const INCOME_TYPE_OPTIONS = [
  { value: "regular", label: "Regular pay" },
  { value: "roster", label: "Roster" },
  { value: "once", label: "One-off" },
];

const NAME_PLACEHOLDERS = {
  regular: "Wages, Centrelink…",
  roster: "Mine site, hospital…",
  once: "Invoice, tax refund…",
};

interface IncomeFieldsProps {
  form: UseFormReturn<IncomeFormValues, unknown, IncomeFormFields>;
  /** The saved source that the form edits, so that the preview keeps the shifts already worked. */
  sourceId?: string;
}

/** Every field of an income source, with a preview. It saves nothing. */
export function IncomeFields({
  form,
  sourceId = DRAFT_SOURCE_ID,
}: IncomeFieldsProps): ReactElement {
  const today = useToday();
  const { control } = form;
  const incomeType = useWatch({ control, name: "incomeType" });
  return (
    <FormProvider {...form}>
      <ChoiceField
        control={control}
        name="incomeType"
        label="Type of income"
        options={INCOME_TYPE_OPTIONS}
      />
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder={NAME_PLACEHOLDERS[incomeType]}
      />
      {incomeType === "regular" && <RegularPayFields />}
      {incomeType === "roster" && <RosterFields />}
      {incomeType === "once" && (
        <>
          <AmountField isLarge control={control} name="amount" label="Amount" />
          <DateField
            control={control}
            name="nextDate"
            label="Expected date"
            hint="From this day on it only counts once you mark it received, so a late payer can't catch you out."
            initialDate={today}
          />
        </>
      )}
      <IncomePreview sourceId={sourceId} />
    </FormProvider>
  );
}
