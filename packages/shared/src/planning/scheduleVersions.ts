import { addDays } from "../calendar";
import { buildLedger } from "../forecast/ledger";
import { findLedgerOccurrence } from "../forecast/occurrences";
import type { SourceTerms } from "../forecast/schedules";
import { compareVersions } from "../forecast/termsPeriods";
import {
  applyRecordChanges,
  getOccurrenceId,
  type BudgetData,
  type IsoDate,
  type RecordChange,
} from "../model";
import { isPauseChange } from "./sourceChange";
import { hasPastOccurrences, hasWorkedShifts, isSettled, listVersions } from "./sourceHistory";
import { buildTransition } from "./transition";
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
  const changedData = applyRecordChanges(budgetData, [change]);
  const newTerms = findTerms(changedData, sourceId);
  const isResume = !oldTerms.active && newTerms?.active;
  // A resume has no past to keep, but must not add the one that its terms imply.
  const activeData = isResume ? changedData : budgetData;
  const hasHistory =
    earlierVersions.length > 0 ||
    hasPastOccurrences(activeData, { sourceId, today }) ||
    ((isResume || isPauseChange(change)) && hasWorkedShifts(activeData, { sourceId, today }));
  if (!hasHistory) {
    return [];
  }

  const resumeChanges = isResume ? planResume(budgetData, sourceId, today) : [];
  const resumedData = applyRecordChanges(budgetData, resumeChanges);
  const transition = buildTransition(resumedData, { sourceId, today, oldTerms, newTerms });
  const boundary = computeVersionBoundary(transition, earlierVersions);
  const endDate = addDays(today, -1);
  const sequence = Math.max(0, ...earlierVersions.map((version) => version.sequence + 1));
  return [
    ...resumeChanges,
    {
      recordType: "scheduleVersion",
      // Deterministic, so that two devices that edit the source on one day store one version.
      recordId: `${sourceId}_until_${endDate}_${sequence}`,
      fields: { sourceId, endDate, sequence, fields: oldTerms, ...boundary, isDeleted: false },
    },
  ];
}

/** Restores the occurrences that the latest pause removed, except those that are now past. */
function planResume(budgetData: BudgetData, sourceId: string, today: IsoDate): RecordChange[] {
  const pauseVersion = listVersions(budgetData, sourceId)
    .filter(({ fields }) => fields.active)
    .sort(compareVersions)
    .pop();
  if (!pauseVersion || pauseVersion.releasedDates.length === 0) {
    return [];
  }
  const restoredData = applyRecordChanges(budgetData, [buildReleaseChange(pauseVersion.id, [])]);
  const restoredLedger = buildLedger(restoredData, today);
  const pastDates = pauseVersion.releasedDates.filter((date) => {
    const occurrence = findLedgerOccurrence(restoredLedger, getOccurrenceId(sourceId, date));
    return occurrence && isSettled(occurrence, today);
  });
  return [buildReleaseChange(pauseVersion.id, pastDates)];
}

function buildReleaseChange(versionId: string, releasedDates: IsoDate[]): RecordChange {
  return { recordType: "scheduleVersion", recordId: versionId, fields: { releasedDates } };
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
