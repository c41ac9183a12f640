"""A weather source that reads an Open-Meteo-compatible forecast API."""

import asyncio
from datetime import timedelta
from itertools import pairwise
from typing import Self
from zoneinfo import ZoneInfo

import httpx
from pydantic import AwareDatetime, BaseModel, FiniteFloat, SecretStr, model_validator

from outlap_server.weather.local_days import get_local_midnight
from outlap_server.weather.schemas import Forecast, ForecastHour, WeatherAttribution
from outlap_server.weather.source import FORECAST_DAY_COUNT, WeatherSourceError

# Shorter than the app's 15 s, so that the app receives the error response.
DEFAULT_TIMEOUT_SECONDS = 8.0

VARIABLES = "temperature_2m,weather_code,is_day,precipitation"
CLEAR_SKY_CODES = (0, 1)
FIRST_PRECIPITATION_CODE = 51

ATTRIBUTION = WeatherAttribution(
    text="Weather data by Open-Meteo.com",
    url="https://open-meteo.com/",
    license_name="CC BY 4.0",
    license_url="https://creativecommons.org/licenses/by/4.0/",
)


class Sample(BaseModel):
    time: AwareDatetime
    temperature_2m: FiniteFloat
    weather_code: int
    is_day: bool
    precipitation: FiniteFloat

    @property
    def is_sunny(self) -> bool:
        return self.is_day and self.weather_code in CLEAR_SKY_CODES


class HourlyColumns(BaseModel):
    """Values may be null here, because hours outside the seven days are never read."""

    time: list[AwareDatetime]
    temperature_2m: list[float | None]
    weather_code: list[int | None]
    is_day: list[bool | None]
    precipitation: list[float | None]

    @model_validator(mode="after")
    def check_column_lengths(self) -> Self:
        if any(len(column) != len(self.time) for _, column in self):
            raise ValueError("the hourly columns differ in length")
        return self

    def get_sample(self, index: int) -> Sample:
        return Sample.model_validate({name: column[index] for name, column in self})


class SourceResponse(BaseModel):
    timezone: ZoneInfo
    current: Sample
    hourly: HourlyColumns


class OpenMeteoSource:
    def __init__(
        self,
        forecast_url: str,
        api_key: SecretStr | None = None,
        timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    ) -> None:
        self.forecast_url = forecast_url
        self.api_key = api_key
        self.timeout_seconds = timeout_seconds
        self.ssl_context = httpx.create_ssl_context()

    async def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        body = await self.fetch_body(lat, lon)
        try:
            return build_forecast(SourceResponse.model_validate_json(body))
        except ValueError as error:
            raise WeatherSourceError("its response is incomplete or malformed") from error

    async def fetch_body(self, lat: float, lon: float) -> bytes:
        # The source applies one UTC offset to a whole response, so its local times and its day
        # boundaries are an hour off across a daylight saving change. Epoch seconds are not, and
        # one more day at each end covers the true boundaries.
        parameters: dict[str, str | float] = {
            "latitude": lat,
            "longitude": lon,
            "current": VARIABLES,
            "hourly": VARIABLES,
            "timezone": "auto",
            "timeformat": "unixtime",
            "past_days": 1,
            "forecast_days": FORECAST_DAY_COUNT + 1,
        }
        if self.api_key:
            parameters["apikey"] = self.api_key.get_secret_value()
        try:
            # httpx's own timeout restarts at each read, so it would not end a slow stream.
            async with (
                asyncio.timeout(self.timeout_seconds),
                httpx.AsyncClient(verify=self.ssl_context, timeout=self.timeout_seconds) as client,
            ):
                response = await client.get(self.forecast_url, params=parameters)
        except (TimeoutError, httpx.TimeoutException) as error:
            raise WeatherSourceError("it did not answer in time") from error
        except httpx.HTTPError as error:
            raise WeatherSourceError("the connection failed") from error
        if not response.is_success:
            raise WeatherSourceError(f"it answered with status {response.status_code}")
        return response.content


def build_forecast(response: SourceResponse) -> Forecast:
    current = response.current
    is_raining = current.precipitation > 0 or current.weather_code >= FIRST_PRECIPITATION_CODE
    return Forecast(
        ambient_c=current.temperature_2m,
        clear=current.is_sunny and not is_raining,
        rain=is_raining,
        time_zone=response.timezone.key,
        attribution=ATTRIBUTION,
        hourly=build_forecast_hours(response),
    )


def build_forecast_hours(response: SourceResponse) -> list[ForecastHour]:
    start = get_local_midnight(response.current.time, response.timezone)
    end = get_local_midnight(response.current.time, response.timezone, FORECAST_DAY_COUNT)
    one_hour = timedelta(hours=1)
    samples = [
        response.hourly.get_sample(index)
        for index, time in enumerate(response.hourly.time)
        if start <= time < end + one_hour
    ]
    if len(samples) <= (end - start) // one_hour:
        raise ValueError(f"the hourly forecast covers less than {FORECAST_DAY_COUNT} days")
    # A sample's precipitation is the sum over the preceding hour, so each hour takes the next's.
    return [
        ForecastHour(
            time=sample.time,
            ambient_c=sample.temperature_2m,
            clear=sample.is_sunny and next_sample.precipitation == 0,
            rain=next_sample.precipitation > 0,
        )
        for sample, next_sample in pairwise(samples)
    ]
