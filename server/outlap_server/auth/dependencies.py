"""Authentication for the routes that need an account."""

from collections.abc import Callable, Coroutine
from typing import Annotated, Any
from uuid import UUID

from fastapi import Depends, Request, Response
from fastapi.routing import APIRoute
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from outlap_server.auth.access_tokens import AccessClaims, UnauthorizedError, decode_access_token
from outlap_server.auth.logins import get_login_revision
from outlap_server.database import Database, DatabaseDependency
from outlap_server.rate_limits.service import MINUTE, RateLimit, enforce_rate_limit
from outlap_server.settings import Settings, SettingsDependency, get_settings

bearer_scheme = HTTPBearer(bearerFormat="JWT", auto_error=False)


def authenticate_token(database: Database, settings: Settings, access_token: str) -> AccessClaims:
    """Checks `access_token` and its login, and counts the request against the account's limit."""
    claims = decode_access_token(settings, access_token)
    get_login_revision(database, claims.login_id)
    limit = RateLimit("requests per account", settings.requests_per_account_per_minute, MINUTE)
    enforce_rate_limit(database, settings, limit, str(claims.user_id))
    return claims


def get_bearer_token(credentials: HTTPAuthorizationCredentials | None) -> str:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return credentials.credentials


def get_current_user_id(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)],
    database: DatabaseDependency,
    settings: SettingsDependency,
) -> UUID:
    return authenticate_token(database, settings, get_bearer_token(credentials)).user_id


CurrentUserId = Annotated[UUID, Depends(get_current_user_id)]


class TokenCheckedRoute(APIRoute):
    """Refuses an invalid or expired token before the body is read.

    FastAPI parses a body parameter before it solves `CurrentUserId`, which the route still needs.
    """

    def get_route_handler(self) -> Callable[[Request], Coroutine[Any, Any, Response]]:
        handle_request = super().get_route_handler()

        async def check_token_and_handle_request(request: Request) -> Response:
            access_token = get_bearer_token(await bearer_scheme(request))
            decode_access_token(await get_settings(request), access_token)
            return await handle_request(request)

        return check_token_and_handle_request
