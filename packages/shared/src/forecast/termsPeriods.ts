import type { z } from "zod";

import {
  compareDates,
  isDayInRange,
  listRecurrenceDays,
  toDayNumber,
  type DayRange,
} from "../calendar";
import type { IsoDate, ScheduleVersion } from "../model";
import { groupBy } from "./groupBy";
import { buildSchedule, type Schedule, type SourceTerms } from "./schedules";

/** One set of terms of a bill or income source, and the unadjusted days that it governs. */
export interface TermsPeriod<Terms extends SourceTerms = SourceTerms> extends DayRange {
  terms: Terms;
  schedule: Schedule;
  lastShiftDay: number;
  /** The position among the source's versions. The live record comes last. */
  versionIndex: number;
  /** The `versionIndex` that governs each retained or released day, whatever the day ranges say. */
  reassignedDays: ReadonlyMap<number, number>;
  /** The days of `reassignedDays` that this period governs. */
  assignedDays: readonly number[];
}

const NO_REASSIGNED_DAYS: ReadonlyMap<number, number> = new Map();

/** Returns undefined unless `fields` are a whole, valid record. */
export type TermsParser<Terms> = (fields: object) => Terms | undefined;

/** Records are immutable, so each version is validated once and not in every calculation. */
export function createTermsParser<Terms>(termsSchema: z.ZodType<Terms>): TermsParser<Terms> {
  const termsByFields = new WeakMap<object, Terms | undefined>();
  return (fields) => {
    if (!termsByFields.has(fields)) {
      termsByFields.set(fields, termsSchema.safeParse(fields).data);
    }
    return termsByFields.get(fields);
  };
}

/** A sort comparator that puts the oldest version first. */
export function compareVersions(first: ScheduleVersion, second: ScheduleVersion): number {
  return compareDates(first.endDate, second.endDate) || first.sequence - second.sequence;
}

/** Lists a source's terms, oldest first. `currentTerms` is undefined for a deleted source. */
export function listTermsPeriods<Terms extends SourceTerms>(
  currentTerms: Terms | undefined,
  unsortedVersions: readonly ScheduleVersion[],
  parseTerms: TermsParser<Terms>,
): TermsPeriod<Terms>[] {
  if (currentTerms && unsortedVersions.length === 0) {
    return [buildPeriod(currentTerms, unsortedVersions, 0, NO_REASSIGNED_DAYS, [])];
  }
  const versions = [...unsortedVersions].sort(compareVersions);
  const reassignedDays = mapReassignedDays(versions);
  const daysByVersionIndex = groupBy([...reassignedDays.keys()], (day) => reassignedDays.get(day));
  const periods: TermsPeriod<Terms>[] = [];
  let terms = currentTerms;
  for (let versionIndex = versions.length; versionIndex >= 0; versionIndex--) {
    const version = versions[versionIndex];
    if (version) {
      terms = parseTerms(version.fields) ?? parseTerms({ ...terms, ...version.fields }) ?? terms;
    }
    if (terms) {
      const assignedDays = daysByVersionIndex.get(versionIndex) ?? [];
      periods.push(buildPeriod(terms, versions, versionIndex, reassignedDays, assignedDays));
    }
  }
  return periods.reverse();
}

/** Lists, in ascending order, the unadjusted occurrence days in `range` that `period` governs. */
export function listUnadjustedDays(period: TermsPeriod, range: DayRange): number[] {
  const { schedule, reassignedDays } = period;
  const startDay = Math.max(range.startDay, schedule.firstDay);
  const endDay = Math.min(range.endDay, schedule.lastDay);
  const days = listRecurrenceDays(
    schedule.recurrence,
    Math.max(startDay, period.startDay),
    Math.min(endDay, period.endDay),
  );
  if (reassignedDays.size === 0) {
    return days;
  }
  const assignedDays = period.assignedDays.filter(
    (day) => isDayInRange(day, range) && hasOccurrence(period, day),
  );
  return [...days.filter((day) => !reassignedDays.has(day)), ...assignedDays].sort(
    (first, second) => first - second,
  );
}

/** Returns whether `period` governs `unadjustedDay` and schedules an occurrence on it. */
export function hasOccurrence(period: TermsPeriod, unadjustedDay: number): boolean {
  const { recurrence, firstDay, lastDay } = period.schedule;
  const assignedIndex = period.reassignedDays.get(unadjustedDay);
  const isGoverned =
    assignedIndex === undefined
      ? isDayInRange(unadjustedDay, period)
      : assignedIndex === period.versionIndex;
  return (
    isGoverned &&
    unadjustedDay >= firstDay &&
    unadjustedDay <= lastDay &&
    listRecurrenceDays(recurrence, unadjustedDay, unadjustedDay).length > 0
  );
}

function buildPeriod<Terms extends SourceTerms>(
  terms: Terms,
  versions: readonly ScheduleVersion[],
  versionIndex: number,
  reassignedDays: TermsPeriod["reassignedDays"],
  assignedDays: TermsPeriod["assignedDays"],
): TermsPeriod<Terms> {
  const version = versions[versionIndex];
  const previousVersion = versionIndex > 0 ? versions[versionIndex - 1] : undefined;
  const endDay = version ? toDayNumber(version.endDate) : Infinity;
  return {
    terms,
    schedule: buildSchedule(terms),
    startDay: previousVersion ? toDayNumber(previousVersion.endDate) + 1 : -Infinity,
    endDay,
    lastShiftDay: version?.lastShiftDate ? toDayNumber(version.lastShiftDate) : endDay,
    versionIndex,
    reassignedDays,
    assignedDays,
  };
}

/** A day belongs to the first version that covers it after the last version that released it. */
function mapReassignedDays(versions: readonly ScheduleVersion[]): Map<number, number> {
  const versionIndexByDay = new Map<number, number>();
  versions.forEach(({ endDate, retainedDates, releasedDates }, index) => {
    for (const date of retainedDates) {
      const day = toDayNumber(date);
      if (date > endDate && !versionIndexByDay.has(day)) {
        versionIndexByDay.set(day, index);
      }
    }
    for (const date of releasedDates) {
      versionIndexByDay.set(toDayNumber(date), findCoveringIndex(versions, date, index + 1));
    }
  });
  return versionIndexByDay;
}

/** Searches from `startIndex`. Returns `versions.length` when only the live record covers `date`. */
function findCoveringIndex(
  versions: readonly ScheduleVersion[],
  date: IsoDate,
  startIndex: number,
): number {
  const offset = versions
    .slice(startIndex)
    .findIndex(({ endDate, retainedDates }) => date <= endDate || retainedDates.includes(date));
  return offset < 0 ? versions.length : startIndex + offset;
}
