export type StorageEntry = readonly [key: string, value: string];

/** Durable string storage. Only the write of a single key is atomic. */
export interface KeyValueStorage {
  getKeys: () => Promise<string[]>;
  /** Returns the entries that exist among `keys`. */
  getEntries: (keys: readonly string[]) => Promise<StorageEntry[]>;
  setEntries: (entries: readonly StorageEntry[]) => Promise<void>;
  removeKeys: (keys: readonly string[]) => Promise<void>;
}
