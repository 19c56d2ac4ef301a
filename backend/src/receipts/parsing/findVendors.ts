import { LIMITS } from "@paytide/shared";

import type { Candidate, TextLine } from "./candidates";

const MAX_HEADER_LINE_COUNT = 14;
const MIN_NAME_CONFIDENCE = 0.55;

/** Company designators of Australia and of the countries that Australians commonly buy from. */
const LEGAL_SUFFIX =
  /\b(?:(?:pty|pte)\W{0,2})?(?:ltd|limited|p\/l|llc|plc|gmbh|s\/b|berhad|(?:sdn\W{0,2})?bhd)\b/i;
const TRADING_AS = /^.*\b(?:t\/as?|trading as)\b/i;
const DOCUMENT_TITLE =
  /\b(?:(?:simplified |tax |sales? |official |cash )*(?:invoice|receipt)|(?:customer|merchant) copy|cash (?:bill|sales?)|duplicate|reprint|welcome(?: to)?|thanks?(?: you)?(?: for \w+(?: at| with(?: us)?)?)?)\b/gi;
const REGISTRATION_NUMBER = /\b(?:A\.?[BC]\.?N|co\W*(?:reg|no))\b.*|\(?[A-Z]{0,2}\d{5}.*/i;
const CONTACT_DETAILS =
  /^\W*(?:no|lot|shop|unit|level|suite)\W*[a-z]?\W?\d|\d.*(?:,|\b(?:st|street|rd|road|ave|avenue|hwy|highway)\b)|\b(?:NSW|VIC|QLD|[SW]A|TAS|NT|ACT),? \d{4}|^\W*(?:ph|phone|tel|fax|gst|g?po box|A\.?B\.?N)\b/i;
const BODY_START = /^\W*(?:(?:bill|billed|sold|ship|invoice) to\b|to:|attn)|\d\.\d\d\b/i;
/** OCR reads O as 0 and I as 1 inside upper-case words. */
const DIGIT_IN_WORD = /(?<=[A-Z])[01](?=[A-Z])|(?<= )[01](?=[A-Z]{3})/g;
const FIELD_LABEL = /:|www|@|\b(?:date|due|total|description|qty|cashier|served|reg|number|no)\b/i;

/** Returns the candidate for the business name in the header, if there is one. */
export function findVendors(lines: readonly TextLine[]): Candidate<string>[] {
  const header = takeUntil(lines.slice(0, MAX_HEADER_LINE_COUNT), BODY_START);
  // The address follows the name. A company below the address is an owner or the customer.
  const names = listNames(takeUntil(header, CONTACT_DETAILS));
  const legibleNames = names.filter(({ score }) => score >= MIN_NAME_CONFIDENCE);
  const vendor =
    names.find(isCompanyName) ??
    legibleNames.find(({ value }) => /[A-Z]/.test(value)) ??
    listNames(header).find(isCompanyName) ??
    legibleNames[0];
  return vendor ? [vendor] : [];
}

function takeUntil(lines: readonly TextLine[], pattern: RegExp): readonly TextLine[] {
  const endIndex = lines.findIndex(({ text }) => pattern.test(text.split(LEGAL_SUFFIX)[0] ?? ""));
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

function listNames(lines: readonly TextLine[]): Candidate<string>[] {
  return lines
    .map(({ text, confidence }, index) => {
      const name = extractName(text);
      const previousName = extractName(lines[index - 1]?.text ?? "");
      const value = isContinuation(name, previousName) ? `${previousName} ${name}`.trim() : name;
      return { value, score: confidence };
    })
    .filter(({ value }) => isPlausibleName(value));
}

/** Removes titles, registration numbers and the stray marks in other columns. */
function extractName(text: string): string {
  const name = text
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
  const ownWords = name.replace(LEGAL_SUFFIX, "").replace(/\(.*\)|\bco\b|^&.*/gi, "");
  return LEGAL_SUFFIX.test(name) && (!/[a-z]/i.test(ownWords) || previousName.endsWith("&"));
}

function isPlausibleName(name: string): boolean {
  const letterCount = name.replace(/\P{L}/gu, "").length;
  const hasValidLength = letterCount >= 3 && name.length <= LIMITS.maxNameLength;
  return hasValidLength && letterCount >= name.length / 2 && !FIELD_LABEL.test(name);
}

function isCompanyName({ value }: Candidate<string>): boolean {
  return LEGAL_SUFFIX.test(value);
}
