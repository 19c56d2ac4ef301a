import type { Cents, Transaction } from "../model";
import { formatCentsForInput, parseCents } from "../money";
import { normalizeSearchText } from "../text/normalizeSearchText";

export interface TransactionFilter {
  /** Each word must match the vendor, the category or the amount. */
  searchText?: string;
  category?: string | null;
}

type Predicate<Value> = (value: Value) => boolean;

export function createTransactionPredicate({
  searchText = "",
  category = null,
}: TransactionFilter): Predicate<Transaction> {
  const wordPredicates = (searchText.normalize("NFKC").match(/[^\s$]+/g) ?? []).map(
    createWordPredicate,
  );
  return (transaction) =>
    (category === null || transaction.category === category) &&
    wordPredicates.every((matchesWord) => matchesWord(transaction));
}

function createWordPredicate(word: string): Predicate<Transaction> {
  const matchesText = createTextPredicate(word);
  const matchesAmount = createAmountPredicate(word);
  return ({ vendor, category, amount }) =>
    matchesText(vendor) || matchesText(category) || matchesAmount(Math.abs(amount));
}

/** Caches each result, because a budget repeats a few vendors thousands of times. */
function createTextPredicate(word: string): Predicate<string> {
  const normalizedWord = normalizeSearchText(word);
  const resultsByText = new Map<string, boolean>();
  return (text) => {
    let isMatch = resultsByText.get(text);
    if (isMatch === undefined) {
      isMatch = normalizeSearchText(text).includes(normalizedWord);
      resultsByText.set(text, isMatch);
    }
    return isMatch;
  };
}

/** Accepts a partly typed amount too, so that "23.4" finds $23.45. */
function createAmountPredicate(word: string): Predicate<Cents> {
  const parsed = parseCents(word);
  if (!parsed.ok) {
    return () => false;
  }
  const exactAmount = Math.abs(parsed.amount);
  const typedDigits = word.replace(/,(?!\d{3})/, ".").replace(/[^\d.]/g, "");
  return (amount) => amount === exactAmount || formatCentsForInput(amount).startsWith(typedDigits);
}
