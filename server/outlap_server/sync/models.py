"""One table for each kind of record, with a column for each field of its schema.

No foreign key joins two records, because a child may arrive before its parent.
"""

import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, BigInteger, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, declared_attr, mapped_column

from outlap_server.account.models import User
from outlap_server.database import Base


class RecordRow(Base):
    __abstract__ = True

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, sort_order=-1
    )
    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)
    revision: Mapped[int] = mapped_column(BigInteger, sort_order=-1)
    updated_at: Mapped[datetime.datetime] = mapped_column(sort_order=-1)
    deleted: Mapped[bool] = mapped_column(sort_order=-1)

    @declared_attr.directive
    @classmethod
    def __table_args__(cls) -> tuple[Index, ...]:
        return (Index(None, "user_id", "revision"),)


class BikeRow(RecordRow):
    __tablename__ = "bikes"

    created_at: Mapped[datetime.datetime]
    nickname: Mapped[str]
    year: Mapped[int]
    make: Mapped[str]
    model: Mapped[str]
    color: Mapped[str]
    catalog_id: Mapped[str | None]
    displacement_cc: Mapped[int | None]
    stock_displacement_cc: Mapped[int | None]
    cylinders: Mapped[int | None]
    strokes: Mapped[int | None]
    cooling: Mapped[str | None]
    mods: Mapped[list[str]] = mapped_column(ARRAY(Text))
    front_tire_size: Mapped[str | None]
    rear_tire_size: Mapped[str | None]
    fitted_tire_front_id: Mapped[str | None]
    fitted_tire_front_name: Mapped[str]
    fitted_tire_rear_id: Mapped[str | None]
    fitted_tire_rear_name: Mapped[str]
    vendor_targets: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    notes: Mapped[str]


class CustomTrackRow(RecordRow):
    __tablename__ = "custom_tracks"

    name: Mapped[str]
    configuration: Mapped[str]
    length_km: Mapped[float | None]
    turns: Mapped[int | None]
    direction: Mapped[str]
    runs_both_directions: Mapped[bool]
    lat: Mapped[float | None]
    lon: Mapped[float | None]
    time_zone: Mapped[str]


class TrackDayRow(RecordRow):
    __tablename__ = "track_days"

    date: Mapped[datetime.date]
    track_id: Mapped[str]
    bike_id: Mapped[str]
    direction: Mapped[str]
    ambient_c: Mapped[float | None]
    track_c: Mapped[float | None]
    is_track_c_estimated: Mapped[bool]
    is_wet: Mapped[bool]
    weather_summary: Mapped[str]
    notes: Mapped[str]


class SessionRow(RecordRow):
    __tablename__ = "sessions"

    track_day_id: Mapped[str] = mapped_column(index=True)
    number: Mapped[int]
    start_time: Mapped[datetime.datetime]
    tire_front_id: Mapped[str | None]
    tire_front_name: Mapped[str]
    tire_rear_id: Mapped[str | None]
    tire_rear_name: Mapped[str]
    cold_psi_front: Mapped[float | None]
    cold_psi_rear: Mapped[float | None]
    hot_psi_front: Mapped[float | None]
    hot_psi_rear: Mapped[float | None]
    has_warmers: Mapped[bool]
    pace: Mapped[str]
    track_c: Mapped[float | None]
    suspension: Mapped[dict[str, Any]] = mapped_column(JSONB)
    changes: Mapped[str]
    notes: Mapped[str]
    source: Mapped[str]
    device_serial: Mapped[str | None]
    recording_start_time: Mapped[datetime.datetime | None]
    trace_outline: Mapped[str | None]


class LapListRow(RecordRow):
    __tablename__ = "lap_lists"

    laps: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
