import { sumCents, type Cents } from "@paytide/shared";

import type { Candidate, TextLine } from "./candidates";
import { classifyLabel, parseAmountLines, type AmountLine } from "./parseAmountLines";

const FINAL_LABEL_AND_NUMBER = /^\D*(?:\binc|due|owing|payable|grand|nett?\b|final)\D+\d\S{0,6}$/i;
const CASH_INCREMENT = 5;
/** Below the acceptance threshold, so that a supporting figure never fills the field alone. */
const SUPPORTING_SCORE = 0.09;
const REPETITION_SCORE = 0.5;
const RECONCILED_SCORE = 1.3;

/** Returns candidates for the amount that was paid or is due. */
export function findTotals(textLines: readonly TextLine[]): Candidate<Cents>[] {
  const lines = parseAmountLines(textLines);
  const totalLine = findTotalLine(lines.filter(({ amount }) => amount !== 0));
  const illegibleTotals = textLines.filter(isIllegibleTotal).map(({ text }) => text);
  const printedTotal = totalLine && {
    value: applyAdjustments(totalLine.amount, lines.slice(lines.indexOf(totalLine) + 1)),
    score: scoreTotalLine(totalLine, lines, illegibleTotals),
  };
  return [printedTotal, findNetPayment(lines, illegibleTotals)].filter(
    (candidate) => candidate !== undefined,
  );
}

function isIllegibleTotal(line: TextLine): boolean {
  const hasTotalLabel = ["amountDue", "finalTotal", "total"].includes(classifyLabel(line.text));
  return hasTotalLabel && parseAmountLines([line]).length === 0;
}

function scoreTotalLine(
  totalLine: AmountLine,
  lines: readonly AmountLine[],
  illegibleTotals: readonly string[],
): number {
  const repetitions = lines.filter(
    (line) => line !== totalLine && line.amount === totalLine.amount,
  );
  // An intermediate total must not stand in for a final one that OCR garbled.
  const isIntermediate =
    totalLine.kind === "total" &&
    !repetitions.some(({ kind }) => kind === "payment") &&
    illegibleTotals.some(
      (text) => FINAL_LABEL_AND_NUMBER.test(text) && !containsDigits(text, totalLine.amount),
    );
  // An unconfirmed total under a dollar has usually lost its leading digit.
  const isTruncated = Math.abs(totalLine.amount) < 100 && repetitions.length === 0;
  if (isIntermediate || isTruncated) {
    return SUPPORTING_SCORE;
  }
  return totalLine.confidence + (repetitions.length > 0 ? REPETITION_SCORE : 0);
}

/** True when `text` has the digits of `amount`, whatever became of the decimal point. */
function containsDigits(text: string, amount: Cents): boolean {
  return text.replace(/\D/g, "").includes(String(amount));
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

/** Applies the surcharges or cash rounding that are printed below `total`. */
function applyAdjustments(total: Cents, followingLines: readonly AmountLine[]): Cents {
  const surchargeLines = followingLines.filter(({ kind }) => kind === "surcharge");
  const chargedAmount = total + sumCents(surchargeLines, ({ amount }) => amount);
  if (chargedAmount !== total && followingLines.some(({ amount }) => amount === chargedAmount)) {
    return chargedAmount;
  }
  // OCR often drops a minus sign, and only one sign gives a multiple of five cents.
  const rounding = Math.abs(followingLines.find(({ kind }) => kind === "rounding")?.amount ?? 0);
  const roundedTotals = rounding < CASH_INCREMENT ? [total - rounding, total + rounding] : [];
  return roundedTotals.find((amount) => amount % CASH_INCREMENT === 0) ?? total;
}

/** The payment minus the change. It outweighs a misread total if another line prints it too. */
function findNetPayment(
  lines: readonly AmountLine[],
  illegibleTotals: readonly string[],
): Candidate<Cents> | undefined {
  const paymentLine = lines.find(({ kind, amount }) => kind === "payment" && amount > 0);
  if (!paymentLine) {
    return undefined;
  }
  const changeLine = lines[lines.indexOf(paymentLine) + 1];
  if (changeLine?.kind !== "change") {
    const isExact =
      lines.some(({ kind, amount }) => kind === "subtotal" && amount === paymentLine.amount) ||
      illegibleTotals.some((text) => containsDigits(text, paymentLine.amount));
    return { value: paymentLine.amount, score: isExact ? REPETITION_SCORE : SUPPORTING_SCORE };
  }
  const value = paymentLine.amount - Math.abs(changeLine.amount);
  const isPrinted =
    lines.some((line) => line !== paymentLine && line.amount === value) ||
    illegibleTotals.some((text) => containsDigits(text, value));
  return value > 0 ? { value, score: isPrinted ? RECONCILED_SCORE : SUPPORTING_SCORE } : undefined;
}
