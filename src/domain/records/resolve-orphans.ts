import { getNextUpdatedAt } from './get-next-updated-at';
import { PARENT_LINKS, RECORD_KINDS, type RecordKind, type RecordsByKind } from './record-kinds';

type JournalRecord = RecordsByKind[RecordKind];

/** A set of records, tombstones included, in which a `put` is visible to the next read. */
export interface MutableRecordSet {
  get: (kind: RecordKind, id: string) => JournalRecord | undefined;
  getAll: (kind: RecordKind) => readonly JournalRecord[];
  put: (kind: RecordKind, record: JournalRecord) => void;
}

interface Orphan {
  child: JournalRecord;
  parent: JournalRecord;
  parentKind: RecordKind;
}

/**
 * Settles each live record whose parent is deleted, by the server's rule: a child that was written
 * after the deletion restores its parent, and any other child is deleted with it. Only the
 * `riderKinds` restore a parent, since the server writes the other kinds without the rider.
 */
export function resolveOrphans(records: MutableRecordSet, riderKinds: readonly RecordKind[]): void {
  const kindsChildrenFirst = [...riderKinds];
  kindsChildrenFirst.reverse();
  for (const kind of kindsChildrenFirst) {
    const orphans = findOrphans(records, kind).sort(
      (first, second) => Date.parse(first.child.updatedAt) - Date.parse(second.child.updatedAt),
    );
    for (const { child, parent, parentKind } of orphans) {
      if (child.updatedAt > parent.updatedAt) {
        records.put(parentKind, { ...parent, deleted: false, updatedAt: child.updatedAt });
      }
    }
  }
  for (const kind of RECORD_KINDS) {
    for (const { child, parent } of findOrphans(records, kind)) {
      const updatedAt = getNextUpdatedAt(child.updatedAt, Date.parse(parent.updatedAt));
      records.put(kind, { ...child, deleted: true, updatedAt });
    }
  }
}

function findOrphans(records: MutableRecordSet, kind: RecordKind): Orphan[] {
  return records.getAll(kind).flatMap((child) => {
    const link = child.deleted ? undefined : getParentKey(kind, child);
    const parent = link && records.get(link.kind, link.id);
    return link && parent?.deleted ? [{ child, parent, parentKind: link.kind }] : [];
  });
}

function getParentKey<Kind extends RecordKind>(
  kind: Kind,
  record: RecordsByKind[Kind],
): { kind: RecordKind; id: string } | undefined {
  const link = PARENT_LINKS[kind];
  return link && { kind: link.kind, id: link.getId(record) };
}
