import { addDays, CATEGORIES, type BudgetData } from "@paytide/shared";

import { buildBudgetData, buildTransaction, TODAY } from "../builders";

/** Returns `recordCount` records: the budget's own, and varied expenses over ten years. */
export function buildExpenseHistory(recordCount: number): BudgetData {
  const template = buildTransaction();
  const transactions = Array.from({ length: recordCount - 1 }, (_, index) => ({
    ...template,
    id: `expense${index}`,
    date: addDays(TODAY, -(index % 3_650)),
    vendor: `Vendor ${index % 700}`,
    amount: (index * 7_919) % 20_000,
    category: CATEGORIES[index % CATEGORIES.length],
  }));
  return { ...buildBudgetData(), transactions };
}
