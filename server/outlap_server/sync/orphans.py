"""Resolves live records whose parent is deleted, by last write between the two.

A phone deletes the children that it knows of, so an orphan comes from a concurrent change on
another phone. A child written after the deletion restores its parent, which keeps sessions that
were logged offline. Any other child is deleted with its parent.

The tombstones of one deletion share their `updated_at`. When the parent's tombstone loses to a
later write, that instant identifies the descendants to restore with it.
"""

from datetime import datetime

from outlap_server.sync.kinds import RECORD_KINDS, RecordKind
from outlap_server.sync.record_fields import Record
from outlap_server.sync.store import MILLISECOND, RecordStore, is_any_of

TombstonesByKind = dict[RecordKind, list[Record]]


def resolve_orphans(store: RecordStore, lost_tombstones: TombstonesByKind) -> None:
    """`lost_tombstones` lost to a live version in this push. Restored records are added to it."""
    has_lost_tombstones = any(lost_tombstones.values())
    if not has_lost_tombstones and not any(find_orphans(store, kind) for kind in RECORD_KINDS):
        return
    for kind in reversed(RECORD_KINDS):
        restore_parents(store, kind, lost_tombstones)
    for kind in RECORD_KINDS:
        restore_children(store, kind, lost_tombstones)
    for kind in RECORD_KINDS:
        delete_orphans(store, kind)


def restore_parents(
    store: RecordStore, kind: RecordKind, lost_tombstones: TombstonesByKind
) -> None:
    if kind.parent is None or not kind.is_pushed:
        return
    # In ascending order, so that each parent takes the time of its latest child.
    orphans = sorted(find_orphans(store, kind), key=lambda pair: pair[0].updated_at)
    restored: dict[str, Record] = {}
    for child, parent in orphans:
        if child.updated_at > parent.updated_at:
            restored[parent.id] = create_live_version(parent, child.updated_at)
            lost_tombstones[kind.parent.kind].append(parent)
    store.write_records(kind.parent.kind, restored.values())


def restore_children(
    store: RecordStore, kind: RecordKind, lost_tombstones: TombstonesByKind
) -> None:
    if kind.parent is None or not lost_tombstones[kind.parent.kind]:
        return
    id_field = kind.parent.id_field
    deletions = {(parent.id, parent.updated_at) for parent in lost_tombstones[kind.parent.kind]}
    parent_ids = {parent_id for parent_id, _ in deletions}
    children = store.read_records(kind, is_any_of(getattr(kind.model, id_field), parent_ids))
    tombstones = [
        child
        for child in children.values()
        if child.deleted and (getattr(child, id_field), child.updated_at) in deletions
    ]
    lost_tombstones[kind] += tombstones
    store.write_records(
        kind, [create_live_version(child, child.updated_at + MILLISECOND) for child in tombstones]
    )
    if not kind.is_pushed:
        # The deleting phone holds tombstones that it never pushes. A new revision replaces them.
        store.write_records(kind, [child for child in children.values() if not child.deleted])


def create_live_version(tombstone: Record, updated_at: datetime) -> Record:
    return tombstone.model_copy(update={"deleted": False, "updated_at": updated_at})


def delete_orphans(store: RecordStore, kind: RecordKind) -> None:
    tombstones = [
        child.model_copy(
            update={
                "deleted": True,
                "updated_at": max(parent.updated_at, child.updated_at + MILLISECOND),
            }
        )
        for child, parent in find_orphans(store, kind)
    ]
    store.write_records(kind, tombstones)


def find_orphans(store: RecordStore, kind: RecordKind) -> list[tuple[Record, Record]]:
    """Returns (live child, deleted parent) pairs of which this transaction wrote either side."""
    if kind.parent is None:
        return []
    parent_kind, id_field = kind.parent.kind, kind.parent.id_field
    parent_ids = {parent.id for parent in store.written[parent_kind].values() if parent.deleted}
    parent_ids.update(
        getattr(child, id_field) for child in store.written[kind].values() if not child.deleted
    )
    if not parent_ids:
        return []
    parents = store.read_records(
        parent_kind,
        is_any_of(parent_kind.model.id, parent_ids),
        parent_kind.model.deleted.is_(True),
    )
    if not parents:
        return []
    children = store.read_records(
        kind, is_any_of(getattr(kind.model, id_field), parents), kind.model.deleted.is_(False)
    )
    return [(child, parents[getattr(child, id_field)]) for child in children.values()]
