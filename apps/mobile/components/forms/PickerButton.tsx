import type { ReactElement } from "react";
import { Keyboard, StyleSheet } from "react-native";

import { spacing } from "@/theme";

import { AppText, Icon, Touchable, type IconName } from "../ui";
import { inputBoxStyles } from "./FieldFrame";

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  placeholder: string;
  leadingIcon?: IconName;
  trailingIcon: IconName;
  /** Lets a long name wrap. Otherwise the text shrinks to fit one line. */
  isMultiline?: boolean;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

/** Looks like a text box and opens a picker. Its accessible name is "label: value". */
export function PickerButton(props: PickerButtonProps): ReactElement {
  const text = props.valueText ?? props.placeholder;
  return (
    <Touchable
      aria-label={`${props.label}: ${text}`}
      aria-expanded={props.isOpen}
      onPress={() => {
        Keyboard.dismiss();
        props.onPress();
      }}
      style={[
        inputBoxStyles.box,
        styles.button,
        props.isOpen && inputBoxStyles.focused,
        props.isInvalid && inputBoxStyles.invalid,
      ]}
    >
      {props.leadingIcon && <Icon name={props.leadingIcon} />}
      <AppText
        color={props.valueText === undefined ? "muted" : "text"}
        numberOfLines={props.isMultiline ? undefined : 1}
        adjustsFontSizeToFit={!props.isMultiline}
        style={styles.text}
      >
        {text}
      </AppText>
      <Icon name={props.trailingIcon} size={13} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Tight around the trailing icon, so that a date fits half of a 320-point screen.
  button: { paddingRight: spacing.sm + 2 },
  text: { flex: 1, marginRight: -spacing.sm, paddingVertical: spacing.sm, letterSpacing: -0.2 },
});
