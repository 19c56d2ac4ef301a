import { listEntryReadings, type FuelEntry } from "@paytide/shared";
import type { ReactElement } from "react";

import {
  AmountField,
  DateField,
  FormSheet,
  MoreOptions,
  NumberField,
  SwitchField,
  useZodForm,
} from "@/components/forms";
import { Column, Row } from "@/components/ui";
import { useBudgetData, useToday } from "@/store";

import { OdometerField } from "../OdometerField";
import { SheetDeleteButton } from "../SheetDeleteButton";
import {
  addOdometerOrderCheck,
  EXPENSE_SWITCH_LABELS,
  fuelFormSchema,
  getBaseFormValues,
} from "./entryForms";
import type { EntrySheetProps } from "./EntrySheetProps";
import { useEntryActions } from "./useEntryActions";

export function FuelSheet(props: EntrySheetProps<FuelEntry>): ReactElement {
  const { vehicle, entry, onClose } = props;
  const budgetData = useBudgetData();
  const today = useToday();
  const { saveEntry, deleteEntry } = useEntryActions("fuelEntry", vehicle, entry);
  const { litres = "", isFullTank = true, followsMissedFill = false } = entry ?? {};
  const readings = listEntryReadings(budgetData, vehicle.id);
  const form = useZodForm(addOdometerOrderCheck(fuelFormSchema, readings, entry), {
    ...getBaseFormValues(props, budgetData, today),
    litres: String(litres),
    isFullTank,
    followsMissedFill,
  });
  const { control } = form;

  return (
    <FormSheet
      title={entry ? "Edit fill-up" : "New fill-up"}
      form={form}
      onSubmit={saveEntry}
      onClose={onClose}
      secondaryButton={entry && <SheetDeleteButton onDelete={deleteEntry} onClose={onClose} />}
    >
      <Row gap="md" align="flex-start">
        <Column fill>
          <AmountField control={control} name="cost" label="Cost" />
        </Column>
        <Column fill>
          <NumberField
            control={control}
            name="litres"
            label="Litres"
            unit="L"
            inputMode="decimal"
          />
        </Column>
      </Row>
      <OdometerField control={control} name="odometer" label="Odometer" vehicleId={vehicle.id} />
      <DateField control={control} name="date" label="Date" initialDate={today} maxDate={today} />
      <SwitchField control={control} name="isExpense" {...EXPENSE_SWITCH_LABELS} />
      <MoreOptions isInitiallyOpen={!isFullTank || followsMissedFill}>
        <SwitchField
          control={control}
          name="isFullTank"
          label="Filled the tank"
          caption="A part fill counts towards the next full tank"
        />
        <SwitchField
          control={control}
          name="followsMissedFill"
          label="I didn't log the last one"
          caption="Leaves this stretch out of your fuel use"
        />
      </MoreOptions>
    </FormSheet>
  );
}
