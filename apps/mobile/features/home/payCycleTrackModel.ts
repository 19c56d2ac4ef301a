import {
  addDays,
  countDaysBetween,
  getPayCycleProgress,
  isBillUnpaid,
  listBillOccurrences,
  type BudgetData,
  type IsoDate,
  type SafeToSpend,
} from "@paytide/shared";

/** Each position is a fraction of the track, from 0 at `startDate` to 1 at `endDate`. */
interface PayCycleTrackModel extends ReturnType<typeof getPayCycleProgress> {
  /** One for each day with an unpaid bill. */
  billPositions: number[];
  /** Null unless a pay arrives before the track's end, as a second income's does. */
  paydayPosition: number | null;
}

export function buildPayCycleTrack(
  budgetData: BudgetData,
  { safeToSpend, today }: { safeToSpend: SafeToSpend; today: IsoDate },
): PayCycleTrackModel {
  const { nextPayday, isPaydayAssumed } = safeToSpend;
  const progress = getPayCycleProgress(budgetData, { safeToSpend, today });
  const { startDate, endDate } = progress;
  const getPosition = (date: IsoDate): number =>
    countDaysBetween(startDate, date) / countDaysBetween(startDate, endDate);
  const remainingDays = { today, startDate: today, endDate: addDays(endDate, -1) };
  const billDates = listBillOccurrences(budgetData, remainingDays)
    .filter(isBillUnpaid)
    .map(({ date }) => date);

  return {
    ...progress,
    billPositions: [...new Set(billDates)].map(getPosition),
    paydayPosition: !isPaydayAssumed && nextPayday < endDate ? getPosition(nextPayday) : null,
  };
}
