import {
  createEditTimestamp,
  createEmptyRecord,
  getRecordKey,
  isTimestampAhead,
  mergeEdit,
  type Edit,
  type TimestampedFields,
} from "@paytide/shared";
import isEqual from "fast-deep-equal";

import { getEditClock } from "../edits/editClock";
import type { SessionContext } from "../EngineDependencies";

/**
 * Replaces the queued timestamps of one budget (or of the settings, for null) that are too far
 * ahead of the server, keeping the order of edits to each field. Returns the changed action count.
 */
export async function restampActions(
  context: SessionContext,
  budgetId: string | null,
  getConfirmedRecord: (edit: Edit) => TimestampedFields | undefined,
): Promise<number> {
  const { queue } = context.database;
  const editClock = getEditClock(context);
  const recordsByKey = new Map<string, TimestampedFields>();

  function restampEdit(edit: Edit): Edit {
    const key = getRecordKey(edit.recordType, edit.recordId);
    const record =
      recordsByKey.get(key) ??
      getConfirmedRecord(edit) ??
      createEmptyRecord(edit.recordType, edit.recordId);
    const restampedEdit = isTimestampAhead(edit.timestamp, editClock.nowMs)
      ? { ...edit, timestamp: createEditTimestamp(edit.fields, record, editClock) }
      : edit;
    recordsByKey.set(key, mergeEdit(record, restampedEdit));
    return restampedEdit;
  }

  const restampedActions = queue.listPendingActions(budgetId).flatMap((action) => {
    const edits = action.edits.map(restampEdit);
    return isEqual(edits, action.edits) ? [] : [{ ...action, edits }];
  });
  await queue.replaceActions(restampedActions);
  return restampedActions.length;
}
