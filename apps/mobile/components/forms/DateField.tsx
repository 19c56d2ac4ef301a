import { formatDate, LIMITS, type IsoDate } from "@paytide/shared";
import { useState, type ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";

import { useServices } from "@/services/ServicesProvider";

import { Column, IconButton, Row } from "../ui";
import { FieldFrame, type FieldBinding, type FieldLabels } from "./FieldFrame";
import { PickerButton } from "./PickerButton";

interface DateOptions extends FieldLabels {
  /** The date that the picker opens on while the field is empty, usually today. */
  initialDate: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
  placeholder?: string;
}

interface DateInputProps extends DateOptions {
  value: IsoDate | null;
  onChange: (date: IsoDate) => void;
  /** Shows a button that empties the field. */
  onClear?: () => void;
}

export function DateInput({
  value,
  onChange,
  onClear,
  initialDate,
  minDate = LIMITS.minDate,
  maxDate = LIMITS.maxDate,
  placeholder = "Choose a date",
  ...labels
}: DateInputProps): ReactElement {
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function clearDate(): void {
    setIsOpen(false);
    onClear?.();
  }

  return (
    <FieldFrame {...labels}>
      <Row gap="xs">
        <Column fill>
          <PickerButton
            label={labels.label}
            valueText={value === null ? undefined : formatDate(value, "weekdayDayMonthYear")}
            placeholder={placeholder}
            trailingIcon={isOpen ? "chevron-up" : "calendar"}
            isOpen={isOpen}
            isInvalid={labels.error !== undefined}
            onPress={() => setIsOpen(!isOpen)}
          />
        </Column>
        {onClear && value !== null && (
          <IconButton icon="close" label={`Clear ${labels.label}`} onPress={clearDate} />
        )}
      </Row>
      {isOpen && (
        <DatePicker
          label={`${labels.label} calendar`}
          value={value ?? initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

interface DateFieldProps<Values extends FieldValues> extends FieldBinding<Values>, DateOptions {
  /** Lets the user reset the value to null. */
  isOptional?: boolean;
}

export function DateField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  ...options
}: DateFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...options}
      value={field.value}
      onChange={field.onChange}
      onClear={isOptional ? () => field.onChange(null) : undefined}
      error={fieldState.error?.message}
    />
  );
}
