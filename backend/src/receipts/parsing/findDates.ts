import { isoDateSchema, type IsoDate } from "@paytide/shared";

import type { Candidate, TextLine } from "./candidates";
import { repairDigits } from "./repairDigits";

const MONTHS = ["jan", "feb", "mar", "apr", "may", "jun", "jul", "aug", "sep", "oct", "nov", "dec"];
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`;
const MONTH = String.raw`(?<month>\d{1,2})`;
const MONTH_ENDING = "(?:r?uary|ch|il|e|y|ust|t|t?ember|ober)?";
const MONTH_NAME = `(?<month>${MONTHS.join("|")})${MONTH_ENDING}`;
// A year outside 2010-2039 is a misread. A time may follow a two-digit year without a space.
const FULL_YEAR = String.raw`(?<year>20[1-3]\d)`;
const YEAR = String.raw`(?<year>20[1-3]\d|[1-3]\d(?![\d%]|[.:/-]\d)|[1-3]\d(?=-?[0-2]\d:\d\d))`;
const SEPARATOR = " ?(?<separator>[/.-]) ?";
const SAME_SEPARATOR = String.raw` ?\k<separator> ?`;

const DATE_PATTERNS = [
  `${DAY}${SEPARATOR}${MONTH}${SAME_SEPARATOR}${YEAR}`,
  `${FULL_YEAR}${SEPARATOR}${MONTH}${SAME_SEPARATOR}${DAY}`,
  String.raw`(?<=date\W{1,6})${FULL_YEAR}(?<month>\d\d)(?<day>\d\d)\b`,
  // OCR reads one of the slashes as 1 or 7.
  String.raw`(?<day>\d\d)(?=.{0,3}/)[/17](?<month>\d\d)[/17]${FULL_YEAR}\b`,
  // A full year or a time identifies a date whose separators are smudged.
  String.raw`(?<day>\d\d) ?[/.,~-]{1,2} ?(?<month>\d\d)[ /.,~-]{1,3}${FULL_YEAR}\b`,
  String.raw`${DAY}[ /.-]{1,3}${MONTH}[ /.-]{1,3}${YEAR}(?= +\d\d?:\d\d)`,
  `${DAY}[ /.-]{0,2}${MONTH_NAME}[ /.,'’-]{0,3}${YEAR}`,
  `${FULL_YEAR}[/-]${MONTH_NAME}[/-]${DAY}`,
  `${MONTH_NAME} ?${DAY} ?['’]${YEAR}`,
  `${MONTH_NAME}[ ./-]{1,2}${DAY}[ ,/-]{1,3}${FULL_YEAR}`,
].map((pattern) => new RegExp(String.raw`(?<!\d|\d[/.])${pattern}`, "gi"));

const OTHER_DATE_LABEL =
  /\b(due|exp|expir\w+|valid|until|before|period|next(?! time)|previous|ends?|received|bsb)\b|\b((?<!served )by|to|from|lot|unit)\W*(\d|$)/i;
const DATE_LABEL = /date|issued/i;
const LABEL_BOUNDARY = / {2,}|\d (?=date|issue|invoice)/i;
const TIME = /\d:\d\d/;
/** Loose on purpose: it locates a date that OCR garbled. */
const DATE_HINT =
  /\bdate|\d: ?\d\d\b|\w[/-]\S{1,3}[/-]\w|\d\.\d\d?\.\d|\b20\d\d\b|\d ?[a-z]{3} ?\d\d\b/i;
const SERIAL_NUMBER = /\d{8,}/g;
const UNLABELLED_WEIGHT = 0.7;
const CONFIRMATION_SCORE = 0.6;

/** Returns the lines that may hold the date. */
export function selectDateLines(lines: readonly TextLine[]): TextLine[] {
  return lines.filter((line) => DATE_HINT.test(line.text) || findDates([line]).length > 0);
}

/** Returns candidates for the date of the purchase or of the invoice's issue. */
export function findDates(lines: readonly TextLine[]): Candidate<IsoDate>[] {
  return lines.flatMap((line, index) => {
    const text = repairDigits(line.text).replace(/0(?=ct)/i, "O");
    const matches = DATE_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]);
    const matchesByOffset = new Map(matches.map((match) => [match.index, match]));
    return [...matchesByOffset.values()].flatMap((match) => {
      const value = toIsoDate(match.groups ?? {});
      const label = findLabel(text, match.index, lines[index - 1]?.text ?? "");
      if (value === null || OTHER_DATE_LABEL.test(label)) {
        return [];
      }
      const isLabelled = DATE_LABEL.test(label) || TIME.test(text);
      const score = line.confidence * (isLabelled ? 1 : UNLABELLED_WEIGHT);
      return { value, score: score + (isInSerialNumber(value, lines) ? CONFIRMATION_SCORE : 0) };
    });
  });
}

/** Many tills build the receipt number from the date, as YYMMDD. */
function isInSerialNumber(date: IsoDate, lines: readonly TextLine[]): boolean {
  const digits = date.slice(2).replaceAll("-", "");
  return lines.some(({ text }) =>
    text.match(SERIAL_NUMBER)?.some((number) => number.includes(digits)),
  );
}

/** Returns the text left of `offset`, or else the heading in the same column of `previousText`. */
function findLabel(text: string, offset: number, previousText: string): string {
  const leftText = text.slice(0, offset).replace(/\W+$/, "").split(LABEL_BOUNDARY).at(-1) ?? "";
  if (DATE_LABEL.test(leftText) || OTHER_DATE_LABEL.test(leftText) || TIME.test(text)) {
    return leftText;
  }
  const heading = splitColumns(previousText).at(-splitColumns(text.slice(offset)).length) ?? "";
  return /\d/.test(heading) ? leftText : heading;
}

function splitColumns(text: string): string[] {
  return text.split(/ {2,}/);
}

/** Reads day-first, unless the second number cannot be a month. */
function toIsoDate({ day = "", month = "", year = "" }: Record<string, string>): IsoDate | null {
  const monthNumber = MONTHS.indexOf(month.toLowerCase()) + 1 || Number(month);
  const monthAndDay = monthNumber > 12 ? [day, monthNumber] : [monthNumber, day];
  const parts = [year.padStart(4, "20"), ...monthAndDay.map((part) => `${part}`.padStart(2, "0"))];
  return isoDateSchema.safeParse(parts.join("-")).data ?? null;
}
