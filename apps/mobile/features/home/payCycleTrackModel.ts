import {
  addDays,
  countDaysBetween,
  formatCount,
  getCurrentPayCycle,
  isBillUnpaid,
  listBillOccurrences,
  type BudgetData,
  type IsoDate,
  type SafeToSpend,
} from "@paytide/shared";

/** Each position is a fraction of the track, from 0 at `startDate` to 1 at `endDate`. */
interface PayCycleTrackModel {
  title: string;
  startDate: IsoDate;
  endDate: IsoDate;
  todayPosition: number;
  /** One for each day with an unpaid bill. */
  billPositions: number[];
  /** Null unless a pay arrives before the track's end, as a second income's does. */
  paydayPosition: number | null;
}

export function buildPayCycleTrack(
  budgetData: BudgetData,
  { safeToSpend, today }: { safeToSpend: SafeToSpend; today: IsoDate },
): PayCycleTrackModel {
  const { nextPayday, isPaydayAssumed, daysUntilPayday } = safeToSpend;
  const cycle = getCurrentPayCycle(budgetData, { today });
  const nextCycleDate = addDays(cycle.endDate, 1);
  // A $0 pay starts a cycle, but the money has to last until the next real payday.
  const endDate = !isPaydayAssumed && nextPayday > nextCycleDate ? nextPayday : nextCycleDate;
  const getPosition = (date: IsoDate): number =>
    countDaysBetween(cycle.startDate, date) / countDaysBetween(cycle.startDate, endDate);
  const billDates = listBillOccurrences(budgetData, {
    today,
    startDate: today,
    endDate: addDays(endDate, -1),
  })
    .filter(isBillUnpaid)
    .map(({ date }) => date);
  const paydayTitle =
    daysUntilPayday === 1 ? "Payday is tomorrow" : `${daysUntilPayday} days to payday`;

  return {
    title: isPaydayAssumed
      ? `${formatCount(countDaysBetween(today, endDate), "day")} left in this cycle`
      : paydayTitle,
    startDate: cycle.startDate,
    endDate,
    todayPosition: getPosition(today),
    billPositions: [...new Set(billDates)].map(getPosition),
    paydayPosition: !isPaydayAssumed && nextPayday < endDate ? getPosition(nextPayday) : null,
  };
}
