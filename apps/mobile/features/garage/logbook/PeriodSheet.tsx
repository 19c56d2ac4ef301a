import {
  formatDate,
  formatKm,
  getLogbookEndDate,
  getLogbookStartDate,
  listEntryReadings,
  pickChangedFields,
  type Logbook,
  type LogbookPeriod,
  type Trip,
} from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { DateField, FormSheet, NumberField, useZodForm } from "@/components/forms";
import { createRecordId, useBudgetData, useSaveChanges, useToday } from "@/store";

import { createPeriodFormSchema } from "./logbookForms";

const SHEET_TEXTS = {
  start: {
    title: "Start a logbook",
    subtitle: "Choose 12 weeks that are typical of your driving.",
    submitLabel: "Start logbook",
    successMessage: "Logbook started",
  },
  edit: { title: "Dates and readings", successMessage: "Logbook saved" },
  complete: {
    title: "Complete your logbook",
    subtitle: "Enter the odometer at the end of its last day, and check the rest.",
    submitLabel: "Complete logbook",
    successMessage: "Logbook completed",
  },
};

interface PeriodSheetProps {
  mode: keyof typeof SHEET_TEXTS;
  vehicleId: string;
  /** Absent when `mode` is "start". */
  logbook?: Logbook;
  trips: readonly Trip[];
  onClose: () => void;
}

/** Starts, corrects or completes a logbook. */
export function PeriodSheet({
  mode,
  vehicleId,
  logbook,
  trips,
  onClose,
}: PeriodSheetProps): ReactElement {
  const today = useToday();
  const saveChanges = useSaveChanges();
  const [initialLogbook] = useState(logbook);
  const status = mode === "complete" ? "complete" : (initialLogbook?.status ?? "active");
  const readings = listEntryReadings(useBudgetData(), vehicleId);
  const lastTrip = trips.at(-1);
  const form = useZodForm(createPeriodFormSchema(status, trips, readings), {
    startDate: logbook?.startDate ?? today,
    startOdo: String(logbook?.startOdo ?? ""),
    endOdo: String(logbook?.endOdo ?? ""),
  });
  const { control } = form;
  const endDate = getLogbookEndDate(useWatch({ control, name: "startDate" }));
  const { successMessage, ...sheetTexts } = SHEET_TEXTS[mode];
  // A complete logbook cannot move to a period that has not ended.
  const maxStartDate = status === "complete" ? getLogbookStartDate(today) : today;

  function savePeriod(period: LogbookPeriod): Promise<boolean> {
    const recordId = initialLogbook?.id ?? createRecordId();
    const fields = initialLogbook
      ? pickChangedFields(initialLogbook, period)
      : { ...period, vehicleId };
    return saveChanges([{ recordType: "logbook", recordId, fields }], { successMessage });
  }

  return (
    <FormSheet {...sheetTexts} form={form} onSubmit={savePeriod} onClose={onClose}>
      {status === "complete" && (
        <NumberField
          control={control}
          name="endOdo"
          label="Closing reading"
          unit="km"
          hint={lastTrip && `Your last trip ended at ${formatKm(lastTrip.endOdo)}.`}
        />
      )}
      <NumberField
        control={control}
        name="startOdo"
        label="Opening reading"
        unit="km"
        hint="The odometer at the start of the first day."
      />
      <DateField
        control={control}
        name="startDate"
        label="First day"
        hint={`The 12 weeks run to ${formatDate(endDate, "weekdayDayMonthYear")}.`}
        initialDate={today}
        maxDate={maxStartDate}
      />
    </FormSheet>
  );
}
