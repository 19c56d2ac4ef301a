import { DEFAULT_CATEGORY, type Transaction } from "../model";
import { normalizeSearchText } from "../text/normalizeSearchText";

interface VendorUsage {
  latestTransaction: Transaction;
  transactionCount: number;
}

/** The vendors of a budget by normalised name, most used first. */
export type VendorIndex = ReadonlyMap<string, VendorUsage>;

const MAX_SUGGESTION_COUNT = 3;

export function indexVendors(transactions: readonly Transaction[]): VendorIndex {
  const keysByVendor = new Map<string, string>();
  const usageByKey = new Map<string, VendorUsage>();
  for (const transaction of transactions) {
    const key = keysByVendor.get(transaction.vendor) ?? normalizeSearchText(transaction.vendor);
    keysByVendor.set(transaction.vendor, key);

    const usage = usageByKey.get(key) ?? { latestTransaction: transaction, transactionCount: 0 };
    usage.transactionCount += 1;
    if (transaction.date >= usage.latestTransaction.date) {
      usage.latestTransaction = transaction;
    }
    usageByKey.set(key, usage);
  }
  usageByKey.delete("");
  return new Map(
    [...usageByKey].sort(
      ([, first], [, second]) => second.transactionCount - first.transactionCount,
    ),
  );
}

/**
 * Returns the category of the latest transaction with `vendor`, or the default for a new vendor. A
 * receipt prints a longer name, so "COLES SUPERMARKETS PTY LTD" falls back to "Coles".
 */
export function getVendorCategory(vendors: VendorIndex, vendor: string): string {
  const words = vendor.split(" ");
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const usage = vendors.get(normalizeSearchText(words.slice(0, wordCount).join(" ")));
    if (usage) {
      return usage.latestTransaction.category;
    }
  }
  return DEFAULT_CATEGORY;
}

/** Returns the latest transaction of the most used vendors whose name contains `typedText`. */
export function suggestVendors(vendors: VendorIndex, typedText: string): Transaction[] {
  const typedKey = normalizeSearchText(typedText);
  return [...vendors]
    .filter(([key]) => key.includes(typedKey))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(([, usage]) => usage.latestTransaction);
}
