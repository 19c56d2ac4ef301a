import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { ChipGroup, type SelectOption } from "../ui";
import { FieldFrame, type FieldBinding } from "./FieldFrame";

interface ChoiceFieldProps<Values extends FieldValues> extends FieldBinding<Values> {
  label: string;
  hint?: string;
  options: readonly SelectOption<unknown>[];
}

/** A single choice among a few options, shown as chips. */
export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  options,
}: ChoiceFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error?.message}>
      <ChipGroup label={label} options={options} value={field.value} onChange={field.onChange} />
    </FieldFrame>
  );
}
