import {
  fromDayNumber,
  getNextRecurrenceDay,
  getPreviousRecurrenceDay,
  listRecurrenceDays,
  toDayNumber,
} from "../calendar";
import type { Occurrence } from "../forecast";
import { buildSchedule } from "../forecast/schedules";
import type { Cents, IsoDate, RecordFields, ScheduleVersion } from "../model";
import { applyPercent } from "../money";
import { isSettled } from "./sourceHistory";
import type { DateComparison, Transition } from "./transition";

type VersionBoundary = Pick<ScheduleVersion, "retainedDates" | "releasedDates" | "lastShiftDate">;

/** Returns the exceptions to "the old terms govern every unadjusted date before today". */
export function computeVersionBoundary(
  transition: Transition,
  earlierVersions: readonly ScheduleVersion[],
): VersionBoundary {
  const { today, oldTerms, newTerms, comparisons } = transition;
  const retainedDates = new Set(listRetainedDates(transition));
  const earlierRetainedDates = new Set(earlierVersions.flatMap((version) => version.retainedDates));
  const newFirstDate = newTerms && fromDayNumber(buildSchedule(newTerms).firstDay);
  const releasedDates = comparisons
    .filter(({ date }) => !retainedDates.has(date))
    .filter((comparison) => {
      const { date, actual } = comparison;
      const wasRetained = earlierRetainedDates.has(date);
      if (actual) {
        return (date < today || wasRetained) && shouldFollowEdit(actual, comparison, transition);
      }
      // A retained date without an occurrence was suppressed, and returns only as a first date.
      return wasRetained
        ? date === newFirstDate && isAffectedByEdit(comparison, transition)
        : date < today;
    })
    .map(({ date }) => date);
  return {
    retainedDates: [...retainedDates].filter((date) => date >= today),
    releasedDates,
    lastShiftDate:
      oldTerms.frequency === "roster" ? fromDayNumber(getLastShiftDay(transition)) : null,
  };
}

/** Lists the boundary dates that the new terms must not govern. */
function listRetainedDates(transition: Transition): IsoDate[] {
  const { today, oldTerms, comparisons } = transition;
  // Retaining a date that the new terms would settle stops them from adding an event to the past.
  const settledDates = comparisons
    .filter(({ actual, afterEdit }) =>
      [actual, afterEdit].some((occurrence) => occurrence && isSettled(occurrence, today)),
    )
    .map(({ date }) => date);
  const pendingDays =
    oldTerms.frequency === "roster"
      ? listOwedPayDays(transition, oldTerms)
      : listBridgingDays(transition);
  return [...settledDates, ...pendingDays.map(fromDayNumber)].sort();
}

/** Returns whether the new terms replace, or remove, the pending `occurrence`. */
function shouldFollowEdit(
  occurrence: Occurrence,
  comparison: DateComparison,
  transition: Transition,
): boolean {
  const { date, beforeEdit, afterEdit } = comparison;
  const { today, oldTerms, newTerms } = transition;
  if (occurrence.frequency === "roster") {
    // Removing a roster pay would pass its shifts to the next one, which may already be settled.
    return !newTerms && toDayNumber(date) > getLastSettledDay(transition);
  }
  if (!newTerms?.active) {
    // A deletion or a pause removes it. An edit during a pause does not.
    return !newTerms || oldTerms.active;
  }
  // An occurrence of earlier terms keeps them once it is owed, and until then unless the edit
  // changes its date or amount.
  const hasLatestTerms = hasSameTerms(occurrence, beforeEdit);
  const isOwed =
    occurrence.frequency !== "once" && (date < today || occurrence.scheduledDate < today);
  return isOwed
    ? hasLatestTerms && afterEdit !== null
    : hasLatestTerms || isAffectedByEdit(comparison, transition);
}

function isAffectedByEdit(
  { beforeEdit, afterEdit }: DateComparison,
  transition: Transition,
): boolean {
  return transition.isRescheduled || !hasSameTerms(beforeEdit, afterEdit);
}

/** Compares what the terms decide about two occurrences, and ignores overrides. */
function hasSameTerms(first: Occurrence | null, second: Occurrence | null): boolean {
  if (!first || !second) {
    return first === second;
  }
  return (
    first.frequency === second.frequency &&
    first.scheduledDate === second.scheduledDate &&
    getScheduledAmount(first) === getScheduledAmount(second)
  );
}

function getScheduledAmount(occurrence: Occurrence): Cents {
  return occurrence.eventType === "bill"
    ? applyPercent(occurrence.expectedAmount, occurrence.sharePercent)
    : occurrence.baseAmount;
}

/**
 * When the day changes and the user gives no next date, exactly one occurrence must fall in the
 * interval under way: a new date that repeats the last one is dropped, and a missed one is kept.
 */
function listBridgingDays(transition: Transition): number[] {
  const { oldTerms, newTerms } = transition;
  if (!oldTerms.active || !newTerms?.active || newTerms.frequency !== oldTerms.frequency) {
    return [];
  }
  const today = toDayNumber(transition.today);
  const oldSchedule = buildSchedule(oldTerms);
  const newSchedule = buildSchedule(newTerms);
  const newDay = getNextRecurrenceDay(newSchedule.recurrence, today);
  const isDayUnchanged = newDay === getNextRecurrenceDay(oldSchedule.recurrence, today);
  if (isDayUnchanged || Math.max(oldSchedule.firstDay, newSchedule.firstDay) >= today) {
    return [];
  }
  const lastDay = Math.max(
    getPreviousRecurrenceDay(oldSchedule.recurrence, today),
    getLastSettledDay(transition),
  );
  const oldDay = getNextRecurrenceDay(oldSchedule.recurrence, lastDay + 1);
  const halfInterval = (oldDay - lastDay) / 2;
  if (newDay < oldDay - halfInterval) {
    return [newDay];
  }
  return newDay > oldDay + halfInterval ? [oldDay] : [];
}

/** Lists the pays up to the last settled one or, when the roster stops, up to its last shift's. */
function listOwedPayDays(transition: Transition, oldTerms: RecordFields<"incomeSource">): number[] {
  const { today, newTerms } = transition;
  const { recurrence, firstDay } = buildSchedule(oldTerms);
  const isStopping =
    oldTerms.active && newTerms && !(newTerms.active && newTerms.frequency === "roster");
  const earliestFinalPayDay = Math.max(firstDay, getLastShiftDay(transition) + oldTerms.payLagDays);
  const lastPayDay = isStopping
    ? getNextRecurrenceDay(recurrence, earliestFinalPayDay)
    : getLastSettledDay(transition);
  return listRecurrenceDays(recurrence, toDayNumber(today), lastPayDay);
}

/** Shifts that are already worked or already paid keep the old terms. */
function getLastShiftDay(transition: Transition): number {
  const paidThroughDates = listSettledOccurrences(transition)
    .filter((occurrence) => occurrence.eventType === "income")
    .flatMap((pay) => pay.roster?.coveredDates?.endDate ?? []);
  return Math.max(toDayNumber(transition.today) - 1, ...paidThroughDates.map(toDayNumber));
}

function getLastSettledDay(transition: Transition): number {
  return Math.max(
    ...listSettledOccurrences(transition).map(({ unadjustedDate }) => toDayNumber(unadjustedDate)),
  );
}

function listSettledOccurrences({ comparisons, today }: Transition): Occurrence[] {
  return comparisons.flatMap(({ actual }) => (actual && isSettled(actual, today) ? [actual] : []));
}
