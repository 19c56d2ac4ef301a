import { addDays, addMonths, formatDate, getMonthRange, type IsoDate } from "@paytide/shared";

import type { PromptCalendar } from "../../../backend/src/assistant/buildSystemPrompt";

const MONTH_NAMES =
  "jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?";
const MONTH_DATE = new RegExp(
  `\\s(?:(\\d{1,2})(?:st|nd|rd|th)? (?:of )?)?(${MONTH_NAMES})\\b(?: (20\\d\\d))?`,
  "i",
);
const COUNT_WORDS = "one two three four five six seven eight nine ten eleven twelve".split(" ");
const DURATION_PATTERN = new RegExp(
  `\\b(\\d{1,3}|a|next|this|${COUNT_WORDS.join("|")}) (day|week|fortnight|month|year)s?\\b`,
  "i",
);
const DAYS_BY_UNIT: Record<string, number> = { day: 1, week: 7, fortnight: 14 };
const AMOUNT_PATTERN = /(\d[\d,]*\d(?:\.\d+)?|\d(?:\.\d+)?)(k\b)?/i;

/** Finds "$1,200", "2k" or a bare number that is not part of a date. */
export function findDollars(question: string): string | undefined {
  const [, textAfterDollarSign] = question.split("$");
  const text =
    textAfterDollarSign ?? question.replace(MONTH_DATE, "").replace(DURATION_PATTERN, "");
  const [, digits, thousandsSuffix] = AMOUNT_PATTERN.exec(text) ?? [];
  return thousandsSuffix ? (Number(digits) * 1_000).toFixed(2) : digits;
}

/** Finds a future date such as "by June", "on 3 March", "in six months" or "by Christmas". */
export function findDate(
  question: string,
  { today, currentPayCycle }: PromptCalendar,
): IsoDate | undefined {
  const text = question
    .toLowerCase()
    .replace(/christmas|xmas/, " 25 dec")
    .replace(/(end of the|this) year/, " 31 dec")
    .replace(/(end of the|this) month/, ` ${formatDate(today, "longMonth").toLowerCase()}`)
    .replace("tomorrow", "1 day");
  if (/payday|next pay/.test(text)) {
    return addDays(currentPayCycle.endDate, /before|until/.test(text) ? 0 : 1);
  }
  return findMonthDate(text, today) ?? findDurationEnd(text, today);
}

function findMonthDate(text: string, today: IsoDate): IsoDate | undefined {
  const [, day, month, year = ""] = MONTH_DATE.exec(text) ?? [];
  if (!month) {
    return undefined;
  }
  return Array.from({ length: 12 * 70 }, (_, index) => addMonths(today, index))
    .filter(
      (date) =>
        date.startsWith(year) && formatDate(date, "longMonth").toLowerCase().startsWith(month),
    )
    .map(getMonthRange)
    .map(({ startDate, endDate }) => (day ? addDays(startDate, Number(day) - 1) : endDate))
    .find((date) => date >= today);
}

function findDurationEnd(text: string, today: IsoDate): IsoDate | undefined {
  const [, countText = "", unit] = DURATION_PATTERN.exec(text) ?? [];
  if (!unit) {
    return undefined;
  }
  const count = Number(countText) || COUNT_WORDS.indexOf(countText) + 1 || 1;
  const dayCount = DAYS_BY_UNIT[unit];
  return dayCount
    ? addDays(today, count * dayCount)
    : addMonths(today, unit === "year" ? count * 12 : count);
}

/** Finds "Laptop" in "a $1,200 laptop", and "Holiday" in "for a holiday by June". */
export function findItemName(question: string): string | undefined {
  const text = question.replace(/\$?\d[\d,.]*k?( dollars)? ?/gi, "");
  const [, name] =
    /.*\b(?:for|buy|afford|spend on) (?!(?:by|in|on|next|to)\b)(?:an? |the |my |some )?([a-z][a-z' -]{1,40}?)(?= (?:by|in|on|for|at|next|this|before|after|today|tomorrow|now)\b| ?[?.,!]| ?$)/i.exec(
      text,
    ) ?? [];
  return name && name.charAt(0).toUpperCase() + name.slice(1);
}
