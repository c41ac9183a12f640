import { RECORD_KINDS, type RecordKind, type RecordsByKind } from '@/domain/records/record-kinds';
import { encodeStoredRecord } from '@/services/journal/stored-record';
import type { StorageEntry } from '@/services/key-value-storage';

/** What a phone has stored before a test starts. */
export interface Seed {
  records?: { [Kind in RecordKind]?: readonly RecordsByKind[Kind][] };
  /** The values of persisted stores by key, such as `{ preferences: { pressureUnit: 'bar' } }`. */
  values?: Record<string, object>;
}

export function getSeedEntries({ records = {}, values = {} }: Seed): StorageEntry[] {
  const recordEntries = RECORD_KINDS.flatMap((kind) =>
    (records[kind] ?? []).map((record) =>
      encodeStoredRecord({ kind, record, userId: null, isPending: true }),
    ),
  );
  const valueEntries = Object.entries(values).map(([key, value]): StorageEntry => [
    key,
    JSON.stringify(value),
  ]);
  return [...recordEntries, ...valueEntries];
}
