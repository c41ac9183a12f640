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

/** A deletion that lost to a later write of the same record. */
export interface LostTombstone {
  kind: RecordKind;
  record: JournalRecord;
}

/**
 * Settles each live record whose parent is deleted, by the server's rule: a child that was written
 * after the deletion restores its parent, and any other child is deleted with it. Only the
 * `riderKinds` restore a parent, since the server writes the other kinds without the rider. A parent
 * that is restored, or is in `lostTombstones`, gets back the descendants that were deleted with it.
 */
export function resolveOrphans(
  records: MutableRecordSet,
  riderKinds: readonly RecordKind[],
  lostTombstones: readonly LostTombstone[],
): void {
  restoreChildren(records, [...lostTombstones, ...restoreParents(records, riderKinds)]);
  for (const kind of RECORD_KINDS) {
    for (const { child, parent } of findOrphans(records, kind)) {
      const updatedAt = getNextUpdatedAt(child.updatedAt, Date.parse(parent.updatedAt));
      records.put(kind, { ...child, deleted: true, updatedAt });
    }
  }
}

function restoreParents(
  records: MutableRecordSet,
  riderKinds: readonly RecordKind[],
): LostTombstone[] {
  const lostTombstones: LostTombstone[] = [];
  const kindsChildrenFirst = riderKinds.toReversed();
  for (const kind of kindsChildrenFirst) {
    const orphans = findOrphans(records, kind).sort(
      (first, second) => Date.parse(first.child.updatedAt) - Date.parse(second.child.updatedAt),
    );
    for (const { child, parent, parentKind } of orphans) {
      if (child.updatedAt > parent.updatedAt) {
        records.put(parentKind, { ...parent, deleted: false, updatedAt: child.updatedAt });
        lostTombstones.push({ kind: parentKind, record: parent });
      }
    }
  }
  return lostTombstones;
}

/** The tombstones of one deletion share their `updatedAt`, which identifies the descendants. */
function restoreChildren(
  records: MutableRecordSet,
  lostTombstones: readonly LostTombstone[],
): void {
  if (lostTombstones.length === 0) return;
  const deletionKeys = new Set(
    lostTombstones.map(({ kind, record }) => getDeletionKey(kind, record.id, record.updatedAt)),
  );
  for (const kind of RECORD_KINDS) {
    for (const child of records.getAll(kind)) {
      const link = child.deleted ? getParentKey(kind, child) : undefined;
      if (!link || !deletionKeys.has(getDeletionKey(link.kind, link.id, child.updatedAt))) continue;
      deletionKeys.add(getDeletionKey(kind, child.id, child.updatedAt));
      const updatedAt = getNextUpdatedAt(child.updatedAt, 0);
      records.put(kind, { ...child, deleted: false, updatedAt });
    }
  }
}

function getDeletionKey(kind: RecordKind, id: string, updatedAt: string): string {
  return `${kind}/${id}/${updatedAt}`;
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
