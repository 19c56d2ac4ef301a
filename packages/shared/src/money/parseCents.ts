import { AMOUNT_TOO_LARGE_MESSAGE, LIMITS, type Cents } from "../model";

/** `reason` is a sentence for the app's users. */
export type ParseCentsResult = { ok: true; amount: Cents } | { ok: false; reason: string };

const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const SIGNED_AMOUNT = /^([+-]?) ?(?:AUD ?\$?|AU?\$|\$)? ?([+-]?)([\d., ]+?) ?(?:AUD|\$)?$/i;
/** A final comma with up to two digits after it cannot be a thousands separator. */
const DECIMAL_COMMA = /^([\d ]*|[1-9]\d{0,2}(?:\.\d{3})+),(\d{0,2})$/;
const WHOLE_DOLLARS = /^(?:\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)$/;

/** Parses an amount as people type or paste it: `1,200`, `$1200.5`, `1 200.50`, `12,50`, `−20`. */
export function parseCents(text: string): ParseCentsResult {
  const normalizedText = text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(MINUS_SIGNS, "-")
    .replace(/\s+/g, " ")
    .trim();
  if (normalizedText === "") {
    return { ok: false, reason: "Enter an amount." };
  }

  const [, leadingSign = "", innerSign = "", digits = ""] =
    SIGNED_AMOUNT.exec(normalizedText) ?? [];
  const sign = leadingSign + innerSign;
  if (!/\d/.test(digits) || sign.length > 1) {
    return { ok: false, reason: "Use numbers only, such as 1,200.50." };
  }

  const [dollars = "", cents = "", ...extraParts] = splitAtDecimalSeparator(digits.trim());
  if (extraParts.length > 0) {
    return { ok: false, reason: "Use only one decimal point, such as 1,200.50." };
  }
  if (!WHOLE_DOLLARS.test(dollars) || /\D/.test(cents)) {
    return { ok: false, reason: "A comma or space is out of place. Write it like 1,200.50." };
  }
  if (cents.length > 2) {
    return { ok: false, reason: "Use no more than two decimal places, such as 12.35." };
  }

  const amount = Number(dollars.replace(/\D/g, "") + cents.padEnd(2, "0"));
  if (amount > LIMITS.maxAmount) {
    return { ok: false, reason: AMOUNT_TOO_LARGE_MESSAGE };
  }
  return { ok: true, amount: sign === "-" && amount > 0 ? -amount : amount };
}

function splitAtDecimalSeparator(digits: string): string[] {
  const [match, dollars = "", cents = ""] = DECIMAL_COMMA.exec(digits) ?? [];
  return match ? [dollars.replace(/\./g, ""), cents] : digits.split(".");
}
