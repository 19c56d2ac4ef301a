import type { KeyValueStorage, StorageEntry } from "@/services/storage/KeyValueStorage";

export class MemoryStorage implements KeyValueStorage {
  readonly items: Map<string, string>;
  /** While true, every write rejects as on a full disk. */
  isFull = false;

  constructor(entries: Iterable<StorageEntry> = []) {
    this.items = new Map(entries);
  }

  async getItem(key: string) {
    return this.items.get(key) ?? null;
  }

  async getItems(keys: readonly string[]) {
    return keys
      .map((key) => [key, this.items.get(key)])
      .filter((entry): entry is StorageEntry => entry[1] !== undefined);
  }

  setItem(key: string, value: string) {
    return this.setItems([[key, value]]);
  }

  async setItems(entries: readonly StorageEntry[]) {
    for (const [key, value] of entries) {
      if (this.isFull) {
        throw new Error("database or disk is full (code 13 SQLITE_FULL)");
      }
      this.items.set(key, value);
    }
  }

  async removeItems(keys: readonly string[]) {
    keys.forEach((key) => this.items.delete(key));
  }

  async listKeys(prefix: string) {
    return [...this.items.keys()].filter((key) => key.startsWith(prefix));
  }
}
