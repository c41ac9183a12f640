"""Last write wins: which of two versions of a record is kept."""

import json
from datetime import datetime, timedelta

from outlap_server.sync.record_fields import Record
from outlap_server.sync.store import MILLISECOND

MAX_CLOCK_SKEW = timedelta(minutes=5)


def correct_future_timestamp(pushed: Record, stored: Record | None, now: datetime) -> Record:
    """Treats a record from a clock that is far ahead as written now.

    Stored as it came, it would win over every edit until that date. Rejected, it could never sync,
    because each edit on the phone keeps `updated_at` rising.
    """
    if pushed.updated_at <= now + MAX_CLOCK_SKEW:
        return pushed
    updated_at = max(now, stored.updated_at + MILLISECOND) if stored else now
    return pushed.model_copy(update={"updated_at": updated_at})


def is_later_write(pushed: Record, stored: Record) -> bool:
    """Orders any two versions the same way, whichever of them arrives first."""
    if pushed.updated_at != stored.updated_at:
        return pushed.updated_at > stored.updated_at
    return get_tie_break_key(pushed) > get_tie_break_key(stored)


def get_tie_break_key(record: Record) -> tuple[bool, str]:
    content = json.dumps(record.model_dump(mode="json"), sort_keys=True, ensure_ascii=False)
    return record.deleted, content
