import type { KeyValueStorage, StorageEntry } from '@/services/key-value-storage';

export function createMemoryStorage(initialEntries: readonly StorageEntry[] = []): KeyValueStorage {
  const values = new Map(initialEntries);
  return {
    getKeys: () => Promise.resolve([...values.keys()]),
    getEntries: (keys) =>
      Promise.resolve(
        keys.flatMap((key) => {
          const value = values.get(key);
          return value === undefined ? [] : [[key, value] as const];
        }),
      ),
    setEntries(entries) {
      for (const [key, value] of entries) values.set(key, value);
      return Promise.resolve();
    },
    removeKeys(keys) {
      for (const key of keys) values.delete(key);
      return Promise.resolve();
    },
  };
}
