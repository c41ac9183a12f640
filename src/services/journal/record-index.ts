import { PARENT_LINKS, type RecordKind, type RecordsByKind } from '@/domain/records/record-kinds';
import type { RecordTable } from '@/domain/records/record-table';

import type { StoredRecord } from './stored-record';

/** The records of one kind in memory. It changes in place, so a write costs the same at any size. */
export class RecordIndex<Kind extends RecordKind> {
  private readonly storedById = new Map<string, StoredRecord<Kind>>();
  private readonly pendingById = new Map<string, StoredRecord<Kind>>();
  private readonly childIdsByParentId = new Map<string, Set<string>>();

  constructor(private readonly kind: Kind) {}

  getStored(id: string): StoredRecord<Kind> | undefined {
    return this.storedById.get(id);
  }

  getAllStored(): StoredRecord<Kind>[] {
    return [...this.storedById.values()];
  }

  getPending(): StoredRecord<Kind>[] {
    return [...this.pendingById.values()];
  }

  countPending(): number {
    return this.pendingById.size;
  }

  put(stored: StoredRecord<Kind>): void {
    const { id } = stored.record;
    const previous = this.storedById.get(id);
    this.storedById.set(id, stored);
    if (stored.isPending) this.pendingById.set(id, stored);
    else this.pendingById.delete(id);

    const parentLink = PARENT_LINKS[this.kind];
    if (!parentLink) return;
    if (previous) this.childIdsByParentId.get(parentLink.getId(previous.record))?.delete(id);
    const parentId = parentLink.getId(stored.record);
    const childIds = this.childIdsByParentId.get(parentId) ?? new Set();
    this.childIdsByParentId.set(parentId, childIds.add(id));
  }

  /** Returns a view with a new identity, which tells React that the records have changed. */
  createTable(): RecordTable<RecordsByKind[Kind]> {
    let allRecords: RecordsByKind[Kind][] | undefined;
    return {
      get: (id) => this.getLiveRecord(id),
      getIncludingDeleted: (id) => this.storedById.get(id)?.record,
      getAll: () => (allRecords ??= this.getLiveRecords(this.storedById.keys())),
      getChildren: (parentId) => this.getLiveRecords(this.childIdsByParentId.get(parentId) ?? []),
    };
  }

  private getLiveRecord(id: string): RecordsByKind[Kind] | undefined {
    const record = this.storedById.get(id)?.record;
    return record?.deleted ? undefined : record;
  }

  private getLiveRecords(ids: Iterable<string>): RecordsByKind[Kind][] {
    const records: RecordsByKind[Kind][] = [];
    for (const id of ids) {
      const record = this.getLiveRecord(id);
      if (record) records.push(record);
    }
    return records;
  }
}
