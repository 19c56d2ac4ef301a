import {
  buildEdits,
  EDIT_REFUSALS,
  evaluateAction,
  getBudgetAccess,
  isLiveRecord,
  type BudgetReplica,
  type RecordChange,
  type SyncRecord,
} from "@paytide/shared";

import type { SessionContext } from "../EngineDependencies";
import { MESSAGES } from "../messages";
import { getEditClock } from "./editClock";
import type { SaveResult } from "./SaveResult";

/** Checks one user action as the server will, and stores it for sending. */
export async function queueChanges(
  context: SessionContext,
  budgetId: string,
  changes: readonly RecordChange[],
): Promise<SaveResult> {
  const { database, clock, createId } = context;
  const budget = database.budgets.get(budgetId);
  if (!budget) {
    return { ok: false, userMessage: EDIT_REFUSALS.notMember.userMessage };
  }
  const records = budget.replica;

  const { edits, undoChanges } = buildEdits(changes, {
    budgetId,
    baseRevision: budget.cursor.revision,
    records,
    clock: getEditClock(context),
    createId,
  });
  const access = getBudgetAccess(
    database.getHeader(budgetId),
    database.userId,
    new Date(clock.getTimeMs()),
  );
  const evaluation = evaluateAction(edits, { access, records, counts: records.getCounts() });
  if (!evaluation.ok) {
    return { ok: false, userMessage: evaluation.refusal.userMessage };
  }
  if (evaluation.changedRecords.some((record) => isStillDeleted(record, records))) {
    return { ok: false, userMessage: MESSAGES.recordDeleted };
  }

  if (edits.length > 0) {
    await database.queue.addAction({ id: createId(), budgetId, edits });
  }
  return { ok: true, undoChanges };
}

/** Detects the edit of a record that another device deleted while its form was open. */
function isStillDeleted(changedRecord: SyncRecord, replica: BudgetReplica): boolean {
  const previousRecord = replica.getRecord(changedRecord.type, changedRecord.id);
  return (
    previousRecord !== undefined && !isLiveRecord(previousRecord) && !isLiveRecord(changedRecord)
  );
}
