export type StorageEntry = [key: string, value: string];

/** Persistent string storage on the device. A write rejects when the disk is full. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  /** Returns the entries of those `keys` that exist. */
  getItems(keys: readonly string[]): Promise<StorageEntry[]>;
  setItem(key: string, value: string): Promise<void>;
  /** Not atomic: a failure can leave some of `entries` written. */
  setItems(entries: readonly StorageEntry[]): Promise<void>;
  removeItems(keys: readonly string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}
