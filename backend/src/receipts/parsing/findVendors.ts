import type { Candidate, TextLine } from "./candidates";
import { LEGAL_SUFFIX, listNames } from "./listNames";

const MAX_HEADER_LINE_COUNT = 14;
const MAX_NAME_LINE_COUNT = 4;
const MIN_NAME_CONFIDENCE = 0.55;
/** Higher, because OCR turns logos and handwriting into lower-case text. */
const MIN_LOWER_CASE_CONFIDENCE = 0.85;
const REPETITION_WEIGHT = 1.5;
const BELOW_ADDRESS_WEIGHT = 0.2;

const CONTACT_DETAILS =
  /^\W*(?:no|lot|shop|unit|level|suite)\W*[a-z]?\W?\d|\d.*(?:,|\b(?:st|street|rd|road|ave|avenue|hwy|highway)\b)|\b(?:NSW|VIC|QLD|[SW]A|TAS|NT|ACT),? \d{4}|^\W*(?:ph|phone|tel|fax|gst|g?po box|A\.?B\.?N)\b/i;
const BODY_START = /^\W*(?:(?:bill|billed|sold|ship|invoice) to\b|to:|attn)|\d\.\d\d\b/i;

/** Returns the lines that may hold the name: those down to a company name or the address. */
export function selectVendorLines(lines: readonly TextLine[]): readonly TextLine[] {
  const header = takeUntil(getHeader(lines), CONTACT_DETAILS);
  const companyIndex = header.findIndex(({ text }) => LEGAL_SUFFIX.test(text));
  return companyIndex === -1
    ? header.slice(0, MAX_NAME_LINE_COUNT)
    : header.slice(Math.max(0, companyIndex - 1), companyIndex + 1);
}

/** Returns the candidate for the business name in the header, if there is one. */
export function findVendors(lines: readonly TextLine[]): Candidate<string>[] {
  const header = getHeader(lines);
  const names = listNames(takeUntil(header, CONTACT_DETAILS));
  const vendor =
    names.find(isCompanyName) ??
    names.find(({ value, score }) => /[A-Z]/.test(value) && score >= MIN_NAME_CONFIDENCE) ??
    names.find(({ score }) => score >= MIN_LOWER_CASE_CONFIDENCE);
  if (vendor) {
    const weight = isRepeated(vendor.value, lines) ? REPETITION_WEIGHT : 1;
    return [{ ...vendor, score: vendor.score * weight }];
  }
  // The address follows the name. A company below the address may be an owner or the customer.
  const company = listNames(header).find(isCompanyName);
  return company ? [{ ...company, score: company.score * BELOW_ADDRESS_WEIGHT }] : [];
}

/** A footer or a web address often repeats the first word of `name`, and so confirms its spelling. */
function isRepeated(name: string, lines: readonly TextLine[]): boolean {
  const firstWord = /^[a-z]{4,}/i.exec(name)?.[0];
  if (firstWord === undefined) {
    return false;
  }
  const pattern = new RegExp(String.raw`\b${firstWord}`, "i");
  return lines.filter(({ text }) => pattern.test(text)).length > 1;
}

function getHeader(lines: readonly TextLine[]): readonly TextLine[] {
  return takeUntil(lines.slice(0, MAX_HEADER_LINE_COUNT), BODY_START);
}

function takeUntil(lines: readonly TextLine[], pattern: RegExp): readonly TextLine[] {
  const endIndex = lines.findIndex(({ text }) => pattern.test(text.split(LEGAL_SUFFIX)[0] ?? ""));
  return endIndex === -1 ? lines : lines.slice(0, endIndex);
}

function isCompanyName({ value }: Candidate<string>): boolean {
  return LEGAL_SUFFIX.test(value);
}
