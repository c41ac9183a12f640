"""Short-lived JWT access tokens."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

import jwt

from outlap_server.errors import ApiError, ErrorCode
from outlap_server.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    user_id: UUID
    login_id: UUID
    expires_at: datetime


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNAUTHORIZED, message, {"WWW-Authenticate": "Bearer"})


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)


def encode_access_token(settings: Settings, claims: AccessClaims) -> str:
    payload = {"sub": str(claims.user_id), "sid": str(claims.login_id), "exp": claims.expires_at}
    return jwt.encode(payload, load_signing_key(settings), JWT_ALGORITHM)


def decode_access_token(settings: Settings, token: str) -> AccessClaims:
    try:
        payload = jwt.decode(
            token,
            load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            options={"require": ["sub", "sid", "exp"]},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The access token is invalid or expired.") from error
    return AccessClaims(
        user_id=UUID(payload["sub"]),
        login_id=UUID(payload["sid"]),
        expires_at=datetime.fromtimestamp(payload["exp"], UTC),
    )
