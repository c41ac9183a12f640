"""The real app with the dev stand-ins, CORS for the browser preview and a route for codes."""

import secrets
from ipaddress import ip_address
from pathlib import Path

from fastapi import FastAPI, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.database import DevDatabaseSettings
from dev.mailer import ConsoleMailer
from dev.weather import CannedWeatherSource
from outlap_server.app import create_app
from outlap_server.auth.schemas import EmailAddress
from outlap_server.errors import ApiError, ErrorCode
from outlap_server.settings import Settings

SECRET_PATH = Path(__file__).parent / ".jwt-secret"
# End-to-end tests sign in many times from one address.
DEV_RATE_LIMIT = 100_000
# The preview is served from this computer, by its loopback or private network address.
PREVIEW_ORIGIN_PATTERN = (
    r"https?://(localhost|\[::1\]|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+)(:\d+)?"
)


def load_or_create_secret(secret_path: Path) -> SecretStr:
    """Keeps the secret in a file that Git ignores, so that a restart signs nobody out."""
    if not secret_path.exists():
        secret_path.touch(mode=0o600)
        secret_path.write_text(secrets.token_hex())
    return SecretStr(secret_path.read_text())


def create_dev_app(secret_path: Path = SECRET_PATH) -> FastAPI:
    settings = Settings(
        database_url=DevDatabaseSettings().database_url,
        jwt_secret=load_or_create_secret(secret_path),
        code_requests_per_address_per_hour=DEV_RATE_LIMIT,
        code_requests_per_client_per_hour=DEV_RATE_LIMIT,
        code_attempts_per_address_per_day=DEV_RATE_LIMIT,
        auth_requests_per_client_per_minute=DEV_RATE_LIMIT,
        weather_requests_per_client_per_hour=DEV_RATE_LIMIT,
        weather_source_requests_per_hour=DEV_RATE_LIMIT,
    )
    mailer = ConsoleMailer()
    app = create_app(settings, mailer, CannedWeatherSource())
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=PREVIEW_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )

    @app.get("/dev/sign-in-code")
    async def get_sign_in_code(email: EmailAddress, request: Request) -> dict[str, str]:
        is_loopback = request.client is not None and ip_address(request.client.host).is_loopback
        if not is_loopback or email not in mailer.codes_by_email:
            raise ApiError(ErrorCode.NOT_FOUND, "No code for this address and client.")
        return {"code": mailer.codes_by_email[email]}

    return app
