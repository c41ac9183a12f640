import type { RecordKind, RecordsByKind } from '@/domain/records/record-kinds';
import type { ApiSchemas } from '@/services/api/api-types';

export interface FakeRow {
  kind: RecordKind;
  record: RecordsByKind[RecordKind];
  revision: number;
}

/** One account's records on the fake server, tombstones included. */
export class FakeJournal {
  revision = 0;

  /** In order of revision, because a write moves its row to the end. */
  private readonly rowsByKey = new Map<string, FakeRow>();

  constructor(private readonly onWrite: () => void) {}

  get size(): number {
    return this.rowsByKey.size;
  }

  get<Kind extends RecordKind>(kind: Kind, id: string): RecordsByKind[Kind] | undefined {
    return this.rowsByKey.get(`${kind}/${id}`)?.record as RecordsByKind[Kind] | undefined;
  }

  getAll<Kind extends RecordKind>(kind: Kind): RecordsByKind[Kind][] {
    const rows = this.getRows().filter((row) => row.kind === kind);
    return rows.map((row) => row.record as RecordsByKind[Kind]);
  }

  getRows(): FakeRow[] {
    return [...this.rowsByKey.values()];
  }

  /** Stores the record as a change that phones will be told of and pull. */
  put<Kind extends RecordKind>(kind: Kind, record: RecordsByKind[Kind]): void {
    const key = `${kind}/${record.id}`;
    this.revision += 1;
    this.rowsByKey.delete(key);
    this.rowsByKey.set(key, { kind, record, revision: this.revision });
    this.onWrite();
  }
}

/** Like the server, it lists every kind, also one without records. */
export function groupRowsByKind(rows: readonly FakeRow[]): ApiSchemas['Records'] {
  const records: ApiSchemas['Records'] = {
    bike: [],
    customTrack: [],
    trackDay: [],
    session: [],
    lapList: [],
    wearPhoto: [],
    wearAnalysis: [],
  };
  const listsByKind: Record<RecordKind, FakeRow['record'][]> = records;
  for (const { kind, record } of rows) listsByKind[kind].push(record);
  return records;
}
