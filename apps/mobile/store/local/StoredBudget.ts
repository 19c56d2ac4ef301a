import { BudgetReplica, getRecordKey, isSyncRecord, type SyncRecord } from "@paytide/shared";
import { z } from "zod";

import type { KeyValueStorage } from "@/services/storage/KeyValueStorage";

import { getBudgetKeyPrefix, getCursorKey, getRecordKeyPrefix } from "./storageKeys";
import { decodeValue, writeValues } from "./storedValues";

/** Bounds the JSON text that a cold start holds in memory at once. */
const READ_BATCH_SIZE = 2_000;

const cursorSchema = z.object({
  /** Every change up to this budget revision is stored. */
  revision: z.int(),
  /** False during the first sync, when figures from the partial records would be wrong. */
  hasCompletedFirstSync: z.boolean(),
});
type Cursor = z.infer<typeof cursorSchema>;

const INITIAL_CURSOR: Cursor = { revision: 0, hasCompletedFirstSync: false };

/** The confirmed records of one budget, in storage and in memory. */
export class StoredBudget {
  readonly replica = new BudgetReplica();
  cursor = INITIAL_CURSOR;
  /** True once the user has asked to leave this budget. */
  isRemovalExpected = false;
  private readonly recordKeyPrefix: string;
  private readonly cursorKey: string;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly userId: string,
    readonly id: string,
  ) {
    this.recordKeyPrefix = getRecordKeyPrefix(userId, id);
    this.cursorKey = getCursorKey(userId, id);
  }

  /** Reads the records among `userKeys`. A corrupt one rewinds the cursor, so a pull replaces it. */
  async loadRecords(userKeys: readonly string[]): Promise<{ isIntact: boolean }> {
    const keys = userKeys.filter((key) => key.startsWith(this.recordKeyPrefix));
    const records: SyncRecord[] = [];
    for (let startIndex = 0; startIndex < keys.length; startIndex += READ_BATCH_SIZE) {
      const entries = await this.storage.getItems(
        keys.slice(startIndex, startIndex + READ_BATCH_SIZE),
      );
      records.push(...entries.map(([, json]) => decodeValue(json)).filter(isSyncRecord));
    }
    const invalidRecords = this.replica.confirmRecords(records);
    const storedCursor = cursorSchema.safeParse(
      decodeValue((await this.storage.getItem(this.cursorKey)) ?? ""),
    );

    const isIntact =
      storedCursor.success && records.length === keys.length && invalidRecords.length === 0;
    const cursor = storedCursor.data ?? this.cursor;
    this.cursor = isIntact ? cursor : { ...cursor, revision: 0 };
    return { isIntact };
  }

  async saveRecords(records: readonly SyncRecord[]): Promise<void> {
    await writeValues(
      this.storage,
      records.map((record) => [
        this.recordKeyPrefix + getRecordKey(record.type, record.id),
        record,
      ]),
    );
    this.replica.confirmRecords(records);
  }

  /** Must follow `saveRecords`, so that an interruption repeats a page instead of skipping it. */
  async saveCursor(changes: Partial<Cursor>): Promise<void> {
    const cursor = { ...this.cursor, ...changes };
    await writeValues(this.storage, [[this.cursorKey, cursor]]);
    this.cursor = cursor;
  }

  /** Removes the stored records, so that the next start repeats the first sync. */
  async clearRecords(): Promise<void> {
    const keys = await this.storage.listKeys(this.recordKeyPrefix);
    // Without records, the budget may exist only on this device, and have no first sync to repeat.
    if (keys.length > 0) {
      await this.saveCursor(INITIAL_CURSOR);
      await this.storage.removeItems(keys);
    }
  }

  /** Removes the cursor last, so that the next start finds and finishes an interrupted removal. */
  async removeKeys(): Promise<void> {
    const keys = await this.storage.listKeys(getBudgetKeyPrefix(this.userId, this.id));
    await this.storage.removeItems(keys.filter((key) => key !== this.cursorKey));
    await this.storage.removeItems([this.cursorKey]);
  }
}
