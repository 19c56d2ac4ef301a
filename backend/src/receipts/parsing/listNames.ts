import { LIMITS } from "@paytide/shared";

import type { Candidate, TextLine } from "./candidates";

/** Company designators of Australia and of the countries that Australians commonly buy from. */
export const LEGAL_SUFFIX =
  /\b(?:(?:pty|pte)\W{0,2})?(?:ltd|limited|p\/l|llc|plc|gmbh|s\/b|berhad|(?:sdn\W{0,2})?bhd)\b/i;
const TRADING_AS = /^.*\b(?:t\/as?|trading as)\b/i;
const DOCUMENT_TITLE =
  /\b(?:(?:simplified |tax |sales? |official |cash )*(?:invoice|receipt)|(?:customer|merchant) copy|cash (?:bill|sales?)|guest check|table \d+|duplicate|reprint|welcome(?: to)?|thanks?(?: you)?(?: for \w+(?: at| with(?: us)?)?)?)\b/gi;
const STAMP = /^(?:copy|original|paid|posted)$/i;
/** A line that cannot be a name by itself, because it ends one that began on the line above. */
const NAME_ENDING = /^(?:&.*|trading|enterprises?|company)$/i;
const REGISTRATION_NUMBER = /\b(?:A\.?[BC]\.?N|co\W*(?:reg|no))\b.*|\(?[A-Z]{0,2}\d{5}.*/i;
/** OCR reads O as 0 and I as 1 inside upper-case words. */
const DIGIT_IN_WORD = /(?<=[A-Z])[01](?=[A-Z])|(?<= )[01](?=[A-Z]{3})/g;
const FIELD_LABEL = /:|www|@|\b(?:date|due|total|description|qty|cashier|served|reg|number|no)\b/i;
/** OCR reads the D of a company designator as O or 0. */
const MISREAD_SUFFIX_LETTER = /(?<=\bS)[O0](?=N\W{0,2}BH)|(?<=\bBH|PTY\W{0,2}LT)[O0]\b/g;

/** Returns the text in `lines` that could be a business name, scored by OCR confidence. */
export function listNames(lines: readonly TextLine[]): Candidate<string>[] {
  const names: Candidate<string>[] = [];
  for (const { text, confidence } of lines) {
    const name = extractName(text);
    const previous = names.at(-1);
    if (previous && isContinuation(name, previous.value)) {
      previous.value = `${previous.value} ${name}`.trim();
    } else {
      names.push({ value: name, score: confidence });
    }
  }
  return names.filter(({ value }) => isPlausibleName(value));
}

/** Removes titles, registration numbers and the stray marks in other columns. */
function extractName(text: string): string {
  const name = text
    .replace(MISREAD_SUFFIX_LETTER, "D")
    .replace(TRADING_AS, "")
    .replace(DOCUMENT_TITLE, "")
    .replace(REGISTRATION_NUMBER, "")
    .split(/ {4,}/)
    .filter((column) => /[a-z]{3}/i.test(column))[0];
  const suffix = LEGAL_SUFFIX.exec(name ?? "");
  return (name ?? "")
    .slice(0, suffix ? suffix.index + suffix[0].length : undefined)
    .replace(/^[^\p{L}\d(&]+|[^\p{L}\d)&]+$/gu, "")
    .replace(/\s+/g, " ")
    .replace(DIGIT_IN_WORD, (digit) => (digit === "0" ? "O" : "I"));
}

/** True when `name` is the end of a company name that wrapped, such as "& SONS PTY LTD". */
function isContinuation(name: string, previousName: string): boolean {
  const ownWords = name.replace(LEGAL_SUFFIX, "").replace(/\(.*\)|\bco\b/gi, "");
  const isBareSuffix = LEGAL_SUFFIX.test(name) && !/[a-z]/i.test(ownWords);
  return isBareSuffix || NAME_ENDING.test(name) || previousName.endsWith("&");
}

function isPlausibleName(name: string): boolean {
  const letterCount = name.replace(/\P{L}/gu, "").length;
  const hasValidLength = letterCount >= 3 && name.length <= LIMITS.maxNameLength;
  return (
    hasValidLength && letterCount >= name.length / 2 && !FIELD_LABEL.test(name) && !STAMP.test(name)
  );
}
