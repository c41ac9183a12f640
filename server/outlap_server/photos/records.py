from typing import Literal

from outlap_server.schemas import Instant
from outlap_server.sync.record_fields import Record, RecordId
from outlap_server.sync.records import Axle

# Left and right as seen from the saddle.
Zone = Literal["left", "centre", "right"]


class WearPhoto(Record):
    """Describes a photo. Its bytes travel by `POST /photos`, under the same `id`."""

    session_id: RecordId
    tire: Axle
    zone: Zone
    taken_at: Instant
