import { formatDateRange, getHorizonDate, getLaterDate, type IsoDate } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { useController, useWatch, type Control } from "react-hook-form";

import { DateInput, NumberField } from "@/components/forms";
import { AppText, ChipGroup, Column, Row, TextButton } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { IncomeChoiceField } from "./IncomeChoiceField";
import { parseLeaveDraft, type LeaveFields, type LeaveFormValues } from "./leaveForm";
import { describeLeaveExtent, getLeaveRange } from "./leaveText";

const KIND_OPTIONS = [
  { value: "paid", label: "Paid" },
  { value: "unpaid", label: "Unpaid" },
  { value: "partial", label: "Part pay" },
];

interface LeaveFormFieldsProps {
  control: Control<LeaveFormValues, unknown, LeaveFields>;
  isAwaitingLastDay: boolean;
  hasDateInputsInitially: boolean;
  /** Receives the picked date and the other end of the leave. */
  onPickDates: (pickedDate: IsoDate, otherDate: IsoDate) => void;
}

export function LeaveFormFields({
  control,
  isAwaitingLastDay,
  hasDateInputsInitially,
  onPickDates,
}: LeaveFormFieldsProps): ReactElement {
  const budgetData = useBudgetData();
  const today = useToday();
  const [hasDateInputs, setHasDateInputs] = useState(hasDateInputsInitially);
  const { field: kindField } = useController({ control, name: "kind" });
  const leave = useWatch({ control, compute: parseLeaveDraft });
  const { start, end } = leave;
  const dateLimits = { initialDate: today, maxDate: getHorizonDate(today) };

  return (
    <>
      <Row gap="md">
        <Column fill accessible aria-live="polite">
          <AppText variant="heading">{formatDateRange(getLeaveRange(leave), today)}</AppText>
          <AppText variant="caption" color={isAwaitingLastDay ? "amber" : "muted"}>
            {isAwaitingLastDay
              ? "Tap your last day off, or save one day"
              : describeLeaveExtent(budgetData, leave)}
          </AppText>
        </Column>
        <TextButton
          label={hasDateInputs ? "Hide dates" : "Edit dates"}
          onPress={() => setHasDateInputs(!hasDateInputs)}
        />
      </Row>
      {hasDateInputs && (
        <>
          <DateInput
            {...dateLimits}
            label="First day"
            value={start}
            onChange={(date) => onPickDates(date, getLaterDate(date, end))}
          />
          <DateInput
            {...dateLimits}
            label="Last day"
            value={end}
            minDate={start}
            onChange={(date) => onPickDates(date, start)}
          />
        </>
      )}
      <ChipGroup
        label="Type of leave"
        options={KIND_OPTIONS}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      {leave.kind === "partial" && (
        <NumberField control={control} name="paidPct" label="Share of normal pay" unit="%" />
      )}
      <IncomeChoiceField control={control} />
    </>
  );
}
