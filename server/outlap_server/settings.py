"""Settings, read from environment variables of the same names in upper case."""

from typing import Annotated, Literal

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, HttpUrl, NameEmail, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_JWT_SECRET_LENGTH = 32


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)


class Settings(DatabaseSettings):
    """The settings that `create_app` needs."""

    jwt_secret: SecretStr = Field(min_length=MIN_JWT_SECRET_LENGTH)

    code_requests_per_address_per_hour: PositiveInt = 5
    code_requests_per_client_per_hour: PositiveInt = 30
    code_attempts_per_address_per_day: PositiveInt = 20
    auth_requests_per_client_per_minute: PositiveInt = 120
    requests_per_account_per_minute: PositiveInt = 600
    exports_per_account_per_hour: PositiveInt = 20
    photo_uploads_per_account_per_hour: PositiveInt = 600
    analysis_requests_per_account_per_hour: PositiveInt = 240
    weather_requests_per_client_per_hour: PositiveInt = 120
    # Open-Meteo's free plan allows under 600 calls a minute, 5,000 an hour and 10,000 a day.
    weather_source_requests_per_hour: PositiveInt = 400

    max_records_per_account: PositiveInt = 100_000
    max_trace_bytes_per_account: PositiveInt = 2 * 1024**3
    max_photo_bytes_per_account: PositiveInt = 2 * 1024**3


class SmtpSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="SMTP_")

    host: str
    port: int = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender: NameEmail


class WeatherSettings(EnvironmentSettings):
    model_config = SettingsConfigDict(env_prefix="WEATHER_")

    url: HttpUrl | None = None
    api_key: SecretStr | None = None


class ListenSettings(EnvironmentSettings):
    host: str = "127.0.0.1"
    port: int = 8000
    workers: PositiveInt = 2


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


SettingsDependency = Annotated[Settings, Depends(get_settings)]
