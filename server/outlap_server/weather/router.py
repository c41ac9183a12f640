from typing import Annotated

from fastapi import APIRouter, Depends, Request

from outlap_server.database import DatabaseDependency
from outlap_server.errors import ApiError, ErrorCode, declare_errors
from outlap_server.rate_limits.service import HOUR, ClientKey, RateLimit, enforce_rate_limit
from outlap_server.schemas import Latitude, Longitude
from outlap_server.settings import SettingsDependency
from outlap_server.weather import service
from outlap_server.weather.schemas import Forecast
from outlap_server.weather.source import WeatherSource

router = APIRouter(tags=["weather"])


async def get_weather_source(request: Request) -> WeatherSource:
    source: WeatherSource | None = request.app.state.weather_source
    if source is None:
        raise ApiError(ErrorCode.WEATHER_UNAVAILABLE, "WEATHER_URL is not set on this server.")
    return source


def limit_weather_requests(
    database: DatabaseDependency, settings: SettingsDependency, client_key: ClientKey
) -> None:
    limit = RateLimit("weather requests", settings.weather_requests_per_client_per_hour, HOUR)
    enforce_rate_limit(database, settings, limit, client_key)


@router.get(
    "/weather",
    dependencies=[Depends(limit_weather_requests)],
    responses=declare_errors(ErrorCode.WEATHER_UNAVAILABLE),
)
async def get_weather(
    lat: Latitude,
    lon: Longitude,
    database: DatabaseDependency,
    settings: SettingsDependency,
    source: Annotated[WeatherSource, Depends(get_weather_source)],
) -> Forecast:
    """Returns the forecast at a location. It needs no account."""
    return await service.get_forecast(database, settings, source, lat, lon)
