import type { ReactElement } from "react";
import { TextInput } from "react-native";

import type { ControlServices } from "@/services/AppServices";
import type { DatePickerProps } from "@/services/datePicker/DatePickerProps";
import { colors, fontFamilies, radius, spacing } from "@/theme";

const dateInputStyle = {
  padding: spacing.md,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.md,
  background: colors.background,
  color: colors.text,
  colorScheme: "dark",
  font: `16px ${fontFamilies.regular}`,
};

function BrowserDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      required
      autoFocus
      aria-label={props.label}
      min={props.minDate}
      max={props.maxDate}
      style={dateInputStyle}
      onChange={({ target }) => {
        if (target.validity.valid) {
          props.onChange(target.value);
          props.onClose();
        }
      }}
    />
  );
}

export const browserControls: ControlServices = {
  DatePicker: BrowserDatePicker,
  SheetTextInput: TextInput,
  backHandler: { addEventListener: () => ({ remove: () => undefined }) },
};
