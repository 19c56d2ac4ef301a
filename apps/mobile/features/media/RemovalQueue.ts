import { MINUTE_MS, type BudgetData } from "@paytide/shared";

import type { MediaStore } from "@/services/media/MediaStore";
import type { KeyValueStorage, StorageEntry } from "@/services/storage/KeyValueStorage";

/** Far longer than an Undo is on offer. */
const GRACE_PERIOD_MS = 10 * MINUTE_MS;

type MediaRecords = Pick<BudgetData, "transactions" | "reports">;

/**
 * Removes the files of one budget whose records were deleted. It acts only on a path that it saw a
 * record give up, so a record that has not been downloaded yet never loses its file.
 */
export class RemovalQueue {
  private usedPaths = new Set<string>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly mediaStore: MediaStore,
    private readonly keyPrefix: string,
  ) {}

  /** Queues each path that the records of the previous call used and `records` do not. */
  async trackRecords({ transactions, reports }: MediaRecords, nowMs: number): Promise<void> {
    const previousPaths = this.usedPaths;
    this.usedPaths = new Set([
      ...transactions.map(({ receiptPath }) => receiptPath).filter((path) => path !== null),
      ...reports.map(({ pdfPath }) => pdfPath),
    ]);
    const entries = [...previousPaths]
      .filter((path) => !this.usedPaths.has(path))
      .map((path): StorageEntry => [this.keyPrefix + path, String(nowMs + GRACE_PERIOD_MS)]);
    await this.storage.setItems(entries);
  }

  /** Rejects at the first file that cannot be removed, which stays queued. */
  async removeDueFiles(nowMs: number): Promise<void> {
    const entries = await this.storage.getItems(await this.storage.listKeys(this.keyPrefix));
    for (const [key] of entries.filter(([, dueTimeMs]) => Number(dueTimeMs) <= nowMs)) {
      const path = key.slice(this.keyPrefix.length);
      if (!this.usedPaths.has(path)) {
        await this.mediaStore.remove(path);
      }
      await this.storage.removeItems([key]);
    }
  }
}
