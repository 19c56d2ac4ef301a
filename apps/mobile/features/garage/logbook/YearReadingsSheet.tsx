import {
  formatIncomeYear,
  planYearReadings,
  type VehicleYear,
  type YearReadings,
} from "@paytide/shared";
import { useState, type ReactElement } from "react";

import { FormSheet, NumberField, useZodForm } from "@/components/forms";
import { useSaveChanges } from "@/store";

import { yearReadingsFormSchema } from "./logbookForms";

interface YearReadingsSheetProps extends VehicleYear {
  readings: YearReadings;
  onClose: () => void;
}

export function YearReadingsSheet({
  readings,
  onClose,
  ...vehicleYear
}: YearReadingsSheetProps): ReactElement {
  const { incomeYear } = vehicleYear;
  const saveChanges = useSaveChanges();
  const [initialReadings] = useState(readings);
  const form = useZodForm(yearReadingsFormSchema, {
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
