"""The interface between the weather route and a source of forecasts."""

from typing import Protocol

from outlap_server.weather.schemas import Forecast

FORECAST_DAY_COUNT = 7


class WeatherSourceError(Exception):
    """The source gave no usable forecast. The message holds no coordinates and may be logged."""


class WeatherSource(Protocol):
    async def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        """Returns the forecast from local midnight today, or raises `WeatherSourceError`."""
