import Papa from "papaparse";

export type CsvCell = string | number | null;

/** Without it, Excel reads the file in a legacy encoding and garbles accents. */
const BYTE_ORDER_MARK = "\uFEFF";

/**
 * Matches text that a spreadsheet could evaluate, except a plain negative number. Papa Parse's
 * default pattern matches negative amounts and misses a formula that contains a line break.
 */
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?$)([\t\r]|\s*[=+\-@＝＋－＠])/;

/** Returns CSV in which a formula-like cell has a leading apostrophe. Rows may differ in length. */
export function renderCsv(rows: CsvCell[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
