import { addDays, countDaysBetween } from "../calendar";
import type { BudgetData, Cents, IsoDate } from "../model";
import { negateCents, sumCents } from "../money";
import { isBillUnpaid } from "./billEvents";
import { listLedgerEvents } from "./cashflowEvents";
import { computeDailyFigures } from "./dailyFigures";
import { groupBy } from "./groupBy";
import { buildLedger, isInRecordedBalance, type Ledger } from "./ledger";
import { getNextTwoPaydays } from "./paydays";
import { getProjectedLow, type ProjectedLow } from "./projectedLow";
import { resolveSetAsides, type SetAsideState } from "./setAsideStates";
import type { BillEvent, IncomeEvent, TransactionEvent } from "./types";

const LOOK_AHEAD_DAYS = 89;
const AMBER_PERCENT_OF_NEXT_PAY = 20;

export type StatusLevel = "green" | "amber" | "red";

/** One deduction from the account balance. `amount` is the sum of its items' amounts. */
export interface SafeToSpendTerm<Item> {
  amount: Cents;
  items: Item[];
}

export interface BillTermItem {
  event: BillEvent | TransactionEvent;
  /** The part of the event that no linked set-aside covers. Never negative. */
  amount: Cents;
  coveredAmount: Cents;
}

export interface SetAsideTermItem extends SetAsideState {
  amount: Cents;
}

export interface SafeToSpend {
  /** accountBalance − alreadySetAside − bills − setAsideShortfalls − bufferAmount, floored at 0. */
  amount: Cents;
  /** How far that sum is below 0. */
  deficitAmount: Cents;
  statusLevel: StatusLevel;
  /** Today's balance, before today's unpaid bills. */
  accountBalance: Cents;
  alreadySetAside: SafeToSpendTerm<SetAsideTermItem>;
  bills: SafeToSpendTerm<BillTermItem>;
  setAsideShortfalls: SafeToSpendTerm<SetAsideTermItem>;
  bufferAmount: Cents;
  nextPayday: IsoDate;
  /** True when no pay is scheduled, so `nextPayday` is 30 days away. */
  isPaydayAssumed: boolean;
  nextPays: IncomeEvent[];
  nextPayAmount: Cents;
  paydayAfterNext: IsoDate;
  daysUntilPayday: number;
  /** `amount` ÷ `daysUntilPayday`, rounded down. */
  amountPerDay: Cents;
  /** What can be spent today without going under the buffer in the next 90 days. */
  minProjectedSurplus: Cents;
  projectedLow: ProjectedLow;
  /** How far `minProjectedSurplus` is below `amount`. Above 0, the user needs a warning. */
  laterShortfallAmount: Cents;
}

export function computeSafeToSpend(
  budgetData: BudgetData,
  { today, bufferAmount }: { today: IsoDate; bufferAmount: Cents },
): SafeToSpend {
  const ledger = buildLedger(budgetData, today);
  const [nextPayday, paydayAfterNext] = getNextTwoPaydays(ledger);
  const figures = computeDailyFigures(ledger, {
    startDate: today,
    endDate: addDays(today, LOOK_AHEAD_DAYS),
  });
  const setAsides = resolveSetAsides(ledger).filter(({ status }) => status === "open");

  const bills = buildTerm(listBillItems(ledger, nextPayday.date, setAsides));
  const billsDueToday = bills.items.filter(({ event }) => event.date === today);
  const accountBalance =
    (figures.days[0]?.balance ?? 0) - sumCents(billsDueToday, ({ event }) => event.amount);
  const alreadySetAside = buildSetAsideTerm(
    setAsides,
    (state) => state.setAside.savedInAccountAmount,
  );
  const setAsideShortfalls = buildSetAsideTerm(
    setAsides.filter(({ dueDate }) => dueDate < paydayAfterNext.date),
    (state) => state.shortfallAmount,
  );
  const surplus =
    accountBalance -
    alreadySetAside.amount -
    bills.amount -
    setAsideShortfalls.amount -
    bufferAmount;
  const amount = Math.max(0, surplus);

  const projectedLow = getProjectedLow(ledger, figures);
  const unlinkedAmount = sumCents(alreadySetAside.items, (item) => (item.bill ? 0 : item.amount));
  const minProjectedSurplus = Math.max(0, projectedLow.balance - bufferAmount - unlinkedAmount);
  const nextPayAmount = sumCents(nextPayday.pays, (pay) => pay.amount);
  const daysUntilPayday = countDaysBetween(today, nextPayday.date);

  return {
    amount,
    deficitAmount: amount - surplus,
    statusLevel: getStatusLevel(amount, nextPayAmount),
    accountBalance,
    alreadySetAside,
    bills,
    setAsideShortfalls,
    bufferAmount,
    nextPayday: nextPayday.date,
    isPaydayAssumed: nextPayday.pays.length === 0,
    nextPays: nextPayday.pays,
    nextPayAmount,
    paydayAfterNext: paydayAfterNext.date,
    daysUntilPayday,
    amountPerDay: Math.floor(amount / daysUntilPayday),
    minProjectedSurplus,
    projectedLow,
    laterShortfallAmount: Math.max(0, amount - minProjectedSurplus),
  };
}

/** Lists the money that is still to leave the account before `nextPayday`. */
function listBillItems(
  ledger: Ledger,
  nextPayday: IsoDate,
  setAsides: readonly SetAsideState[],
): BillTermItem[] {
  const setAsidesByOccurrenceId = groupBy(setAsides, ({ bill }) => bill?.id);
  return listLedgerEvents(ledger, { startDate: ledger.today, endDate: addDays(nextPayday, -1) })
    .filter((event) => event.eventType !== "income")
    .filter((event) => event.amount < 0 && isPending(ledger, event))
    .map((event) => {
      const occurrenceId =
        event.eventType === "bill" ? event.id : event.transaction.billOccurrenceId;
      const linkedSetAsides = occurrenceId ? setAsidesByOccurrenceId.get(occurrenceId) : undefined;
      const linkedTarget = sumCents(linkedSetAsides ?? [], ({ setAside }) => setAside.target);
      const dueAmount = negateCents(event.amount);
      const coveredAmount = Math.min(dueAmount, linkedTarget);
      return { event, amount: dueAmount - coveredAmount, coveredAmount };
    });
}

function isPending(ledger: Ledger, event: BillEvent | TransactionEvent): boolean {
  if (event.date > ledger.today) {
    return true;
  }
  return (
    event.eventType === "bill" &&
    isBillUnpaid(event) &&
    !isInRecordedBalance(ledger, event.id, event.date)
  );
}

function buildTerm<Item extends { amount: Cents }>(items: Item[]): SafeToSpendTerm<Item> {
  return { amount: sumCents(items, (item) => item.amount), items };
}

function buildSetAsideTerm(
  states: readonly SetAsideState[],
  getAmount: (state: SetAsideState) => Cents,
): SafeToSpendTerm<SetAsideTermItem> {
  const items = states.map((state) => ({ ...state, amount: getAmount(state) }));
  return buildTerm(items.filter((item) => item.amount > 0));
}

function getStatusLevel(amount: Cents, nextPayAmount: Cents): StatusLevel {
  if (amount === 0) {
    return "red";
  }
  return amount * 100 < nextPayAmount * AMBER_PERCENT_OF_NEXT_PAY ? "amber" : "green";
}
