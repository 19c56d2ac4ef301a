import type { RefusalDetails } from "../api";
import { hasPaidFeature, LIMITS } from "../model";
import type { Edit } from "./applyEditsContract";
import { applyRecordRules } from "./applyRecordRules";
import type { BudgetAccess } from "./budgetAccess";
import { createEmptyRecord, isLiveRecord, type BudgetHeader, type SyncRecord } from "./documents";
import { mergeEdit } from "./mergeRecord";
import { RecordOverlay, type RecordSource } from "./RecordOverlay";
import { LOGBOOK_TYPES } from "./recordPolicies";
import { EDIT_REFUSALS } from "./refusals";
import { findSchemaRefusal } from "./validateEdit";

export type RecordCounts = Pick<BudgetHeader, "recordCount" | "billCount">;

interface ActionContext {
  access: BudgetAccess;
  records: RecordSource;
  counts: RecordCounts;
  /** Set by the server, whose `records` can be newer than those that the device had. */
  baseRevision?: number;
}

type ActionEvaluation =
  | { ok: true; changedRecords: SyncRecord[]; counts: RecordCounts }
  | { ok: false; refusal: RefusalDetails };

/**
 * Checks one user action against the role, tier, schemas, limits and record rules. The phone runs
 * it before queueing an action, and the server before committing one.
 */
export function evaluateAction(edits: readonly Edit[], context: ActionContext): ActionEvaluation {
  const overlay = new RecordOverlay(context.records);
  for (const edit of edits) {
    const { recordType, recordId } = edit;
    const record =
      overlay.getRecord(recordType, recordId) ?? createEmptyRecord(recordType, recordId);
    const mergedRecord = mergeEdit(record, edit);
    // A replay changes nothing, so it stays accepted even if the tier has lapsed since.
    if (mergedRecord === record) {
      continue;
    }
    const refusal =
      findAccessRefusal(edit, context.access) ?? findSchemaRefusal(edit, mergedRecord);
    if (refusal) {
      return { ok: false, refusal };
    }
    overlay.setRecord(mergedRecord);
  }

  const counts = computeCounts(overlay.listChangedRecords(), context);
  const refusal =
    findLimitRefusal(context.counts, counts) ?? applyRecordRules(overlay, context.baseRevision);
  return refusal
    ? { ok: false, refusal }
    : { ok: true, changedRecords: overlay.listChangedRecords(), counts };
}

function findAccessRefusal(edit: Edit, access: BudgetAccess): RefusalDetails | null {
  if (access.isReadOnly) {
    return EDIT_REFUSALS.sharingLapsed;
  }
  if (LOGBOOK_TYPES.includes(edit.recordType) && !hasPaidFeature(access.tier, "logbook")) {
    return EDIT_REFUSALS.logbookLocked;
  }
  return null;
}

function computeCounts(changedRecords: SyncRecord[], context: ActionContext): RecordCounts {
  let { recordCount, billCount } = context.counts;
  for (const record of changedRecords) {
    const previousRecord = context.records.getRecord(record.type, record.id);
    const difference = Number(isLiveRecord(record)) - Number(isLiveRecord(previousRecord));
    recordCount += difference;
    billCount += record.type === "bill" ? difference : 0;
  }
  return { recordCount, billCount };
}

/** Refuses only growth, so that a budget at or over a limit can still be edited and reduced. */
function findLimitRefusal(previous: RecordCounts, next: RecordCounts): RefusalDetails | null {
  if (next.billCount > Math.max(previous.billCount, LIMITS.maxBillsPerBudget)) {
    return EDIT_REFUSALS.billLimitReached;
  }
  if (next.recordCount > Math.max(previous.recordCount, LIMITS.maxRecordsPerBudget)) {
    return EDIT_REFUSALS.recordLimitReached;
  }
  return null;
}
