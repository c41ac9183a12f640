import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/services/key-value-storage';

/** Creates a storage that sees only the keys under `namespace`. */
export function createAsyncStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}/`;
  const addPrefix = (key: string): string => prefix + key;
  const removePrefix = (key: string): string => key.slice(prefix.length);

  return {
    async getKeys() {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },
    async getEntries(keys) {
      if (keys.length === 0) return [];
      const pairs = await AsyncStorage.multiGet(keys.map(addPrefix));
      return pairs.flatMap(([key, value]) =>
        value === null ? [] : [[removePrefix(key), value] as const],
      );
    },
    async setEntries(entries) {
      // `multiSet` throws for an empty list.
      if (entries.length === 0) return;
      await AsyncStorage.multiSet(entries.map(([key, value]) => [addPrefix(key), value]));
    },
    async removeKeys(keys) {
      await AsyncStorage.multiRemove(keys.map(addPrefix));
    },
  };
}
