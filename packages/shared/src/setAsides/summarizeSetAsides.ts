import { compareDates, countDaysBetween, getLaterDate } from "../calendar";
import { computeForecast, listSetAsideStates, type SetAsideState } from "../forecast";
import { buildLedger } from "../forecast/ledger";
import { getNextTwoPaydays } from "../forecast/paydays";
import type { BudgetData, Cents, IsoDate } from "../model";
import { sumCents } from "../money";
import { divideAmongPays, listPaydays, type Contribution } from "./contributions";

/** "dueSoon": due before the payday after next, so safe-to-spend deducts its shortfall. */
export type FundingStatus = "funded" | "overdue" | "behind" | "dueSoon" | "onTrack";

export interface SetAsideProgress extends SetAsideState, Contribution {
  fundingStatus: FundingStatus;
  /** The part of `shortfallAmount` that the forecast has no room for by the due date. */
  unaffordableAmount: Cents;
}

export interface SetAsideSummary {
  /** In due date order. */
  openSetAsides: SetAsideProgress[];
  savedAmount: Cents;
  /** The sum of the contributions from the next pay. */
  nextPayAmount: Cents;
}

export function summarizeSetAsides(
  budgetData: BudgetData,
  { today, bufferAmount }: { today: IsoDate; bufferAmount: Cents },
): SetAsideSummary {
  const states = listOpenSetAsides(budgetData, { today });
  const endDate = states.map(({ dueDate }) => dueDate).reduce(getLaterDate, today);
  const paydays = listPaydays(budgetData, { today, endDate });
  const [, paydayAfterNext] = getNextTwoPaydays(buildLedger(budgetData, today));
  const { days } = computeForecast(budgetData, { today, endDate });
  const requiredAmounts = mapRequiredAmounts(states);

  const openSetAsides = states.map((state): SetAsideProgress => {
    // An overdue set-aside uses today's balance, and one past the horizon uses the last day's.
    const dayIndex = Math.min(Math.max(countDaysBetween(today, state.dueDate), 0), days.length - 1);
    const availableAmount = (days[dayIndex]?.balance ?? 0) - bufferAmount;
    const requiredAmount = requiredAmounts.get(state.dueDate) ?? 0;
    const missingAmount = Math.max(requiredAmount - availableAmount, 0);
    const unaffordableAmount = Math.min(missingAmount, state.shortfallAmount);
    const payCount = paydays.filter((date) => date <= state.dueDate).length;
    return {
      ...state,
      ...divideAmongPays(state.shortfallAmount, payCount),
      unaffordableAmount,
      fundingStatus: getFundingStatus(state, unaffordableAmount, today, paydayAfterNext.date),
    };
  });

  return {
    openSetAsides,
    savedAmount: sumCents(states, ({ setAside }) => setAside.saved),
    nextPayAmount: sumCents(openSetAsides, (item) => (item.payCount > 0 ? item.amountPerPay : 0)),
  };
}

/** Lists the set-asides that count towards safe-to-spend, in due date order. */
export function listOpenSetAsides(
  budgetData: BudgetData,
  { today }: { today: IsoDate },
): SetAsideState[] {
  return listSetAsideStates(budgetData, { today })
    .filter(({ status }) => status === "open")
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
}

/**
 * Returns, for each due date, how much of that day's forecast balance all the set-asides need.
 * Until it is due, one needs only what it holds in this account. `states` is in due date order.
 */
function mapRequiredAmounts(states: readonly SetAsideState[]): Map<IsoDate, Cents> {
  const amountsByDate = new Map<IsoDate, Cents>();
  let amount = sumCents(states, ({ setAside }) => setAside.savedInAccountAmount);
  for (const { setAside, bill, dueDate, savedElsewhereAmount } of states) {
    // The forecast has already paid a linked bill, but holds none of the money kept elsewhere.
    const amountWhenDue = (bill ? 0 : setAside.target) - savedElsewhereAmount;
    amount += amountWhenDue - setAside.savedInAccountAmount;
    amountsByDate.set(dueDate, amount);
  }
  return amountsByDate;
}

function getFundingStatus(
  { shortfallAmount, dueDate }: SetAsideState,
  unaffordableAmount: Cents,
  today: IsoDate,
  paydayAfterNext: IsoDate,
): FundingStatus {
  if (shortfallAmount === 0) {
    return "funded";
  }
  if (dueDate < today) {
    return "overdue";
  }
  if (unaffordableAmount > 0) {
    return "behind";
  }
  return dueDate < paydayAfterNext ? "dueSoon" : "onTrack";
}
