"""Forecasts from the cache, or from the source when the cache has none."""

import logging
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert

from outlap_server.database import Database
from outlap_server.errors import ApiError, ErrorCode
from outlap_server.rate_limits.service import HOUR, RateLimit, enforce_rate_limit
from outlap_server.settings import Settings
from outlap_server.weather.local_days import get_local_midnight
from outlap_server.weather.models import CachedForecast
from outlap_server.weather.schemas import Forecast
from outlap_server.weather.source import WeatherSource, WeatherSourceError

logger = logging.getLogger(__name__)

# About 1 km. The source never receives a rider's exact position.
COORDINATE_DECIMAL_COUNT = 2
# The interval at which the source updates its current conditions.
CACHE_LIFETIME = timedelta(minutes=15)


async def get_forecast(
    database: Database, settings: Settings, source: WeatherSource, lat: float, lon: float
) -> Forecast:
    lat = round(lat, COORDINATE_DECIMAL_COUNT)
    lon = round(lon, COORDINATE_DECIMAL_COUNT)
    if cached_forecast := await run_in_threadpool(read_cached_forecast, database, lat, lon):
        return cached_forecast

    limit = RateLimit("weather source requests", settings.weather_source_requests_per_hour, HOUR)
    await run_in_threadpool(enforce_rate_limit, database, settings, limit, "all clients")
    try:
        forecast = await source.fetch_forecast(lat, lon)
    except WeatherSourceError as error:
        message = f"The weather source is unavailable: {error}."
        logger.warning(message)
        raise ApiError(ErrorCode.WEATHER_UNAVAILABLE, message) from error
    await run_in_threadpool(write_cached_forecast, database, lat, lon, forecast)
    return forecast


def get_cache_expiry(now: datetime, time_zone: ZoneInfo) -> datetime:
    """A forecast starts at midnight today, so it also expires when the local date changes."""
    return min(now + CACHE_LIFETIME, get_local_midnight(now, time_zone, day_offset=1))


def read_cached_forecast(database: Database, lat: float, lon: float) -> Forecast | None:
    with database.begin() as db:
        forecast = db.scalar(
            select(CachedForecast.forecast).where(
                CachedForecast.lat == lat,
                CachedForecast.lon == lon,
                CachedForecast.expires_at > func.now(),
            )
        )
    return Forecast.model_validate(forecast) if forecast else None


def write_cached_forecast(database: Database, lat: float, lon: float, forecast: Forecast) -> None:
    values = {
        "forecast": forecast.model_dump(mode="json"),
        "expires_at": get_cache_expiry(datetime.now(UTC), ZoneInfo(forecast.time_zone)),
    }
    with database.begin() as db:
        db.execute(
            insert(CachedForecast)
            .values(lat=lat, lon=lon, **values)
            .on_conflict_do_update(index_elements=["lat", "lon"], set_=values)
        )
