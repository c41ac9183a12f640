import { RECORD_KINDS, type RecordKind } from '@/domain/records/record-kinds';
import type { ApiSchemas } from '@/services/api/api-types';
import type { JournalStore } from '@/services/journal/journal-store';

type JournalExport = ApiSchemas['JournalExport'];

export const EXPORT_FORMAT: JournalExport['format'] = 'outlap-journal';
export const EXPORT_VERSION: JournalExport['version'] = 1;

/** Track days name these, so they are exported after their deletion too. */
const KINDS_WITH_HISTORY = new Set<RecordKind>(['bike', 'customTrack']);

/** Returns the journal as JSON, in the format of `GET /export`. */
export function serializeJournal(journal: JournalStore, exportedAt: Date): string {
  const entries = RECORD_KINDS.map((kind) => {
    const records = journal.getAllStored(kind).map((stored) => stored.record);
    return [kind, records.filter((record) => !record.deleted || KINDS_WITH_HISTORY.has(kind))];
  });
  return JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: exportedAt.toISOString(),
    records: Object.fromEntries(entries) as object,
  });
}
