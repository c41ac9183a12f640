import { RECORD_KINDS, type RecordKind, type RecordsByKind } from '@/domain/records/record-kinds';
import type { RecordTable, RecordTables } from '@/domain/records/record-table';
import { RecordIndex } from '@/services/journal/record-index';

import type { Seed } from './seed';

function buildTable<Kind extends RecordKind>(
  kind: Kind,
  records: readonly RecordsByKind[Kind][] = [],
): RecordTable<RecordsByKind[Kind]> {
  const index = new RecordIndex(kind);
  for (const record of records) index.put({ kind, record, userId: null, isPending: false });
  return index.createTable();
}

/** Builds the tables that domain functions read, without a storage. */
export function buildTables(records: NonNullable<Seed['records']>): RecordTables {
  return Object.fromEntries(
    RECORD_KINDS.map((kind) => [kind, buildTable(kind, records[kind])]),
  ) as RecordTables;
}
