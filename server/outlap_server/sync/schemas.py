from collections.abc import Iterable, Mapping
from typing import Annotated, Literal, Self

from pydantic import (
    ConfigDict,
    Field,
    ValidatorFunctionWrapHandler,
    field_validator,
    model_validator,
)
from pydantic.alias_generators import to_snake

from outlap_server.analysis.schemas import WearAnalysis
from outlap_server.photos.records import WearPhoto
from outlap_server.schemas import ApiModel
from outlap_server.sync.kinds import RECORD_KINDS, RecordKind
from outlap_server.sync.record_fields import STORABLE_TEXT, Record
from outlap_server.sync.records import Bike, CustomTrack, LapList, Session, TrackDay

MAX_PUSH_RECORD_COUNT = 500
MAX_SAFE_INTEGER = 2**53 - 1


class Records(ApiModel):
    """Records by kind."""

    bike: list[Bike]
    custom_track: list[CustomTrack]
    track_day: list[TrackDay]
    session: list[Session]
    lap_list: list[LapList]
    wear_photo: list[WearPhoto]
    wear_analysis: list[WearAnalysis]

    @classmethod
    def from_kinds(cls, records_by_kind: Mapping[RecordKind, Iterable[Record]]) -> Self:
        return cls.model_validate(
            {kind.name: list(records_by_kind.get(kind, ())) for kind in RECORD_KINDS}
        )


class PushedRecords(ApiModel):
    """Changed records by kind. Each is validated alone, so an invalid one blocks no other."""

    # Ignoring an unknown kind would tell the phone that its records were stored.
    model_config = ConfigDict(extra="forbid")

    bike: list[Bike] = Field(default_factory=list)
    custom_track: list[CustomTrack] = Field(default_factory=list)
    track_day: list[TrackDay] = Field(default_factory=list)
    session: list[Session] = Field(default_factory=list)
    lap_list: list[LapList] = Field(default_factory=list)
    wear_photo: list[WearPhoto] = Field(default_factory=list)

    @field_validator("*", mode="wrap")
    @classmethod
    def skip_record_validation(
        cls, value: object, validate: ValidatorFunctionWrapHandler
    ) -> object:
        return value if isinstance(value, list) else validate(value)

    @model_validator(mode="after")
    def check_record_count(self) -> Self:
        if sum(len(values) for _, values in self) > MAX_PUSH_RECORD_COUNT:
            raise ValueError(f"a push holds at most {MAX_PUSH_RECORD_COUNT} records")
        return self

    def get_unvalidated_values(self, kind: RecordKind) -> list[object]:
        values: list[object] = getattr(self, to_snake(kind.name)) if kind.is_pushed else []
        return values


class SyncRequest(ApiModel):
    cursor: int = Field(
        ge=0, le=MAX_SAFE_INTEGER, strict=True, description="The last response's cursor, or 0."
    )
    records: PushedRecords


class RejectedRecord(ApiModel):
    kind: str
    id: Annotated[str, STORABLE_TEXT] | None = Field(description="Null if it has no string id.")
    code: Literal["invalid_record", "quota_exceeded"]
    message: str


class SyncResponse(ApiModel):
    cursor: int
    has_more: bool = Field(description="Another request with `cursor` returns the next page.")
    records: Records = Field(
        description="Changes after the request's cursor, and the stored version of each pushed"
        " record that lost or was altered."
    )
    rejected: list[RejectedRecord]
