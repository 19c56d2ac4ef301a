import isEqual from "fast-deep-equal";

import { COLLECTION_NAMES, type BudgetData, type BudgetRecord, type RecordType } from "../model";
import type { Edit } from "./applyEditsContract";
import {
  createEmptyRecord,
  getRecordKey,
  isLiveRecord,
  isRecordType,
  type SyncRecord,
} from "./documents";
import type { RecordCounts } from "./evaluateAction";
import { mergeEdit } from "./mergeRecord";
import type { RecordSource } from "./RecordOverlay";
import { createRecordReader, type RecordReader } from "./recordReader";

/** The records of one type, by record id. */
interface RecordTable {
  confirmedRecords: Map<string, SyncRecord>;
  liveRecords: Map<string, BudgetRecord>;
  /** `liveRecords` as an array; null after a change. */
  cachedList: BudgetRecord[] | null;
  needsSort: boolean;
}

/**
 * One budget in memory: the confirmed records with the queued edits applied. An update reads only
 * the records that it names, and unchanged records and collections keep their identity.
 */
export class BudgetReplica implements RecordSource {
  private readonly tables = new Map<string, RecordTable>();
  private queuedEditsByKey = new Map<string, Edit[]>();
  private cachedBudgetData: BudgetData | null = null;

  /** Stores server records, and returns those whose fields are invalid. */
  confirmRecords(records: readonly SyncRecord[]): SyncRecord[] {
    const readRecord = createRecordReader();
    const invalidRecords: SyncRecord[] = [];
    for (const record of records) {
      this.getTable(record.type).confirmedRecords.set(record.id, record);
      if (!this.refreshRecord(record.type, record.id, readRecord)) {
        invalidRecords.push(record);
      }
    }
    return invalidRecords;
  }

  /** Replaces the queued edits. Leaving an edit out rolls it back. */
  setQueuedEdits(edits: readonly Edit[]): void {
    const previousEdits = new Set([...this.queuedEditsByKey.values()].flat());
    const currentEdits = new Set(edits);
    const addedEdits = edits.filter((edit) => !previousEdits.has(edit));
    const removedEdits = [...previousEdits].filter((edit) => !currentEdits.has(edit));

    this.queuedEditsByKey = new Map();
    for (const edit of edits) {
      const key = getRecordKey(edit.recordType, edit.recordId);
      this.queuedEditsByKey.set(key, [...(this.queuedEditsByKey.get(key) ?? []), edit]);
    }
    const readRecord = createRecordReader();
    for (const edit of [...addedEdits, ...removedEdits]) {
      this.refreshRecord(edit.recordType, edit.recordId, readRecord);
    }
  }

  getConfirmedRecord(type: string, id: string): SyncRecord | undefined {
    return this.tables.get(type)?.confirmedRecords.get(id);
  }

  /** Returns the record, deleted or not, with its queued edits applied. */
  getRecord(type: string, id: string): SyncRecord | undefined {
    const record = this.getConfirmedRecord(type, id);
    const edits = this.queuedEditsByKey.get(getRecordKey(type, id));
    return edits ? edits.reduce(mergeEdit, record ?? createEmptyRecord(type, id)) : record;
  }

  listRecords(type: RecordType): BudgetRecord[] {
    const table = this.getTable(type);
    if (table.needsSort) {
      sortByCreation(table);
    }
    return (table.cachedList ??= Array.from(table.liveRecords.values()));
  }

  getCounts(): RecordCounts {
    const tables = [...this.tables.values()];
    return {
      recordCount: tables.reduce((count, table) => count + table.liveRecords.size, 0),
      billCount: this.getTable("bill").liveRecords.size,
    };
  }

  /** Returns null while the budget's own record is missing. */
  getBudgetData(): BudgetData | null {
    const [budget] = this.listRecords("budget");
    if (budget && !this.cachedBudgetData) {
      const collections = Object.entries(COLLECTION_NAMES).map(([type, collectionName]) => [
        collectionName,
        this.listRecords(type as RecordType),
      ]);
      this.cachedBudgetData = { budget, ...Object.fromEntries(collections) };
    }
    return this.cachedBudgetData;
  }

  private getTable(type: string): RecordTable {
    let table = this.tables.get(type);
    if (!table) {
      table = {
        confirmedRecords: new Map(),
        liveRecords: new Map(),
        cachedList: null,
        needsSort: false,
      };
      this.tables.set(type, table);
    }
    return table;
  }

  /** Recomputes one live record. Returns false when its fields are invalid. */
  private refreshRecord(type: string, id: string, readRecord: RecordReader): boolean {
    const table = this.getTable(type);
    const record = this.getRecord(type, id);
    const isVisible = record !== undefined && isLiveRecord(record) && isRecordType(type);
    const liveRecord = isVisible ? readRecord(type, id, record.fields) : null;
    const previousLiveRecord = table.liveRecords.get(id) ?? null;

    if (!isEqual(liveRecord, previousLiveRecord)) {
      if (liveRecord) {
        table.liveRecords.set(id, liveRecord);
        table.needsSort ||= !previousLiveRecord && table.confirmedRecords.has(id);
      } else {
        table.liveRecords.delete(id);
      }
      table.cachedList = null;
      this.cachedBudgetData = null;
    }
    return !isVisible || liveRecord !== null;
  }
}

/** Orders `liveRecords` as the server created them, followed by the unconfirmed ones. */
function sortByCreation(table: RecordTable): void {
  const entries = Array.from(table.liveRecords.values(), (record) => ({
    record,
    sortKey: table.confirmedRecords.get(record.id)?.createdRevision ?? Number.MAX_SAFE_INTEGER,
  }));
  entries.sort((first, second) => first.sortKey - second.sortKey);
  table.liveRecords = new Map(entries.map(({ record }) => [record.id, record]));
  table.needsSort = false;
}
