const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  O: "0",
  o: "0",
  Q: "0",
  I: "1",
  l: "1",
  S: "5",
  B: "8",
};
/** An amount or a numeric date, in which OCR may have read some digits as letters. */
const NUMBER =
  /(?<![A-Za-z\d])[\dOoQIlB][\dOoQIlSB]{0,5}(?:[./-](?:2[0Oo])?[\dOoQIlSB]{2}){1,2}\b/g;
/** No dollar sign follows the ringgit's "RM", so a leading S there is a 5. */
const AMOUNT_AFTER_CURRENCY = /(?<=\bRM ?)[\dOoQIlSB]{1,5} ?[.,] ?[\dOoQIlSB]{2}\b/g;

/** Replaces look-alike letters inside numbers: "1O.5O" becomes "10.50". A leading S may be "$". */
export function repairDigits(text: string): string {
  return text.replace(NUMBER, replaceLookalikes).replace(AMOUNT_AFTER_CURRENCY, replaceLookalikes);
}

function replaceLookalikes(number: string): string {
  return /\d/.test(number)
    ? number.replace(/[a-z]/gi, (letter) => DIGITS_BY_LOOKALIKE[letter] ?? letter)
    : number;
}
