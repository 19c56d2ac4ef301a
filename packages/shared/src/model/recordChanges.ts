import { budgetDataSchema, type BudgetData } from "./budgetData";
import {
  COLLECTION_NAMES,
  type BudgetRecord,
  type RecordFields,
  type RecordType,
} from "./recordTypes";

/**
 * A change to one record. A change to an unknown `recordId` creates the record, and
 * `isDeleted: true` deletes it. One user action is an array of changes.
 */
export type RecordChange = {
  [Type in RecordType]: {
    recordType: Type;
    recordId: string;
    fields: Partial<RecordFields<Type>> & { isDeleted?: boolean };
  };
}[RecordType];

export function buildDeleteChange(recordType: RecordType, recordId: string): RecordChange {
  return { recordType, recordId, fields: { isDeleted: true } };
}

/** Returns a copy of `budgetData` with `changes` applied. Unchanged arrays keep their identity. */
export function applyRecordChanges(
  budgetData: BudgetData,
  changes: readonly RecordChange[],
): BudgetData {
  return changes.reduce(applyRecordChange, budgetData);
}

function applyRecordChange(budgetData: BudgetData, change: RecordChange): BudgetData {
  const { recordType, recordId, fields } = change;
  if (recordType === "budget") {
    const budget = budgetDataSchema.shape.budget.parse({ ...budgetData.budget, ...fields });
    return { ...budgetData, budget };
  }

  const collectionName = COLLECTION_NAMES[recordType];
  const records: BudgetRecord[] = budgetData[collectionName];
  if (fields.isDeleted) {
    return { ...budgetData, [collectionName]: records.filter(({ id }) => id !== recordId) };
  }

  const existingRecord = records.find(({ id }) => id === recordId);
  const recordSchema = budgetDataSchema.shape[collectionName].unwrap().element;
  const changedRecord = recordSchema.parse({ ...existingRecord, ...fields, id: recordId });
  const changedRecords = existingRecord
    ? records.map((record) => (record === existingRecord ? changedRecord : record))
    : [...records, changedRecord];
  return { ...budgetData, [collectionName]: changedRecords };
}
