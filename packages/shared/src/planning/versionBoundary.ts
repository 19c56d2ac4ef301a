import {
  fromDayNumber,
  getNextRecurrenceDay,
  getPreviousRecurrenceDay,
  listRecurrenceDays,
  toDayNumber,
} from "../calendar";
import type { Occurrence } from "../forecast";
import { buildSchedule, type SourceTerms } from "../forecast/schedules";
import { compareVersions } from "../forecast/termsPeriods";
import type { IsoDate, RecordFields, ScheduleVersion } from "../model";
import { isSettled } from "./sourceHistory";

/** A change of terms from `today`, with the boundary occurrences of each side. */
interface Transition {
  today: IsoDate;
  oldTerms: SourceTerms;
  /** Undefined for a deletion. */
  newTerms: SourceTerms | undefined;
  oldOccurrences: Occurrence[];
  /** As the new terms alone would schedule them. */
  newOccurrences: Occurrence[];
  earlierVersions: ScheduleVersion[];
}

type VersionBoundary = Pick<ScheduleVersion, "retainedDates" | "releasedDates" | "lastShiftDate">;

/** Returns the exceptions to "the old terms govern every unadjusted date before today". */
export function computeVersionBoundary(transition: Transition): VersionBoundary {
  const { today, oldTerms } = transition;
  const pendingDays =
    oldTerms.frequency === "roster"
      ? listOwedPayDays(transition, oldTerms)
      : listBridgingDays(transition);
  // Retaining a date that only the new terms have stops them from adding an event to the past.
  const retainedDates = [...listSettledDates(transition), ...pendingDays.map(fromDayNumber)];
  return {
    retainedDates: [...new Set(retainedDates)].filter((date) => date >= today).sort(),
    releasedDates: [...new Set(listReleasedDates(transition))].sort(),
    lastShiftDate:
      oldTerms.frequency === "roster" ? fromDayNumber(getLastShiftDay(transition)) : null,
  };
}

/** Lists the pending occurrences that a version would govern, but that must follow the change. */
function listReleasedDates(transition: Transition): IsoDate[] {
  const { today, newTerms, oldOccurrences, newOccurrences, earlierVersions } = transition;
  const lastSettledDay = getLastSettledDay(transition);
  // Removing a roster pay would pass its shifts to the next one, which may already be settled.
  const owedDates = selectDates(
    oldOccurrences,
    ({ frequency, unadjustedDate }) =>
      frequency === "roster" &&
      (newTerms !== undefined || toDayNumber(unadjustedDate) < lastSettledDay),
  );
  const fixedDates = [
    ...listSettledDates(transition),
    ...listEarlierTermsDates(transition),
    ...owedDates,
  ];
  const oldDates = selectDates(
    oldOccurrences,
    ({ id, frequency }) =>
      !newTerms?.active || frequency === "once" || newOccurrences.some((other) => other.id === id),
  );
  const newFirstDate = newTerms && fromDayNumber(buildSchedule(newTerms).firstDay);
  const newDates = selectDates(
    newOccurrences,
    ({ unadjustedDate }) => unadjustedDate < today || unadjustedDate === newFirstDate,
  );
  const retainedDates = earlierVersions.flatMap((version) => version.retainedDates);
  return [...oldDates, ...newDates].filter(
    (date) => !fixedDates.includes(date) && (date < today || retainedDates.includes(date)),
  );
}

/** A postponed occurrence of earlier terms is still owed on those terms, until a deletion. */
function listEarlierTermsDates({
  newTerms,
  oldOccurrences,
  earlierVersions,
}: Transition): IsoDate[] {
  const lastVersion = [...earlierVersions].sort(compareVersions).pop();
  if (!newTerms || !lastVersion) {
    return [];
  }
  return selectDates(oldOccurrences, ({ frequency }) => frequency !== "once").filter(
    (date) => date <= lastVersion.endDate && !lastVersion.releasedDates.includes(date),
  );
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
function getLastShiftDay({ oldOccurrences, today }: Transition): number {
  const paidThroughDates = oldOccurrences
    .filter((occurrence) => occurrence.eventType === "income")
    .filter((pay) => isSettled(pay, today))
    .flatMap((pay) => pay.roster?.coveredDates?.endDate ?? []);
  return Math.max(toDayNumber(today) - 1, ...paidThroughDates.map(toDayNumber));
}

function listSettledDates({ oldOccurrences, newOccurrences, today }: Transition): IsoDate[] {
  return selectDates([...oldOccurrences, ...newOccurrences], (occurrence) =>
    isSettled(occurrence, today),
  );
}

function getLastSettledDay({ oldOccurrences, today }: Transition): number {
  const dates = selectDates(oldOccurrences, (occurrence) => isSettled(occurrence, today));
  return Math.max(...dates.map(toDayNumber));
}

function selectDates(
  occurrences: readonly Occurrence[],
  predicate: (occurrence: Occurrence) => boolean,
): IsoDate[] {
  return occurrences.filter(predicate).map(({ unadjustedDate }) => unadjustedDate);
}
