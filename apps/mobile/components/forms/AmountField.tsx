import { groupInputDigits } from "@paytide/shared";
import { use, useState, type ReactElement } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { StyleSheet } from "react-native";

import { fontFamilies, spacing, textVariants } from "@/theme";

import { AppText, CurrencySymbolContext } from "../ui";
import { TextField, type TextFieldProps } from "./TextField";

interface AmountFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps<Values>,
  "onChangeText"
> {
  /** For the main figure of a form. */
  isLarge?: boolean;
}

/**
 * Holds an amount as typed; an amount schema parses it. The iOS decimal keypad has no minus key, so
 * a form that accepts a negative amount also needs a switch for the sign.
 */
export function AmountField<Values extends FieldValues>({
  isLarge = false,
  ...fieldProps
}: AmountFieldProps<Values>): ReactElement {
  const currencySymbol = use(CurrencySymbolContext);
  const amountText: string = useWatch({ control: fieldProps.control, name: fieldProps.name }) ?? "";
  const [typedText, setTypedText] = useState("");
  // Separators are for display only: deleting back to "3,69" would parse as $3.69.
  const displayText = amountText === typedText ? amountText : groupInputDigits(amountText);
  return (
    <TextField
      inputMode="decimal"
      placeholder="0.00"
      selectTextOnFocus
      unfocusedText={displayText === amountText ? undefined : displayText}
      onChangeText={setTypedText}
      style={isLarge && styles.largeInput}
      leading={
        // Pasted text may bring its own symbol.
        !amountText.includes("$") && (
          <AppText
            variant={isLarge ? "figure" : "body"}
            color={amountText ? "text" : "muted"}
            style={[styles.symbol, currencySymbol.endsWith("$") && styles.adjoiningSymbol]}
            aria-hidden
          >
            {currencySymbol}
          </AppText>
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  symbol: { flexShrink: 0, marginRight: -spacing.xs },
  adjoiningSymbol: { marginRight: 1 - spacing.sm },
  largeInput: {
    paddingVertical: spacing.sm + 2,
    fontFamily: fontFamilies.bold,
    fontSize: textVariants.figure.fontSize,
    letterSpacing: textVariants.figure.letterSpacing,
  },
});
