from datetime import datetime
from typing import Any

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from outlap_server.database import Base


class CachedForecast(Base):
    """The forecast for rounded coordinates. It has no link to the client that asked for it."""

    __tablename__ = "cached_forecasts"

    lat: Mapped[float] = mapped_column(primary_key=True)
    lon: Mapped[float] = mapped_column(primary_key=True)
    forecast: Mapped[dict[str, Any]] = mapped_column(JSONB)
    expires_at: Mapped[datetime]
