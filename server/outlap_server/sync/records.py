"""The journal's records. Each mirrors the zod schema of the same name in src/domain."""

from typing import Annotated, Literal, get_args

from pydantic import Field

from outlap_server.schemas import Instant, Latitude, Longitude
from outlap_server.sync.record_fields import (
    AmbientC,
    CalendarDate,
    Name,
    Notes,
    Psi,
    Record,
    RecordId,
    RecordPart,
    ReferenceId,
    RequiredName,
    TraceOutline,
    TrackC,
)

Axle = Literal["front", "rear"]
Direction = Literal["cw", "ccw"]
Mod = Literal[
    "exhaust",
    "ecu_flash",
    "engine_internals",
    "displacement_change",
    "bodywork",
    "suspension",
    "quickshifter",
    "wheels",
    "forced_induction",
    "swingarm",
]
DisplacementCc = Annotated[int, Field(ge=49, le=2500)]


class VendorTarget(RecordPart):
    axle: Axle
    tire_id: ReferenceId | None
    tire_name: Name
    hot_psi: Psi
    cold_psi: Psi | None


class Bike(Record):
    created_at: Instant
    nickname: Name
    year: int = Field(ge=1900, le=2100)
    make: RequiredName
    model: RequiredName
    color: Literal["blue", "red", "green", "orange", "yellow", "purple", "white", "black"]
    catalog_id: ReferenceId | None
    displacement_cc: DisplacementCc | None
    stock_displacement_cc: DisplacementCc | None
    cylinders: int | None = Field(ge=1, le=6)
    strokes: Literal[2, 4] | None
    cooling: Literal["liquid", "air"] | None
    mods: list[Mod] = Field(max_length=len(get_args(Mod)))
    front_tire_size: Name | None
    rear_tire_size: Name | None
    fitted_tire_front_id: ReferenceId | None
    fitted_tire_front_name: Name
    fitted_tire_rear_id: ReferenceId | None
    fitted_tire_rear_name: Name
    vendor_targets: list[VendorTarget] = Field(max_length=40)
    notes: Notes


class CustomTrack(Record):
    name: RequiredName
    configuration: Name
    length_km: float | None = Field(ge=0.1, le=100)
    turns: int | None = Field(ge=1, le=300)
    direction: Direction
    runs_both_directions: bool
    lat: Latitude | None
    lon: Longitude | None
    time_zone: RequiredName


class TrackDay(Record):
    date: CalendarDate
    track_id: ReferenceId
    bike_id: RecordId
    direction: Direction
    ambient_c: AmbientC | None
    track_c: TrackC | None
    is_track_c_estimated: bool
    is_wet: bool
    weather_summary: Name
    notes: Notes


class SuspensionSetting(RecordPart):
    value: float = Field(ge=0, le=99)
    unit: Literal["clicks", "turns"]


class Suspension(RecordPart):
    f_preload: SuspensionSetting | None
    f_comp: SuspensionSetting | None
    f_reb: SuspensionSetting | None
    r_preload: SuspensionSetting | None
    r_comp: SuspensionSetting | None
    r_reb: SuspensionSetting | None


class Session(Record):
    track_day_id: RecordId
    number: int = Field(ge=1, le=999)
    start_time: Instant
    tire_front_id: ReferenceId | None
    tire_front_name: Name
    tire_rear_id: ReferenceId | None
    tire_rear_name: Name
    cold_psi_front: Psi | None
    cold_psi_rear: Psi | None
    hot_psi_front: Psi | None
    hot_psi_rear: Psi | None
    has_warmers: bool
    pace: Literal["novice", "intermediate", "advanced", "race"]
    track_c: TrackC | None
    suspension: Suspension
    changes: Notes
    notes: Notes
    source: Literal["manual", "device"]
    device_serial: Name | None
    recording_start_time: Instant | None
    trace_outline: TraceOutline | None


class Lap(RecordPart):
    id: RecordId
    time_ms: int = Field(ge=1, le=86_400_000)
    valid: bool
    trace_start_ms: float | None = Field(ge=0)


class LapList(Record):
    """The laps of the session with the same `id`."""

    laps: list[Lap] = Field(max_length=500)
