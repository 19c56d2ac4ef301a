import { hasMonthDayRule, type PaymentFrequency, type ScheduleFormValues } from "@paytide/shared";
import type { ReactElement } from "react";
import { useFormContext, useFormState, useWatch } from "react-hook-form";

import { ChoiceField, DateField, MoreOptions } from "@/components/forms";
import { useToday } from "@/store";

const MONTH_DAY_OPTIONS = [
  { value: "sameDate", label: "Same date" },
  { value: "lastDay", label: "Last day" },
  { value: "lastBusinessDay", label: "Last business day" },
];

const ADJUSTMENT_OPTIONS = [
  { value: "none", label: "Doesn't move" },
  { value: "previous", label: "Moves earlier" },
  { value: "next", label: "Moves later" },
];

interface ScheduleOptionFieldsProps {
  frequency: PaymentFrequency;
  endDateLabel?: string;
}

/** The "More options" of a recurring bill or income. It needs the form's `FormProvider`. */
export function ScheduleOptionFields({
  frequency,
  endDateLabel = "End date",
}: ScheduleOptionFieldsProps): ReactElement {
  const today = useToday();
  const { control } = useFormContext<ScheduleFormValues>();
  const { errors } = useFormState({ control, name: "endDate" });
  const [monthDayRule, adjustment, endDate] = useWatch({
    control,
    name: ["monthDayRule", "businessDayAdjustment", "endDate"],
  });
  const isLastBusinessDay = hasMonthDayRule(frequency) && monthDayRule === "lastBusinessDay";

  return (
    <MoreOptions
      isInitiallyOpen={monthDayRule !== "sameDate" || adjustment !== "none" || endDate !== null}
      hasError={errors.endDate !== undefined}
    >
      {hasMonthDayRule(frequency) && (
        <ChoiceField
          control={control}
          name="monthDayRule"
          label="Day of the month"
          options={MONTH_DAY_OPTIONS}
        />
      )}
      {!isLastBusinessDay && (
        <ChoiceField
          control={control}
          name="businessDayAdjustment"
          label="On a weekend or bank holiday"
          options={ADJUSTMENT_OPTIONS}
        />
      )}
      <DateField
        isOptional
        control={control}
        name="endDate"
        label={endDateLabel}
        placeholder="Ongoing"
        initialDate={today}
      />
    </MoreOptions>
  );
}
