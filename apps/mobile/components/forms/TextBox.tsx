import { use, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";

import { useServices } from "@/services/ServicesProvider";
import { colors, fontFamilies, MAX_FONT_SCALE, spacing, textVariants } from "@/theme";

import { IsInSheetContext } from "../ui";
import { inputBoxStyles } from "./FieldFrame";

export interface TextBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A bordered text input without a visible label, as used for search and chat. */
export function TextBox({
  label,
  isInvalid,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactElement {
  const { SheetTextInput } = useServices();
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        inputBoxStyles.box,
        isFocused && inputBoxStyles.focused,
        isInvalid && inputBoxStyles.invalid,
      ]}
    >
      {leading}
      <Input
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: "stretch",
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // The surrounding box shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: "top" },
});
