"""The production entry, which `python -m outlap_server` runs."""

import gc
import sys

from fastapi import FastAPI
from pydantic import ValidationError

from outlap_server.app import create_app
from outlap_server.auth.mailer import SmtpMailer
from outlap_server.serve import serve_app
from outlap_server.settings import ListenSettings, Settings, SmtpSettings, WeatherSettings
from outlap_server.weather.open_meteo import OpenMeteoSource


def create_production_app() -> FastAPI:
    weather = WeatherSettings()
    weather_source = OpenMeteoSource(str(weather.url), weather.api_key) if weather.url else None
    app = create_app(Settings(), SmtpMailer(SmtpSettings()), weather_source)
    # Otherwise each full collection during a large sync scans every imported library's objects.
    gc.freeze()
    return app


def find_setting_errors() -> list[str]:
    """Returns one line for each environment variable that is missing or invalid."""
    lines: list[str] = []
    for settings_class in (Settings, SmtpSettings, WeatherSettings, ListenSettings):
        try:
            settings_class()
        except ValidationError as error:
            prefix = settings_class.model_config["env_prefix"]
            lines.extend(
                f"{prefix}{str(detail['loc'][0]).upper()}: {detail['msg']}"
                for detail in error.errors()
            )
    return lines


def main() -> None:
    if setting_errors := find_setting_errors():
        sys.exit("\n".join(["The server cannot start with these settings:", *setting_errors]))
    serve_app("outlap_server.production:create_production_app", ListenSettings())
