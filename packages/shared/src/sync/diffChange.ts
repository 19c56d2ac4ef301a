import isEqual from "fast-deep-equal";

import { RECORD_SCHEMAS, type RecordChange, type RecordType } from "../model";
import { isLiveRecord, type FieldValues, type SyncRecord } from "./documents";
import { FIELD_GROUPS, NATURAL_KEY_TYPES, OVERRIDE_KEY_FIELDS } from "./recordPolicies";
import { createRecordReader } from "./recordReader";

interface FieldDiff {
  /** The fields to send; empty when the change has no effect. */
  fields: FieldValues;
  undoFields: FieldValues;
}

export function pickFields(values: FieldValues, names: readonly string[]): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)));
}

export function omitUndefinedFields(values: FieldValues): FieldValues {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));
}

export function listChangedFields(previous: FieldValues, next: FieldValues): string[] {
  return Object.keys(next).filter((name) => !isEqual(previous[name], next[name]));
}

/** Reduces `change` to what differs from `record`. Throws a `ZodError` for an invalid result. */
export function diffChange(change: RecordChange, record: SyncRecord | undefined): FieldDiff {
  const { recordType } = change;
  const { isDeleted, ...values } = omitUndefinedFields(change.fields);
  if (isDeleted) {
    return diffDeletion(recordType, record);
  }
  const isRestore = isDeleted === false && !isLiveRecord(record);
  const isRecreation =
    !isRestore && !isLiveRecord(record) && NATURAL_KEY_TYPES.includes(recordType);
  if (!record || isRecreation) {
    return { fields: getCreationFields(recordType, values), undoFields: { isDeleted: true } };
  }
  const { fields, undoFields } = diffUpdate(recordType, record, values);
  if (isRestore) {
    return {
      fields: { ...fields, isDeleted: false },
      undoFields: { ...undoFields, isDeleted: true },
    };
  }
  return { fields, undoFields };
}

function getCreationFields(recordType: RecordType, values: FieldValues): FieldValues {
  const parsedValues = RECORD_SCHEMAS[recordType].parse(values);
  // Defaults are otherwise left out: two devices can create one override with different fields.
  return NATURAL_KEY_TYPES.includes(recordType)
    ? { ...parsedValues, isDeleted: false }
    : pickFields(parsedValues, Object.keys(values));
}

function diffDeletion(recordType: RecordType, record: SyncRecord | undefined): FieldDiff {
  if (!record || !isLiveRecord(record)) {
    return { fields: {}, undoFields: {} };
  }
  const keyFields = OVERRIDE_KEY_FIELDS[recordType];
  if (keyFields) {
    const defaults = RECORD_SCHEMAS[recordType].parse(pickFields(record.fields, keyFields));
    return diffUpdate(recordType, record, defaults);
  }
  return { fields: { isDeleted: true }, undoFields: { isDeleted: false } };
}

function diffUpdate(recordType: RecordType, record: SyncRecord, values: FieldValues): FieldDiff {
  const readRecord = createRecordReader();
  const previousValues = readRecord(recordType, record.id, record.fields) ?? record.fields;
  const nextValues = RECORD_SCHEMAS[recordType].parse({ ...previousValues, ...values });
  // Comparing with the stored values also sends a value that was clamped on read.
  const changedNames = listChangedFields({ ...previousValues, ...record.fields }, nextValues);
  const groups: string[][] = FIELD_GROUPS[recordType] ?? [];
  const changedGroups = groups.filter((group) => group.some((name) => changedNames.includes(name)));
  const names = [...changedNames, ...changedGroups.flat()];
  return { fields: pickFields(nextValues, names), undoFields: pickFields(previousValues, names) };
}
