import { addDays } from "../calendar";
import {
  getAnnualBillAmount,
  getAnnualIncomeAmount,
  isBillUnpaid,
  listBillOccurrences,
  listNextBills,
  listNextPays,
  listPays,
  type BillEvent,
  type IncomeEvent,
  type Occurrence,
} from "../forecast";
import { buildLedger } from "../forecast/ledger";
import { getNextTwoPaydays } from "../forecast/paydays";
import {
  LIMITS,
  type Bill,
  type BudgetData,
  type Cents,
  type IncomeSource,
  type IsoDate,
} from "../model";
import { applyRatio, sumCents } from "../money";

const WEEKS_PER_YEAR = 52;

/** `next` is undefined when nothing more is scheduled. */
export interface BillListItem {
  bill: Bill;
  next?: BillEvent;
}

export interface IncomeListItem {
  source: IncomeSource;
  next?: IncomeEvent;
  /** The payment of a one-off income that has been received. */
  receivedPay?: IncomeEvent;
}

/** Totals of the recurring sources that are neither paused nor ended. */
export interface AverageAmounts {
  weeklyAmount: Cents;
  annualAmount: Cents;
}

interface NextPayday {
  nextPayday: IsoDate;
  isPaydayAssumed: boolean;
  nextPayAmount: Cents;
}

export interface BillOverview extends AverageAmounts, NextPayday {
  items: BillListItem[];
  /** A bill counts each time that it is due before `nextPayday`. */
  dueCount: number;
  dueAmount: Cents;
}

export interface IncomeOverview extends AverageAmounts, NextPayday {
  items: IncomeListItem[];
}

export function buildBillOverview(budgetData: BudgetData, today: IsoDate): BillOverview {
  const payday = getNextPayday(budgetData, today);
  const query = { today, startDate: today, endDate: addDays(payday.nextPayday, -1) };
  const dueBills = listBillOccurrences(budgetData, query).filter(isBillUnpaid);
  const items = pairWithNext(budgetData.bills, listNextBills(budgetData, { today }));
  return {
    ...payday,
    ...computeAverages(items, getAnnualBillAmount),
    items: items.map(({ source, next }) => ({ bill: source, next })),
    dueCount: dueBills.length,
    dueAmount: sumCents(dueBills, (bill) => bill.shareAmount),
  };
}

export function buildIncomeOverview(budgetData: BudgetData, today: IsoDate): IncomeOverview {
  const items = pairWithNext(budgetData.incomeSources, listNextPays(budgetData, { today }));
  const receivedPays = getReceivedOneOffPays(budgetData, today);
  return {
    ...getNextPayday(budgetData, today),
    ...computeAverages(items, getAnnualIncomeAmount),
    items: items.map((item) => ({ ...item, receivedPay: receivedPays.get(item.source.id) })),
  };
}

/** Returns the payment of each received one-off income, by source id. */
function getReceivedOneOffPays(budgetData: BudgetData, today: IsoDate): Map<string, IncomeEvent> {
  const incomeSources = budgetData.incomeSources.filter(({ frequency }) => frequency === "once");
  const query = { today, startDate: LIMITS.minDate, endDate: today };
  const pays = listPays({ ...budgetData, incomeSources }, query).filter(
    ({ frequency, status }) => frequency === "once" && status === "received",
  );
  return new Map(pays.map((pay) => [pay.sourceId, pay]));
}

function getNextPayday(budgetData: BudgetData, today: IsoDate): NextPayday {
  const [{ date, pays }] = getNextTwoPaydays(buildLedger(budgetData, today));
  return {
    nextPayday: date,
    isPaydayAssumed: pays.length === 0,
    nextPayAmount: sumCents(pays, (pay) => pay.amount),
  };
}

/** Keeps the order of `nextOccurrences`. Sources without one come last. */
function pairWithNext<Source extends { id: string }, Event extends Occurrence>(
  sources: readonly Source[],
  nextOccurrences: readonly Event[],
): { source: Source; next?: Event }[] {
  const sourcesById = new Map(sources.map((source) => [source.id, source]));
  const scheduledIds = new Set(nextOccurrences.map(({ sourceId }) => sourceId));
  return [
    ...nextOccurrences.flatMap((next) => {
      const source = sourcesById.get(next.sourceId);
      return source ? [{ source, next }] : [];
    }),
    ...sources.filter(({ id }) => !scheduledIds.has(id)).map((source) => ({ source })),
  ];
}

function computeAverages<Source extends { active: boolean }>(
  items: readonly { source: Source; next?: Occurrence }[],
  getAnnualAmount: (source: Source) => Cents,
): AverageAmounts {
  const annualAmount = sumCents(items, ({ source, next }) =>
    next && source.active ? getAnnualAmount(source) : 0,
  );
  return { annualAmount, weeklyAmount: applyRatio(annualAmount, 1, WEEKS_PER_YEAR) };
}
