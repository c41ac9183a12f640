"""A canned week of weather, the same at every location."""

import math
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from outlap_server.weather.local_days import get_local_midnight
from outlap_server.weather.schemas import Forecast, ForecastHour, WeatherAttribution
from outlap_server.weather.source import FORECAST_DAY_COUNT

HOUR = timedelta(hours=1)
DAYLIGHT_HOURS = range(7, 19)
WARMEST_HOUR = 16
# Roughly the western border of Utah and Arizona.
PACIFIC_TIME_MAX_LON = -114

ATTRIBUTION = WeatherAttribution(
    text="Sample forecast from the dev server",
    url="https://open-meteo.com/",
    license_name="CC BY 4.0",
    license_url="https://creativecommons.org/licenses/by/4.0/",
)


@dataclass(frozen=True)
class CannedDay:
    low_c: float
    high_c: float
    cloudy_hours: range = range(0)
    rainy_hours: range = range(0)


WEEK = (
    CannedDay(low_c=12, high_c=26),
    CannedDay(low_c=1, high_c=18),
    CannedDay(low_c=10, high_c=15, cloudy_hours=range(24), rainy_hours=range(6, 18)),
    CannedDay(low_c=9, high_c=21, cloudy_hours=range(12), rainy_hours=range(7, 10)),
    CannedDay(low_c=21, high_c=40),
    CannedDay(low_c=16, high_c=29, cloudy_hours=range(13, 24)),
    CannedDay(low_c=11, high_c=22, cloudy_hours=range(11)),
)


class CannedWeatherSource:
    async def fetch_forecast(self, lat: float, lon: float) -> Forecast:
        zone = ZoneInfo("America/Los_Angeles" if lon < PACIFIC_TIME_MAX_LON else "America/Denver")
        now = datetime.now(UTC)
        start = get_local_midnight(now, zone)
        hour_count = (get_local_midnight(now, zone, FORECAST_DAY_COUNT) - start) // HOUR
        hourly = [build_hour(start + index * HOUR, start, zone) for index in range(hour_count)]
        current = hourly[(now - start) // HOUR]
        return Forecast(
            ambient_c=current.ambient_c,
            clear=current.clear,
            rain=current.rain,
            time_zone=zone.key,
            attribution=ATTRIBUTION,
            hourly=hourly,
        )


def build_hour(time: datetime, start: datetime, zone: ZoneInfo) -> ForecastHour:
    local_time = time.astimezone(zone)
    day = WEEK[(local_time.date() - start.astimezone(zone).date()).days]
    warmth = (1 + math.cos((local_time.hour - WARMEST_HOUR) / 24 * math.tau)) / 2
    return ForecastHour(
        time=time,
        ambient_c=round(day.low_c + (day.high_c - day.low_c) * warmth, 1),
        clear=local_time.hour in DAYLIGHT_HOURS and local_time.hour not in day.cloudy_hours,
        rain=local_time.hour in day.rainy_hours,
    )
