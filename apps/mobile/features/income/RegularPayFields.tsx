import { LAST_DAY_OF_MONTH } from "@paytide/shared";
import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { AmountField, ChoiceField, DateField, SelectField } from "@/components/forms";
import { Column, Row } from "@/components/ui";
import {
  buildFrequencyOptions,
  formatDayOfMonth,
  ScheduleOptionFields,
} from "@/features/schedules";
import { useToday } from "@/store";

import type { IncomeFormValues } from "./incomeForm";

const FREQUENCY_OPTIONS = buildFrequencyOptions([
  "weekly",
  "fortnightly",
  "fourWeekly",
  "monthly",
  "twiceMonthly",
]);

const PAY_DAY_OPTIONS = Array.from({ length: LAST_DAY_OF_MONTH }, (_, index) => ({
  value: index + 1,
  label: `The ${formatDayOfMonth(index + 1)}`,
}));

export function RegularPayFields(): ReactElement {
  const today = useToday();
  const { control } = useFormContext<IncomeFormValues>();
  const frequency = useWatch({ control, name: "frequency" });
  const isTwiceMonthly = frequency === "twiceMonthly";
  return (
    <>
      <AmountField
        isLarge
        control={control}
        name="amount"
        label="Take-home pay"
        hint="What usually lands, after tax. You can change any one pay later."
      />
      <ChoiceField
        control={control}
        name="frequency"
        label="How often"
        options={FREQUENCY_OPTIONS}
      />
      {isTwiceMonthly && (
        <Row gap="md" align="flex-start">
          <Column fill>
            <SelectField
              control={control}
              name="firstPayDay"
              label="First payday"
              options={PAY_DAY_OPTIONS}
            />
          </Column>
          <Column fill>
            <SelectField
              control={control}
              name="secondPayDay"
              label="Second payday"
              options={PAY_DAY_OPTIONS}
            />
          </Column>
        </Row>
      )}
      <DateField
        control={control}
        name="nextDate"
        label={isTwiceMonthly ? "Starting from" : "Next pay date"}
        initialDate={today}
      />
      <ScheduleOptionFields frequency={frequency} />
    </>
  );
}
