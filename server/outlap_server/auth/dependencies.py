"""Authentication for the routes that need an account."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from outlap_server.auth.access_tokens import AccessClaims, UnauthorizedError, decode_access_token
from outlap_server.auth.logins import get_login_revision
from outlap_server.database import Database, DatabaseDependency
from outlap_server.rate_limits.service import MINUTE, RateLimit, enforce_rate_limit
from outlap_server.settings import Settings, SettingsDependency

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


def authenticate_token(database: Database, settings: Settings, access_token: str) -> AccessClaims:
    """Checks `access_token` and its login, and counts the request against the account's limit."""
    claims = decode_access_token(settings, access_token)
    get_login_revision(database, claims.login_id)
    limit = RateLimit("requests per account", settings.requests_per_account_per_minute, MINUTE)
    enforce_rate_limit(database, settings, limit, str(claims.user_id))
    return claims


def get_current_user_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> UUID:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return authenticate_token(database, settings, credentials.credentials).user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]
