import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { FieldFrame, type FieldBinding } from "./FieldFrame";
import { TextBox, type TextBoxProps } from "./TextBox";

export interface TextFieldProps<Values extends FieldValues>
  extends FieldBinding<Values>, Omit<TextBoxProps, "value" | "onBlur" | "isInvalid" | "ref"> {
  hint?: string;
}

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  onChangeText,
  ...boxProps
}: TextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldFrame label={boxProps.label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        {...boxProps}
        ref={field.ref}
        value={field.value}
        onChangeText={(text) => {
          field.onChange(text);
          onChangeText?.(text);
        }}
        onBlur={field.onBlur}
        isInvalid={fieldState.invalid}
      />
    </FieldFrame>
  );
}
