import type { KeyValueStorage, StorageEntry } from '@/services/key-value-storage';

import {
  decodeStoredRecord,
  encodeStoredRecord,
  RECORD_KEY_PREFIX,
  type StoredRecord,
} from './stored-record';

/** Holds the value of an unreadable record after a valid record has taken its key. */
const QUARANTINE_KEY_PREFIX = 'unreadable/';

/** Reads and writes records, and never discards a value that it cannot read. */
export class RecordStorage {
  private unreadableValuesByKey = new Map<string, string>();

  constructor(private readonly storage: KeyValueStorage) {}

  async readRecords(): Promise<{ records: StoredRecord[]; unreadableCount: number }> {
    const keys = await this.storage.getKeys();
    const entries = await this.storage.getEntries(
      keys.filter((key) => key.startsWith(RECORD_KEY_PREFIX)),
    );
    const records: StoredRecord[] = [];
    this.unreadableValuesByKey = new Map();
    for (const [key, value] of entries) {
      const stored = decodeStoredRecord(value);
      if (stored) records.push(stored);
      else this.unreadableValuesByKey.set(key, value);
    }
    const quarantinedCount = keys.filter((key) => key.startsWith(QUARANTINE_KEY_PREFIX)).length;
    return { records, unreadableCount: this.unreadableValuesByKey.size + quarantinedCount };
  }

  async writeRecords(records: readonly StoredRecord[]): Promise<void> {
    const entries = records.map((stored) => encodeStoredRecord(stored));
    await this.quarantineUnreadableValues(entries);
    await this.storage.setEntries(entries);
  }

  async removeAllRecords(): Promise<void> {
    const keys = await this.storage.getKeys();
    await this.storage.removeKeys(
      keys.filter(
        (key) => key.startsWith(RECORD_KEY_PREFIX) || key.startsWith(QUARANTINE_KEY_PREFIX),
      ),
    );
    this.unreadableValuesByKey.clear();
  }

  private async quarantineUnreadableValues(entries: readonly StorageEntry[]): Promise<void> {
    for (const [key] of entries) {
      const value = this.unreadableValuesByKey.get(key);
      if (value === undefined) continue;
      await this.storage.setEntries([[`${QUARANTINE_KEY_PREFIX}${Date.now()}/${key}`, value]]);
      this.unreadableValuesByKey.delete(key);
    }
  }
}
