import type { Cents } from "@paytide/shared";

import { applyAdjustments, roundToCashIncrement } from "./applyAdjustments";
import type { Candidate, TextLine } from "./candidates";
import { classifyLabel, isTotalKind } from "./classifyLabel";
import { parseAmountLines, type AmountLine } from "./parseAmountLines";

const FINAL_LABEL = /^\D*(?:\binc|due|owing|payable|grand|nett?\b|final)/i;
/** A short number, or stray marks in the amount column. The terms "Payment due: 14 days" are neither. */
const GARBLED_VALUE = /^\D+\d\S{0,6}$|total.*(?::| {2}) *.{0,8}$/i;
/** An unconfirmed total under a dollar has usually lost its leading digit. */
const MIN_UNCONFIRMED_TOTAL = 100;
/** So low that a supporting figure never fills the field alone, however often it is read. */
const SUPPORTING_SCORE = 0.02;
const UNCONFIRMED_PAYMENT_SCORE = 0.15;
const REPETITION_SCORE = 0.5;
const RECONCILED_SCORE = 1.5;

/** Returns candidates for the amount that was paid or is due. */
export function findTotals(textLines: readonly TextLine[]): Candidate<Cents>[] {
  const lines = parseAmountLines(textLines);
  const totalLine = findTotalLine(
    lines.filter((line) => line.amount !== 0 && !isBeforeTax(line, lines)),
  );
  const printedTotal = totalLine && {
    value: applyAdjustments(totalLine.amount, lines.slice(lines.indexOf(totalLine) + 1)),
    score: scoreTotalLine(
      totalLine,
      lines,
      listIllegibleTotals(textLines.slice(totalLine.lineIndex)),
    ),
  };
  return [printedTotal, findNetPayment(lines, listIllegibleTotals(textLines))].filter(
    (candidate) => candidate !== undefined,
  );
}

function listIllegibleTotals(lines: readonly TextLine[]): string[] {
  return lines
    .filter(({ text }) => isTotalKind(classifyLabel(text)))
    .filter((line) => parseAmountLines([line]).length === 0)
    .map(({ text }) => text);
}

function scoreTotalLine(
  totalLine: AmountLine,
  lines: readonly AmountLine[],
  illegibleTotalsBelow: readonly string[],
): number {
  const repetitions = lines.filter(
    (line) => line !== totalLine && line.amount === totalLine.amount,
  );
  // An intermediate total must not stand in for a final one that OCR garbled.
  const isIntermediate =
    totalLine.kind === "total" &&
    !repetitions.some(({ kind }) => kind === "payment") &&
    illegibleTotalsBelow.some(
      (text) =>
        FINAL_LABEL.test(text) &&
        GARBLED_VALUE.test(text) &&
        !containsDigits(text, totalLine.amount),
    );
  const isTruncated =
    Math.abs(totalLine.amount) < MIN_UNCONFIRMED_TOTAL && repetitions.length === 0;
  if (isIntermediate || isTruncated) {
    return SUPPORTING_SCORE;
  }
  return totalLine.confidence + (repetitions.length > 0 ? REPETITION_SCORE : 0);
}

/** True when `text` has the digits of `amount`, whatever became of the decimal point. */
function containsDigits(text: string, amount: Cents): boolean {
  return text.replace(/\D/g, "").includes(String(amount));
}

/** True when `line` plus the printed tax gives a total, as with a "net total" that excludes GST. */
function isBeforeTax(line: AmountLine, lines: readonly AmountLine[]): boolean {
  const amountsWithTax = listAmountsWithTax(line, lines);
  return (
    line.kind !== "amountDue" &&
    lines.some(({ kind, amount }) => isTotalKind(kind) && amountsWithTax.includes(amount))
  );
}

function listAmountsWithTax(line: AmountLine, lines: readonly AmountLine[]): Cents[] {
  return lines
    .filter(({ kind, amount }) => kind === "tax" && amount > 0)
    .map(({ amount }) => line.amount + amount);
}

function findTotalLine(lines: readonly AmountLine[]): AmountLine | undefined {
  const finalLine =
    lines.findLast(({ kind }) => kind === "amountDue") ??
    lines.findLast(({ kind }) => kind === "finalTotal");
  if (finalLine) {
    return finalLine;
  }
  // A total below the payment belongs to the card slip, and can include cash out.
  const firstIndex = lines.findIndex(({ kind }) => kind === "total");
  const endIndex = lines.findIndex(({ kind }, index) => index > firstIndex && kind === "payment");
  const saleLines = endIndex === -1 ? lines : lines.slice(0, endIndex);
  return saleLines.findLast(({ kind }) => kind === "total");
}

/** The payment minus the change. It outweighs a misread total if another line prints it too. */
function findNetPayment(
  lines: readonly AmountLine[],
  illegibleTotals: readonly string[],
): Candidate<Cents> | undefined {
  // Above the totals, a label such as "Birthday card" is an item.
  const summaryIndex = lines.findIndex(({ kind }) => kind === "subtotal" || isTotalKind(kind));
  const paymentLine = lines
    .slice(summaryIndex + 1)
    .find(({ kind, amount }) => kind === "payment" && amount > 0);
  if (!paymentLine) {
    return undefined;
  }
  const changeLine = lines[lines.indexOf(paymentLine) + 1];
  if (changeLine?.kind !== "change") {
    const amountsAbove = lines
      .slice(0, lines.indexOf(paymentLine))
      .flatMap((line) =>
        line.kind === "subtotal" ? [line.amount, ...listAmountsWithTax(line, lines)] : line.amount,
      );
    const isExact =
      amountsAbove.includes(paymentLine.amount) ||
      illegibleTotals.some((text) => containsDigits(text, paymentLine.amount));
    return { value: paymentLine.amount, score: isExact ? REPETITION_SCORE : SUPPORTING_SCORE };
  }
  const value = paymentLine.amount - Math.abs(changeLine.amount);
  const isPrinted =
    lines.some(
      (line) =>
        line !== paymentLine && [line.amount, roundToCashIncrement(line.amount)].includes(value),
    ) || illegibleTotals.some((text) => containsDigits(text, value));
  if (isPrinted && value > 0) {
    return { value, score: RECONCILED_SCORE };
  }
  return value >= MIN_UNCONFIRMED_TOTAL ? { value, score: UNCONFIRMED_PAYMENT_SCORE } : undefined;
}
