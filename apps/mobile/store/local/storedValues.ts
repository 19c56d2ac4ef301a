import type { KeyValueStorage, StorageEntry } from "@/services/storage/KeyValueStorage";

const FORMAT_VERSION = 1;

export class StorageWriteError extends Error {
  override name = "StorageWriteError";
}

/** Returns the value in `json`, or undefined when `json` is corrupt or in another format. */
export function decodeValue(json: string): unknown {
  try {
    const { formatVersion, value } = JSON.parse(json);
    return formatVersion === FORMAT_VERSION ? value : undefined;
  } catch {
    return undefined;
  }
}

export async function writeValues(
  storage: KeyValueStorage,
  values: readonly [key: string, value: unknown][],
): Promise<void> {
  const entries = values.map(([key, value]): StorageEntry => [
    key,
    JSON.stringify({ formatVersion: FORMAT_VERSION, value }),
  ]);
  try {
    await storage.setItems(entries);
  } catch (error) {
    throw new StorageWriteError(`Could not write ${entries.length} storage keys`, { cause: error });
  }
}
