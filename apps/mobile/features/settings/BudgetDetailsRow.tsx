import { nameSchema, pickChangedFields, timeZoneSchema } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { z } from "zod";

import { FormSheet, SelectField, TextField, useZodForm } from "@/components/forms";
import { useBudgetData, useSaveChanges } from "@/store";

import { SheetRow } from "./SheetRow";
import { formatTimeZone, listTimeZoneOptions } from "./timeZoneOptions";

const TITLE = "Name and time zone";

const detailsFormSchema = z.object({ name: nameSchema, timezone: timeZoneSchema });

function BudgetDetailsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [initialBudget] = useState(useBudgetData().budget);
  const { id, name, timezone } = initialBudget;
  const saveChanges = useSaveChanges();
  const form = useZodForm(detailsFormSchema, { name, timezone });
  const deviceTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

  function saveDetails(values: z.infer<typeof detailsFormSchema>): Promise<boolean> {
    const fields = pickChangedFields(initialBudget, values);
    return saveChanges([{ recordType: "budget", recordId: id, fields }], {
      successMessage: "Budget saved",
    });
  }

  return (
    <FormSheet title={TITLE} form={form} onSubmit={saveDetails} onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label="Budget name"
        hint="Shown on reports and to anyone you share with."
      />
      <SelectField
        control={form.control}
        name="timezone"
        label="Time zone"
        hint="A bill stays due until midnight here, wherever you travel."
        options={listTimeZoneOptions([timezone, deviceTimeZone])}
      />
    </FormSheet>
  );
}

export function BudgetDetailsRow(): ReactElement {
  const { name, timezone } = useBudgetData().budget;
  return (
    <SheetRow
      icon="globe"
      title={TITLE}
      caption={`${name} · ${formatTimeZone(timezone)} time`}
      renderSheet={(closeSheet) => <BudgetDetailsSheet onClose={closeSheet} />}
    />
  );
}
