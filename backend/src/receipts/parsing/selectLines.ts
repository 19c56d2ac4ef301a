import type { TextLine } from "./candidates";

// These patterns are loose on purpose: they locate a field that the first reading may have garbled.
const DATE_HINT =
  /date|due|\d: ?\d\d|\d[/-]\S{1,3}[/-]|\d\.\d\d?\.\d|\b20\d\d\b|\d ?[a-z]{3} ?\d\d\b/i;
const TOTAL_HINT = /t[o0u]t|tal\b|amount|cash\b|change|due|pay|round|surcharge|card|tip\b/i;
const MIN_LEGIBLE_CONFIDENCE = 0.5;
const LEGIBLE_HEADER_LINE_COUNT = 6;

export function selectHeaderLines<Line extends TextLine>(lines: readonly Line[]): readonly Line[] {
  const firstBodyLine = lines.filter(isLegible)[LEGIBLE_HEADER_LINE_COUNT];
  return firstBodyLine ? lines.slice(0, lines.indexOf(firstBodyLine)) : lines;
}

/** Includes the line above each hint, which can be the label of a due date or an expiry date. */
export function selectDateLines<Line extends TextLine>(lines: readonly Line[]): readonly Line[] {
  const hasHint = lines.map(({ text }) => DATE_HINT.test(text));
  return lines.filter((line, index) => !isLegible(line) || hasHint[index] || hasHint[index + 1]);
}

export function selectTotalLines<Line extends TextLine>(lines: readonly Line[]): readonly Line[] {
  const hasHint = lines.map(({ text }) => TOTAL_HINT.test(text));
  return lines.filter(
    (line, index) => !isLegible(line) || hasHint[index - 1] || hasHint[index] || hasHint[index + 1],
  );
}

function isLegible({ confidence }: TextLine): boolean {
  return confidence >= MIN_LEGIBLE_CONFIDENCE;
}
