import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { Sheet, type SelectOption } from "../ui";
import { FieldFrame, type FieldBinding, type FieldLabels } from "./FieldFrame";
import { OptionList } from "./OptionList";
import { PickerButton } from "./PickerButton";

interface SelectOptions<Value> extends FieldLabels {
  options: readonly SelectOption<Value>[];
  placeholder?: string;
}

interface SelectInputProps<Value> extends SelectOptions<Value> {
  value: Value | null;
  onChange: (value: Value) => void;
}

/** A single choice among more options than chips can show, picked in a sheet. */
export function SelectInput<Value>({
  options,
  value,
  onChange,
  placeholder = "Choose",
  ...labels
}: SelectInputProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectOption(option: SelectOption<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <FieldFrame {...labels}>
      <PickerButton
        isMultiline
        label={labels.label}
        valueText={selectedOption?.label}
        placeholder={placeholder}
        leadingIcon={selectedOption?.icon}
        trailingIcon="chevron-down"
        isOpen={isOpen}
        isInvalid={labels.error !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={labels.label} onClose={() => setIsOpen(false)}>
          <OptionList options={options} selectedOption={selectedOption} onSelect={selectOption} />
        </Sheet>
      )}
    </FieldFrame>
  );
}

export function SelectField<Values extends FieldValues>({
  control,
  name,
  ...options
}: FieldBinding<Values> & SelectOptions<unknown>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectInput
      {...options}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
