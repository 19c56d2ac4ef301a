import { toDayNumber } from "../calendar";
import type { Occurrence } from "../forecast";
import { buildLedger, type Ledger } from "../forecast/ledger";
import { findLedgerOccurrence } from "../forecast/occurrences";
import { buildSchedule, type SourceTerms } from "../forecast/schedules";
import { getOccurrenceId, type BudgetData, type IsoDate } from "../model";
import { findSource, listBoundaryOccurrences } from "./sourceHistory";

interface TermsChange {
  sourceId: string;
  today: IsoDate;
  oldTerms: SourceTerms;
  /** Undefined for a deletion. */
  newTerms: SourceTerms | undefined;
}

/** The occurrences of one unadjusted date. Each is null where there is none. */
export interface DateComparison {
  date: IsoDate;
  /** As the budget has it, under whichever version governs the date. */
  actual: Occurrence | null;
  /** As the latest active terms alone would schedule it. */
  beforeEdit: Occurrence | null;
  /** As the new terms alone would schedule it. */
  afterEdit: Occurrence | null;
}

/** A change of terms from `today`, with its effect on each boundary date. */
export interface Transition extends TermsChange {
  comparisons: DateComparison[];
  /** Whether the edit names the next date, by moving the first one to `today` or later. */
  isRescheduled: boolean;
}

export function buildTransition(budgetData: BudgetData, change: TermsChange): Transition {
  const { sourceId, today, newTerms } = change;
  const ledger = buildLedger(budgetData, today);
  const activePeriods = findSource(ledger, sourceId)?.periods.filter(({ terms }) => terms.active);
  const latestPeriod = activePeriods?.pop();
  const beforeLedger = buildTermsLedger(budgetData, change, latestPeriod?.terms);
  const afterLedger = buildTermsLedger(budgetData, change, newTerms);
  const dates = [
    ...listBoundaryOccurrences(ledger, sourceId),
    ...listBoundaryOccurrences(afterLedger, sourceId),
  ].map(({ unadjustedDate }) => unadjustedDate);
  const comparisons = [...new Set(dates)].sort().map((date) => {
    const occurrenceId = getOccurrenceId(sourceId, date);
    return {
      date,
      actual: findLedgerOccurrence(ledger, occurrenceId),
      beforeEdit: findLedgerOccurrence(beforeLedger, occurrenceId),
      afterEdit: findLedgerOccurrence(afterLedger, occurrenceId),
    };
  });
  const newFirstDay = newTerms ? buildSchedule(newTerms).firstDay : -Infinity;
  const isRescheduled =
    newFirstDay >= toDayNumber(today) && newFirstDay !== latestPeriod?.schedule.firstDay;
  return { ...change, comparisons, isRescheduled };
}

/** Builds a ledger in which the source has only ever had `terms`. */
function buildTermsLedger(
  budgetData: BudgetData,
  { sourceId, today }: TermsChange,
  terms: SourceTerms | undefined,
): Ledger {
  const record = terms && { ...terms, id: sourceId };
  const bills = record && "nextDue" in record ? [record] : [];
  const incomeSources = record && "anchorDate" in record ? [record] : [];
  return buildLedger({ ...budgetData, bills, incomeSources, scheduleVersions: [] }, today);
}
