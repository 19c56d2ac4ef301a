import { parseCents, type Cents } from "@paytide/shared";

import type { TextLine } from "./candidates";
import { classifyLabel, type LabelKind } from "./classifyLabel";
import { repairDigits } from "./repairDigits";

export interface AmountLine {
  kind: LabelKind;
  amount: Cents;
  confidence: number;
  /** The position among all lines of text. */
  lineIndex: number;
}

/** OCR reads a decimal point as a comma, and inserts spaces around it. */
const AMOUNT =
  /(?<![\d.,/])(\d{1,3}(?:,\d{3})+|(?<=\$)\d{1,3}(?: \d{3})+|\d{1,8}) ?[.,] ?(\d{2})(?![\d%]|[./]\d| ?(?:%|CR\b|kg\b))/g;
const WHOLE_DOLLAR_AMOUNT = /\$(\d{1,3}(?:,\d{3})+|\d{1,2})$/;
const AMOUNT_WITH_FADED_POINT = /(?<= {2}|\$)(\d{1,4}) (\d\d)$/;
const AMOUNT_WITHOUT_ZERO = /(?<=(?:[a-z:] +|\$))(?=\.\d\d$)/i;
const MINUS_PREFIX = /(?:^|\s)(?:[-−](?:\$|[A-Z]{2,3})?|\$[-−])$/;
const GARBLED_TOTAL = /\b(?!total)(?:t.?[o0u]t|\S{1,3}tal\b)/i;
const DOT_LEADER = /\.{2,}|(?<=[a-z]{3})\.(?=\d+\.\d)/gi;
const NET_LABEL = /\bnet/i;
const TAX_TABLE_HEADING = /(gst|tax) ?(summ|analysis)/i;
/** The "(incl. $4.10 GST)" of "Total (incl. $4.10 GST) $45.10". */
const PARENTHESIZED_AMOUNT = /\([^()]*\d\.\d\d[^()]*\)(?=.*\d\.\d\d)/;

/** Returns the lines with a total or payment label, even a garbled one, and amounts below one. */
export function selectTotalLines(lines: readonly TextLine[]): TextLine[] {
  return lines.filter(({ text }, index) => {
    const label = selectLabel(text.replace(/[\d.,]+$/, ""), lines[index - 1]?.text ?? "");
    return classifyLabel(label) !== "other" || GARBLED_TOTAL.test(text);
  });
}

/** Returns the lines that print an amount, classified by their labels. */
export function parseAmountLines(lines: readonly TextLine[]): AmountLine[] {
  const taxTableIndex = lines.findIndex(({ text }) => TAX_TABLE_HEADING.test(text));
  return lines.flatMap((line, index) => {
    const text = repairDigits(line.text.replace(DOT_LEADER, " "))
      .replace(PARENTHESIZED_AMOUNT, "")
      .replace(AMOUNT_WITH_FADED_POINT, "$1.$2")
      .replace(AMOUNT_WITHOUT_ZERO, "0")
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
    const isInTaxTable = taxTableIndex !== -1 && index > taxTableIndex;
    const isTaxTotal = isInTaxTable && (kind === "total" || NET_LABEL.test(prefix));
    const isNegative = MINUS_PREFIX.test(prefix) || suffix === "-";
    return {
      kind: isTableRow || isTaxTotal ? "other" : kind,
      amount: isNegative ? -parsed.amount : parsed.amount,
      confidence: line.confidence,
      lineIndex: index,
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
