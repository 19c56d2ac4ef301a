import { GENERAL_INFORMATION_NOTICE } from "../text";

/** An A4 page in points. */
export const PAGE_LAYOUT = {
  width: 595,
  height: 842,
  margins: { top: 40, right: 40, bottom: 48, left: 40 },
} as const;

/** Text colours are dark enough, and fills light enough, for a black-and-white printer. */
export const PRINT_COLORS = {
  text: "#0A1322",
  muted: "#4F5D73",
  accent: "#1D54B0",
  border: "#D3DAE5",
  fill: "#EFF3F9",
} as const;

// These typefaces have equal-width digits by default. `tabular-nums` would select alternate glyphs,
// which a PDF reader can fail to copy or search as digits.
const FONT_FAMILY = "'Helvetica Neue', Roboto, Arial, sans-serif";

const { top, right, bottom, left } = PAGE_LAYOUT.margins;
const { text, muted, border, fill } = PRINT_COLORS;

// Android takes its margins from `@page`. iOS ignores that rule and takes expo-print's `margins`.
const PAGE_STYLES = `
@page {
  size: A4;
  font-family: ${FONT_FAMILY};
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  @bottom-left { content: "${GENERAL_INFORMATION_NOTICE}"; font-size: 7pt; color: ${muted}; }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); font-size: 7pt; color: ${muted}; }
}
* { box-sizing: border-box; margin: 0; }
html {
  font: 8.5pt/1.35 ${FONT_FAMILY};
  color: ${text};
  overflow-wrap: anywhere;
  text-rendering: geometricPrecision;
  -webkit-print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
header { display: flex; justify-content: space-between; align-items: center; padding-bottom: 10pt; border-bottom: 1.5pt solid ${text}; }
.wordmark { display: flex; align-items: center; gap: 5pt; font-size: 16pt; font-weight: 700; }
.document-type { font-size: 11pt; font-weight: 600; }
.title { display: flex; justify-content: space-between; align-items: flex-start; gap: 24pt; margin: 14pt 0; }
.title p { font-size: 11pt; color: ${muted}; }
.title dl { flex: 0 0 210pt; }
.title dl div { padding: 1pt 0; border: 0; }
b { font-weight: 600; }
h1 { font-size: 19pt; line-height: 1.2; margin-bottom: 3pt; }
h2 { font-size: 11.5pt; margin-bottom: 4pt; }
h3 { font-size: 9pt; margin: 12pt 0 4pt; }
h2, h3, .description { break-after: avoid; }
section { margin-top: 18pt; }
dl, svg, footer, .callout, .figures { break-inside: avoid; }
dl div { display: flex; justify-content: space-between; gap: 12pt; padding: 3pt 0; border-bottom: 0.5pt solid ${border}; }
dt { color: ${muted}; flex-shrink: 0; }
dd { font-weight: 600; text-align: right; }
.description { color: ${muted}; margin-bottom: 6pt; }
.legend { margin-top: 6pt; font-size: 7.5pt; color: ${muted}; }
.muted { color: ${muted}; }
.note { display: block; font-weight: 400; color: ${muted}; }
.columns { display: flex; gap: 24pt; }
.columns > * { flex: 1; }
.callout { margin: 10pt 0; padding: 2pt 0 2pt 8pt; border-left: 2pt solid ${text}; }
.figures { display: flex; flex-wrap: wrap; row-gap: 8pt; padding: 10pt 0; border-radius: 5pt; background: ${fill}; }
.figures div { flex: 1 1 auto; padding: 0 10pt; color: ${muted}; }
.figures div + div { border-left: 0.75pt solid ${border}; }
.figures b { display: block; font-size: 13pt; color: ${text}; white-space: nowrap; }
footer { margin-top: 18pt; padding-top: 6pt; border-top: 0.5pt solid ${border}; font-size: 7.5pt; color: ${muted}; }
`;

const TABLE_STYLES = `
table { width: 100%; table-layout: fixed; border-spacing: 0; line-height: 1.25; }
tr { break-inside: avoid; }
th, td { padding: 3.5pt 4pt 2pt; text-align: left; vertical-align: top; }
th { font-size: 7.5pt; font-weight: 600; vertical-align: bottom; background: ${fill}; border-bottom: 0.75pt solid ${text}; }
td { border-bottom: 0.5pt solid ${border}; }
.compact table { font-size: 7.75pt; }
.numeric { padding-left: 1pt; text-align: right; }
.total { break-before: avoid; }
.total td { font-weight: 700; border-bottom: 0.75pt solid ${text}; }
.block-header { display: none; }
`;

// WebKit neither repeats a <thead> nor keeps a <tr> on one page, but it does keep a block on one
// page. On iOS, which alone supports this property, each <tbody> is a block with its own header.
const IOS_TABLE_STYLES = `
@supports (-webkit-touch-callout: none) {
  table { display: block; }
  thead { display: none; }
  tbody { display: table; width: 100%; table-layout: fixed; break-inside: avoid; }
  .block-header { display: table-row; }
}
`;

/** Returns the style sheet of a document that has `runningHeader` above each page after the first. */
export function buildPrintStyles(runningHeader: string): string {
  const headerStyles = `
@page { @top-left { content: ${toCssString(runningHeader)}; font-size: 7pt; color: ${muted}; } }
@page :first { @top-left { content: none; } }
`;
  return PAGE_STYLES + headerStyles + TABLE_STYLES + IOS_TABLE_STYLES;
}

/** Writes every character as an escape, so that `value` can end neither the string nor `<style>`. */
function toCssString(value: string): string {
  const escapes = [...value].map((character) => `\\${character.codePointAt(0)?.toString(16)}`);
  return `"${escapes.join("")}"`;
}
