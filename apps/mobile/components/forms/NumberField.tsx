import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { AppText } from "../ui";
import { TextField, type TextFieldProps } from "./TextField";

interface NumberFieldProps<Values extends FieldValues> extends TextFieldProps<Values> {
  /** Shown after the number: "km", "%", "days". */
  unit: string;
}

/** Holds a number as typed; `integerTextSchema` parses it. */
export function NumberField<Values extends FieldValues>({
  unit,
  ...fieldProps
}: NumberFieldProps<Values>): ReactElement {
  return (
    <TextField
      inputMode="numeric"
      selectTextOnFocus
      trailing={<AppText color="muted">{unit}</AppText>}
      {...fieldProps}
    />
  );
}
