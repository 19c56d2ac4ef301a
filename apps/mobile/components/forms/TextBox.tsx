import { use, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { StyleSheet, Text, TextInput, View, type TextInputProps } from "react-native";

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
  /**
   * Covers the input's text while it is not focused. Swapping `value` on focus instead would make
   * iOS drop the selection of `selectTextOnFocus`.
   */
  unfocusedText?: string;
  ref?: Ref<TextInput>;
}

/** A bordered text input without a visible label, as used for search and chat. */
export function TextBox({
  label,
  isInvalid,
  leading,
  trailing,
  unfocusedText,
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
      <View style={styles.inputFrame}>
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
          style={[styles.text, styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {unfocusedText !== undefined && !isFocused && (
          <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.text, style]}
            >
              {unfocusedText}
            </Text>
          </View>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  inputFrame: { flex: 1, flexDirection: "row", alignSelf: "stretch" },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    // The surrounding box shows focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  cover: {
    justifyContent: "center",
    pointerEvents: "none",
    backgroundColor: inputBoxStyles.box.backgroundColor,
  },
  text: {
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: textVariants.body.fontSize,
  },
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: "top" },
});
