import type { RecordKind } from '@/domain/records/record-kinds';
import {
  type LostTombstone,
  type MutableRecordSet,
  resolveOrphans,
} from '@/domain/records/resolve-orphans';
import type { PickedFile } from '@/services/documents';
import type { JournalStore } from '@/services/journal/journal-store';
import { getRecordKey, type StoredRecord } from '@/services/journal/stored-record';
import { PUSHED_KINDS } from '@/services/sync/pushed-kinds';

import { type ExportedRecord, parseExport, type RestoreRefusal } from './parse-export';

export const MAX_RESTORE_MEGABYTES = 100;

export interface RestoreSummary {
  /** The kind of each record that was added or replaced. */
  restoredKinds: RecordKind[];
  /** Whether records of the file were deleted on this phone later, and therefore stay deleted. */
  hasLaterDeletions: boolean;
}

/** Merges an export file into the journal by last write. A refused file changes nothing. */
export async function restoreJournal(
  journal: JournalStore,
  file: PickedFile,
): Promise<RestoreSummary | RestoreRefusal> {
  if (file.sizeBytes > MAX_RESTORE_MEGABYTES * 1_000_000) return { cause: 'tooLarge' };
  const parsed = await parseExport(await file.readText());
  if ('cause' in parsed) return parsed;
  const { records } = parsed;

  let writes: StoredRecord[] = [];
  await journal.write(() => {
    writes = mergeRecords(journal, records);
    return writes;
  });
  return {
    restoredKinds: writes.filter(({ record }) => !record.deleted).map(({ kind }) => kind),
    hasLaterDeletions: records.some(
      ({ kind, record }) => !record.deleted && journal.getStored(kind, record.id)?.record.deleted,
    ),
  };
}

function mergeRecords(journal: JournalStore, records: readonly ExportedRecord[]): StoredRecord[] {
  const writesByKey = new Map<string, StoredRecord>();
  const merged: MutableRecordSet = {
    get: (kind, id) =>
      (writesByKey.get(getRecordKey(kind, id)) ?? journal.getStored(kind, id))?.record,
    getAll: (kind) =>
      [
        ...journal
          .getAllStored(kind)
          .filter(({ record }) => !writesByKey.has(getRecordKey(kind, record.id))),
        ...[...writesByKey.values()].filter((stored) => stored.kind === kind),
      ].map((stored) => stored.record),
    put(kind, record) {
      const userId = journal.getStored(kind, record.id)?.userId ?? null;
      writesByKey.set(getRecordKey(kind, record.id), { kind, record, userId, isPending: true });
    },
  };

  const lostTombstones: LostTombstone[] = [];
  for (const { kind, record } of records) {
    const current = merged.get(kind, record.id);
    if (current && record.updatedAt <= current.updatedAt) continue;
    merged.put(kind, record);
    if (current?.deleted && !record.deleted) lostTombstones.push({ kind, record: current });
  }
  resolveOrphans(merged, PUSHED_KINDS, lostTombstones);
  return [...writesByKey.values()];
}
