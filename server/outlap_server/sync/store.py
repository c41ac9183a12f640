"""Reads and writes of one user's records, under that user's row lock."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from contextlib import contextmanager
from datetime import timedelta
from functools import cache
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Text,
    any_,
    bindparam,
    cast,
    delete,
    func,
    literal,
    literal_column,
    select,
)
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import InstrumentedAttribute, Session

from outlap_server.account.models import User
from outlap_server.auth.access_tokens import UnauthorizedError
from outlap_server.database import Database
from outlap_server.events.notifications import notify_user
from outlap_server.sync.kinds import RecordKind
from outlap_server.sync.record_fields import Record

# The smallest step of `updated_at`.
MILLISECOND = timedelta(milliseconds=1)

RecordsByKind = dict[RecordKind, dict[str, Record]]


class RecordStore:
    def __init__(self, db: Session, user: User) -> None:
        self.db = db
        self.user = user
        # The latest version of each record that this transaction wrote.
        self.written: RecordsByKind = defaultdict(dict)

    def read_records(self, kind: RecordKind, *conditions: ColumnElement[bool]) -> dict[str, Record]:
        """Returns the matching records by id, tombstones included, in the order of writing."""
        model = kind.model
        rows = self.db.connection().execute(
            select(model).where(model.user_id == self.user.id, *conditions).order_by(model.revision)
        )
        return {row["id"]: kind.schema.model_validate(dict(row)) for row in rows.mappings()}

    def read_records_by_id(self, kind: RecordKind, ids: Collection[str]) -> dict[str, Record]:
        return self.read_records(kind, is_any_of(kind.model.id, ids)) if ids else {}

    def read_record(self, kind: RecordKind, record_id: str) -> Record | None:
        return self.read_records_by_id(kind, [record_id]).get(record_id)

    def write_records(self, kind: RecordKind, records: Collection[Record]) -> None:
        """Inserts or replaces `records`, giving each the user's next revision."""
        if not records:
            return
        rows = [
            {**record.model_dump(by_alias=False), "user_id": self.user.id, "revision": revision}
            for revision, record in enumerate(records, start=self.user.revision + 1)
        ]
        self.db.connection().execute(build_upsert(kind), {"rows": to_json(rows).decode()})
        self.user.revision += len(rows)
        self.written[kind].update((record.id, record) for record in records)

    def reserve_record(self, max_record_count: int) -> bool:
        """Counts one new record against the quota, or returns False if the account is full."""
        if self.user.record_count >= max_record_count:
            return False
        self.user.record_count += 1
        return True

    def delete_attachments_of_tombstones(self) -> None:
        for kind, records in self.written.items():
            ids = [record.id for record in records.values() if record.deleted]
            if ids and (attachment := kind.attachment):
                self.db.execute(
                    delete(attachment.user_id_column.class_).where(
                        attachment.user_id_column == self.user.id,
                        is_any_of(attachment.record_id_column, ids),
                    )
                )


@contextmanager
def open_record_store(database: Database, user_id: UUID) -> Iterator[RecordStore]:
    """Runs one transaction that holds the user's row lock.

    The lock makes revisions commit in ascending order, so a pull can never skip one.
    """
    with database.begin() as db:
        user = db.get(User, user_id, with_for_update={"key_share": True})
        if user is None:
            raise UnauthorizedError("The account is deleted.")
        initial_revision = user.revision
        store = RecordStore(db, user)
        yield store
        if user.revision > initial_revision:
            store.delete_attachments_of_tombstones()
            notify_user(db, user_id)


def describe_record_quota(max_record_count: int) -> str:
    return f"The account holds the maximum of {max_record_count} records."


def is_any_of(column: InstrumentedAttribute[str], values: Collection[str]) -> ColumnElement[bool]:
    """Binds one array, where IN would bind a parameter for each value."""
    return column == any_(literal(list(values), ARRAY(Text)))


@cache
def build_upsert(kind: RecordKind) -> Insert:
    """Binds all rows as one JSON array, which is much faster than one statement for each row."""
    column_names = kind.model.__table__.columns.keys()
    rows = func.json_populate_recordset(
        literal_column(f"NULL::{kind.model.__tablename__}"),
        cast(bindparam("rows", type_=Text), JSON),
    ).table_valued(*column_names)
    statement = insert(kind.model).from_select(column_names, select(rows))
    return statement.on_conflict_do_update(
        index_elements=["user_id", "id"],
        set_={column.name: column for column in statement.excluded if not column.primary_key},
    )
