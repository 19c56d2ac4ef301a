import { billFrequencySchema } from "@paytide/shared";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";

import { AmountField, ChoiceField, DateField, NumberField, SwitchField } from "@/components/forms";
import { buildFrequencyOptions } from "@/features/schedules";
import { useToday } from "@/store";

import type { BillFormFields, BillFormValues } from "./billForm";

const FREQUENCY_OPTIONS = buildFrequencyOptions(billFrequencySchema.options);

interface BillPaymentFieldsProps {
  control: Control<BillFormValues, unknown, BillFormFields>;
}

/** How much, how often, when, and whether it is shared. */
export function BillPaymentFields({ control }: BillPaymentFieldsProps): ReactElement {
  const today = useToday();
  const [frequency, isShared] = useWatch({ control, name: ["frequency", "shared"] });
  return (
    <>
      <AmountField isLarge control={control} name="amount" label="Amount" />
      <ChoiceField
        control={control}
        name="frequency"
        label="How often"
        options={FREQUENCY_OPTIONS}
      />
      <DateField
        control={control}
        name="nextDate"
        label={frequency === "once" ? "Due date" : "Next due date"}
        initialDate={today}
      />
      <SwitchField
        control={control}
        name="shared"
        label="Shared bill"
        caption="Split with people outside this budget, like housemates"
      />
      {isShared && (
        <NumberField
          control={control}
          name="myShare"
          label="Your share"
          unit="%"
          hint="Enter the whole bill above. Only your share comes out of your balance."
        />
      )}
    </>
  );
}
