import type { z } from "zod";

import { compareDates, listRecurrenceDays, toDayNumber, type DayRange } from "../calendar";
import type { ScheduleVersion } from "../model";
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
    return [buildPeriod(currentTerms, unsortedVersions, 0, NO_REASSIGNED_DAYS)];
  }
  const versions = [...unsortedVersions].sort(compareVersions);
  const reassignedDays = mapReassignedDays(versions);
  const periods: TermsPeriod<Terms>[] = [];
  let terms = currentTerms;
  for (let versionIndex = versions.length; versionIndex >= 0; versionIndex--) {
    const version = versions[versionIndex];
    if (version) {
      terms = parseTerms(version.fields) ?? parseTerms({ ...terms, ...version.fields }) ?? terms;
    }
    if (terms) {
      periods.push(buildPeriod(terms, versions, versionIndex, reassignedDays));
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
  const assignedDays = [...reassignedDays]
    .filter(([day, index]) => index === period.versionIndex && day >= startDay && day <= endDay)
    .flatMap(([day]) => listRecurrenceDays(schedule.recurrence, day, day));
  return [...days.filter((day) => !reassignedDays.has(day)), ...assignedDays].sort(
    (first, second) => first - second,
  );
}

function buildPeriod<Terms extends SourceTerms>(
  terms: Terms,
  versions: readonly ScheduleVersion[],
  versionIndex: number,
  reassignedDays: TermsPeriod["reassignedDays"],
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
  };
}

/** A day belongs to the first version that covers it after the last version that released it. */
function mapReassignedDays(versions: readonly ScheduleVersion[]): Map<number, number> {
  const versionIndexByDay = new Map<number, number>();
  for (const { retainedDates, releasedDates } of versions) {
    for (const date of [...retainedDates, ...releasedDates]) {
      const releaseIndex = versions
        .map((version) => version.releasedDates.includes(date))
        .lastIndexOf(true);
      const versionIndex = versions.findIndex(
        (version, index) =>
          index > releaseIndex && (date <= version.endDate || version.retainedDates.includes(date)),
      );
      versionIndexByDay.set(toDayNumber(date), versionIndex < 0 ? versions.length : versionIndex);
    }
  }
  return versionIndexByDay;
}
