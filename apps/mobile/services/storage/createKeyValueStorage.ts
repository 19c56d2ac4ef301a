import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage, StorageEntry } from "./KeyValueStorage";

/** AsyncStorage rejects an empty batch, so each batch method checks the length. */
export function createKeyValueStorage(): KeyValueStorage {
  return {
    getItem: (key) => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),

    async getItems(keys) {
      const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
      return entries.filter((entry): entry is StorageEntry => entry[1] !== null);
    },

    async setItems(entries) {
      if (entries.length > 0) {
        await AsyncStorage.multiSet(entries);
      }
    },

    async removeItems(keys) {
      if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys);
      }
    },

    async listKeys(prefix) {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix));
    },
  };
}
