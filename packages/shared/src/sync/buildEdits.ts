import type { RecordChange } from "../model";
import type { Edit } from "./applyEditsContract";
import { diffChange } from "./diffChange";
import { createEmptyRecord, type FieldValues, type TimestampedFields } from "./documents";
import { mergeEdit } from "./mergeRecord";
import { RecordOverlay, type RecordSource } from "./RecordOverlay";
import { createTimestamp, type EditTimestamp } from "./timestamps";

export interface EditClock {
  /** The device time plus the last known server offset. */
  nowMs: number;
  deviceId: string;
}

interface EditContext extends Pick<Edit, "budgetId" | "baseRevision"> {
  records: RecordSource;
  clock: EditClock;
  createId: () => string;
}

/** Returns a timestamp with which `fields` replace their values in `record`. */
export function createEditTimestamp(
  fields: FieldValues,
  record: TimestampedFields | undefined,
  { nowMs, deviceId }: EditClock,
): EditTimestamp {
  const previousTimestamps = Object.keys(fields).map((name) => record?.fieldTimestamps[name]);
  return createTimestamp(nowMs, deviceId, previousTimestamps);
}

/**
 * Converts one user action to edits that hold only the changed fields, and to the changes that
 * undo it. Throws a `ZodError` when a change would leave a record invalid.
 */
export function buildEdits(
  changes: readonly RecordChange[],
  { records, clock, createId, ...budgetFields }: EditContext,
): { edits: Edit[]; undoChanges: RecordChange[] } {
  const overlay = new RecordOverlay(records);
  const edits: Edit[] = [];
  const undoChanges: RecordChange[] = [];
  for (const change of changes) {
    const { recordType, recordId } = change;
    const record = overlay.getRecord(recordType, recordId);
    const { fields, undoFields } = diffChange(change, record);
    if (Object.keys(fields).length === 0) {
      continue;
    }
    const timestamp = createEditTimestamp(fields, record, clock);
    const edit = { id: createId(), ...budgetFields, recordType, recordId, fields, timestamp };
    overlay.setRecord(mergeEdit(record ?? createEmptyRecord(recordType, recordId), edit));
    edits.push(edit);
    undoChanges.push({ recordType, recordId, fields: undoFields });
  }
  return { edits, undoChanges: undoChanges.reverse() };
}
