import type { RefusalDetails } from "../api";
import { idSchema, RECORD_SCHEMAS, type RecordType } from "../model";
import type { Edit } from "./applyEditsContract";
import { isRecordType, type SyncRecord } from "./documents";
import { OVERRIDE_KEY_FIELDS } from "./recordPolicies";
import { EDIT_REFUSALS } from "./refusals";

/** At 3 bytes per character, this stays under Firestore's 1 MiB per document. */
const MAX_RECORD_JSON_LENGTH = 300_000;
const MAX_NESTING_DEPTH = 12;
const STORABLE_KEY_PATTERN = /^(?!__).{1,200}$/;

/** Firestore rejects an array directly inside an array, reserved keys and deep nesting. */
function isStorableValue(value: unknown, depth: number): boolean {
  if (typeof value !== "object" || value === null) {
    return true;
  }
  if (depth > MAX_NESTING_DEPTH) {
    return false;
  }
  if (Array.isArray(value)) {
    return value.every((item) => !Array.isArray(item) && isStorableValue(item, depth + 1));
  }
  return Object.entries(value).every(
    ([key, item]) => STORABLE_KEY_PATTERN.test(key) && isStorableValue(item, depth + 1),
  );
}

function hasOnlyWritableFields(recordType: RecordType, { fields }: Edit): boolean {
  const fieldNames = Object.keys(RECORD_SCHEMAS[recordType].shape);
  const isDeletable = recordType !== "budget" && !OVERRIDE_KEY_FIELDS[recordType];
  return Object.entries(fields).every(([name, value]) =>
    name === "isDeleted" ? isDeletable && typeof value === "boolean" : fieldNames.includes(name),
  );
}

/** Checks `edit` and the `mergedRecord` that it produces. Returns null when both are valid. */
export function findSchemaRefusal(edit: Edit, mergedRecord: SyncRecord): RefusalDetails | null {
  const { recordType, recordId, budgetId } = edit;
  const isValid =
    isRecordType(recordType) &&
    idSchema.safeParse(recordId).success &&
    (recordType !== "budget" || recordId === budgetId) &&
    hasOnlyWritableFields(recordType, edit) &&
    isStorableValue(edit.fields, 0) &&
    RECORD_SCHEMAS[recordType].safeParse(mergedRecord.fields).success;
  if (!isValid) {
    return EDIT_REFUSALS.invalidRecord;
  }
  const isTooLarge = JSON.stringify(mergedRecord.fields).length > MAX_RECORD_JSON_LENGTH;
  return isTooLarge ? EDIT_REFUSALS.recordTooLarge : null;
}
