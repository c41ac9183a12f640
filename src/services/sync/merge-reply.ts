import { RECORD_KINDS, RECORD_SCHEMAS } from '@/domain/records/record-kinds';
import type { JournalStore } from '@/services/journal/journal-store';
import { getRecordKey, type StoredRecord } from '@/services/journal/stored-record';

import { PUSHED_KINDS } from './pushed-kinds';

interface PulledRecords {
  records: StoredRecord[];
  /** The number of records of an unknown kind or shape, as a newer server can send. */
  unreadableCount: number;
}

export function parsePulledRecords(
  valuesByKind: Record<string, readonly unknown[]>,
  userId: string,
): PulledRecords {
  const records: StoredRecord[] = [];
  for (const kind of RECORD_KINDS) {
    for (const value of valuesByKind[kind] ?? []) {
      const record = RECORD_SCHEMAS[kind].safeParse(value).data;
      if (record) records.push({ kind, record, userId, isPending: false });
    }
  }
  const valueCount = Object.values(valuesByKind).reduce((sum, values) => sum + values.length, 0);
  return { records, unreadableCount: valueCount - records.length };
}

/**
 * Returns the writes that a sync reply causes. A record that was edited while its push was in
 * flight stays pending, and only a later version from the server replaces a pending record.
 */
export function mergeReply(
  journal: JournalStore,
  accepted: readonly StoredRecord[],
  pulled: readonly StoredRecord[],
  userId: string,
): StoredRecord[] {
  const writesByKey = new Map<string, StoredRecord>();
  for (const stored of accepted) {
    const { kind, record } = stored;
    if (journal.getStored(kind, record.id) === stored) {
      writesByKey.set(getRecordKey(kind, record.id), { ...stored, userId, isPending: false });
    }
  }
  for (const stored of pulled) {
    const { kind, record } = stored;
    const key = getRecordKey(kind, record.id);
    const local = writesByKey.get(key) ?? journal.getStored(kind, record.id);
    const isLocalKept =
      local?.isPending && PUSHED_KINDS.includes(kind) && local.record.updatedAt >= record.updatedAt;
    if (!isLocalKept) writesByKey.set(key, stored);
  }
  return [...writesByKey.values()];
}
