import {
  addDays,
  computeForecast,
  toDayNumber,
  type BalanceSnapshot,
  type BudgetData,
  type Category,
  type Cents,
  type IsoDate,
  type Transaction,
} from "@paytide/shared";

/** Eighteen weeks, so that weekly, fortnightly and three-weekly patterns all fit whole. */
export const HISTORY_DAY_COUNT = 126;

/** Day numbers modulo 7: 1970-01-01 was a Thursday. */
const WEEKDAYS = { monday: 4, tuesday: 5, wednesday: 6, thursday: 0, friday: 1 } as const;

/** Returns the first date of the history that falls on `weekday`. */
export function getFirstWeekday(today: IsoDate, weekday: keyof typeof WEEKDAYS): IsoDate {
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  return addDays(startDate, (WEEKDAYS[weekday] - (toDayNumber(startDate) % 7) + 7) % 7);
}

interface SpendingPattern {
  category: Category;
  vendors: string[];
  intervalDays: number;
  averageAmount: Cents;
}

/** Returns the transactions of each pattern, with amounts that vary by up to 40% either way. */
export function generateTransactions(today: IsoDate, patterns: SpendingPattern[]): Transaction[] {
  return patterns.flatMap(({ category, vendors, intervalDays, averageAmount }, patternIndex) => {
    const transactionCount = Math.floor((HISTORY_DAY_COUNT - patternIndex) / intervalDays);
    return Array.from({ length: transactionCount }, (_item, index) => ({
      id: `expense-${patternIndex}-${index}`,
      date: addDays(today, -1 - patternIndex - index * intervalDays),
      vendor: vendors[index % vendors.length] ?? "",
      amount: Math.round(averageAmount * (1 + 0.4 * Math.sin(index * 2.4 + patternIndex + 1))),
      category,
      receiptPath: null,
      source: "manual",
      billOccurrenceId: null,
      remainderBillId: null,
    }));
  });
}

const BALANCE_CHECK_AGES = [HISTORY_DAY_COUNT, 90, 61, 33, 15, 1];
const UNLOGGED_SPENDING_PER_CHECK: Cents = 1_840;

/**
 * Adds start-of-day balance checks that follow the budget's events, less a little unlogged spending.
 * From the first check until four weeks after `today`, the balance stays near or above `minBalance`.
 */
export function addBalanceSnapshots(
  budgetData: BudgetData,
  today: IsoDate,
  minBalance: Cents,
): BudgetData {
  const { days, minBalancePoint } = computeForecast(budgetData, {
    today: budgetData.budget.balanceDate,
    endDate: addDays(today, 28),
  });
  const balanceSnapshots = BALANCE_CHECK_AGES.map((age, index): BalanceSnapshot => {
    const date = addDays(today, -age);
    const netFlow = days[HISTORY_DAY_COUNT - age - 1]?.balance ?? 0;
    const laterCheckCount = BALANCE_CHECK_AGES.length - 1 - index;
    return {
      id: `balance-${index}`,
      date,
      balance:
        minBalance -
        minBalancePoint.balance +
        netFlow +
        laterCheckCount * UNLOGGED_SPENDING_PER_CHECK,
      includedEventIds: [],
      createdAt: `${date}T00:00:00.000Z`,
    };
  });
  return { ...budgetData, balanceSnapshots };
}
