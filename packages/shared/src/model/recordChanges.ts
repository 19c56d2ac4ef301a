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
  let changedData = budgetData;
  for (const recordType of new Set(changes.map((change) => change.recordType))) {
    const typeChanges = changes.filter((change) => change.recordType === recordType);
    changedData =
      recordType === "budget"
        ? typeChanges.reduce(applyBudgetChange, changedData)
        : applyCollectionChanges(changedData, recordType, typeChanges);
  }
  return changedData;
}

function applyBudgetChange(budgetData: BudgetData, { fields }: RecordChange): BudgetData {
  const budget = budgetDataSchema.shape.budget.parse({ ...budgetData.budget, ...fields });
  return { ...budgetData, budget };
}

function applyCollectionChanges(
  budgetData: BudgetData,
  recordType: Exclude<RecordType, "budget">,
  changes: readonly RecordChange[],
): BudgetData {
  const collectionName = COLLECTION_NAMES[recordType];
  const recordSchema = budgetDataSchema.shape[collectionName].unwrap().element;
  const recordsById = new Map<string, BudgetRecord>();
  budgetData[collectionName].forEach((record) => recordsById.set(record.id, record));
  for (const { recordId: id, fields } of changes) {
    if (fields.isDeleted) {
      recordsById.delete(id);
    } else {
      recordsById.set(id, recordSchema.parse({ ...recordsById.get(id), ...fields, id }));
    }
  }
  return { ...budgetData, [collectionName]: [...recordsById.values()] };
}
