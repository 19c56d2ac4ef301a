import type { Cents, CurrencySymbol } from "../model";

export interface FormatCentsOptions {
  currencySymbol?: CurrencySymbol;
  /** Prefixes a positive amount with "+". */
  showPlusSign?: boolean;
  /** Formats a whole-dollar amount as "$620". Other amounts keep their cents. */
  hideZeroCents?: boolean;
}

const MINUS_SIGN = "\u2212";
const PREFIXES: Record<CurrencySymbol, string> = { $: "$", A$: "A$", AUD: "AUD\u00A0" };

/** Formats a non-negative integer with thousands separators: "52,140". */
export function formatInteger(value: number): string {
  const digits = String(value);
  return value < 1000 ? digits : `${formatInteger(Math.floor(value / 1000))},${digits.slice(-3)}`;
}

/** Formats `amount` exactly: "$1,200.50", "−$20.00". */
export function formatCents(amount: Cents, options: FormatCentsOptions = {}): string {
  const cents = Math.abs(amount) % 100;
  const dollars = formatInteger((Math.abs(amount) - cents) / 100);
  const fraction = cents === 0 && options.hideZeroCents ? "" : `.${String(cents).padStart(2, "0")}`;
  return formatPrefix(amount, options) + dollars + fraction;
}

/** Formats a rounded `amount` for chart axes and calendar cells: "$632", "$1.8k", "$12k", "$1.2m". */
export function formatCompactCents(amount: Cents, options: FormatCentsOptions = {}): string {
  const dollars = Math.round(Math.abs(amount) / 100);
  const prefix = formatPrefix(amount, options);
  if (dollars < 1_000) {
    return `${prefix}${dollars}`;
  }
  const [divisor, suffix] = dollars < 999_500 ? [1_000, "k"] : [1_000_000, "m"];
  const scaled = dollars / divisor;
  return `${prefix}${scaled < 10 ? Math.round(scaled * 10) / 10 : Math.round(scaled)}${suffix}`;
}

/** Formats `amount` as the initial text of an input, without separators to edit around: "1200.50". */
export function formatCentsForInput(amount: Cents): string {
  return (amount / 100).toFixed(2);
}

/** Adds thousands separators to a result of `formatCentsForInput`. Other text is unchanged. */
export function groupInputDigits(text: string): string {
  return text.replace(/^[1-9]\d{3,7}(?=\.\d\d$)/, (dollars) => formatInteger(Number(dollars)));
}

function formatPrefix(amount: Cents, options: FormatCentsOptions): string {
  const prefix = PREFIXES[options.currencySymbol ?? "$"];
  if (amount < 0) {
    return MINUS_SIGN + prefix;
  }
  return amount > 0 && options.showPlusSign ? `+${prefix}` : prefix;
}
