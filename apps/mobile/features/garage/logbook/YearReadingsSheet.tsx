import {
  formatIncomeYear,
  listEntryReadings,
  listLogbookReadings,
  planYearReadings,
  type VehicleYear,
  type YearReadings,
} from "@paytide/shared";
import { useState, type ReactElement } from "react";

import { FormSheet, NumberField, useZodForm } from "@/components/forms";
import { useBudgetData, useSaveChanges } from "@/store";

import { createYearFormSchema } from "./logbookForms";

interface YearReadingsSheetProps extends VehicleYear {
  readings: YearReadings;
  onClose: () => void;
}

export function YearReadingsSheet({
  readings,
  onClose,
  ...vehicleYear
}: YearReadingsSheetProps): ReactElement {
  const { vehicleId, incomeYear } = vehicleYear;
  const budgetData = useBudgetData();
  const saveChanges = useSaveChanges();
  const [initialReadings] = useState(readings);
  const recordedReadings = [
    ...listLogbookReadings(budgetData, vehicleId),
    ...listEntryReadings(budgetData, vehicleId),
  ];
  const form = useZodForm(createYearFormSchema(incomeYear, recordedReadings), {
    openingOdo: String(readings.openingOdo ?? ""),
    closingOdo: String(readings.closingOdo ?? ""),
  });

  return (
    <FormSheet
      title={`Odometer for ${formatIncomeYear(incomeYear)}`}
      subtitle="If you bought or sold the car during the year, use the reading on that day."
      form={form}
      onSubmit={(values) => saveChanges(planYearReadings(vehicleYear, initialReadings, values))}
      onClose={onClose}
    >
      <NumberField
        control={form.control}
        name="openingOdo"
        label={`On 1 July ${incomeYear}`}
        unit="km"
      />
      <NumberField
        control={form.control}
        name="closingOdo"
        label={`On 30 June ${incomeYear + 1}`}
        unit="km"
        hint="Leave it empty until the year ends."
      />
    </FormSheet>
  );
}
