import type { KeyValueStorage } from "./KeyValueStorage";

/** Resolves to null when `key` is absent. Rejects when its value is not valid JSON. */
export async function readStoredJson(storage: KeyValueStorage, key: string): Promise<unknown> {
  const json = await storage.getItem(key);
  return json === null ? null : JSON.parse(json);
}
