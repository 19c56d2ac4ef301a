import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { ChoiceField, DateField, NumberField } from "@/components/forms";
import { buildFrequencyOptions, ScheduleOptionFields } from "@/features/schedules";
import { useToday } from "@/store";

import type { IncomeFormValues } from "./incomeForm";
import { describeArrears } from "./rosterDisplay";
import { RosterPatternFields } from "./RosterPatternFields";

const PAY_FREQUENCY_OPTIONS = buildFrequencyOptions([
  "weekly",
  "fortnightly",
  "fourWeekly",
  "monthly",
  "perRoster",
]);

export function RosterFields({ shiftPreview }: { shiftPreview: ReactElement }): ReactElement {
  const today = useToday();
  const { control } = useFormContext<IncomeFormValues>();
  const [nextDate, startDate, payFrequency, payLagText] = useWatch({
    control,
    name: ["nextDate", "roster.startDate", "roster.payFrequency", "roster.payLagDays"],
  });
  return (
    <>
      <RosterPatternFields />
      <DateField
        control={control}
        name="roster.startDate"
        label="First day on"
        hint="Day one of your current or next swing."
        initialDate={today}
      />
      {shiftPreview}
      <DateField
        isOptional
        control={control}
        name="roster.firstShiftDate"
        label="First shift in a new job"
        placeholder="Not a new job"
        hint="Your first pay then counts no shifts from before you started."
        initialDate={startDate ?? today}
      />
      <ChoiceField
        control={control}
        name="roster.payFrequency"
        label="How often you're paid"
        options={PAY_FREQUENCY_OPTIONS}
      />
      <DateField control={control} name="nextDate" label="Next pay date" initialDate={today} />
      <NumberField
        control={control}
        name="roster.payLagDays"
        label="Paid in arrears by"
        unit={payLagText === "1" ? "day" : "days"}
        hint={describeArrears(nextDate, payLagText)}
      />
      <ScheduleOptionFields frequency={payFrequency} endDateLabel="Last shift" />
    </>
  );
}
