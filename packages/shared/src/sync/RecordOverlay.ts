import type { BudgetRecord, RecordType } from "../model";
import { getRecordKey, isLiveRecord, type SyncRecord } from "./documents";
import { createRecordReader } from "./recordReader";

export interface RecordSource {
  /** Returns the record, deleted or not. */
  getRecord(type: string, id: string): SyncRecord | undefined;
  /** Returns the live records of `type`. */
  listRecords(type: RecordType): BudgetRecord[];
}

/** Uncommitted record changes on top of a source that stays unchanged. */
export class RecordOverlay implements RecordSource {
  private readonly changedRecords = new Map<string, SyncRecord>();

  constructor(private readonly source: RecordSource) {}

  setRecord(record: SyncRecord): void {
    this.changedRecords.set(getRecordKey(record.type, record.id), record);
  }

  getRecord(type: string, id: string): SyncRecord | undefined {
    return this.changedRecords.get(getRecordKey(type, id)) ?? this.source.getRecord(type, id);
  }

  listChangedRecords(): SyncRecord[] {
    return [...this.changedRecords.values()];
  }

  listChangedLiveRecords(type: RecordType): BudgetRecord[] {
    const readRecord = createRecordReader();
    return this.listChangedRecords()
      .filter((record) => record.type === type && isLiveRecord(record))
      .flatMap((record) => readRecord(type, record.id, record.fields) ?? []);
  }

  listRecords(type: RecordType): BudgetRecord[] {
    const unchangedRecords = this.source
      .listRecords(type)
      .filter(({ id }) => !this.changedRecords.has(getRecordKey(type, id)));
    return [...unchangedRecords, ...this.listChangedLiveRecords(type)];
  }
}
