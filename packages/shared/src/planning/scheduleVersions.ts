import { addDays } from "../calendar";
import { buildLedger } from "../forecast/ledger";
import { resolveOccurrence } from "../forecast/occurrences";
import type { SourceTerms } from "../forecast/schedules";
import {
  applyRecordChanges,
  buildDeleteChange,
  type BudgetData,
  type IsoDate,
  type RecordChange,
  type ScheduleVersion,
} from "../model";
import { hasPastOccurrences, listBoundaryOccurrences } from "./sourceHistory";
import { computeVersionBoundary } from "./versionBoundary";

/** A correction of dates applies only to the current terms: earlier terms had dates of their own. */
const RETROACTIVE_FIELDS = ["name", "category", "amount", "shared", "myShare", "ratePerShift"];

/** Stores the terms that `change` replaces, when the past depends on them. */
export function planPastPreservation(
  budgetData: BudgetData,
  change: RecordChange,
  today: IsoDate,
): RecordChange[] {
  const sourceId = change.recordId;
  const oldTerms = findTerms(budgetData, sourceId);
  const earlierVersions = listVersions(budgetData, sourceId);
  if (!oldTerms) {
    return [];
  }
  const hasHistory =
    earlierVersions.length > 0 ||
    !oldTerms.active ||
    hasPastOccurrences(budgetData, { sourceId, today });
  if (!hasHistory) {
    return [];
  }

  const changedData = applyRecordChanges({ ...budgetData, scheduleVersions: [] }, [change]);
  const oldLedger = buildLedger(budgetData, today);
  const newLedger = buildLedger(changedData, today);
  const occurrenceIds = [oldLedger, newLedger].flatMap((ledger) =>
    listBoundaryOccurrences(ledger, sourceId).map(({ id }) => id),
  );
  const uniqueIds = [...new Set(occurrenceIds)];
  const boundary = computeVersionBoundary({
    today,
    oldTerms,
    newTerms: findTerms(changedData, sourceId),
    oldOccurrences: uniqueIds.flatMap((id) => resolveOccurrence(oldLedger, id) ?? []),
    newOccurrences: uniqueIds.flatMap((id) => resolveOccurrence(newLedger, id) ?? []),
    earlierVersions,
  });
  const endDate = addDays(today, -1);
  const sequence = Math.max(0, ...earlierVersions.map((version) => version.sequence + 1));
  return [
    {
      recordType: "scheduleVersion",
      // Deterministic, so that two devices that edit the source on one day store one version.
      recordId: `${sourceId}_until_${endDate}_${sequence}`,
      fields: { sourceId, endDate, sequence, fields: oldTerms, ...boundary, isDeleted: false },
    },
  ];
}

/** Applies `change` to the earlier terms of its source. */
export function planPastCorrection(budgetData: BudgetData, change: RecordChange): RecordChange[] {
  const versions = listVersions(budgetData, change.recordId);
  if (change.fields.isDeleted) {
    return versions.map(({ id }) => buildDeleteChange("scheduleVersion", id));
  }
  const entries = Object.entries(change.fields).filter(([name]) =>
    RETROACTIVE_FIELDS.includes(name),
  );
  if (entries.length === 0) {
    return [];
  }
  return versions.map((version) => ({
    recordType: "scheduleVersion",
    recordId: version.id,
    fields: { fields: { ...version.fields, ...Object.fromEntries(entries) } },
  }));
}

function listVersions({ scheduleVersions }: BudgetData, sourceId: string): ScheduleVersion[] {
  return scheduleVersions.filter((version) => version.sourceId === sourceId);
}

function findTerms(
  { bills, incomeSources }: BudgetData,
  sourceId: string,
): SourceTerms | undefined {
  const record = [...bills, ...incomeSources].find(({ id }) => id === sourceId);
  if (!record) {
    return undefined;
  }
  const { id, ...terms } = record;
  return terms;
}
