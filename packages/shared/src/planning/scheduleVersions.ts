import { addDays } from "../calendar";
import { buildLedger } from "../forecast/ledger";
import { findLedgerOccurrence } from "../forecast/occurrences";
import type { SourceTerms } from "../forecast/schedules";
import { applyRecordChanges, type BudgetData, type IsoDate, type RecordChange } from "../model";
import { isPauseChange } from "./sourceChange";
import {
  hasPastOccurrences,
  hasWorkedShifts,
  listBoundaryOccurrences,
  listVersions,
} from "./sourceHistory";
import { computeVersionBoundary } from "./versionBoundary";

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
    hasPastOccurrences(budgetData, { sourceId, today }) ||
    (isPauseChange(change) && hasWorkedShifts(budgetData, { sourceId, today }));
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
    oldOccurrences: uniqueIds.flatMap((id) => findLedgerOccurrence(oldLedger, id) ?? []),
    newOccurrences: uniqueIds.flatMap((id) => findLedgerOccurrence(newLedger, id) ?? []),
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
