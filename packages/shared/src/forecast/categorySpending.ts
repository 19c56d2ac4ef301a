import type { BudgetData, Cents } from "../model";
import { sumCents } from "../money";
import { groupBy } from "./groupBy";
import { buildLedger } from "./ledger";
import { getSummaryType } from "./summaryType";
import { collectTransactions } from "./transactionEvents";
import type { RangeQuery } from "./types";

export interface CategorySpending {
  category: string;
  /** Transactions less refunds, without those that pay a bill. */
  spentAmount: Cents;
  transactionCount: number;
  /** The cap for one pay cycle. `remainingAmount` is negative when it is exceeded. */
  cap: { amount: Cents; remainingAmount: Cents } | null;
}

/** Lists each category that has a cap or a transaction in the range, highest spending first. */
export function listCategorySpending(
  budgetData: BudgetData,
  query: RangeQuery,
): CategorySpending[] {
  const events = collectTransactions(buildLedger(budgetData, query.today), query).filter(
    (event) => getSummaryType(event) === "transaction",
  );
  const eventsByCategory = groupBy(events, (event) => event.category);
  const capAmounts = new Map(budgetData.categoryCaps.map((cap) => [cap.category, cap.amount]));
  return [...new Set([...eventsByCategory.keys(), ...capAmounts.keys()])]
    .sort()
    .map((category) => {
      const categoryEvents = eventsByCategory.get(category) ?? [];
      const spentAmount = sumCents(categoryEvents, (event) => event.transaction.amount);
      const amount = capAmounts.get(category);
      const cap = amount === undefined ? null : { amount, remainingAmount: amount - spentAmount };
      return { category, spentAmount, transactionCount: categoryEvents.length, cap };
    })
    .sort((first, second) => second.spentAmount - first.spentAmount);
}
