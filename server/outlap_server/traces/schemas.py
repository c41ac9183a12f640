from typing import Annotated, Literal, Self

from pydantic import ConfigDict, Field, model_validator

from outlap_server.schemas import ApiModel, Latitude, Longitude

MAX_TRACE_POINT_COUNT = 200_000

# `fail_fast` keeps a file of invalid values from producing one error for each.
COLUMN = Field(max_length=MAX_TRACE_POINT_COUNT, fail_fast=True)


class TraceFile(ApiModel):
    """A GPS trace as columns of equal length, with one element for each point."""

    # The bytes are served again as they came, so only the documented keys are accepted.
    model_config = ConfigDict(strict=True, validate_by_name=False)

    version: Literal[1]
    t: Annotated[list[float], COLUMN]
    lat: Annotated[list[Latitude], COLUMN]
    lon: Annotated[list[Longitude], COLUMN]
    speed_kmh: Annotated[list[float], COLUMN]
    lean_deg: Annotated[list[float], COLUMN]
    g_long: Annotated[list[float], COLUMN]
    g_lat: Annotated[list[float], COLUMN]

    @model_validator(mode="after")
    def check_column_lengths(self) -> Self:
        columns = (self.lat, self.lon, self.speed_kmh, self.lean_deg, self.g_long, self.g_lat)
        if any(len(column) != len(self.t) for column in columns):
            raise ValueError("every column must have as many elements as t")
        return self
