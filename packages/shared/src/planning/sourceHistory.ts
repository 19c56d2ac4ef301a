import { fromDayNumber, MAX_ADJUSTMENT_DAYS, toDayNumber } from "../calendar";
import { listShifts, type Occurrence } from "../forecast";
import { buildLedger, type Ledger } from "../forecast/ledger";
import { findLedgerOccurrence } from "../forecast/occurrences";
import type { Source } from "../forecast/sources";
import { listUnadjustedDays } from "../forecast/termsPeriods";
import { getOccurrenceId, type BudgetData, type IsoDate, type ScheduleVersion } from "../model";

/** Returns whether an edit must ask "from today, or correct past ones too?". */
export function hasPastOccurrences(
  budgetData: BudgetData,
  { sourceId, today }: { sourceId: string; today: IsoDate },
): boolean {
  const ledger = buildLedger(budgetData, today);
  const earlierDays = { startDay: -Infinity, endDay: toDayNumber(today) - MAX_ADJUSTMENT_DAYS };
  const hasEarlierOccurrence = findSource(ledger, sourceId)?.periods.some(
    (period) =>
      period.terms.frequency !== "once" && listUnadjustedDays(period, earlierDays).length > 0,
  );
  // Before its first pay, a roster's past can consist of shifts alone.
  const hasEarlierRoster = listVersions(budgetData, sourceId).some(
    ({ fields }) => fields.frequency === "roster",
  );
  return (
    hasEarlierOccurrence ||
    hasEarlierRoster ||
    listBoundaryOccurrences(ledger, sourceId).some((occurrence) => isSettled(occurrence, today))
  );
}

/** Returns whether a roster that is still before its first pay has a shift before `today`. */
export function hasWorkedShifts(
  budgetData: BudgetData,
  { sourceId, today }: { sourceId: string; today: IsoDate },
): boolean {
  return listBoundaryOccurrences(buildLedger(budgetData, today), sourceId)
    .filter((occurrence) => occurrence.eventType === "income")
    .flatMap((pay) => pay.roster?.coveredDates ?? [])
    .flatMap((coveredDates) => listShifts(budgetData, coveredDates))
    .some((shift) => shift.sourceId === sourceId && shift.date < today);
}

export function listVersions(
  { scheduleVersions }: BudgetData,
  sourceId: string,
): ScheduleVersion[] {
  return scheduleVersions.filter((version) => version.sourceId === sourceId);
}

export function findSource(ledger: Ledger, sourceId: string): Source | undefined {
  return ledger.billSources.get(sourceId) ?? ledger.paySources.get(sourceId);
}

/** Returns whether `occurrence` belongs to the past, which an edit from today must not change. */
export function isSettled({ status, date }: Occurrence, today: IsoDate): boolean {
  switch (status) {
    case "paid":
    case "assumedPaid":
    case "replaced":
    case "received":
    case "assumedReceived":
      return true;
    case "skipped":
      return date < today;
    default:
      return false;
  }
}

/** Lists every occurrence whose unadjusted date alone does not tell whether it is settled. */
export function listBoundaryOccurrences(ledger: Ledger, sourceId: string): Occurrence[] {
  const source = findSource(ledger, sourceId);
  if (!source) {
    return [];
  }
  const today = toDayNumber(ledger.today);
  const nearbyDays = { startDay: today - MAX_ADJUSTMENT_DAYS, endDay: today + MAX_ADJUSTMENT_DAYS };
  const days = new Set([
    ...source.exceptions.keys(),
    ...source.periods.flatMap((period) => [
      period.schedule.firstDay,
      ...listUnadjustedDays(period, nearbyDays),
    ]),
  ]);
  return [...days].flatMap(
    (day) => findLedgerOccurrence(ledger, getOccurrenceId(sourceId, fromDayNumber(day))) ?? [],
  );
}
