"""The field types of records. They mirror the zod schemas in src/domain/records."""

import re
from datetime import date
from typing import Annotated

from pydantic import BeforeValidator, ConfigDict, Field

from outlap_server.schemas import ApiModel, Instant

MAX_NAME_LENGTH = 80
MAX_NOTES_LENGTH = 4000

UUID_PATTERN = (
    "^([0-9a-fA-F]{8}-[0-9a-fA-F]{4}-[1-8][0-9a-fA-F]{3}-[89abAB][0-9a-fA-F]{3}-[0-9a-fA-F]{12}"
    "|00000000-0000-0000-0000-000000000000|[fF]{8}-[fF]{4}-[fF]{4}-[fF]{4}-[fF]{12})$"
)
UNSTORABLE_CHARACTERS = re.compile("[\0\ud800-\udfff]")


def replace_unstorable_characters(value: object) -> object:
    """A JavaScript string can hold NUL and lone surrogates, and PostgreSQL's text cannot."""
    if not isinstance(value, str):
        return value
    return UNSTORABLE_CHARACTERS.sub("\N{REPLACEMENT CHARACTER}", value)


def parse_calendar_date(value: object) -> object:
    return date.fromisoformat(value) if isinstance(value, str) else value


MAX_TRACE_OUTLINE_LENGTH = 2000
POINT_PATTERN = r"-?[0-9]+(?:\.[0-9]+)? -?[0-9]+(?:\.[0-9]+)?"
POLYLINE_PATTERN = f"^M{POINT_PATTERN}(?:[ML]{POINT_PATTERN})*$"

STORABLE_TEXT = BeforeValidator(replace_unstorable_characters)

# Ids stay text, so that one comes back exactly as the phone wrote it.
RecordId = Annotated[str, Field(pattern=UUID_PATTERN)]
Name = Annotated[str, Field(max_length=MAX_NAME_LENGTH), STORABLE_TEXT]
RequiredName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH), STORABLE_TEXT]
ReferenceId = RequiredName
Notes = Annotated[str, Field(max_length=MAX_NOTES_LENGTH), STORABLE_TEXT]
TraceOutline = Annotated[str, Field(max_length=MAX_TRACE_OUTLINE_LENGTH, pattern=POLYLINE_PATTERN)]
CalendarDate = Annotated[date, BeforeValidator(parse_calendar_date)]
AmbientC = Annotated[float, Field(ge=-10, le=50)]
TrackC = Annotated[float, Field(ge=-10, le=70)]
Psi = Annotated[float, Field(ge=10, le=60)]


class RecordPart(ApiModel):
    """An object within a record. Like zod, it converts no type into another."""

    model_config = ConfigDict(strict=True)


class Record(RecordPart):
    id: RecordId
    updated_at: Instant
    deleted: bool
