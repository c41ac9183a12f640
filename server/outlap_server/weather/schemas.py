from pydantic import Field

from outlap_server.schemas import ApiModel, Instant


class WeatherAttribution(ApiModel):
    """The credit that the source's license requires next to its data."""

    text: str
    url: str
    license_name: str
    license_url: str


class ForecastHour(ApiModel):
    time: Instant
    ambient_c: float
    clear: bool = Field(description="The sun is up and the sky is clear or mainly clear.")
    rain: bool = Field(description="Precipitation falls in the hour that starts at `time`.")


class Forecast(ApiModel):
    """The current conditions, and each hour of seven local days from midnight today."""

    ambient_c: float
    clear: bool
    rain: bool
    time_zone: str = Field(description="The IANA time zone of the location.")
    attribution: WeatherAttribution
    hourly: list[ForecastHour]
