import { groupBy, listPayCycles, type TransactionEvent } from "../forecast";
import { buildLedger } from "../forecast/ledger";
import { collectTransactions } from "../forecast/transactionEvents";
import {
  LIMITS,
  type BudgetData,
  type Cents,
  type DateRange,
  type IsoDate,
  type Transaction,
} from "../model";
import { sumCents } from "../money";
import { createTransactionPredicate, type TransactionFilter } from "./transactionFilter";

export interface TransactionDay {
  date: IsoDate;
  /** Expenses less refunds. */
  spentAmount: Cents;
  transactions: Transaction[];
}

export interface TransactionCycle extends DateRange {
  spentAmount: Cents;
  days: TransactionDay[];
}

export interface GroupedTransactions {
  spentAmount: Cents;
  transactionCount: number;
  cycles: TransactionCycle[];
}

const ALL_DATES: DateRange = { startDate: LIMITS.minDate, endDate: LIMITS.maxDate };

/**
 * Groups the matching transactions by pay cycle and day, newest first. Each is listed on the day
 * on which the forecast counts it.
 */
export function groupTransactions(
  budgetData: BudgetData,
  { today, ...filter }: TransactionFilter & { today: IsoDate },
): GroupedTransactions {
  const matchesFilter = createTransactionPredicate(filter);
  const events = collectTransactions(buildLedger(budgetData, today), ALL_DATES).filter((event) =>
    matchesFilter(event.transaction),
  );
  const days = groupByDay(events);
  const payCycles = listPayCycles(budgetData, {
    today,
    startDate: days.at(-1)?.date ?? today,
    endDate: days[0]?.date ?? today,
  });
  return {
    spentAmount: sumSpending(days),
    transactionCount: events.length,
    cycles: groupByCycle(days, payCycles.reverse()),
  };
}

/** Returns the total of `cycle` without its bill payments and transfers. */
export function sumEverydaySpending(cycle: TransactionCycle): Cents {
  const transactions = cycle.days
    .flatMap((day) => day.transactions)
    .filter(
      ({ billOccurrenceId, category }) => billOccurrenceId === null && category !== "Transfer",
    );
  return sumCents(transactions, ({ amount }) => amount);
}

function sumSpending(days: readonly TransactionDay[]): Cents {
  return sumCents(days, (day) => day.spentAmount);
}

function groupByDay(events: readonly TransactionEvent[]): TransactionDay[] {
  const eventsByDate = groupBy(events, (event) => event.date);
  const dates = [...eventsByDate.keys()].sort().reverse();
  return dates.map((date) => {
    const transactions = (eventsByDate.get(date) ?? []).map((event) => event.transaction).reverse();
    return { date, transactions, spentAmount: sumCents(transactions, ({ amount }) => amount) };
  });
}

/** `days` and `payCycles` are both newest first. A cycle without a transaction is left out. */
function groupByCycle(
  days: readonly TransactionDay[],
  payCycles: readonly DateRange[],
): TransactionCycle[] {
  const cycles: TransactionCycle[] = [];
  let dayIndex = 0;
  for (const payCycle of payCycles) {
    const startIndex = dayIndex;
    while ((days[dayIndex]?.date ?? "") >= payCycle.startDate) {
      dayIndex += 1;
    }
    const cycleDays = days.slice(startIndex, dayIndex);
    if (cycleDays.length > 0) {
      cycles.push({ ...payCycle, days: cycleDays, spentAmount: sumSpending(cycleDays) });
    }
  }
  return cycles;
}
