"""Validates and stores the records that a phone pushes."""

from dataclasses import dataclass

from pydantic import ValidationError

from outlap_server.errors import describe_validation_errors
from outlap_server.schemas import get_current_instant
from outlap_server.sync.conflicts import correct_future_timestamp, is_later_write
from outlap_server.sync.kinds import RECORD_KINDS, RecordKind
from outlap_server.sync.orphans import TombstonesByKind, resolve_orphans
from outlap_server.sync.record_fields import Record
from outlap_server.sync.schemas import PushedRecords, RejectedRecord
from outlap_server.sync.store import RecordsByKind, RecordStore, describe_record_quota


@dataclass(frozen=True)
class PushResult:
    rejected: list[RejectedRecord]
    # Stored versions that the phone lacks: those that won over its push, those that were altered
    # on the way in, and those that resolving orphans changed.
    corrections: RecordsByKind


def push_records(store: RecordStore, pushed: PushedRecords, max_record_count: int) -> PushResult:
    rejected: list[RejectedRecord] = []
    stored: RecordsByKind = {}
    lost_tombstones: TombstonesByKind = {}
    for kind in RECORD_KINDS:
        records, invalid = validate_records(kind, pushed.get_unvalidated_values(kind))
        stored[kind] = store.read_records_by_id(kind, [record.id for record in records])
        over_quota = write_winners(store, kind, records, stored[kind], max_record_count)
        rejected += invalid + over_quota
        lost_tombstones[kind] = find_lost_tombstones(
            [*records, *stored[kind].values()], stored[kind] | store.written[kind]
        )
    resolve_orphans(store, lost_tombstones)

    corrections = {
        kind: exclude_pushed_versions(
            stored[kind] | store.written[kind], pushed.get_unvalidated_values(kind)
        )
        for kind in RECORD_KINDS
    }
    return PushResult(rejected, corrections)


def validate_records(
    kind: RecordKind, values: list[object]
) -> tuple[list[Record], list[RejectedRecord]]:
    records: list[Record] = []
    rejected: list[RejectedRecord] = []
    for value in values:
        try:
            records.append(kind.schema.model_validate(value))
        except ValidationError as error:
            message = describe_validation_errors(error.errors())
            rejected.append(
                RejectedRecord(
                    kind=kind.name, id=get_record_id(value), code="invalid_record", message=message
                )
            )
    return records, rejected


def write_winners(
    store: RecordStore,
    kind: RecordKind,
    records: list[Record],
    stored: dict[str, Record],
    max_record_count: int,
) -> list[RejectedRecord]:
    """Writes each record that is new or later than `stored`, and returns those past the quota."""
    now = get_current_instant()
    winners: dict[str, Record] = {}
    rejected: list[RejectedRecord] = []
    for pushed_record in records:
        current = winners.get(pushed_record.id) or stored.get(pushed_record.id)
        record = correct_future_timestamp(pushed_record, current, now)
        if current is not None:
            if is_later_write(record, current):
                winners[record.id] = record
        elif store.reserve_record(max_record_count):
            winners[record.id] = record
        else:
            message = describe_record_quota(max_record_count)
            rejected.append(
                RejectedRecord(kind=kind.name, id=record.id, code="quota_exceeded", message=message)
            )
    store.write_records(kind, winners.values())
    return rejected


def find_lost_tombstones(versions: list[Record], winners: dict[str, Record]) -> list[Record]:
    live_ids = {record.id for record in winners.values() if not record.deleted}
    return [record for record in versions if record.deleted and record.id in live_ids]


def exclude_pushed_versions(records: dict[str, Record], values: list[object]) -> dict[str, Record]:
    values_by_id = {get_record_id(value): value for value in values}
    return {
        record_id: record
        for record_id, record in records.items()
        if record.model_dump(mode="json") != values_by_id.get(record_id)
    }


def get_record_id(value: object) -> str | None:
    record_id = value.get("id") if isinstance(value, dict) else None
    return record_id if isinstance(record_id, str) else None
