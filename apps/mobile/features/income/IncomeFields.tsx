import type { ReactElement } from "react";
import { FormProvider, useWatch, type UseFormReturn } from "react-hook-form";

import { AmountField, ChoiceField, DateField, TextField } from "@/components/forms";
import { DRAFT_SOURCE_ID, type PreviewOptions } from "@/features/schedules";
import { useToday } from "@/store";

import type { IncomeFormFields, IncomeFormValues } from "./incomeForm";
import { PayPreview, ShiftPreview } from "./IncomePreview";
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

const LATE_INCOME_HINT =
  "From this day on it only counts once you mark it received, so a late payer can't catch you out.";

interface IncomeFieldsProps extends Partial<PreviewOptions> {
  form: UseFormReturn<IncomeFormValues, unknown, IncomeFormFields>;
  /** A simulated one-off income is never late. */
  isSimulated?: boolean;
}

/** Every field of an income source, with a preview. It saves nothing. */
export function IncomeFields({
  form,
  sourceId = DRAFT_SOURCE_ID,
  effectiveDate,
  isSimulated = false,
}: IncomeFieldsProps): ReactElement {
  const today = useToday();
  const { control } = form;
  const incomeType = useWatch({ control, name: "incomeType" });
  const previewOptions = { sourceId, effectiveDate };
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
      {incomeType === "roster" && (
        <RosterFields shiftPreview={<ShiftPreview {...previewOptions} />} />
      )}
      {incomeType === "once" && (
        <>
          <AmountField isLarge control={control} name="amount" label="Amount" />
          <DateField
            control={control}
            name="nextDate"
            label="Expected date"
            hint={isSimulated ? undefined : LATE_INCOME_HINT}
            initialDate={today}
          />
        </>
      )}
      <PayPreview {...previewOptions} />
    </FormProvider>
  );
}
