"""The base class and field types that every feature's schemas share."""

from datetime import UTC, datetime
from typing import Annotated

from pydantic import (
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    """A JSON object with camelCase keys and finite numbers."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        allow_inf_nan=False,
        serialize_by_alias=True,
        validate_by_name=True,
    )


def format_instant(instant: datetime) -> str:
    """Formats `instant` as JavaScript's `Date.prototype.toISOString` does."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def parse_instant(value: object) -> object:
    if not isinstance(value, str):
        return value
    instant = datetime.fromisoformat(value)
    if not value.endswith("Z") or format_instant(instant) != value:
        raise ValueError("expected a UTC instant in the format 2026-06-13T18:15:00.000Z")
    return instant


def get_current_instant() -> datetime:
    """Returns the current time, truncated to the milliseconds that an `Instant` carries."""
    now = datetime.now(UTC)
    return now.replace(microsecond=now.microsecond // 1000 * 1000)


Instant = Annotated[
    datetime,
    BeforeValidator(parse_instant),
    PlainSerializer(format_instant, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
