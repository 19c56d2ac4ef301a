import {
  formatCents,
  type Cents,
  type CurrencySymbol,
  type FormatCentsOptions,
} from "@paytide/shared";
import { createContext, use, useCallback, type ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText, type AppTextProps } from "./AppText";

export const CurrencySymbolContext = createContext<CurrencySymbol>("$");

type DisplayOptions = Omit<FormatCentsOptions, "currencySymbol">;

export type AmountFormatter = (amount: Cents, options?: DisplayOptions) => string;

/** Returns `formatCents` bound to the user's currency display setting. */
export function useFormatAmount(): AmountFormatter {
  const currencySymbol = use(CurrencySymbolContext);
  return useCallback(
    (amount, options) => formatCents(amount, { ...options, currencySymbol }),
    [currencySymbol],
  );
}

interface MoneyTextProps extends DisplayOptions, Omit<AppTextProps, "children"> {
  amount: Cents;
}

export function MoneyText({
  amount,
  showPlusSign,
  hideZeroCents,
  variant = "bodyStrong",
  style,
  ...textProps
}: MoneyTextProps): ReactElement {
  const formatAmount = useFormatAmount();
  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[styles.amount, style]}
      {...textProps}
    >
      {formatAmount(amount, { showPlusSign, hideZeroCents })}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ["tabular-nums"], flexShrink: 0, maxWidth: "100%" },
});
