"""Pages through a user's records in order of revision."""

from dataclasses import dataclass

from sqlalchemy import literal, select, union_all

from outlap_server.sync.kinds import RECORD_KINDS
from outlap_server.sync.store import RecordsByKind, RecordStore

PULL_PAGE_SIZE = 500


@dataclass(frozen=True)
class Page:
    records: RecordsByKind
    # The cursor of the next page, or None if this is the last.
    next_cursor: int | None


def pull_page(store: RecordStore, cursor: int, last_revision: int) -> Page:
    """Returns the first records with a revision above `cursor`, up to `last_revision`."""
    if cursor == last_revision:
        return Page({}, None)
    changes = list_changes(store, cursor, last_revision, PULL_PAGE_SIZE + 1)
    has_more = len(changes) > PULL_PAGE_SIZE
    page_end = changes[PULL_PAGE_SIZE - 1][0] if has_more else last_revision
    changed_kind_names = {kind_name for _, kind_name in changes}
    records = {
        kind: store.read_records(kind, kind.model.revision.between(cursor + 1, page_end))
        for kind in RECORD_KINDS
        if kind.name in changed_kind_names
    }
    return Page(records, page_end if has_more else None)


def list_changes(
    store: RecordStore, cursor: int, last_revision: int, max_count: int
) -> list[tuple[int, str]]:
    """Returns the first `max_count` (revision, kind name) pairs across all tables."""
    queries = (
        select(kind.model.revision, literal(kind.name))
        .where(
            kind.model.user_id == store.user.id,
            kind.model.revision.between(cursor + 1, last_revision),
        )
        .order_by(kind.model.revision)
        .limit(max_count)
        for kind in RECORD_KINDS
    )
    rows = store.db.execute(union_all(*queries).order_by("revision").limit(max_count))
    return [(revision, kind_name) for revision, kind_name in rows]
