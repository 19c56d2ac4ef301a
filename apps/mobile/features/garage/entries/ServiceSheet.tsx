import { listEntryReadings, type ServiceEntry } from "@paytide/shared";
import type { ReactElement } from "react";

import {
  AmountField,
  DateField,
  FormSheet,
  SwitchField,
  TextField,
  useZodForm,
} from "@/components/forms";
import { useBudgetData, useToday } from "@/store";

import { OdometerField } from "../OdometerField";
import { SheetDeleteButton } from "../SheetDeleteButton";
import {
  addOdometerOrderCheck,
  EXPENSE_SWITCH_LABELS,
  getBaseFormValues,
  serviceFormSchema,
} from "./entryForms";
import type { EntrySheetProps } from "./EntrySheetProps";
import { useEntryActions } from "./useEntryActions";

export function ServiceSheet(props: EntrySheetProps<ServiceEntry>): ReactElement {
  const { vehicle, entry, onClose } = props;
  const budgetData = useBudgetData();
  const today = useToday();
  const { saveEntry, deleteEntry } = useEntryActions("serviceEntry", vehicle, entry);
  const readings = listEntryReadings(budgetData, vehicle.id);
  const form = useZodForm(addOdometerOrderCheck(serviceFormSchema, readings, entry), {
    ...getBaseFormValues(props, budgetData, today),
    notes: entry?.notes ?? "",
  });
  const { control } = form;

  return (
    <FormSheet
      title={entry ? "Edit service" : "New service"}
      form={form}
      onSubmit={saveEntry}
      onClose={onClose}
      secondaryButton={entry && <SheetDeleteButton onDelete={deleteEntry} onClose={onClose} />}
    >
      <TextField
        control={control}
        name="notes"
        label="What was done"
        placeholder="Oil, filters and front brake pads"
        multiline
      />
      <AmountField control={control} name="cost" label="Cost" />
      <OdometerField control={control} name="odometer" label="Odometer" vehicleId={vehicle.id} />
      <DateField control={control} name="date" label="Date" initialDate={today} maxDate={today} />
      <SwitchField control={control} name="isExpense" {...EXPENSE_SWITCH_LABELS} />
    </FormSheet>
  );
}
