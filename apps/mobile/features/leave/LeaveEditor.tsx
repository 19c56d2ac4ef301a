import { buildDeleteChange, type IsoDate, type LeavePeriod } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { FormScreen, useDiscardConfirmation, useZodForm } from "@/components/forms";
import { AppText, Button, Card, TextButton, useCloseRequest } from "@/components/ui";
import { MonthView, useMonthDays, type MonthSelectionProps } from "@/features/calendar";
import { useBudgetData, useSaveChanges } from "@/store";

import { ChangedPayRows } from "./ChangedPayRows";
import { LeaveForecastCard } from "./LeaveForecastCard";
import {
  buildLeaveFormValues,
  leaveFormSchema,
  orderDates,
  parseLeaveDraft,
  type LeaveFields,
} from "./leaveForm";
import { LeaveFormFields } from "./LeaveFormFields";
import { explainUnchangedPays } from "./leaveText";
import { useLeavePreview } from "./useLeavePreview";

export interface LeaveSelection {
  leave: LeavePeriod;
  /** What opened the editor: a tap on a free day, the add button or saved leave. */
  origin: "day" | "addButton" | "savedLeave";
}

type LeaveEditorProps = LeaveSelection & MonthSelectionProps & { onClose: () => void };

export function LeaveEditor({
  leave,
  origin,
  onClose,
  ...monthProps
}: LeaveEditorProps): ReactElement {
  const budgetData = useBudgetData();
  const saveChanges = useSaveChanges();
  const confirmDiscard = useDiscardConfirmation();
  const form = useZodForm(leaveFormSchema, buildLeaveFormValues(leave));
  // react-hook-form tracks isDirty only once it has been read during a render.
  const { isDirty } = form.formState;
  const draft = useWatch({ control: form.control, compute: parseLeaveDraft });
  const { previewData, preview } = useLeavePreview(leave.id, draft);
  const days = useMonthDays(previewData, monthProps.monthDate);
  // The first of the two taps that select a range.
  const [anchorDate, setAnchorDate] = useState(origin === "day" ? leave.start : null);

  function setDates(pickedDate: IsoDate, otherDate: IsoDate): void {
    const { start, end } = orderDates(pickedDate, otherDate);
    form.setValue("start", start, { shouldDirty: true });
    form.setValue("end", end, { shouldDirty: true });
    monthProps.onChangeMonth(pickedDate);
    setAnchorDate(null);
  }

  function selectDay(date: IsoDate): void {
    setDates(date, anchorDate ?? date);
    setAnchorDate(anchorDate === null ? date : null);
  }

  function saveLeave(values: LeaveFields): Promise<boolean> {
    // Saves what the preview shows, even if another phone has just deleted this leave.
    const fields = { ...values, isDeleted: false };
    return saveChanges([{ recordType: "leavePeriod", recordId: leave.id, fields }], {
      successMessage: "Leave saved",
      canUndo: true,
    });
  }

  async function deleteLeave(): Promise<void> {
    const changes = [buildDeleteChange("leavePeriod", leave.id)];
    if (await saveChanges(changes, { successMessage: "Leave deleted", canUndo: true })) {
      onClose();
    }
  }

  async function cancelEditing(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  useCloseRequest(cancelEditing);

  return (
    <FormScreen
      title="Leave planner"
      actions={<TextButton label="Cancel" onPress={cancelEditing} />}
      form={form}
      submitLabel="Save leave"
      onSubmit={saveLeave}
      onSaved={onClose}
    >
      <MonthView
        {...monthProps}
        days={days}
        selectedDate={anchorDate}
        onPressDay={(day) => selectDay(day.date)}
      />
      <Card testID="leave-draft">
        <LeaveFormFields
          control={form.control}
          isAwaitingLastDay={anchorDate !== null}
          hasDateInputsInitially={origin === "addButton"}
          onPickDates={setDates}
        />
        {preview ? (
          <ChangedPayRows preview={preview} />
        ) : (
          <AppText variant="caption" color="muted">
            {explainUnchangedPays(budgetData, draft)}
          </AppText>
        )}
      </Card>
      {preview && <LeaveForecastCard preview={preview} />}
      {origin === "savedLeave" && (
        <Button variant="destructive" label="Delete leave" onPress={deleteLeave} />
      )}
    </FormScreen>
  );
}
