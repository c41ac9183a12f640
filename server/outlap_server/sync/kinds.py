"""The table of record kinds that drives sync, export and deletion.

A new kind needs a schema, a model, a migration, an entry here, and a field in `Records` (and in
`PushedRecords`, if phones write it) in schemas.py.
"""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy.orm import InstrumentedAttribute

from outlap_server.analysis.models import WearAnalysisRow
from outlap_server.analysis.schemas import WearAnalysis
from outlap_server.photos.models import PhotoFile, WearPhotoRow
from outlap_server.photos.records import WearPhoto
from outlap_server.sync.models import (
    BikeRow,
    CustomTrackRow,
    LapListRow,
    RecordRow,
    SessionRow,
    TrackDayRow,
)
from outlap_server.sync.record_fields import Record
from outlap_server.sync.records import Bike, CustomTrack, LapList, Session, TrackDay
from outlap_server.traces.models import Trace


@dataclass(frozen=True)
class Parent:
    kind: "RecordKind"
    # The child's field that holds the parent's id.
    id_field: str


@dataclass(frozen=True)
class Attachment:
    """The key of a table of bytes whose row is deleted when its record becomes a tombstone."""

    user_id_column: InstrumentedAttribute[UUID]
    record_id_column: InstrumentedAttribute[str]


@dataclass(frozen=True, eq=False)
class RecordKind:
    # The key in JSON.
    name: str
    schema: type[Record]
    model: type[RecordRow]
    parent: Parent | None = None
    attachment: Attachment | None = None
    # False for a kind that only the server writes.
    is_pushed: bool = True
    # True for a kind that history still names after it is deleted.
    exports_tombstones: bool = False


BIKE = RecordKind("bike", Bike, BikeRow, exports_tombstones=True)
CUSTOM_TRACK = RecordKind("customTrack", CustomTrack, CustomTrackRow, exports_tombstones=True)
TRACK_DAY = RecordKind("trackDay", TrackDay, TrackDayRow)
SESSION = RecordKind(
    "session",
    Session,
    SessionRow,
    parent=Parent(TRACK_DAY, "track_day_id"),
    attachment=Attachment(Trace.user_id, Trace.session_id),
)
LAP_LIST = RecordKind("lapList", LapList, LapListRow, parent=Parent(SESSION, "id"))
WEAR_PHOTO = RecordKind(
    "wearPhoto",
    WearPhoto,
    WearPhotoRow,
    parent=Parent(SESSION, "session_id"),
    attachment=Attachment(PhotoFile.user_id, PhotoFile.photo_id),
)
WEAR_ANALYSIS = RecordKind(
    "wearAnalysis",
    WearAnalysis,
    WearAnalysisRow,
    parent=Parent(SESSION, "session_id"),
    is_pushed=False,
)

# Parents come before their children.
RECORD_KINDS = (BIKE, CUSTOM_TRACK, TRACK_DAY, SESSION, LAP_LIST, WEAR_PHOTO, WEAR_ANALYSIS)
