import { compareDates, fromDayNumber, getMaxIntervalDays, toDayNumber } from "../calendar";
import type { Occurrence } from "../forecast";
import { buildLedger, type Ledger } from "../forecast/ledger";
import { findLedgerOccurrence } from "../forecast/occurrences";
import { resolveSetAsides } from "../forecast/setAsideStates";
import { listUnadjustedDays } from "../forecast/termsPeriods";
import {
  applyRecordChanges,
  getOccurrenceId,
  type BudgetData,
  type IsoDate,
  type RecordChange,
} from "../model";
import { findSource, isSettled, listBoundaryOccurrences } from "./sourceHistory";

const MAX_POSTPONEMENT_DAYS = 366;

/** An occurrence that an edit removes although another record refers to it. */
export interface OrphanedOccurrence {
  occurrence: Occurrence;
  /** The nearest free occurrence of the new schedule. */
  replacement: Occurrence | null;
}

interface OrphanQuery {
  sourceId: string;
  changes: readonly RecordChange[];
  canChangePast: boolean;
  today: IsoDate;
}

/** Lists the occurrences with an override, transaction or set-aside that `changes` remove. */
export function listOrphans(budgetData: BudgetData, query: OrphanQuery): OrphanedOccurrence[] {
  const { sourceId, changes, canChangePast, today } = query;
  const oldLedger = buildLedger(budgetData, today);
  const newLedger = buildLedger(applyRecordChanges(budgetData, changes), today);
  const setAsideBills = resolveSetAsides(oldLedger).flatMap(({ bill }) =>
    bill?.sourceId === sourceId ? [bill] : [],
  );
  const referencedOccurrences = [
    ...listBoundaryOccurrences(oldLedger, sourceId).filter(isCustomized),
    ...setAsideBills,
  ];
  const occurrences = [...new Map(referencedOccurrences.map((item) => [item.id, item])).values()]
    .filter(({ id }) => findLedgerOccurrence(newLedger, id) === null)
    .sort((first, second) => compareDates(first.unadjustedDate, second.unadjustedDate));

  const replacementIds = new Set<string>();
  const isAvailable = (candidate: Occurrence): boolean =>
    !isCustomized(candidate) &&
    (canChangePast || !isSettled(candidate, today)) &&
    !replacementIds.has(candidate.id);
  const orphans: OrphanedOccurrence[] = [];
  for (const occurrence of occurrences) {
    const replacement = findNearestOccurrence(newLedger, occurrence, isAvailable);
    if (replacement) {
      replacementIds.add(replacement.id);
    }
    orphans.push({ occurrence, replacement });
  }
  return orphans;
}

function isCustomized({ isOverridden, status }: Occurrence): boolean {
  return isOverridden || status === "replaced";
}

/** An occurrence over half an interval earlier is a different payment, so it is never returned. */
function findNearestOccurrence(
  ledger: Ledger,
  { sourceId, unadjustedDate }: Occurrence,
  isMatch: (candidate: Occurrence) => boolean,
): Occurrence | null {
  const originDay = toDayNumber(unadjustedDate);
  const days = (findSource(ledger, sourceId)?.periods ?? [])
    .flatMap((period) =>
      period.terms.frequency === "once"
        ? [period.schedule.firstDay]
        : listUnadjustedDays(period, {
            startDay: originDay - Math.floor(getMaxIntervalDays(period.schedule.recurrence) / 2),
            endDay: originDay + MAX_POSTPONEMENT_DAYS,
          }),
    )
    .sort((first, second) => Math.abs(first - originDay) - Math.abs(second - originDay));
  for (const day of days) {
    const candidate = findLedgerOccurrence(ledger, getOccurrenceId(sourceId, fromDayNumber(day)));
    if (candidate && isMatch(candidate)) {
      return candidate;
    }
  }
  return null;
}
