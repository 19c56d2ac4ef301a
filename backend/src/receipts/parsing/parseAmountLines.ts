import { parseCents, type Cents } from "@paytide/shared";

import type { TextLine } from "./candidates";
import { repairDigits } from "./repairDigits";

/** The first pattern that matches a lower-case label decides its kind. */
const LABEL_PATTERNS = [
  ["other", /previous|opening|last bill|overdue|late fee|paid after|saving|saved|points|qty|quant/],
  [
    "other",
    /\bex(c[a-z1]*)?\b|before|cash ?out|included in|total gst included|total includes|(gst|tax) of/,
  ],
  ["change", /change/],
  ["subtotal", /su[bhr]\W*[til1][o0u][til1]/],
  ["amountDue", /(amount|amt|total|balance|payment) (now )?(due|owing|payable)|(to|please) pay\b/],
  [
    "finalTotal",
    /(grand|nett?|final|rounded|invoice) ?t[o0]t|total.*(after|rounded)|nett? amo?u?n?t/,
  ],
  [
    "total",
    /^(?!.*(gst|tax).*total).*(t[o0]t[a-z]|[o0u][t1i]al|amount|amt).*(\b[il1t]nc|with (gst|tax))/,
  ],
  ["rounding", /r[ou]und|\badj/],
  ["surcharge", /surcharge|card fee|\btip\b/],
  ["other", /gst|\btax|disc/],
  [
    "payment",
    /\b[cgl]ash\b|tender|paid|payment|received|\beft|visa|master|amex|card\b|credit|debit/,
  ],
  ["total", /[t1il][o0u][t1il]a[l1i!|]\b|\btot.l\b|\btota|^\W*amount\W*(aud|rm)?\W*$/],
] as const;

export interface AmountLine {
  kind: (typeof LABEL_PATTERNS)[number][0];
  amount: Cents;
  confidence: number;
}

/** OCR reads a decimal point as a comma, and inserts spaces around it. */
const AMOUNT =
  /(?<![\d.,/])(\d{1,3}(?:,\d{3})+|(?<=\$)\d{1,3}(?: \d{3})+|\d{1,8}) ?[.,] ?(\d{2})(?![\d%]|[./]\d| ?(?:%|CR\b|kg\b))/g;
const WHOLE_DOLLAR_AMOUNT = /\$(\d{1,3}(?:,\d{3})+|\d{1,2})$/;
const AMOUNT_WITH_FADED_POINT = /(?<= {2}|\$)(\d{1,4}) (\d\d)$/;
const MINUS_PREFIX = /(?:^|\s)(?:[-−](?:\$|[A-Z]{2,3})?|\$[-−])$/;
const TAX_TABLE_HEADING = /(gst|tax) ?(summ|analysis)/i;
/** The "(incl. $4.10 GST)" of "Total (incl. $4.10 GST) $45.10". */
const PARENTHESIZED_AMOUNT = /\([^()]*\d\.\d\d[^()]*\)(?=.*\d\.\d\d)/;

/** Returns the lines that print an amount, classified by their labels. */
export function parseAmountLines(lines: readonly TextLine[]): AmountLine[] {
  const taxTableIndex = lines.findIndex(({ text }) => TAX_TABLE_HEADING.test(text));
  return lines.flatMap((line, index) => {
    const text = repairDigits(line.text)
      .replace(PARENTHESIZED_AMOUNT, "")
      .replace(AMOUNT_WITH_FADED_POINT, "$1.$2")
      .replace(WHOLE_DOLLAR_AMOUNT, "$&.00");
    const [match, nextMatch] = text.matchAll(AMOUNT);
    const parsed = match && parseCents(`${match[1]}.${match[2]}`);
    if (!match || !parsed?.ok) {
      return [];
    }

    const prefix = text.slice(0, match.index);
    const suffix = text.slice(match.index + match[0].length, nextMatch?.index);
    const kind = classifyLabel(selectLabel(prefix, lines[index - 1]?.text ?? ""));
    const isTableRow = nextMatch !== undefined && !/[a-z]{3}/i.test(suffix);
    const isTaxTotal = kind === "total" && taxTableIndex !== -1 && index > taxTableIndex;
    const isNegative = MINUS_PREFIX.test(prefix) || suffix === "-";
    return {
      kind: isTableRow || isTaxTotal ? "other" : kind,
      amount: isNegative ? -parsed.amount : parsed.amount,
      confidence: line.confidence,
    };
  });
}

/** Invoices print a label above its amount, so `previousText` is the label when `prefix` is not. */
function selectLabel(prefix: string, previousText: string): string {
  if (/\d[.,]\d/.test(previousText)) {
    return prefix;
  }
  const heading = previousText.split(/ {2,}/).at(-1) ?? "";
  const ownLabel = classifyLabel(heading) === "amountDue" ? prefix.split(/ {2,}/).at(-1) : prefix;
  const isUnlabelled = classifyLabel(prefix) === "other" && !/[a-z]{4}|\d/i.test(ownLabel ?? "");
  return isUnlabelled ? heading : prefix;
}

export function classifyLabel(label: string): AmountLine["kind"] {
  const text = label.toLowerCase().replace(/\s+/g, " ");
  return LABEL_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? "other";
}
