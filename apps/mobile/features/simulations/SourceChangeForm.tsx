import {
  billSchema,
  getHorizonDate,
  incomeSourceSchema,
  simulationChangeSchema,
  type IsoDate,
  type SimulatedSourceChange,
  type SourceTerms,
} from "@paytide/shared";
import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { z } from "zod";

import { DateInput, FormScreen, useZodForm } from "@/components/forms";
import { Notice, RowGroup } from "@/components/ui";
import { BillFields, billFormSchema, buildBillFormValues } from "@/features/bills";
import { buildIncomeFormValues, IncomeFields, incomeFormSchema } from "@/features/income";
import { useToday } from "@/store";

import type { SourcePreset } from "./changePresets";
import { SourceRow } from "./SourceRow";
import type { ChangeSubmission } from "./useChangeSubmission";

interface SourceChangeFormProps {
  change: Omit<SimulatedSourceChange, "terms" | "editedFields">;
  /** The form's initial values. Undefined for a source that is being added. */
  terms: SourceTerms | undefined;
  preset?: SourcePreset;
  submission: ChangeSubmission;
}

export function SourceChangeForm(props: SourceChangeFormProps): ReactElement {
  if (props.change.action === "stop") {
    return <StopForm {...props} />;
  }
  return props.change.type === "bill" ? <BillForm {...props} /> : <IncomeForm {...props} />;
}

function BillForm(props: SourceChangeFormProps): ReactElement {
  const bill = billSchema.optional().parse(props.terms);
  const form = useZodForm(billFormSchema, buildBillFormValues(bill, useToday()));
  return (
    <DatedForm {...props} form={form}>
      {(date) => <BillFields form={form} sourceId={props.change.sourceId} effectiveDate={date} />}
    </DatedForm>
  );
}

function IncomeForm(props: SourceChangeFormProps): ReactElement {
  const values = buildIncomeFormValues(
    incomeSourceSchema.optional().parse(props.terms),
    useToday(),
  );
  const form = useZodForm(
    incomeFormSchema,
    props.preset?.isRoster ? { ...values, incomeType: "roster" } : values,
  );
  return (
    <DatedForm {...props} form={form}>
      {(date) => (
        <IncomeFields
          isSimulated
          form={form}
          sourceId={props.change.sourceId}
          effectiveDate={date}
        />
      )}
    </DatedForm>
  );
}

function StopForm(props: SourceChangeFormProps): ReactElement {
  const form = useZodForm(z.object(), {});
  return <DatedForm {...props} form={form} />;
}

interface DatedFormProps<Values extends FieldValues, Fields> extends SourceChangeFormProps {
  form: UseFormReturn<Values, unknown, Fields>;
  children?: (date: IsoDate) => ReactNode;
}

/** Adds the date on which the change takes effect to `form`, and saves both as one change. */
function DatedForm<Values extends FieldValues, Fields>({
  change,
  terms,
  preset,
  submission,
  form,
  children,
}: DatedFormProps<Values, Fields>): ReactElement {
  const today = useToday();
  const [date, setDate] = useState(change.date);
  // A new or one-off source has a date of its own.
  const hasDateInput = change.action !== "add" && terms?.frequency !== "once";
  const earlierItems = terms?.frequency === "roster" ? "Shifts" : "Payments";

  function saveFields(fields: Fields): Promise<boolean> {
    return submission.saveChange(
      simulationChangeSchema.parse({ ...change, date, terms: { ...terms, ...fields } }),
    );
  }

  return (
    <FormScreen
      {...submission.formProps}
      form={form}
      hasUnsavedDefaults={date !== change.date}
      onSubmit={saveFields}
    >
      {preset?.raisePercent !== undefined && (
        <Notice
          tone="accent"
          icon="flask"
          message={`We've added ${preset.raisePercent}% to get you started. Type your own figure over it.`}
        />
      )}
      {change.action === "stop" && terms && (
        <RowGroup>
          <SourceRow terms={terms} />
        </RowGroup>
      )}
      {hasDateInput && (
        <DateInput
          label={change.action === "stop" ? "Stops on" : "Change starts on"}
          hint={`${earlierItems} before this day stay as they are.`}
          value={date}
          initialDate={today}
          minDate={today}
          maxDate={getHorizonDate(today)}
          onChange={setDate}
        />
      )}
      {children?.(date)}
    </FormScreen>
  );
}
