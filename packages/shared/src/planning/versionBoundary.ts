import {
  fromDayNumber,
  getNextRecurrenceDay,
  getPreviousRecurrenceDay,
  listRecurrenceDays,
  toDayNumber,
} from "../calendar";
import type { Occurrence } from "../forecast";
import { buildSchedule, type SourceTerms } from "../forecast/schedules";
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
  const { today, oldTerms, oldOccurrences, newOccurrences } = transition;
  // Retaining a date that only the new terms have stops them from adding an event to the past.
  const settledDates = selectDates([...oldOccurrences, ...newOccurrences], (occurrence) =>
    isSettled(occurrence, today),
  );
  const boundary =
    oldTerms.frequency === "roster"
      ? computeRosterBoundary(transition, oldTerms)
      : {
          retainedDates: listBridgingDays(transition).map(fromDayNumber),
          releasedDates: listReleasedDates(transition),
          lastShiftDate: null,
        };
  const retainedDates = [...settledDates, ...boundary.retainedDates].filter(
    (date) => date >= today,
  );
  return {
    retainedDates: [...new Set(retainedDates)].sort(),
    releasedDates: [...new Set(boundary.releasedDates)].sort(),
    lastShiftDate: boundary.lastShiftDate,
  };
}

/** Lists the pending occurrences that a version would govern, but that must follow the change. */
function listReleasedDates(transition: Transition): IsoDate[] {
  const { today, newTerms, oldOccurrences, newOccurrences, earlierVersions } = transition;
  const settledDates = selectDates([...oldOccurrences, ...newOccurrences], (occurrence) =>
    isSettled(occurrence, today),
  );
  const newFirstDate = newTerms && fromDayNumber(buildSchedule(newTerms).firstDay);
  const oldDates = selectDates(
    oldOccurrences,
    ({ id, frequency }) =>
      !newTerms?.active || frequency === "once" || newOccurrences.some((other) => other.id === id),
  );
  const newDates = selectDates(
    newOccurrences,
    ({ unadjustedDate }) => unadjustedDate < today || unadjustedDate === newFirstDate,
  );
  return [...oldDates, ...newDates]
    .filter((date) => !settledDates.includes(date))
    .filter(
      (date) =>
        date < today || earlierVersions.some(({ retainedDates }) => retainedDates.includes(date)),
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

/** Shifts that are worked or already paid keep the old terms, and are paid even after a pause. */
function computeRosterBoundary(
  transition: Transition,
  oldTerms: RecordFields<"incomeSource">,
): VersionBoundary {
  const { newTerms } = transition;
  const { recurrence, firstDay } = buildSchedule(oldTerms);
  const today = toDayNumber(transition.today);
  const lastSettledDay = getLastSettledDay(transition);
  const lastShiftDay = Math.max(today - 1, lastSettledDay - oldTerms.payLagDays);
  const isRosterStopping = newTerms && !(newTerms.active && newTerms.frequency === "roster");
  const lastPayDay =
    isRosterStopping && oldTerms.active
      ? getNextRecurrenceDay(recurrence, Math.max(firstDay, lastShiftDay + oldTerms.payLagDays))
      : lastSettledDay;
  const releasedDates = newTerms ? [] : listReleasedDates(transition);
  return {
    retainedDates: listRecurrenceDays(recurrence, today, lastPayDay).map(fromDayNumber),
    releasedDates: releasedDates.filter((date) => toDayNumber(date) > lastSettledDay),
    lastShiftDate: fromDayNumber(lastShiftDay),
  };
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
